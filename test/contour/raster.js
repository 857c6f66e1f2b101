// Draws on an image `{data, width, height}` of RGBA bytes. Colours are `[red, green, blue]`.
import jpeg from 'jpeg-js';

const { ceil, floor, max, min, sqrt } = Math;

export const clampUnit = value => max(0, min(1, value));

export function createImage(width, height, color) {
  const data = new Uint8ClampedArray(4 * width * height);
  const [red, green, blue] = color;
  new Uint32Array(data.buffer).fill(red | (green << 8) | (blue << 16) | (255 << 24));
  return { data, width, height };
}

/** Filters one pixel through ink of `color`, so that crossing strokes darken each other. */
function tintPixel(data, pixelIndex, color, opacity) {
  for (let channel = 0; channel < 3; channel++) {
    data[4 * pixelIndex + channel] *= 1 - opacity * (1 - color[channel] / 255);
  }
}

/** Tints every pixel with `color` at the opacity `getOpacity(x, y)`. */
export function tintImage({ data, width, height }, color, getOpacity) {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const opacity = getOpacity(x + 0.5, y + 0.5);
      if (opacity !== 0) {
        tintPixel(data, y * width + x, color, opacity);
      }
    }
  }
}

function addSegmentCoverage(coverages, { width, height }, start, end, lineWidth, opacity) {
  const reach = lineWidth / 2 + 0.5;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const right = min(width, ceil(max(start.x, end.x) + reach));
  const bottom = min(height, ceil(max(start.y, end.y) + reach));
  for (let y = max(0, floor(min(start.y, end.y) - reach)); y < bottom; y++) {
    for (let x = max(0, floor(min(start.x, end.x) - reach)); x < right; x++) {
      const offsetX = x + 0.5 - start.x;
      const offsetY = y + 0.5 - start.y;
      const fraction = clampUnit((offsetX * deltaX + offsetY * deltaY) / squaredLength);
      const distance = sqrt(
        (offsetX - fraction * deltaX) ** 2 + (offsetY - fraction * deltaY) ** 2,
      );
      if (distance < reach) {
        const coverage = opacity * min(1, lineWidth, reach - distance);
        coverages.set(y * width + x, max(coverage, coverages.get(y * width + x) ?? 0));
      }
    }
  }
}

/** Strokes `points` with `pen` `{color, lineWidth, opacity}`, scaled by `getPressure(distance)`. */
export function drawStroke(image, points, pen, getPressure = () => 1) {
  const coverages = new Map();
  let distance = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const opacity = clampUnit(pen.opacity * getPressure(distance));
    addSegmentCoverage(coverages, image, start, end, pen.lineWidth, opacity);
    distance += sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
  }
  coverages.forEach((coverage, index) => tintPixel(image.data, index, pen.color, coverage));
}

/** Blurs with the separable kernel `[sideWeight, 1 - 2 * sideWeight, sideWeight]`. */
export function blurImage({ data, width }, sideWeight) {
  for (const stride of [4, 4 * width]) {
    const source = data.slice();
    for (let index = stride; index < data.length - stride; index++) {
      const level = source[index];
      data[index] =
        level + sideWeight * (source[index - stride] + source[index + stride] - 2 * level);
    }
  }
}

export function addNoise({ data }, random, deviation) {
  for (let index = 0; index < data.length; index += 4) {
    const noise = deviation * random.getNormal();
    data[index] += noise;
    data[index + 1] += noise;
    data[index + 2] += noise;
  }
}

export function cropImage(image, { x, y, width, height }) {
  const data = new Uint8ClampedArray(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((y + row) * image.width + x);
    data.set(image.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { data, width, height };
}

/** Returns `image` after a JPEG round trip at `quality` (1 to 100). */
export function compressImage(image, quality) {
  const { data, width, height } = jpeg.decode(jpeg.encode(image, quality).data, {
    useTArray: true,
  });
  return { data, width, height };
}
