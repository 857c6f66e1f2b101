import { toSafeFileName } from '../toSafeFileName';

/** Returns a name such as "Bramble saddle fitting report 2027-01-08.pdf". */
export function getReportFileName(t, { horse, reportDate }) {
  const values = { horse: toSafeFileName(horse.name), date: reportDate };
  return `${t('reportDocument.fileTitle', values).trim()}.pdf`;
}
