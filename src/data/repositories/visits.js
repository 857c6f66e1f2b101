import { createTimestampAfter } from '../../domain/createTimestampAfter';
import { getLocationKey } from '../../domain/geometry';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { findMeasurementId } from '../../domain/visitMedia';
import { relocateTracingDrafts } from './drafts';
import { relinkPreviousVisits } from './previousVisits';
import {
  deleteRecord,
  findRecord,
  queryRow,
  queryRows,
  requireRecord,
  selectRecords,
  upsertRecord,
} from './records';
import {
  countReferences,
  countReportsUsing,
  findHorseId,
  NO_IMPACT,
  removeDanglingReferences,
  selectComparisonsUsing,
} from './references';
import { createVisitQueries } from './visitQueries';
import { relocateTracing, selectMeasurements } from './writeTracing';

/** Makes `rows` the visit's rows of `tableName`, in order. Resolves to the saved records. */
async function replaceRows(transaction, tableName, visitId, rows) {
  await transaction.execute(
    `DELETE FROM ${tableName} WHERE visitId = ? AND id NOT IN (SELECT value FROM json_each(?))`,
    [visitId, JSON.stringify(rows.map(row => row.id))],
  );
  const records = [];
  for (const [sortIndex, row] of rows.entries()) {
    const record = parseSavedRecord(tableName, { ...row, visitId, sortIndex });
    records.push(await upsertRecord(transaction, tableName, record));
  }
  return records;
}

/** When a measurement row's location is corrected, its tracings follow it. */
async function updateTracingLocations(transaction, formerMeasurements, measurements) {
  for (const { id, location, locationLabel } of measurements) {
    const former = formerMeasurements.find(measurement => measurement.id === id);
    if (former && getLocationKey(former) !== getLocationKey({ location, locationLabel })) {
      const tracings = await selectRecords(transaction, 'tracings', 'WHERE measurementId = ?', [
        id,
      ]);
      for (const tracing of tracings) {
        await relocateTracing(transaction, tracing, { location, locationLabel });
      }
      await relocateTracingDrafts(transaction, former, { location, locationLabel });
    }
  }
}

/** A tracing that has no row joins the first of `measurements` at its location. */
async function linkTracings(transaction, visitId, measurements) {
  const tracings = await queryRows(
    transaction,
    'SELECT id, location, locationLabel FROM tracings WHERE visitId = ? AND measurementId IS NULL',
    [visitId],
  );
  for (const tracing of tracings) {
    await transaction.execute('UPDATE tracings SET measurementId = ? WHERE id = ?', [
      findMeasurementId(measurements, tracing),
      tracing.id,
    ]);
  }
}

/** Visits of one day sort by `createdAt`, so that of a new visit must be the latest of its day. */
async function getNextCreatedAt(transaction, horseId, visitDate) {
  const rows = await queryRows(
    transaction,
    'SELECT createdAt FROM visits WHERE horseId = ? AND visitDate = ?',
    [horseId, visitDate],
  );
  return createTimestampAfter(rows.map(row => row.createdAt));
}

async function saveVisit(transaction, { measurements = [], adjustments = [], ...fields }) {
  const visitId = fields.id;
  const horseId = (await findHorseId(transaction, visitId)) ?? fields.horseId;
  await requireRecord(transaction, 'horses', horseId);
  const createdAt =
    fields.createdAt ?? (await getNextCreatedAt(transaction, horseId, fields.visitDate));
  const visit = parseSavedRecord('visits', { ...fields, horseId, createdAt });
  await upsertRecord(transaction, 'visits', visit);
  await relinkPreviousVisits(transaction, horseId);

  const formerMeasurements = await selectMeasurements(transaction, visitId);
  const savedMeasurements = await replaceRows(transaction, 'measurements', visitId, measurements);
  await updateTracingLocations(transaction, formerMeasurements, savedMeasurements);
  await linkTracings(transaction, visitId, savedMeasurements);
  await replaceRows(transaction, 'adjustments', visitId, adjustments);
  await deleteRecord(transaction, 'drafts', visitId);
  return findRecord(transaction, 'visits', visitId);
}

async function selectTracingIds(executor, visitId) {
  const rows = await queryRows(executor, 'SELECT id FROM tracings WHERE visitId = ?', [visitId]);
  return rows.map(row => row.id);
}

/** Splits the comparisons that use the visit by whether they use any other visit. */
async function partitionComparisons(executor, horseId, visitId) {
  const tracingIds = await selectTracingIds(executor, visitId);
  const comparisons = await selectComparisonsUsing(executor, horseId, tracingIds);
  const isWithinVisit = comparison => comparison.tracingIds.every(id => tracingIds.includes(id));
  return {
    withinVisit: comparisons.filter(isWithinVisit),
    acrossVisits: comparisons.filter(comparison => !isWithinVisit(comparison)),
  };
}

/** A comparison within the visit moves with it. One across visits is deleted. */
async function moveVisit(transaction, { visitId, horseId }) {
  const visit = await requireRecord(transaction, 'visits', visitId);
  await requireRecord(transaction, 'horses', horseId);
  const { withinVisit } = await partitionComparisons(transaction, visit.horseId, visitId);
  for (const comparison of withinVisit) {
    await upsertRecord(transaction, 'comparisons', { ...comparison, horseId });
  }
  await upsertRecord(transaction, 'visits', parseSavedRecord('visits', { ...visit, horseId }));
  await transaction.execute('UPDATE drafts SET horseId = ? WHERE id = ?', [horseId, visitId]);
  await relinkPreviousVisits(transaction, visit.horseId);
  await relinkPreviousVisits(transaction, horseId);
  await removeDanglingReferences(transaction, visit.horseId);
}

async function deleteVisit(transaction, visitId) {
  const horseId = await findHorseId(transaction, visitId);
  await deleteRecord(transaction, 'visits', visitId);
  await relinkPreviousVisits(transaction, horseId);
  await removeDanglingReferences(transaction, horseId);
}

export function createVisitRepository(database) {
  return {
    ...createVisitQueries(database),

    /** `fields` includes all `measurements` and `adjustments`. Only `move` changes the horse. */
    save: fields => database.runTransaction(transaction => saveVisit(transaction, fields)),

    async getMoveImpact(visitId) {
      const horseId = await findHorseId(database, visitId);
      const { withinVisit, acrossVisits } = await partitionComparisons(database, horseId, visitId);
      const comparisons = [...withinVisit, ...acrossVisits];
      const reportCount = await countReportsUsing(database, horseId, { visitId, comparisons });
      return { ...NO_IMPACT, comparisonCount: acrossVisits.length, reportCount };
    },

    move: options => database.runTransaction(transaction => moveVisit(transaction, options)),

    async getDeleteImpact(visitId) {
      const horseId = await findHorseId(database, visitId);
      const tracingIds = await selectTracingIds(database, visitId);
      const { photoCount } = await queryRow(
        database,
        'SELECT count(*) AS photoCount FROM photos WHERE visitId = ?',
        [visitId],
      );
      const references = await countReferences(database, horseId, { tracingIds, visitId });
      return { ...NO_IMPACT, photoCount, tracingCount: tracingIds.length, ...references };
    },

    delete: visitId => database.runTransaction(transaction => deleteVisit(transaction, visitId)),
  };
}
