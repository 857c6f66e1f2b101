import { isMeasurable } from './calibration';
import { roundMm } from './formatMm';
import { toAlignedFrame } from './frames';
import { isNamedLocation } from './locations';
import { TOLERANCE_MM } from './sampleContour';

export const WIDTH_DEPTHS_MM = [30, 150];

function findCrossingXs(points, depthMm) {
  const crossingXs = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (Math.abs(point.y - depthMm) <= TOLERANCE_MM) {
      crossingXs.push(point.x);
    } else if (previous && (previous.y - depthMm) * (point.y - depthMm) < 0) {
      const fraction = (depthMm - previous.y) / (point.y - previous.y);
      crossingXs.push(previous.x + fraction * (point.x - previous.x));
    }
  });
  return crossingXs;
}

function getNearestDistance(xs) {
  return xs.length > 0 ? Math.min(...xs.map(Math.abs)) : null;
}

/**
 * Returns each side's distance from the midline at every depth of WIDTH_DEPTHS_MM, null where the
 * side does not reach it. Empty unless the tracing is measurable and at a named location.
 */
export function measureWidths(tracing) {
  if (!isMeasurable(tracing) || !isNamedLocation(tracing)) {
    return [];
  }
  const points = toAlignedFrame(tracing);
  return WIDTH_DEPTHS_MM.map(depthMm => {
    const crossingXs = findCrossingXs(points, depthMm);
    const leftMm = getNearestDistance(crossingXs.filter(x => x <= 0));
    const rightMm = getNearestDistance(crossingXs.filter(x => x >= 0));
    const totalMm = leftMm === null || rightMm === null ? null : leftMm + rightMm;
    return { depthMm, leftMm, rightMm, totalMm };
  });
}

// The difference of the rounded widths, so that it agrees with the figures shown beside it.
function getChangeMm(baselineMm, valueMm) {
  return baselineMm === null || valueMm === null
    ? null
    : roundMm(roundMm(valueMm) - roundMm(baselineMm));
}

/**
 * Tabulates the widths of comparable `tracings`: per depth, a left, a right and a total row.
 * `valuesMm` has an entry per tracing, and `changesMm` one per tracing after the baseline.
 */
export function getWidthRows(tracings) {
  const widthsByTracing = tracings.map(measureWidths);
  if (widthsByTracing.some(widths => widths.length === 0)) {
    return [];
  }
  return WIDTH_DEPTHS_MM.flatMap((depthMm, depthIndex) =>
    ['left', 'right', 'total'].map(side => {
      const valuesMm = widthsByTracing.map(widths => widths[depthIndex][`${side}Mm`]);
      const changesMm = valuesMm.slice(1).map(valueMm => getChangeMm(valuesMm[0], valueMm));
      return { depthMm, side, valuesMm, changesMm };
    }),
  );
}
