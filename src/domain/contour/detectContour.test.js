import { NEGATIVE_CATEGORIES, POSITIVE_CATEGORIES } from '../../../test/contour/categories';
import { generateSheet } from '../../../test/contour/generateSheet';
import { createImage, drawStroke } from '../../../test/contour/raster';
import { measureDistance, scoreSuggestion } from '../../../test/contour/scoreSuggestion';
import { createLine, samplePath } from '../../../test/contour/shapes';
import { detectContour, runContourStages, STAGE_NAMES } from './detectContour';
import { getDistance } from './polyline';

const PAPER = [235, 235, 230];
const PEN = { color: [20, 30, 90], lineWidth: 3, opacity: 1 };
const BLOT = { color: [0, 0, 0], opacity: 1 };

function createArch({ centerX = 300, halfWidth = 260, top = 30, depth = 220 } = {}) {
  return samplePath(300, t => ({
    x: centerX + halfWidth * (2 * t - 1),
    y: top + depth * (2 * t - 1) ** 2,
  }));
}

function drawCurves(curves, pen = PEN) {
  const image = createImage(600, 400, PAPER);
  curves.forEach(curve => drawStroke(image, curve, pen));
  return image;
}

const isMatch = (points, expected) =>
  scoreSuggestion(points, { expected, mmPerPixel: 0.5 }).isSuccess;

describe('generated sheets', () => {
  test.each(Object.entries(POSITIVE_CATEGORIES))('finds the contour: %s', (name, options) => {
    const sheet = generateSheet(`${name} 0`, options);

    expect(scoreSuggestion(detectContour(sheet.image), sheet)).toMatchObject({ isSuccess: true });
  });

  test.each(Object.entries(NEGATIVE_CATEGORIES))('returns null: %s', (name, options) => {
    expect(detectContour(generateSheet(`${name} 0`, options).image)).toBeNull();
  });
});

describe('geometry of the result', () => {
  test.each([1.5, 5, 14])('follows the centre of a line %d px wide', lineWidth => {
    const arch = createArch();

    const points = detectContour(drawCurves([arch], { ...PEN, lineWidth }));

    const errorsPx = points.slice(2, -2).map(point => measureDistance(point, arch));
    expect(Math.max(...errorsPx)).toBeLessThan(0.4);
  });

  test('ends where the pen stopped', () => {
    const arch = createArch();

    const points = detectContour(drawCurves([arch]));

    const [left, right] = [points[0], points.at(-1)].sort((first, second) => first.x - second.x);
    expect(getDistance(left, arch[0])).toBeLessThan(2);
    expect(getDistance(right, arch.at(-1))).toBeLessThan(2);
  });

  test('runs to the border where the image cuts the curve', () => {
    const points = detectContour(drawCurves([createArch({ centerX: 450, halfWidth: 400 })]));

    expect(Math.max(...points.map(({ x }) => x))).toBeGreaterThan(598);
  });

  test('bridges a blot that hides 120 px of the line', () => {
    const arch = createArch();
    const image = drawCurves([arch]);
    drawStroke(image, createLine(arch[80], 0, 1), { ...BLOT, lineWidth: 120 });

    expect(isMatch(detectContour(image), arch)).toBe(true);
  });

  test('bridges an apex that a wide blot hides', () => {
    const arch = createArch({ top: 90, depth: 260, halfWidth: 280 });
    const image = drawCurves([arch]);
    drawStroke(image, createLine(arch[150], 0, 80), { ...BLOT, lineWidth: 100 });

    expect(measureDistance(arch[150], detectContour(image))).toBeLessThan(2);
  });

  test('recovers a short end beyond a blot', () => {
    const arch = createArch();
    const image = drawCurves([arch]);
    drawStroke(image, createLine(arch[281], 0, 1), { ...BLOT, lineWidth: 84 });

    expect(measureDistance(arch.at(-1), detectContour(image))).toBeLessThan(3);
  });

  test('leaves out a hook at the end of the line', () => {
    const arch = createArch({ halfWidth: 220 });
    const hook = samplePath(30, t => ({
      x: arch.at(-1).x + 22 * (Math.cos(2.68 - 2.6 * t) - Math.cos(2.68)),
      y: arch.at(-1).y + 22 * (Math.sin(2.68 - 2.6 * t) - Math.sin(2.68)),
    }));

    expect(isMatch(detectContour(drawCurves([[...arch, ...hook]])), arch)).toBe(true);
  });
});

describe('nearly flat lines', () => {
  test('rejects a stroke that spans 60% of the image', () => {
    const stroke = createArch({ halfWidth: 180, top: 200, depth: 12 });

    expect(detectContour(drawCurves([stroke]))).toBeNull();
  });

  test('finds a straight flank whose apex the image cuts', () => {
    const flank = samplePath(300, t => ({ x: 560 * t, y: 0.65 * Math.hypot(560 * t, 30) + 10 }));

    expect(isMatch(detectContour(drawCurves([flank])), flank)).toBe(true);
  });

  test('finds a topline of the same shape that spans 90% of the image', () => {
    const topline = createArch({ halfWidth: 270, top: 200, depth: 18 });

    expect(isMatch(detectContour(drawCurves([topline])), topline)).toBe(true);
  });
});

describe('target', () => {
  const nestedArches = [0, 1, 2, 3].map(index => createArch({ top: 30 + 35 * index }));

  test.each([0, 1, 2, 3])('selects curve %d of four nested curves', index => {
    const { x, y } = nestedArches[index][120];
    const target = { x, y: y + 6, radius: 40 };

    const points = detectContour({ ...drawCurves(nestedArches), target });

    expect(isMatch(points, nestedArches[index])).toBe(true);
  });

  test('selects a straight line, which is rejected without a target', () => {
    const line = createLine({ x: 300, y: 200 }, 0.5, 500);
    const image = drawCurves([line]);

    expect(detectContour(image)).toBeNull();
    expect(isMatch(detectContour({ ...image, target: { ...line[9], radius: 20 } }), line)).toBe(
      true,
    );
  });

  test('returns null if no line is within the radius', () => {
    const target = { x: 300, y: 300, radius: 30 };

    expect(detectContour({ ...drawCurves([createArch()]), target })).toBeNull();
  });
});

describe('input', () => {
  test.each([
    [0, 0],
    [1, 1],
    [1024, 3],
    [16, 16],
  ])('returns null for a blank image of %d x %d px', (width, height) => {
    expect(detectContour(createImage(width, height, PAPER))).toBeNull();
  });

  test('rejects data that does not match the size', () => {
    expect(() => detectContour({ data: new Uint8Array(12), width: 2, height: 2 })).toThrow(
      'data has 12 bytes; expected 4 * 2 * 2',
    );
  });
});

test('yields every stage name in order', () => {
  const stageNames = new Set(runContourStages(drawCurves([createArch()])));

  expect([...stageNames]).toEqual(STAGE_NAMES);
});
