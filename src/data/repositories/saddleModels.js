import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, findRecord, requireRecord, selectRecords, upsertRecord } from './records';

function writeModel(transaction, fields) {
  const model = { ...parseSavedRecord('saddleModels', fields), filePath: fields.filePath };
  return upsertRecord(transaction, 'saddleModels', model);
}

export function createSaddleModelRepository(database) {
  return {
    list: () => selectRecords(database, 'saddleModels', 'ORDER BY createdAt DESC, rowid DESC'),

    get: modelId => findRecord(database, 'saddleModels', modelId),

    /** Records a file that is already at `fields.filePath`. */
    add: fields => database.runTransaction(transaction => writeModel(transaction, fields)),

    rename: ({ id, name }) =>
      database.runTransaction(async transaction => {
        const model = await requireRecord(transaction, 'saddleModels', id);
        return writeModel(transaction, { ...model, name });
      }),

    delete: modelId =>
      database.runTransaction(async transaction => {
        await deleteRecord(transaction, 'saddleModels', modelId);
      }),
  };
}
