import { estimateBackground } from './background';
import { centerLine } from './centerLine';
import { extendLine } from './extendLine';
import { findSeeds } from './findSeeds';
import { toGrayImage } from './grayImage';
import { joinLines } from './joinLines';
import { estimateNoiseLevel, readScanLines } from './scanLines';
import { selectContour, selectTargetLine } from './selectContour';
import { spliceLines } from './spliceLines';
import { traceLines } from './traceLines';

/** The longer side in px for which the detector's distances are chosen. */
export const MAX_SIDE_PX = 1024;
const MIN_SIDE_PX = 16;

/** What `runContourStages` yields, in order. 'following' may repeat. */
export const STAGE_NAMES = ['converting', 'seeding', 'following', 'selecting', 'centering'];

/**
 * Runs the detector as a generator that yields each stage's name before the stage, so a caller
 * can show progress or stop. With `target` `{x, y, radius}` it returns the line at that point.
 */
export function* runContourStages({ data, width, height, target }) {
  yield 'converting';
  const image = toGrayImage({ data, width, height });
  if (Math.min(image.width, image.height) < MIN_SIDE_PX) {
    return null;
  }

  yield 'seeding';
  const scanLines = readScanLines(image);
  const noiseLevel = estimateNoiseLevel(scanLines);
  const seeds = findSeeds(image, scanLines, noiseLevel);
  const background = estimateBackground(scanLines, seeds, noiseLevel);

  yield 'following';
  const lineParts = yield* traceLines(image, background, seeds);

  yield 'selecting';
  const lines = joinLines(image, lineParts).concat(spliceLines(lineParts));
  const line = target
    ? selectTargetLine(image, lines, target)
    : selectContour(image, lines, background);
  if (line === null) {
    return null;
  }

  yield 'centering';
  return centerLine(image, extendLine(image, background, line));
}

/**
 * Returns the centre of the pen line in the RGBA image `{data, width, height}` as `[{x, y}, ...]`,
 * or null if it holds no contour. Pixel `i` covers `[i, i + 1)`.
 */
export function detectContour({ data, width, height, target }) {
  const stages = runContourStages({ data, width, height, target });
  let stage = stages.next();
  while (!stage.done) {
    stage = stages.next();
  }
  return stage.value;
}
