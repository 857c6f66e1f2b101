// `tracings` is always a horse's tracings, newest visit first.
import { getLocationKey } from './geometry';
import { groupBy } from './groupBy';

/** Returns `[{locationKey, tracings}]`, in the order in which the locations first occur. */
export function groupByLocation(tracings) {
  return [...groupBy(tracings, getLocationKey)].map(([locationKey, group]) => ({
    locationKey,
    tracings: group,
  }));
}

/** Returns the latest of one location's tracings after its predecessor, if there is one. */
export function selectLatestPair([latest, ...others]) {
  const previous = others.find(tracing => tracing.visitId !== latest.visitId) ?? others[0];
  return previous ? [previous, latest] : [latest];
}

/** Returns the latest pair at the first location that has one, or else the latest tracing, if any. */
export function selectLatestTracings(tracings) {
  const groups = groupByLocation(tracings);
  const group = groups.find(candidate => candidate.tracings.length > 1) ?? groups[0];
  return group ? selectLatestPair(group.tracings) : [];
}

/** Returns the first of `comparisons` that compares exactly `tracingIds`, in any order, or null. */
export function findComparisonOf(comparisons, tracingIds) {
  return (
    comparisons.find(
      comparison =>
        comparison.tracingIds.length === tracingIds.length &&
        tracingIds.every(id => comparison.tracingIds.includes(id)),
    ) ?? null
  );
}

/** Returns the ids in `tracingIds`, oldest first, with `baselineId` moved to the front. */
export function orderTracingIds(tracings, tracingIds, baselineId = null) {
  const orderedIds = tracings
    .map(({ id }) => id)
    .filter(id => tracingIds.includes(id))
    .reverse();
  return [
    ...orderedIds.filter(id => id === baselineId),
    ...orderedIds.filter(id => id !== baselineId),
  ];
}
