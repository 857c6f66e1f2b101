import { isMeasurable, isNamedLocation, measureWidths } from './geometry';
import { WIDTH_DEPTHS_MM } from './geometry/widths';
import { LOCATIONS } from './validation/enums';

/** Keeps a change of a millimetre or two, which is within tracing error, from filling a chart. */
const MIN_RANGE_MM = 20;

const hasWidths = tracing => isMeasurable(tracing) && isNamedLocation(tracing);

/** Returns the locations, front to back, at which `tracings` has widths. */
export function getWidthLocations(tracings) {
  const locations = new Set(tracings.filter(hasWidths).map(tracing => tracing.location));
  return LOCATIONS.filter(location => locations.has(location));
}

/**
 * Takes a horse's tracings, newest visit first, and returns for each depth
 * `{depthMm, samples: [{visitDate, totalMm}]}` at `location`, oldest first.
 */
export function getWidthHistory(tracings, location) {
  const samples = tracings
    .filter(tracing => tracing.location === location)
    .reverse()
    .flatMap(tracing =>
      measureWidths(tracing).map(({ depthMm, totalMm }) => ({
        visitDate: tracing.visitDate,
        depthMm,
        totalMm,
      })),
    );
  return WIDTH_DEPTHS_MM.map(depthMm => ({
    depthMm,
    samples: samples.filter(sample => sample.depthMm === depthMm && sample.totalMm !== null),
  }));
}

/** Returns the position of each of `samples` in `box`: x by date, y by width. */
export function plotWidthSamples(samples, { width, height, padding }) {
  const times = samples.map(sample => Date.parse(sample.visitDate));
  const totalsMm = samples.map(sample => sample.totalMm);
  const duration = times.at(-1) - times[0];
  const [minMm, maxMm] = [Math.min(...totalsMm), Math.max(...totalsMm)];
  const unitsPerMm = (height - 2 * padding) / Math.max(maxMm - minMm, MIN_RANGE_MM);
  return samples.map((sample, index) => ({
    x: padding + (width - 2 * padding) * (duration > 0 ? (times[index] - times[0]) / duration : 1),
    y: height / 2 - (sample.totalMm - (minMm + maxMm) / 2) * unitsPerMm,
  }));
}
