import { toCalendarDate } from '../validation/calendarDate';

const getSortKey = visit => `${visit.visitDate} ${visit.createdAt}`;

/**
 * Returns what a report may print, visits newest first. The planner sees nothing else, so a section
 * that is switched off, and the horse's own notes, cannot reach the file.
 */
export function selectReportContent({ report, horse, fitterProfile, visits, comparisons }) {
  const selectNotes = notes => (report.includeNotes ? notes : '');
  const { name, clientName, breed, colour, ageYears } = horse;
  return {
    paper: report.paper,
    includeTrueSizePages: report.includeTrueSizePages,
    reportDate: toCalendarDate(new Date(report.createdAt)),
    fitterProfile,
    horse: { name, clientName, breed, colour, ageYears },
    visits: [...visits]
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))
      .map(visit => ({
        ...visit,
        notes: selectNotes(visit.notes),
        measurements: visit.measurements.map(measurement => ({
          ...measurement,
          notes: selectNotes(measurement.notes),
        })),
        adjustments: report.includeAdjustments ? visit.adjustments : [],
        photos: report.includePhotos ? visit.photos : [],
      })),
    comparisons: comparisons.map(comparison => ({
      ...comparison,
      observation: selectNotes(comparison.observation),
    })),
  };
}
