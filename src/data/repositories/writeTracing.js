import { createTimestampAfter } from '../../domain/createTimestampAfter';
import { compareTracings, getLocationKey, getTracingState } from '../../domain/geometry';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { findMeasurementId } from '../../domain/visitMedia';
import { relocateTracingDrafts } from './drafts';
import { findRecord, requireRecord, selectRecords, upsertRecord } from './records';
import { findHorseId, selectComparisonsUsing } from './references';

/** Returns a string that is equal for two tracings exactly when they compare identically. */
function serializeGeometry(tracing) {
  const { points, scalePx1, scalePx2, scaleLengthMm, alignOrigin, alignAngleRad } = tracing;
  const placement = [scalePx1, scalePx2, scaleLengthMm, alignOrigin, alignAngleRad];
  return JSON.stringify([getLocationKey(tracing), points, placement, tracing.isMirrored]);
}

export function selectMeasurements(executor, visitId) {
  return selectRecords(executor, 'measurements', 'WHERE visitId = ? ORDER BY sortIndex', [visitId]);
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
  const editedAt = createTimestampAfter(comparisons.map(comparison => comparison.updatedAt));
  const measurements = await selectMeasurements(transaction, visitId);

  const savedTracing = await upsertRecord(transaction, 'tracings', {
    ...tracing,
    measurementId: findMeasurementId(measurements, tracing),
    locationLabel: tracing.location === 'other' ? tracing.locationLabel : '',
    state: getTracingState(tracing),
    updatedAt: isUnchanged ? formerTracing.updatedAt : editedAt,
  });
  for (const comparison of comparisons) {
    const { gaps } = await computeGaps(transaction, comparison);
    await upsertRecord(transaction, 'comparisons', { ...comparison, ...gaps });
  }
  return savedTracing;
}

/** Gives a saved `tracing`, and its draft if it has one, another location. */
export async function relocateTracing(transaction, tracing, { location, locationLabel }) {
  await relocateTracingDrafts(transaction, tracing, { location, locationLabel });
  return writeTracing(transaction, { ...tracing, location, locationLabel });
}
