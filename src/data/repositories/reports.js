import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, findRecord, selectRecords, upsertRecord } from './records';
import { requireOwnedRecords } from './references';

async function saveReport(transaction, fields) {
  const report = parseSavedRecord('reports', fields);
  await requireOwnedRecords(transaction, 'visits', report.visitIds, report.horseId);
  await requireOwnedRecords(transaction, 'comparisons', report.comparisonIds, report.horseId);
  return upsertRecord(transaction, 'reports', report);
}

export function createReportRepository(database) {
  return {
    listByHorse: horseId =>
      selectRecords(database, 'reports', 'WHERE horseId = ? ORDER BY createdAt DESC, rowid DESC', [
        horseId,
      ]),

    get: reportId => findRecord(database, 'reports', reportId),

    save: fields => database.runTransaction(transaction => saveReport(transaction, fields)),

    delete: reportId =>
      database.runTransaction(async transaction => {
        await deleteRecord(transaction, 'reports', reportId);
      }),
  };
}
