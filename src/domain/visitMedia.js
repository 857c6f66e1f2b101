import { getLocationKey } from './geometry';

/**
 * Returns the id of the row that `tracing` belongs to among its visit's `measurements`: its own
 * `measurementId` if that row has its location, else the first row that does, else null.
 */
export function findMeasurementId(measurements, tracing) {
  const locationKey = getLocationKey(tracing);
  const ids = measurements.filter(row => getLocationKey(row) === locationKey).map(row => row.id);
  return ids.includes(tracing.measurementId) ? tracing.measurementId : (ids[0] ?? null);
}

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
