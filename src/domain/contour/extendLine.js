// The end of a line may lie beyond a wide mark, or be too faint to repay the cost of a gap. With
// the pen and the direction known, a few aligned valleys are enough to recover it.
import { getNoiseRatio, getRulingRatio } from './background';
import { getBorderDistance } from './grayImage';
import { STEP_PX } from './lineFilter';
import { getHeading, getTurn } from './polyline';
import { measureCrossSection, offsetPose } from './profile';
import { getMedian, getRatio } from './statistics';
import { isCutEnd } from './trimHooks';

/** The last points may be displaced by the mark, so the extrapolation starts before them. */
const DROPPED_POINT_COUNT = 2;
const CHORD_POINT_COUNT = 8;
const CURVATURE_DECAY = 0.95;
const MAX_STEP_COUNT = 30;
const ROW_COUNT = 5;

/** The line may drift from the extrapolation by this many px per step, at a growing rate. */
const MAX_DRIFT_PX = 0.5;
const DRIFT_EXPONENT = 1.5;
const MAX_RESIDUAL_PX = 1.2;
const MAX_CONTRAST_RATIO = 1.8;

/** An aligned valley scores 1. A step that is as dark as the ink scores 0: it may hide the line. */
const BARE_STEP_SCORE = -0.3;

/** A tail must score this much more than the points that it replaces. */
const MIN_GAIN = 1;

/** Returns the poses, one step apart, that continue the arc at the end of `points`. */
function extrapolatePoses(image, points) {
  const [end, middle, start] = [0, 1, 2].map(
    rank => points[points.length - 1 - rank * CHORD_POINT_COUNT],
  );
  let turn = getTurn(getHeading(start, middle), getHeading(middle, end)) / CHORD_POINT_COUNT;
  let heading = getHeading(middle, end) + (turn * (CHORD_POINT_COUNT - 1)) / 2;
  let { x, y } = end;
  const poses = [];
  while (poses.length < MAX_STEP_COUNT) {
    turn *= CURVATURE_DECAY;
    heading += turn;
    x += STEP_PX * Math.cos(heading);
    y += STEP_PX * Math.sin(heading);
    if (getBorderDistance(image, { x, y }) < 0) {
      break;
    }
    poses.push({ x, y, heading });
  }
  return poses;
}

/** Returns per pose the `offsets` of the valleys that match the pen, and the gray `level`. */
function measureSteps({ image, background }, poses, { lineWidth, contrast }) {
  return poses.map((pose, index) => {
    const searchRadius = Math.ceil(1.5 + MAX_DRIFT_PX * index);
    const options = { lineWidth, searchRadius, rowCount: ROW_COUNT };
    const { level, valleys } = measureCrossSection(image, pose, options);
    const isPen = valley =>
      getRatio(valley.contrast, contrast) < MAX_CONTRAST_RATIO &&
      Math.min(getNoiseRatio(background, valley), getRulingRatio(background, valley, pose)) > 1;
    return { pose, level, offsets: valleys.filter(isPen).map(({ offset }) => offset) };
  });
}

/** Returns the `{points, gain}` of the path that drifts to `endOffset` at the last of `steps`. */
function scoreTail(steps, endOffset, inkLevel) {
  let gain = -DROPPED_POINT_COUNT;
  const points = steps.map(({ pose, level, offsets }, index) => {
    const drift = endOffset * ((index + 1) / steps.length) ** DRIFT_EXPONENT;
    const offset = offsets.find(candidate => Math.abs(candidate - drift) < MAX_RESIDUAL_PX);
    const isOnInk = offset !== undefined;
    const gapScore = level > inkLevel ? BARE_STEP_SCORE : 0;
    const score = isOnInk ? 1 : gapScore;
    gain += score;
    return { ...offsetPose(pose, offset ?? drift), score, isOnInk };
  });
  return { points, gain };
}

function extendLastEnd(scene, line) {
  const keptPoints = line.points.slice(0, -DROPPED_POINT_COUNT);
  if (
    keptPoints.length <= 2 * CHORD_POINT_COUNT ||
    isCutEnd(scene.image, line.points[line.points.length - 1])
  ) {
    return line;
  }
  const { pixels, width } = scene.image;
  const inkLevel = getMedian(
    keptPoints
      .slice(-2 * CHORD_POINT_COUNT)
      .map(({ x, y }) => pixels[Math.floor(y) * width + Math.floor(x)]),
  );
  const steps = measureSteps(scene, extrapolatePoses(scene.image, keptPoints), line);
  const [tail] = steps
    .flatMap(({ offsets }, index) =>
      offsets.map(offset => scoreTail(steps.slice(0, index + 1), offset, inkLevel)),
    )
    .filter(({ gain }) => gain >= MIN_GAIN)
    .sort((first, second) => second.gain - first.gain);
  return tail ? { ...line, points: keptPoints.concat(tail.points) } : line;
}

const reverseLine = line => ({ ...line, points: line.points.slice().reverse() });

/** Returns `line` continued at each end where its pen reappears ahead. */
export function extendLine(image, background, line) {
  const scene = { image, background };
  return reverseLine(extendLastEnd(scene, reverseLine(extendLastEnd(scene, line))));
}
