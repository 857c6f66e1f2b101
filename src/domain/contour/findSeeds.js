import { getBorderDistance } from './grayImage';
import { measureCrossSection, measureExtent, offsetPose } from './profile';

/** Distances in px at which a minimum is compared with the paper, for thin to thick pens. */
const PAPER_OFFSETS_PX = [3, 6, 12, 20];

/** A larger paper offset is used only if it deepens the minimum by this factor. */
const MIN_DEPTH_GAIN = 1.4;
const MIN_DEPTH_TO_NOISE = 2.5;
const MAX_SEED_COUNT = 2000;
const TENSOR_RADIUS_PX = 4;

/** A line that meets a scan line at a smaller sine is left to the perpendicular scan lines. */
const MIN_CROSSING_SINE = 0.55;
const SEED_ROW_COUNT = 5;

/** Returns the depth of `levels[index]` below the darker of its two sides. */
function measureDepth(levels, index, minDepth) {
  let depth = 0;
  for (let scale = 0; scale < PAPER_OFFSETS_PX.length; scale++) {
    const offset = PAPER_OFFSETS_PX[scale];
    if (index < offset || index + offset >= levels.length) {
      break;
    }
    const scaleDepth = Math.min(levels[index - offset], levels[index + offset]) - levels[index];
    if (scaleDepth > MIN_DEPTH_GAIN * Math.max(depth, scale === 0 ? 0 : minDepth)) {
      depth = scaleDepth;
    }
  }
  return depth;
}

function findMinima(scanLines, minDepth) {
  const minima = [];
  for (const scanLine of scanLines) {
    const { levels } = scanLine;
    for (let index = 1; index < levels.length - 1; index++) {
      if (levels[index] < levels[index - 1] && levels[index] <= levels[index + 1]) {
        const depth = measureDepth(levels, index, minDepth);
        if (depth > minDepth) {
          minima.push({ scanLine, index, depth });
        }
      }
    }
  }
  return minima;
}

/** Returns the direction of least gray-level change around `point`, from the structure tensor. */
function measureHeading({ pixels, width }, point, radius) {
  const stride = radius > 2 * TENSOR_RADIUS_PX ? 2 : 1;
  const centerIndex = Math.floor(point.y) * width + Math.floor(point.x);
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let y = -radius; y <= radius; y += stride) {
    const rowRadius = radius - Math.max(0, Math.abs(y) - (radius >> 1));
    for (let x = -rowRadius; x <= rowRadius; x += stride) {
      const index = centerIndex + y * width + x;
      const gradientX = pixels[index + 1] - pixels[index - 1];
      const gradientY = pixels[index + width] - pixels[index - width];
      sumXX += gradientX * gradientX;
      sumXY += gradientX * gradientY;
      sumYY += gradientY * gradientY;
    }
  }
  return Math.atan2(2 * sumXY, sumXX - sumYY) / 2 + Math.PI / 2;
}

function createSeed(image, minimum) {
  const { scanLine } = minimum;
  const { center, width } = measureExtent(scanLine.levels, minimum.index, minimum.depth);
  const across = scanLine.position + 0.5;
  const point = scanLine.isVertical ? { x: across, y: center } : { x: center, y: across };
  const tensorRadius = Math.max(TENSOR_RADIUS_PX, Math.round(width));
  if (getBorderDistance(image, point) <= tensorRadius + 1) {
    return null;
  }
  const heading = measureHeading(image, point, tensorRadius);
  const crossingSine = Math.abs(scanLine.isVertical ? Math.cos(heading) : Math.sin(heading));
  if (crossingSine < MIN_CROSSING_SINE) {
    return null;
  }
  const pose = { x: point.x, y: point.y, heading };
  const lineWidth = width * crossingSine;
  const valley = measureCrossSection(image, pose, {
    lineWidth,
    searchRadius: 1,
    rowCount: SEED_ROW_COUNT,
  }).valleys[0];
  if (!valley) {
    return null;
  }
  const { x, y } = offsetPose(pose, valley.offset);
  return { x, y, heading, lineWidth, valley, scanLine };
}

/**
 * Returns the points where `scanLines` cross a dark line, as
 * `{x, y, heading, lineWidth, valley, scanLine}` with `heading` in [0, pi].
 */
export function findSeeds(image, scanLines, noiseLevel) {
  const minDepth = MIN_DEPTH_TO_NOISE * noiseLevel;
  return findMinima(scanLines, minDepth)
    .sort((first, second) => second.depth - first.depth)
    .slice(0, MAX_SEED_COUNT)
    .map(minimum => createSeed(image, minimum))
    .filter(seed => seed !== null && seed.valley.depth > minDepth);
}
