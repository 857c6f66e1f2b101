import { compareTracings, getTracingState } from '../geometry';
import { groupBy } from '../groupBy';
import { findMeasurementId } from '../visitMedia';

/**
 * Returns `records` with each tracing's state and each comparison's gaps computed from scratch. A
 * tracing without a `measurementId` joins the first row at its location, as it does when saved.
 */
export function deriveFields(records) {
  const measurementsByVisitId = groupBy(records.measurements, ({ visitId }) => visitId);
  const tracings = records.tracings.map(tracing => ({
    ...tracing,
    measurementId:
      tracing.measurementId ??
      findMeasurementId(measurementsByVisitId.get(tracing.visitId) ?? [], tracing),
    state: getTracingState(tracing),
  }));
  const tracingsById = new Map(tracings.map(tracing => [tracing.id, tracing]));
  const comparisons = records.comparisons.map(comparison => {
    const { visualOnly, peakGapMm, meanGapMm } = compareTracings(
      comparison.tracingIds.map(id => tracingsById.get(id)),
    );
    return { ...comparison, visualOnly, peakGapMm, meanGapMm };
  });
  return { ...records, tracings, comparisons };
}
