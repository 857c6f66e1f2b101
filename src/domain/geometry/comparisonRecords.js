/**
 * Sorts `tracings` by the date of their visit in `visits`, oldest first, and then moves the tracing
 * `baselineId`, if given, to the front.
 */
export function orderByBaseline(tracings, visits, baselineId = null) {
  const sortKeys = new Map(
    visits.map(visit => [visit.id, `${visit.visitDate} ${visit.createdAt}`]),
  );
  const sorted = [...tracings].sort((first, second) => {
    const [firstKey, secondKey] = [sortKeys.get(first.visitId), sortKeys.get(second.visitId)];
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
  return [
    ...sorted.filter(tracing => tracing.id === baselineId),
    ...sorted.filter(tracing => tracing.id !== baselineId),
  ];
}

/** Returns the distinct methods of the rows of `measurements` that `tracings` belong to. */
export function getDistinctMethods(tracings, measurements) {
  const methods = tracings.map(
    tracing => measurements.find(measurement => measurement.id === tracing.measurementId)?.method,
  );
  return [...new Set(methods.filter(Boolean))];
}

/** True if any of the comparison's `tracings` changed after the fitter last saved it. */
export function isEditedSinceSaved(comparison, tracings) {
  const savedTime = Date.parse(comparison.updatedAt ?? comparison.createdAt);
  return tracings.some(tracing => Date.parse(tracing.updatedAt) > savedTime);
}
