import { AppError } from '../../domain/AppError';
import { selectReportContent } from '../../domain/report/selectReportContent';

async function getRecords(repository, ids) {
  const records = await Promise.all(ids.map(id => repository.get(id)));
  return records.filter(Boolean);
}

/** Reads the current state of the records that a saved report selects. */
export async function loadReportContent(repositories, reportId) {
  const report = await repositories.reports.get(reportId);
  const visits = await getRecords(repositories.visits, report?.visitIds ?? []);
  const comparisons = await getRecords(repositories.comparisons, report?.comparisonIds ?? []);
  if (visits.length === 0 && comparisons.length === 0) {
    throw new AppError('reportEmpty');
  }
  const horse = await repositories.horses.get(report.horseId);
  const fitterProfile = await repositories.fitterProfile.get();
  return selectReportContent({ report, horse, fitterProfile, visits, comparisons });
}
