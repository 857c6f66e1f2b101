import { createRandom } from './createRandom';
import { drawVignette } from './disturbances';
import { createPen } from './pens';
import { addNoise, blurImage, compressImage, createImage, cropImage, drawStroke } from './raster';
import { addTremor, createWithers, rotatePoints } from './shapes';

/** The longer side of every uncut sheet, whatever its size in px. */
const SHEET_LENGTH_MM = 370;
const PAPER_COLORS = [
  [240, 240, 236],
  [205, 218, 232],
  [228, 205, 170],
  [190, 205, 180],
  [165, 162, 158],
];

/** Scales `shape` into an image whose longer side is `longerSidePx`, with uneven margins. */
function frameShape(shape, random, longerSidePx) {
  const [xs, ys] = [shape.map(({ x }) => x), shape.map(({ y }) => y)];
  const [minX, minY] = [Math.min(...xs), Math.min(...ys)];
  const [spanX, spanY] = [Math.max(...xs) - minX, Math.max(...ys) - minY];
  const getMargin = () => random.getNumber(0.025, 0.12) * Math.max(spanX, spanY);
  const [left, top] = [getMargin(), getMargin()];
  const [width, height] = [left + spanX + getMargin(), top + spanY + getMargin()];
  const scale = longerSidePx / Math.max(width, height);
  return {
    points: shape.map(({ x, y }) => ({
      x: (x - minX + left) * scale,
      y: (y - minY + top) * scale,
    })),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Returns the pen's pressure by distance: uneven, and 0 within a skip of up to 11 mm. */
function createPressureFunction(random, hasPenSkips, mmPerPixel) {
  const getWave = random.createWave(260);
  const variation = random.getNumber(0.1, 0.35);
  const skips = Array.from({ length: hasPenSkips ? 12 : 0 }, (_, index) => {
    const startMm = 25 + 55 * index + random.getNumber(0, 30);
    return { start: startMm / mmPerPixel, end: (startMm + random.getNumber(1, 11)) / mmPerPixel };
  });
  return distance =>
    skips.some(({ start, end }) => distance > start && distance < end)
      ? 0
      : 1 + variation * getWave(distance);
}

/** Crops `image` through one or both flanks of `curve`. */
function cutSheet(image, curve, random) {
  const x = Math.round(random.getElement([0, 0.15, 0.3]) * image.width);
  const width = Math.round(random.getNumber(0.55, 0.68) * image.width);
  const inside = curve.filter(point => point.x >= x && point.x <= x + width);
  const height = Math.min(image.height, Math.ceil(Math.max(...inside.map(({ y }) => y)) + 30));
  return {
    image: cropImage(image, { x, y: 0, width, height }),
    curve: inside.map(point => ({ x: point.x - x, y: point.y })),
  };
}

/**
 * Returns a synthetic photo of a tracing as `{image, expected, mmPerPixel}`. The same `seedText`
 * gives the same photo. `expected` is the centre of the pen line, or null if `isNegative`.
 */
export function generateSheet(seedText, options = {}) {
  const { createShape = createWithers, angles = [0], disturbances = [], penTypes } = options;
  const { isCompressed = true } = options;
  const random = createRandom(seedText);
  const longerSidePx = options.longerSidePx ?? random.getElement([1024, 1024, 1024, 860, 700]);
  const mmPerPixel = SHEET_LENGTH_MM / longerSidePx;
  const angle = random.getElement(angles) + random.getNumber(-0.1, 0.1);
  const frame = frameShape(rotatePoints(createShape(random), angle), random, longerSidePx);
  const curve = addTremor(frame.points, random, random.getNumber(0, options.maxTremorPx ?? 0.9));
  const pen = createPen(random, penTypes);
  const image =
    options.createPaper?.(frame.width, frame.height, random) ??
    createImage(frame.width, frame.height, random.getElement(PAPER_COLORS));
  if (!options.isNegative) {
    drawStroke(image, curve, pen, createPressureFunction(random, options.hasPenSkips, mmPerPixel));
  }
  [...disturbances, drawVignette].forEach(draw => draw({ image, random, curve, pen }));
  blurImage(image, random.getNumber(0.05, 0.33));
  addNoise(image, random, random.getNumber(1, 5));
  const sheet = options.isCut ? cutSheet(image, curve, random) : { image, curve };
  return {
    image: isCompressed ? compressImage(sheet.image, random.getInteger(60, 92)) : sheet.image,
    expected: options.isNegative ? null : sheet.curve,
    mmPerPixel,
  };
}
