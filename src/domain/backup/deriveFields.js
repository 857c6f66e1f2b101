import { compareTracings, getTracingState } from '../geometry';

/** Returns `records` with each tracing's state and each comparison's gaps computed from scratch. */
export function deriveFields(records) {
  const tracings = records.tracings.map(tracing => ({
    ...tracing,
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
