import { useState } from 'react';
import { PendingScreen } from '../components/Screen';
import { useVisitDraft } from '../data/hooks/drafts';
import { useHorse } from '../data/hooks/horses';
import { useHorseTimeline, useVisit } from '../data/hooks/visits';
import { getToday } from '../domain/validation/calendarDate';
import { findPreviousVisit } from '../domain/visitFormValues';
import { VisitEditor } from './VisitForm/VisitEditor';

export function VisitFormScreen({ route }) {
  const { horseId, visitId, isFollowUp = false } = route.params;
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);
  const horseQuery = useHorse(horseId);
  const timelineQuery = useHorseTimeline(horseId);
  const draftQuery = useVisitDraft({ horseId, visitId });
  const [openedTimeline, setOpenedTimeline] = useState(null);
  // Saving refreshes the timeline, and the new visit must not become its own previous visit.
  if (!openedTimeline && timelineQuery.data) {
    setOpenedTimeline(timelineQuery.data);
  }
  const previousVisitId = isFollowUp
    ? findPreviousVisit(openedTimeline ?? [], getToday())?.id
    : undefined;
  const sourceVisitId = visitId ?? previousVisitId;
  const sourceVisitQuery = useVisit(sourceVisitId);

  const isReady =
    horseQuery.data &&
    openedTimeline &&
    draftQuery.isSuccess &&
    (!sourceVisitId || sourceVisitQuery.data);
  if (!isReady) {
    return <PendingScreen queries={[horseQuery, timelineQuery, draftQuery, sourceVisitQuery]} />;
  }
  return (
    <VisitEditor
      key={isDraftDiscarded}
      horse={horseQuery.data}
      timeline={openedTimeline}
      savedVisit={visitId ? sourceVisitQuery.data : null}
      previousVisit={previousVisitId ? sourceVisitQuery.data : null}
      draft={isDraftDiscarded ? null : draftQuery.data}
      onDraftDiscarded={() => setIsDraftDiscarded(true)}
    />
  );
}
