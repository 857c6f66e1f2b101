import { useState } from 'react';
import { useSaveReport } from '../../data/hooks/reports';
import { useSetPreference } from '../../data/hooks/settings';
import { createId } from '../../domain/createId';
import { getDefaultPaper } from '../../domain/report/pageGeometry';
import { useServices } from '../../services';

export const PAPER_PREFERENCE_KEY = 'reportPaper';

function getDefaultValues({ visits, comparisons, paper }) {
  const [latestVisit] = visits;
  return {
    paper,
    visitIds: latestVisit ? [latestVisit.id] : [],
    comparisonIds: comparisons
      .filter(comparison => comparison.visitDates.includes(latestVisit?.visitDate))
      .map(comparison => comparison.id),
    includePhotos: true,
    includeNotes: true,
    includeAdjustments: true,
    includeTrueSizePages: false,
  };
}

/**
 * Holds the builder's choices. `visits` is newest first. Submitting again updates the
 * same Report, so trying out options leaves one saved report.
 */
export function useReportForm({ horse, visits, comparisons, lastPaper, onSaved }) {
  const { deviceLocale } = useServices();
  const saveReport = useSaveReport();
  const setPreference = useSetPreference();
  const [reportId] = useState(createId);
  const [changes, setChanges] = useState({});

  const paper = lastPaper ?? getDefaultPaper(deviceLocale.getCountry());
  const values = { ...getDefaultValues({ visits, comparisons, paper }), ...changes };

  function submit() {
    const onSuccess = () => {
      setPreference.mutate({ key: PAPER_PREFERENCE_KEY, value: values.paper });
      onSaved(reportId);
    };
    saveReport.mutate({ id: reportId, horseId: horse.id, ...values }, { onSuccess });
  }

  return {
    values,
    setValue: (name, value) => setChanges(previous => ({ ...previous, [name]: value })),
    isEmpty: values.visitIds.length === 0 && values.comparisonIds.length === 0,
    isSaving: saveReport.isPending,
    error: saveReport.error,
    submit,
  };
}
