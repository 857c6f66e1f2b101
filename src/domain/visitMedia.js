import { getLocationKey } from './geometry';

/**
 * Returns the tracings and photos of `visit` that belong to the row `measurementId`, or to no row
 * if it is null. The photos include those that the tracings were made from, since one sheet can
 * hold several rows' curves. Each photo gets `isTraced`: whether it has a tracing at any location.
 */
export function selectMeasurementMedia(visit, measurementId) {
  const belongsToRow = record => record.measurementId === measurementId;
  const isSourceOf = (photo, tracings) => tracings.some(tracing => tracing.photoId === photo.id);
  const tracings = visit.tracings.filter(belongsToRow);
  const photos = visit.photos
    .filter(photo => belongsToRow(photo) || isSourceOf(photo, tracings))
    .map(photo => ({ ...photo, isTraced: isSourceOf(photo, visit.tracings) }));
  return { photos, tracings };
}

/**
 * Returns `[earlier, current]`: the visit's first tracing that has one at the same location in an
 * earlier visit, or null. `horseTracings` is ordered newest visit first.
 */
export function findEarlierPair(horseTracings, visitId) {
  const visitTracings = horseTracings.filter(tracing => tracing.visitId === visitId);
  const earlierTracings = horseTracings.slice(
    horseTracings.indexOf(visitTracings[0]) + visitTracings.length,
  );
  for (const current of visitTracings) {
    const earlier = earlierTracings.find(
      tracing => getLocationKey(tracing) === getLocationKey(current),
    );
    if (earlier) {
      return [earlier, current];
    }
  }
  return null;
}
