import { compareTracings, getLocationKey, getTracingState } from '../../domain/geometry';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { findRecord, requireRecord, selectRecords, upsertRecord } from './records';
import { findHorseId, selectComparisonsUsing } from './references';

/** Returns a string that is equal for two tracings exactly when they compare identically. */
function serializeGeometry(tracing) {
  const { points, scalePx1, scalePx2, scaleLengthMm, alignOrigin, alignAngleRad } = tracing;
  const placement = [scalePx1, scalePx2, scaleLengthMm, alignOrigin, alignAngleRad];
  return JSON.stringify([getLocationKey(tracing), points, placement, tracing.isMirrored]);
}

/** Keeps `tracing.measurementId` if that row has its location, else takes the first that does. */
async function findMeasurementId(transaction, tracing) {
  const measurements = await selectRecords(
    transaction,
    'measurements',
    'WHERE visitId = ? ORDER BY id IS ? DESC, sortIndex',
    [tracing.visitId, tracing.measurementId],
  );
  const locationKey = getLocationKey(tracing);
  return measurements.find(measurement => getLocationKey(measurement) === locationKey)?.id ?? null;
}

/** Resolves to the comparison's tracings, baseline first, and its gap fields computed from them. */
export async function computeGaps(transaction, { tracingIds }) {
  const tracings = [];
  for (const tracingId of tracingIds) {
    tracings.push(await requireRecord(transaction, 'tracings', tracingId));
  }
  const { visualOnly, peakGapMm, meanGapMm } = compareTracings(tracings);
  return { tracings, gaps: { visualOnly, peakGapMm, meanGapMm } };
}

/**
 * Saves a tracing and recomputes the comparisons that use it. A comparison reads as edited while a
 * tracing's `updatedAt` is later than its own, so `updatedAt` moves only when the geometry changes,
 * and then past every comparison even if the device's clock was set back.
 */
export async function writeTracing(transaction, fields) {
  const { visitId } = await requireRecord(transaction, 'photos', fields.photoId);
  const tracing = parseSavedRecord('tracings', { ...fields, visitId });
  const formerTracing = await findRecord(transaction, 'tracings', tracing.id);
  const isUnchanged =
    formerTracing !== null && serializeGeometry(formerTracing) === serializeGeometry(tracing);
  const horseId = await findHorseId(transaction, visitId);
  const comparisons = await selectComparisonsUsing(transaction, horseId, [tracing.id]);
  const editTime = Math.max(
    Date.now(),
    ...comparisons.map(({ updatedAt }) => Date.parse(updatedAt) + 1),
  );

  const savedTracing = await upsertRecord(transaction, 'tracings', {
    ...tracing,
    measurementId: await findMeasurementId(transaction, tracing),
    locationLabel: tracing.location === 'other' ? tracing.locationLabel : '',
    state: getTracingState(tracing),
    updatedAt: isUnchanged ? formerTracing.updatedAt : new Date(editTime).toISOString(),
  });
  for (const comparison of comparisons) {
    const { gaps } = await computeGaps(transaction, comparison);
    await upsertRecord(transaction, 'comparisons', { ...comparison, ...gaps });
  }
  return savedTracing;
}
