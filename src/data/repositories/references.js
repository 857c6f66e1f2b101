// Comparisons and reports hold ids in JSON arrays, which foreign keys do not cover.
import { AppError } from '../../domain/AppError';
import { queryRow, selectRecords } from './records';

export const NO_IMPACT = {
  visitCount: 0,
  photoCount: 0,
  tracingCount: 0,
  comparisonCount: 0,
  reportCount: 0,
};

/** Resolves to the id of the horse of the visit `visitId`, or null. */
export async function findHorseId(executor, visitId) {
  const row = await queryRow(executor, 'SELECT horseId FROM visits WHERE id = ?', [visitId]);
  return row?.horseId ?? null;
}

/** By table name, the condition that a record belongs to the horse or visit `?1`. */
const OWNER_CONDITIONS = {
  visits: 'horseId = ?1',
  comparisons: 'horseId = ?1',
  tracings: 'visitId IN (SELECT id FROM visits WHERE horseId = ?1)',
  measurements: 'visitId = ?1',
};

/**
 * Rejects with AppError('recordMissing') unless `ids` are distinct records of `tableName` that
 * belong to `ownerId`. A backup that held any other reference would fail its verification.
 */
export async function requireOwnedRecords(executor, tableName, ids, ownerId) {
  const { recordCount } = await queryRow(
    executor,
    `SELECT count(*) AS recordCount FROM ${tableName}
    WHERE ${OWNER_CONDITIONS[tableName]} AND id IN (SELECT value FROM json_each(?2))`,
    [ownerId, JSON.stringify(ids)],
  );
  if (recordCount !== ids.length) {
    throw new AppError('recordMissing', { tableName, ids });
  }
}

/**
 * Call after records of the horse are deleted or moved. Deletes each comparison that lost a
 * tracing, removes lost items from reports, and deletes the reports that are then empty.
 */
export async function removeDanglingReferences(transaction, horseId) {
  await transaction.execute(
    `DELETE FROM comparisons WHERE horseId = ?1 AND EXISTS (
      SELECT 1 FROM json_each(comparisons.tracingIds) WHERE value NOT IN (
        SELECT tracings.id FROM tracings JOIN visits ON visits.id = tracings.visitId
        WHERE visits.horseId = ?1
      )
    )`,
    [horseId],
  );
  await transaction.execute(
    `UPDATE reports SET
      visitIds = (
        SELECT json_group_array(value ORDER BY key) FROM json_each(reports.visitIds)
        WHERE value IN (SELECT id FROM visits WHERE horseId = ?1)
      ),
      comparisonIds = (
        SELECT json_group_array(value ORDER BY key) FROM json_each(reports.comparisonIds)
        WHERE value IN (SELECT id FROM comparisons WHERE horseId = ?1)
      )
    WHERE horseId = ?1`,
    [horseId],
  );
  await transaction.execute(
    `DELETE FROM reports WHERE horseId = ? AND visitIds = '[]' AND comparisonIds = '[]'`,
    [horseId],
  );
}

/** Resolves to the horse's comparisons that use any of `tracingIds`. */
export function selectComparisonsUsing(executor, horseId, tracingIds) {
  return selectRecords(
    executor,
    'comparisons',
    `WHERE horseId = ? AND EXISTS (
      SELECT 1 FROM json_each(comparisons.tracingIds)
      WHERE value IN (SELECT value FROM json_each(?))
    )`,
    [horseId, JSON.stringify(tracingIds)],
  );
}

/** Counts the horse's reports that list the visit `visitId` or any of `comparisons`. */
export async function countReportsUsing(executor, horseId, { visitId, comparisons }) {
  const reports = await selectRecords(executor, 'reports', 'WHERE horseId = ?', [horseId]);
  return reports.filter(
    ({ visitIds, comparisonIds }) =>
      visitIds.includes(visitId) || comparisons.some(({ id }) => comparisonIds.includes(id)),
  ).length;
}

/** Counts the comparisons and reports affected when `tracingIds`, and optionally a visit, go. */
export async function countReferences(executor, horseId, { tracingIds, visitId }) {
  const comparisons = await selectComparisonsUsing(executor, horseId, tracingIds);
  const reportCount = await countReportsUsing(executor, horseId, { visitId, comparisons });
  return { comparisonCount: comparisons.length, reportCount };
}
