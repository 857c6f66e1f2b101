// A site is `{location, locationLabel, measurementId}`: where on the horse a tracing was taken.
import { getLocationKey, isNamedLocation } from '../geometry';
import { LOCATIONS } from '../validation/enums';

const NAMED_LOCATIONS = LOCATIONS.map(location => ({ location, locationLabel: '' })).filter(
  isNamedLocation,
);

/** Links a location to the visit's measurement there, preferring `preferredMeasurementId`. */
export function createSite({ location, locationLabel }, measurements, preferredMeasurementId) {
  const locationKey = getLocationKey({ location, locationLabel });
  const matches = measurements.filter(measurement => getLocationKey(measurement) === locationKey);
  const measurement = matches.find(({ id }) => id === preferredMeasurementId) ?? matches[0];
  return {
    location,
    locationLabel: isNamedLocation({ location }) ? '' : locationLabel,
    measurementId: measurement?.id ?? null,
  };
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
  return createSite(proposal, measurements, proposal.id);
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
