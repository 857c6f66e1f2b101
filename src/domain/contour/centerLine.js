// Moves a followed line onto the centre of the ink, to a fraction of a pixel.
import { clamp } from '../clamp';
import { getBorderDistance } from './grayImage';
import { getDistance, getHeading, getPose, interpolateGap } from './polyline';
import { getContrast, getPaperOffset, offsetPose, sampleProfile } from './profile';
import { smoothSeries } from './smoothSeries';
import { getMedian } from './statistics';

const SPACING_PX = 3;
const ROW_COUNT = 2;
const SMOOTHING_RADIUS = 5;

/** Only ink darker than this fraction of the line's depth contributes to the centroid. */
const INK_THRESHOLD = 0.25;
const MIN_WEIGHT = 0.001;

/** A centre this far from the smoothed line, as at a tick mark, has a quarter of the weight. */
const OUTLIER_DISTANCE_PX = 0.5;
const MAX_EXTENSION_PX = 12;

/** Returns evenly spaced points along `points`. */
function resamplePoints(points) {
  const samples = [];
  let position = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const length = getDistance(start, end);
    for (; position < length; position += SPACING_PX) {
      samples.push({
        x: start.x + ((end.x - start.x) * position) / length,
        y: start.y + ((end.y - start.y) * position) / length,
      });
    }
    position -= length;
  }
  return samples;
}

/** Returns `points` with each run that is not on ink replaced by a smooth bridge. */
function bridgeGaps(points) {
  const inkIndexes = points.flatMap(({ isOnInk }, index) => (isOnInk ? [index] : []));
  const getInkPoint = rank => points[inkIndexes[clamp(rank, 0, inkIndexes.length - 1)]];
  return inkIndexes.flatMap((index, rank) => {
    const start = points[index];
    const isGapStart = inkIndexes[rank + 1] > index + 1;
    if (!isGapStart || rank === 0 || rank + 2 === inkIndexes.length) {
      return [start];
    }
    const end = getInkPoint(rank + 1);
    const startPose = { ...start, heading: getHeading(getInkPoint(rank - 2), start) };
    const endPose = { ...end, heading: getHeading(end, getInkPoint(rank + 3)) };
    return [start, ...interpolateGap(startPose, endPose, SPACING_PX)];
  });
}

/** Returns the `offset` of the ink's centroid from `pose`, its `contrast` and the paper's `tilt`. */
function measureInk(image, pose, lineWidth) {
  const radius = getPaperOffset(lineWidth) + 1;
  const profile = sampleProfile(image, pose, radius, ROW_COUNT);
  const leftLevel = (profile[0] + profile[1]) / 2;
  const rightLevel = (profile[2 * radius - 1] + profile[2 * radius]) / 2;
  const paperLevel = Math.min(leftLevel, rightLevel);
  const depth = paperLevel - Math.min(profile[radius - 1], profile[radius], profile[radius + 1]);
  if (depth <= 0) {
    return { offset: 0, contrast: 0, tilt: 0 };
  }
  const threshold = paperLevel - INK_THRESHOLD * depth;
  let mass = 0;
  let moment = 0;
  for (let offset = 1 - radius; offset < radius; offset++) {
    const ink = Math.max(0, threshold - profile[radius + offset]);
    mass += ink;
    moment += ink * offset;
  }
  return {
    offset: moment / mass,
    contrast: getContrast(depth, paperLevel),
    tilt: (leftLevel - rightLevel) / depth,
  };
}

function smoothPoints(points, weights) {
  const smoothCoordinate = key =>
    smoothSeries(
      points.map(point => point[key]),
      weights,
      SMOOTHING_RADIUS,
    );
  const ys = smoothCoordinate('y');
  return smoothCoordinate('x').map((x, index) => ({ x, y: ys[index] }));
}

/** Returns the point beyond `pose` at which the ink fades to half of `contrast` or leaves the image. */
function findInkEnd(image, pose, lineWidth, contrast) {
  const advancePose = distance => ({
    x: pose.x + distance * Math.cos(pose.heading),
    y: pose.y + distance * Math.sin(pose.heading),
    heading: pose.heading,
  });
  for (let distance = 1; distance <= MAX_EXTENSION_PX + lineWidth; distance++) {
    const next = advancePose(distance);
    if (getBorderDistance(image, next) < 0) {
      return advancePose(distance - 1);
    }
    if (measureInk(image, next, lineWidth).contrast < contrast / 2) {
      // A round pen tip leaves ink half a line width beyond the end of its path.
      return advancePose(Math.max(0, distance - lineWidth / 2));
    }
  }
  return pose;
}

/** Returns `points` with its last point replaced by the end of the ink. */
function extendEnd(image, points, lineWidth, contrast) {
  const innerPoints = points.slice(0, -1);
  const pose = getPose(innerPoints, innerPoints.length - 1, 2);
  const { x, y } = findInkEnd(image, pose, lineWidth, contrast);
  return x === pose.x && y === pose.y ? innerPoints : innerPoints.concat({ x, y });
}

/** Returns the centre of the ink along `line`, as points about SPACING_PX apart. */
export function centerLine(image, { points, lineWidth }) {
  const samples = resamplePoints(bridgeGaps(points));
  const poses = samples.map((_, index) => getPose(samples, index, 2));
  const inks = poses.map(pose => measureInk(image, pose, lineWidth));
  const contrast = getMedian(inks.map(ink => ink.contrast));
  const isInked = index => inks[index].contrast > 0.4 * contrast;
  const centers = poses.map((pose, index) =>
    offsetPose(pose, isInked(index) ? inks[index].offset : 0),
  );
  const weights = inks.map(({ tilt }, index) =>
    isInked(index) ? MIN_WEIGHT + 1 / (1 + 16 * tilt * tilt) : MIN_WEIGHT,
  );
  const robustWeights = smoothPoints(centers, weights).map((point, index) => {
    const residual = getDistance(point, centers[index]) / OUTLIER_DISTANCE_PX;
    return MIN_WEIGHT + weights[index] / (1 + residual * residual) ** 2;
  });
  const smoothed = smoothPoints(centers, robustWeights);
  const extended = extendEnd(image, smoothed, lineWidth, contrast);
  return extendEnd(image, extended.reverse(), lineWidth, contrast).reverse();
}
