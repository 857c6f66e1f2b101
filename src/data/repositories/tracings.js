import { deleteRecord, findRecord, getFieldsSql, queryRecords, requireRecord } from './records';
import { countReferences, findHorseId, NO_IMPACT, removeDanglingReferences } from './references';
import { FRONT_TRACING_FIRST, NEWEST_VISIT_FIRST } from './sqlFragments';
import { relocateTracing, writeTracing } from './writeTracing';

/** Selects tracings with their visit's `horseId` and `visitDate` and their measurement's `method`. */
export function selectDatedTracings(executor, clauseSql, params) {
  const sql = `SELECT ${getFieldsSql('tracings')}, visits.horseId, visits.visitDate, measurements.method
    FROM tracings
    JOIN visits ON visits.id = tracings.visitId
    LEFT JOIN measurements ON measurements.id = tracings.measurementId
    ${clauseSql}`;
  return queryRecords(executor, 'tracings', sql, params);
}

export function createTracingRepository(database) {
  async function getTracing(tracingId) {
    const [tracing] = await selectDatedTracings(database, 'WHERE tracings.id = ?', [tracingId]);
    return tracing ?? null;
  }

  return {
    get: getTracing,

    listByHorse: horseId =>
      selectDatedTracings(
        database,
        `WHERE visits.horseId = ? ORDER BY ${NEWEST_VISIT_FIRST}, ${FRONT_TRACING_FIRST}`,
        [horseId],
      ),

    listByPhoto: photoId =>
      selectDatedTracings(
        database,
        'WHERE tracings.photoId = ? ORDER BY tracings.updatedAt DESC, tracings.rowid DESC',
        [photoId],
      ),

    save: fields =>
      database.runTransaction(async transaction => {
        const tracing = await writeTracing(transaction, fields);
        await deleteRecord(transaction, 'drafts', tracing.id);
        return tracing;
      }),

    changeLocation: ({ tracingId, location, locationLabel }) =>
      database.runTransaction(async transaction => {
        const tracing = await requireRecord(transaction, 'tracings', tracingId);
        return relocateTracing(transaction, tracing, { location, locationLabel });
      }),

    async getDeleteImpact(tracingId) {
      const tracing = await getTracing(tracingId);
      if (!tracing) {
        return NO_IMPACT;
      }
      const references = await countReferences(database, tracing.horseId, {
        tracingIds: [tracingId],
      });
      return { ...NO_IMPACT, ...references };
    },

    delete: tracingId =>
      database.runTransaction(async transaction => {
        const tracing = await findRecord(transaction, 'tracings', tracingId);
        if (tracing) {
          await deleteRecord(transaction, 'tracings', tracingId);
          await removeDanglingReferences(
            transaction,
            await findHorseId(transaction, tracing.visitId),
          );
        }
      }),
  };
}
