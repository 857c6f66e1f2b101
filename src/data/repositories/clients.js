import { AppError } from '../../domain/AppError';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, getFieldsSql, queryRow, queryRows, upsertRecord } from './records';
import { getSearchCondition } from './sqlFragments';

const SELECT_CLIENTS = `SELECT ${getFieldsSql('clients')},
    (SELECT count(*) FROM horses WHERE clientId = clients.id) AS horseCount
  FROM clients`;

export function createClientRepository(database) {
  return {
    list(searchText = '') {
      const { sql, params } = getSearchCondition(searchText, ['searchName']);
      return queryRows(database, `${SELECT_CLIENTS} WHERE ${sql} ORDER BY searchName`, params);
    },

    get: clientId => queryRow(database, `${SELECT_CLIENTS} WHERE id = ?`, [clientId]),

    save: fields =>
      database.runTransaction(transaction =>
        upsertRecord(transaction, 'clients', parseSavedRecord('clients', fields)),
      ),

    delete: clientId =>
      database.runTransaction(async transaction => {
        const client = await queryRow(transaction, `${SELECT_CLIENTS} WHERE id = ?`, [clientId]);
        if (client?.horseCount > 0) {
          throw new AppError('clientHasHorses', { count: client.horseCount });
        }
        await deleteRecord(transaction, 'clients', clientId);
      }),
  };
}
