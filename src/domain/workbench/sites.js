// A site is `{location, locationLabel, measurementId}`: where on the horse a tracing was taken.
import { getDistinctLocations, getLocationKey, isNamedLocation } from '../geometry';
import { LOCATIONS } from '../validation/enums';

const NAMED_LOCATIONS = LOCATIONS.map(location => ({ location, locationLabel: '' })).filter(
  isNamedLocation,
);

/** Returns the named locations, then an `other` location for each distinct one of `labels`. */
export function listLocationChoices(labels) {
  const others = labels
    .filter(Boolean)
    .map(locationLabel => ({ location: 'other', locationLabel }));
  return [...NAMED_LOCATIONS, ...getDistinctLocations(others)];
}

/** Returns the site of a Measurement, or of a bare `{location, locationLabel}`. */
export function toSite({ id = null, location, locationLabel = '' }) {
  return { location, locationLabel, measurementId: id };
}

/** Proposes the site of a new tracing: the photo's own if untraced, else the visit's next one. */
export function proposeSite(photo, { measurements, tracings }) {
  const tracedKeys = new Set(tracings.map(getLocationKey));
  const photoMeasurements = measurements.filter(({ id }) => id === photo.measurementId);
  const isPhotoTraced = tracings.some(({ photoId }) => photoId === photo.id);
  const candidates = [...photoMeasurements, ...measurements, ...NAMED_LOCATIONS];
  const proposal =
    (isPhotoTraced ? undefined : photoMeasurements[0]) ??
    candidates.find(candidate => !tracedKeys.has(getLocationKey(candidate))) ??
    candidates[0];
  return toSite(proposal);
}

/** Returns the tracing at `site` from the latest visit before `visitId`, or null. */
export function findPreviousTracing(horseTracings, timeline, visitId, site) {
  const visitIds = timeline.map(({ id }) => id);
  const earlierVisitIds = new Set(visitIds.slice(visitIds.indexOf(visitId) + 1));
  const locationKey = getLocationKey(site);
  return (
    horseTracings.find(
      tracing => earlierVisitIds.has(tracing.visitId) && getLocationKey(tracing) === locationKey,
    ) ?? null
  );
}
