import { createImage, drawStroke } from '../../../test/contour/raster';
import { measureDistance } from '../../../test/contour/scoreSuggestion';
import { samplePath } from '../../../test/contour/shapes';
import { searchPhoto } from './searchPhoto';

const RECTANGLE = { left: 500, top: 300, right: 3572, bottom: 1800 };
const createArch = (top, halfWidth) =>
  samplePath(400, t => ({ x: 2000 + halfWidth * (2 * t - 1), y: top + 900 * (2 * t - 1) ** 2 }));
const OUTER_ARCH = createArch(400, 1400);
const INNER_ARCH = createArch(800, 700);

function readPixels({ left, top, right }, { width, height }) {
  const scale = width / (right - left);
  const image = createImage(width, height, [240, 240, 240]);
  for (const arch of [OUTER_ARCH, INNER_ARCH]) {
    const points = arch.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale }));
    drawStroke(image, points, { color: [0, 0, 0], lineWidth: 3, opacity: 1 });
  }
  return image.data;
}

function runSearch(overrides) {
  const { signal } = new AbortController();
  return searchPhoto({
    rectangle: RECTANGLE,
    target: null,
    readPixels,
    onStage: () => {},
    signal,
    ...overrides,
  });
}

const getMaxError = (points, arch) =>
  Math.max(...points.slice(1, -1).map(point => measureDistance(point, arch)));

test('returns the contour in the px of the photo', async () => {
  expect(getMaxError(await runSearch(), OUTER_ARCH)).toBeLessThan(1);
});

test('takes the target in the px of the photo', async () => {
  const points = await runSearch({ target: { ...INNER_ARCH[200], radius: 100 } });

  expect(getMaxError(points, INNER_ARCH)).toBeLessThan(1);
});

test.each([
  ['reduces a large rectangle', RECTANGLE, { width: 1024, height: 500 }],
  [
    'does not enlarge a small rectangle',
    { left: 0, top: 0, right: 300, bottom: 80 },
    { width: 300, height: 80 },
  ],
])('%s', async (_, rectangle, expectedSize) => {
  const readPixelsSpy = jest.fn(readPixels);

  await runSearch({ rectangle, readPixels: readPixelsSpy });

  expect(readPixelsSpy).toHaveBeenCalledWith(rectangle, expectedSize);
});

test('returns null for a rectangle without height', async () => {
  expect(await runSearch({ rectangle: { ...RECTANGLE, bottom: RECTANGLE.top } })).toBeNull();
});

test('stops when a task that runs between two stages aborts it', async () => {
  const controller = new AbortController();
  const onStage = jest.fn(() => setTimeout(() => controller.abort(), 0));

  const points = await runSearch({ onStage, signal: controller.signal });

  expect(points).toBeNull();
  expect(onStage).toHaveBeenCalledTimes(1);
});
