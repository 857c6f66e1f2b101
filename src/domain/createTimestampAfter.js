/**
 * Returns the current time as an ISO string, or 1 ms after the latest of `timestamps` if that is
 * later, as it is after the device's clock was set back.
 */
export function createTimestampAfter(timestamps) {
  const laterTimes = timestamps.map(timestamp => Date.parse(timestamp) + 1);
  return new Date(Math.max(Date.now(), ...laterTimes)).toISOString();
}
