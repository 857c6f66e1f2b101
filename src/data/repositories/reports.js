import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, findRecord, selectRecords, upsertRecord } from './records';

export function createReportRepository(database) {
  return {
    listByHorse: horseId =>
      selectRecords(database, 'reports', 'WHERE horseId = ? ORDER BY createdAt DESC, rowid DESC', [
        horseId,
      ]),

    get: reportId => findRecord(database, 'reports', reportId),

    save: fields =>
      database.runTransaction(transaction =>
        upsertRecord(transaction, 'reports', parseSavedRecord('reports', fields)),
      ),

    delete: reportId =>
      database.runTransaction(async transaction => {
        await deleteRecord(transaction, 'reports', reportId);
      }),
  };
}
