import { getNoiseRatio, getRulingRatio } from './background';
import { followLine } from './followLine';
import { measureLineWidth } from './measureLineWidth';
import { isNear } from './polyline';
import { measureCrossSection } from './profile';
import { getRatio } from './statistics';
import { findForks, indexStraightLines } from './straightLines';

/** Bounds the work of one pass over a cluttered sheet. A clean contour takes about 500 steps. */
const MAX_STEP_COUNT = 9000;
const STEPS_PER_YIELD = 1500;
const MIN_SALIENCE = 1.1;
const COVERED_DISTANCE_PX = 4;
const MIN_REMEASURED_SCORE = 15;
const MAX_WIDTH_RATIO = 1.4;

const isOnLine = (seed, line) => isNear(seed, line.points, COVERED_DISTANCE_PX);

/** Returns the seeds that stand out from noise and ruling, the most salient first. */
function rankSeeds(background, seeds) {
  return seeds
    .map(seed => ({
      seed,
      salience: Math.min(
        getNoiseRatio(background, seed.valley),
        getRulingRatio(background, seed.valley, seed),
      ),
    }))
    .filter(({ salience }) => salience >= MIN_SALIENCE)
    .sort((first, second) => second.salience - first.salience)
    .map(({ seed }) => seed);
}

/** Follows the line through `seed`, and again if the line proves to have another width. */
function followSeed(scene, seed) {
  const line = followLine(scene, seed);
  if (line.score < MIN_REMEASURED_SCORE) {
    return line;
  }
  const lineWidth = measureLineWidth(scene.image, line);
  if (getRatio(lineWidth, seed.lineWidth) < MAX_WIDTH_RATIO) {
    return line;
  }
  const options = { lineWidth, searchRadius: 2, rowCount: 5 };
  const [valley] = measureCrossSection(scene.image, seed, options).valleys;
  return valley ? followLine(scene, { ...seed, lineWidth, valley }) : line;
}

/** Follows the line through each of `seeds` that no earlier line passes. */
function* followSeeds(image, background, seeds) {
  const scene = { image, background, stepCount: 0 };
  const lines = [];
  let nextYieldStep = STEPS_PER_YIELD;
  for (const seed of rankSeeds(background, seeds)) {
    if (!lines.some(line => isOnLine(seed, line))) {
      lines.push(followSeed(scene, seed));
    }
    if (scene.stepCount >= MAX_STEP_COUNT) {
      break;
    }
    if (scene.stepCount >= nextYieldStep) {
      nextYieldStep = scene.stepCount + STEPS_PER_YIELD;
      yield 'following';
    }
  }
  return lines;
}

/** Returns the lines through `seeds`, yielding the stage's name between batches of work. */
export function* traceLines(image, background, seeds) {
  const lines = yield* followSeeds(image, background, seeds);
  const forks = findForks(lines);
  const strayLines = forks.map(({ curvedLine }) => curvedLine);
  const straightLineCells = indexStraightLines(forks.map(({ straightLine }) => straightLine));
  const retracedLines = yield* followSeeds(
    image,
    { ...background, straightLineCells },
    seeds.filter(seed => strayLines.some(line => isOnLine(seed, line))),
  );
  return lines.filter(line => !strayLines.includes(line)).concat(retracedLines);
}
