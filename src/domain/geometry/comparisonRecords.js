/** Returns each `method` that `tracings` were taken with, once. */
export function getDistinctMethods(tracings) {
  return [...new Set(tracings.map(tracing => tracing.method).filter(Boolean))];
}

/** True if any of the comparison's `tracings` changed after the fitter last saved it. */
export function isEditedSinceSaved(comparison, tracings) {
  const savedTime = Date.parse(comparison.updatedAt ?? comparison.createdAt);
  return tracings.some(tracing => Date.parse(tracing.updatedAt) > savedTime);
}
