import { isEditedSinceSaved } from '../../domain/geometry';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { deleteRecord, findRecord, getFieldsSql, queryRecords, upsertRecord } from './records';
import {
  countReportsUsing,
  NO_IMPACT,
  removeDanglingReferences,
  requireOwnedRecords,
} from './references';
import { selectDatedTracings } from './tracings';
import { computeGaps } from './writeTracing';

/** Selects comparisons with what a list row shows of their tracings, and no points. */
async function selectSummaries(database, clauseSql, params) {
  const rows = await queryRecords(
    database,
    'comparisons',
    `SELECT ${getFieldsSql('comparisons')}, (
        SELECT json_group_array(json_object(
          'location', location, 'locationLabel', locationLabel,
          'visitDate', visitDate, 'updatedAt', tracings.updatedAt
        ) ORDER BY tracingIds.key)
        FROM json_each(comparisons.tracingIds) AS tracingIds
        JOIN tracings ON tracings.id = tracingIds.value
        JOIN visits ON visits.id = tracings.visitId
      ) AS tracingsJson
    FROM comparisons ${clauseSql}`,
    params,
  );
  return rows.map(({ tracingsJson, ...comparison }) => {
    const tracings = JSON.parse(tracingsJson);
    return {
      ...comparison,
      location: tracings[0].location,
      locationLabel: tracings[0].locationLabel,
      visitDates: tracings.map(tracing => tracing.visitDate),
      isTracingEdited: isEditedSinceSaved(comparison, tracings),
    };
  });
}

async function saveComparison(transaction, fields) {
  const comparison = parseSavedRecord('comparisons', fields);
  await requireOwnedRecords(transaction, 'tracings', comparison.tracingIds, comparison.horseId);
  const { tracings, gaps } = await computeGaps(transaction, comparison);
  // Never earlier than a tracing, so that saving clears "edited" after the clock was set back.
  const updatedAt = [comparison, ...tracings]
    .map(record => record.updatedAt)
    .sort()
    .pop();
  return upsertRecord(transaction, 'comparisons', { ...comparison, ...gaps, updatedAt });
}

export function createComparisonRepository(database) {
  return {
    listByHorse: horseId =>
      selectSummaries(database, 'WHERE horseId = ? ORDER BY createdAt DESC, rowid DESC', [horseId]),

    async get(comparisonId) {
      const [[comparison], tracings] = await Promise.all([
        selectSummaries(database, 'WHERE id = ?', [comparisonId]),
        selectDatedTracings(
          database,
          `JOIN json_each((SELECT tracingIds FROM comparisons WHERE id = ?)) AS tracingIds
            ON tracingIds.value = tracings.id
          ORDER BY tracingIds.key`,
          [comparisonId],
        ),
      ]);
      return comparison ? { ...comparison, tracings } : null;
    },

    save: fields => database.runTransaction(transaction => saveComparison(transaction, fields)),

    async getDeleteImpact(comparisonId) {
      const comparison = await findRecord(database, 'comparisons', comparisonId);
      if (!comparison) {
        return NO_IMPACT;
      }
      const reportCount = await countReportsUsing(database, comparison.horseId, {
        comparisons: [comparison],
      });
      return { ...NO_IMPACT, reportCount };
    },

    delete: comparisonId =>
      database.runTransaction(async transaction => {
        const comparison = await findRecord(transaction, 'comparisons', comparisonId);
        if (comparison) {
          await deleteRecord(transaction, 'comparisons', comparisonId);
          await removeDanglingReferences(transaction, comparison.horseId);
        }
      }),
  };
}
