import { getMedian } from './statistics';

/** Scan lines across the longer side; the shorter side uses the same spacing. */
const SCAN_LINE_COUNT = 24;
const MIN_SCAN_LINE_COUNT = 5;
const NOISE_LAG_PX = 3;
const NOISE_SAMPLE_SPACING_PX = 8;
const MIN_NOISE_LEVEL = 0.4;

/** Median of |a - b| for independent normal samples a and b of standard deviation 1. */
const MEDIAN_DIFFERENCE = 0.954;

/** Returns the gray levels of one row or column, smoothed over 3 x 3 px. */
function readLevels({ pixels, width, height }, isVertical, position) {
  const length = isVertical ? height : width;
  const alongStride = isVertical ? width : 1;
  const acrossStride = isVertical ? 1 : width;
  const levels = new Float32Array(length);
  let index = position * acrossStride;
  let current = pixels[index - acrossStride] + pixels[index] + pixels[index + acrossStride];
  let previous = current;
  for (let step = 0; step < length; step++) {
    index += step < length - 1 ? alongStride : 0;
    const next = pixels[index - acrossStride] + pixels[index] + pixels[index + acrossStride];
    levels[step] = (previous + 2 * current + next) / 12;
    previous = current;
    current = next;
  }
  return levels;
}

/** Returns evenly spaced rows and columns of `image` as `{isVertical, position, levels}`. */
export function readScanLines(image) {
  const spacing = Math.max(image.width, image.height) / SCAN_LINE_COUNT;
  return [false, true].flatMap(isVertical => {
    const extent = isVertical ? image.width : image.height;
    const count = Math.max(MIN_SCAN_LINE_COUNT, Math.round(extent / spacing));
    return Array.from({ length: count }, (_, index) => {
      const position = Math.floor(((index + 0.5) * extent) / count);
      return { isVertical, position, levels: readLevels(image, isVertical, position) };
    });
  });
}

/** Returns the standard deviation, in gray levels, of sensor noise and paper grain. */
export function estimateNoiseLevel(scanLines) {
  const differences = [];
  for (const { levels } of scanLines) {
    for (let index = NOISE_LAG_PX; index < levels.length; index += NOISE_SAMPLE_SPACING_PX) {
      differences.push(Math.abs(levels[index] - levels[index - NOISE_LAG_PX]));
    }
  }
  return Math.max(MIN_NOISE_LEVEL, getMedian(differences) / MEDIAN_DIFFERENCE);
}
