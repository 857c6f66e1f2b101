// Rules for lines that are nearly straight, where a contour and a freehand stroke look alike.
import { countCorners, hasContourShape } from './contourShape';
import { measureBend, measureHeadingRange, measureSpan } from './polyline';
import { isCutEnd } from './trimHooks';

/** A line that bends by less than MAX_FLAT_BEND of its span must span most of the image. */
const MAX_FLAT_BEND = 0.04;
const MIN_FLAT_SPAN_FRACTION = 0.7;

/** A cut apex turns by MIN_APEX_TURN within this many points of the image border. */
const APEX_POINT_COUNT = 20;
const MIN_APEX_TURN = 0.24;

const spansImage = (image, points) =>
  measureSpan(points) >= MIN_FLAT_SPAN_FRACTION * Math.max(image.width, image.height);

function startsAtCutApex(image, points) {
  const apexPoints = points.slice(0, APEX_POINT_COUNT);
  return (
    isCutEnd(image, points[0]) &&
    apexPoints.every(({ score }) => score >= 0) &&
    measureHeadingRange(apexPoints) > MIN_APEX_TURN
  );
}

/** Returns whether a line is as flat as a freehand straight stroke and too short for a topline. */
export function isFreehandStroke(image, { points }) {
  return !spansImage(image, points) && measureBend(points) < MAX_FLAT_BEND * measureSpan(points);
}

/** Returns whether a line is one flank that turns into the apex where the image cuts it. */
export function isCutFlank(image, { points }) {
  return (
    spansImage(image, points) &&
    (startsAtCutApex(image, points) || startsAtCutApex(image, points.slice().reverse())) &&
    countCorners(points) === 0 &&
    hasContourShape(points)
  );
}
