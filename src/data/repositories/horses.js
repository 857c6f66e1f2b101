import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, getFieldsSql, queryRow, queryRows, upsertRecord } from './records';
import { FRONT_TRACING_FIRST, getSearchCondition, NEWEST_VISIT_FIRST } from './sqlFragments';

export const HORSE_PAGE_SIZE = 40;

const FROM_HORSES = 'FROM horses LEFT JOIN clients ON clients.id = horses.clientId';
const LAST_VISIT_DATE = '(SELECT max(visitDate) FROM visits WHERE horseId = horses.id)';

const countOfHorse = tableName => `(SELECT count(*) FROM ${tableName} WHERE horseId = horses.id)`;
const countOfVisits = tableName => `(
  SELECT count(*) FROM visits JOIN ${tableName} ON ${tableName}.visitId = visits.id
  WHERE visits.horseId = horses.id
)`;

async function selectListRows(database, { sql, params }, { offset = 0, limit = -1 } = {}) {
  const rows = await queryRows(
    database,
    `SELECT horses.id, horses.name, horses.clientId, clients.name AS clientName,
      ${LAST_VISIT_DATE} AS lastVisitDate,
      (
        SELECT thumbnailPoints FROM visits JOIN tracings ON tracings.visitId = visits.id
        WHERE visits.horseId = horses.id
        ORDER BY ${NEWEST_VISIT_FIRST}, ${FRONT_TRACING_FIRST} LIMIT 1
      ) AS thumbnailPoints
    ${FROM_HORSES} WHERE ${sql}
    ORDER BY horses.searchName, horses.id LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
  return rows.map(row => ({ ...row, thumbnailPoints: JSON.parse(row.thumbnailPoints) }));
}

export function createHorseRepository(database) {
  return {
    /** Resolves to one page of the horses that match `searchText`, and the count of all matches. */
    async listPage({ searchText = '', offset, limit }) {
      const condition = getSearchCondition(searchText, ['horses.searchName', 'clients.searchName']);
      const countSql = `SELECT count(*) AS totalCount ${FROM_HORSES} WHERE ${condition.sql}`;
      const [horses, { totalCount }] = await Promise.all([
        selectListRows(database, condition, { offset, limit }),
        queryRow(database, countSql, condition.params),
      ]);
      return { horses, totalCount };
    },

    listByClient: clientId =>
      selectListRows(database, { sql: 'horses.clientId = ?', params: [clientId] }),

    get: horseId =>
      queryRow(
        database,
        `SELECT ${getFieldsSql('horses')}, clients.name AS clientName,
          ${countOfHorse('visits')} AS visitCount,
          ${countOfVisits('tracings')} AS tracingCount,
          ${LAST_VISIT_DATE} AS lastVisitDate
        ${FROM_HORSES} WHERE horses.id = ?`,
        [horseId],
      ),

    getPracticeCounts: () =>
      queryRow(
        database,
        `SELECT
          (SELECT count(*) FROM horses) AS horseCount,
          (SELECT count(*) FROM clients) AS clientCount,
          (SELECT count(*) FROM visits) AS visitCount,
          (SELECT count(*) FROM photos) AS photoCount,
          (SELECT count(*) FROM tracings) AS tracingCount,
          (SELECT count(*) FROM saddleModels) AS saddleModelCount`,
      ),

    save: fields =>
      database.runTransaction(transaction =>
        upsertRecord(transaction, 'horses', parseSavedRecord('horses', fields)),
      ),

    getDeleteImpact: horseId =>
      queryRow(
        database,
        `SELECT
          ${countOfHorse('visits')} AS visitCount,
          ${countOfVisits('photos')} AS photoCount,
          ${countOfVisits('tracings')} AS tracingCount,
          ${countOfHorse('comparisons')} AS comparisonCount,
          ${countOfHorse('reports')} AS reportCount
        FROM horses WHERE id = ?`,
        [horseId],
      ),

    delete: horseId =>
      database.runTransaction(async transaction => {
        await deleteRecord(transaction, 'horses', horseId);
      }),
  };
}
