import { useState } from 'react';
import { useTracingDraft } from '../../data/hooks/drafts';
import { usePhoto } from '../../data/hooks/photos';
import { usePreference } from '../../data/hooks/settings';
import { usePhotoTracings } from '../../data/hooks/tracings';
import { useVisit } from '../../data/hooks/visits';
import { createSession } from '../../domain/workbench/createSession';

export const REFERENCE_LENGTH_PREFERENCE = 'referenceLength';

/** Reads the records that the editor starts from, once. `session` is null until they are current. */
export function useWorkbenchSession(params) {
  const { photoId, tracingId } = params;
  const photo = usePhoto(photoId);
  const visit = useVisit(photo.data?.visitId);
  const photoTracings = usePhotoTracings(photoId);
  const draft = useTracingDraft({ photoId, tracingId });
  const lastLengthInput = usePreference(REFERENCE_LENGTH_PREFERENCE);
  const queries = [photo, visit, photoTracings, draft, lastLengthInput];
  const [session, setSession] = useState(null);

  const areRecordsCurrent = queries.every(query => query.isSuccess && !query.isFetching);
  if (session === null && areRecordsCurrent && photo.data && visit.data) {
    const createdSession = createSession(params, {
      photo: photo.data,
      visit: visit.data,
      photoTracings: photoTracings.data,
      draft: draft.data,
      lastLengthInput: lastLengthInput.data,
    });
    if (createdSession) {
      setSession(createdSession);
    }
  }
  // A cached record that is being refreshed counts as loading too.
  return { session, queries: queries.map(query => ({ ...query, isLoading: query.isFetching })) };
}
