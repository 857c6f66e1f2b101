/** True at the four locations across the back, which have a left side, a right side and widths. */
export function isNamedLocation({ location }) {
  return location !== 'other';
}

/** Returns a key that is equal for two records exactly when they share a location. */
export function getLocationKey({ location, locationLabel }) {
  if (isNamedLocation({ location })) {
    return location;
  }
  return `other:${(locationLabel ?? '').trim().normalize('NFC').toLowerCase()}`;
}

/** Returns the first of `records` at each location, in their original order. */
export function getDistinctLocations(records) {
  const keys = records.map(getLocationKey);
  return records.filter((_, index) => keys.indexOf(keys[index]) === index);
}
