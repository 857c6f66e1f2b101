// What the paper shows without a pen line: noise, and ruling such as a grid or corrugation.
import { getMedian, getQuantile } from './statistics';
import { getStraightLineContrast } from './straightLines';

const DIRECTION_COUNT = 36;

/** A direction is ruled if most scan lines cross at least this many lines that run in it. */
const MIN_RULING_LINE_COUNT = 6;
const RULING_MARGIN = 1.25;
const NOISE_MARGIN = 1.7;

function getDirectionIndex(heading) {
  const index = Math.round((heading / Math.PI) * DIRECTION_COUNT) % DIRECTION_COUNT;
  return index < 0 ? index + DIRECTION_COUNT : index;
}

/** Returns, per direction, the contrast that MIN_RULING_LINE_COUNT of `seeds` reach, or 0. */
function measureRepeatedContrasts(seeds) {
  const contrasts = new Float64Array(DIRECTION_COUNT);
  const counts = new Uint16Array(DIRECTION_COUNT);
  for (const seed of seeds.sort(
    (first, second) => second.valley.contrast - first.valley.contrast,
  )) {
    const seedIndex = getDirectionIndex(seed.heading);
    for (let shift = -1; shift <= 1; shift++) {
      const index = (seedIndex + shift + DIRECTION_COUNT) % DIRECTION_COUNT;
      counts[index]++;
      if (counts[index] === MIN_RULING_LINE_COUNT) {
        contrasts[index] = seed.valley.contrast;
      }
    }
  }
  return contrasts;
}

/** Returns `{noiseLevel, paperLevel, rulingContrasts, straightLineCells}`; see `getRulingRatio`. */
export function estimateBackground(scanLines, seeds, noiseLevel) {
  const seedsByScanLine = new Map(scanLines.map(scanLine => [scanLine, []]));
  seeds.forEach(seed => seedsByScanLine.get(seed.scanLine).push(seed));
  const [rowContrasts, columnContrasts] = [false, true].map(isVertical =>
    scanLines
      .filter(scanLine => scanLine.isVertical === isVertical)
      .map(scanLine => measureRepeatedContrasts(seedsByScanLine.get(scanLine))),
  );
  const rulingContrasts = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
    Math.max(
      getMedian(rowContrasts.map(contrasts => contrasts[index])),
      getMedian(columnContrasts.map(contrasts => contrasts[index])),
    ),
  );
  const paperLevel = getQuantile(
    scanLines.map(({ levels }) => levels[levels.length >> 1]),
    0.8,
  );
  return { noiseLevel, paperLevel, rulingContrasts, straightLineCells: new Map() };
}

/** Returns the depth of `valley` as a multiple of what noise produces. */
export function getNoiseRatio(background, valley) {
  return valley.depth / (NOISE_MARGIN * background.noiseLevel);
}

/** Returns the contrast of `valley` as a multiple of the ruling that runs along `pose`. */
export function getRulingRatio(background, valley, pose) {
  const rulingContrast = Math.max(
    background.rulingContrasts[getDirectionIndex(pose.heading)],
    getStraightLineContrast(background.straightLineCells, pose),
  );
  return valley.contrast / (RULING_MARGIN * rulingContrast);
}
