// Each function draws on `sheet`: `{image, random, curve, pen}`, with `curve` in image px.
import { createPen } from './pens';
import { clampUnit, drawStroke, tintImage } from './raster';
import { createLine, createWord, rotatePoints, samplePath } from './shapes';

const { abs, sin, sqrt, PI } = Math;
const BLACK = [0, 0, 0];
const COFFEE = [150, 105, 55];
const RULING_COLORS = [
  [70, 130, 200],
  [60, 160, 110],
  [220, 130, 70],
  [120, 120, 125],
];

const getRandomPoint = ({ image, random }) => ({
  x: random.getNumber(0, image.width),
  y: random.getNumber(0, image.height),
});

/** Returns a function that gives the signed distance from the line through `point` at `angle`. */
function createDistanceFunction(point, angle) {
  const [normalX, normalY] = [-Math.sin(angle), Math.cos(angle)];
  return (x, y) => (x - point.x) * normalX + (y - point.y) * normalY;
}

/** Draws parallel lines that converge and bow slightly, as on a photographed page. */
function drawRuling({ image, random }, angle, spacing, getPen) {
  const reach = Math.hypot(image.width, image.height) / 2;
  const center = { x: image.width / 2, y: image.height / 2 };
  const convergence = random.getNumber(-0.04, 0.04) / reach;
  const bow = random.getNumber(-6, 6);
  for (let index = 0; index * spacing < 2 * reach; index++) {
    const offset = index * spacing - reach;
    const points = samplePath(100, t => {
      const x = (2 * t - 1) * reach;
      return { x, y: offset * (1 + convergence * x) + bow * sin(PI * t) };
    });
    drawStroke(image, rotatePoints(points, angle, center), getPen(index));
  }
}

export function drawGraphPaper(sheet) {
  const { random } = sheet;
  const angle = random.getNumber(-0.12, 0.12);
  const hasMinorLines = random.getBoolean();
  const spacing = hasMinorLines ? random.getNumber(4, 8) : random.getNumber(12, 30);
  const color = random.getElement(RULING_COLORS);
  const opacity = random.getNumber(0.25, 0.6);
  const getPen = index =>
    hasMinorLines && index % 5 !== 0
      ? { color, lineWidth: 0.7, opacity: 0.6 * opacity }
      : { color, lineWidth: 1.2, opacity };
  drawRuling(sheet, angle, spacing, getPen);
  drawRuling(sheet, angle + PI / 2, spacing, getPen);
}

export function drawLinedPaper(sheet) {
  const { image, random } = sheet;
  const angle = random.getNumber(-0.1, 0.1) + (random.getBoolean(0.25) ? PI / 2 : 0);
  const color = random.getElement(RULING_COLORS);
  const pen = { color, lineWidth: 1.2, opacity: random.getNumber(0.3, 0.7) };
  drawRuling(sheet, angle, random.getNumber(16, 32), () => pen);
  const margin = createLine(getRandomPoint(sheet), angle + PI / 2, 2400);
  drawStroke(image, margin, { color: [220, 70, 90], lineWidth: 1.5, opacity: 0.7 });
}

export function drawCardboard(sheet) {
  const { image, random } = sheet;
  const angle = random.getElement([0, PI / 2]) + random.getNumber(-0.1, 0.1);
  const getDistance = createDistanceFunction(getRandomPoint(sheet), angle);
  const frequency = (2 * PI) / random.getNumber(12, 26);
  const relief = random.getNumber(0.02, 0.07);
  tintImage(image, [170, 125, 80], () => 1);
  tintImage(image, BLACK, (x, y) => {
    return relief * (1 + sin(frequency * getDistance(x, y))) + 0.03 * random.getNormal();
  });
  const getTapeDistance = createDistanceFunction(getRandomPoint(sheet), angle + PI / 2);
  tintImage(image, [235, 210, 150], (x, y) => clampUnit(60 - abs(getTapeDistance(x, y))));
}

export function drawShadow(sheet) {
  const { image, random } = sheet;
  const origin = getRandomPoint(sheet);
  const angle = random.getNumber(0, 2 * PI);
  const getAcross = createDistanceFunction(origin, angle);
  const getAlong = createDistanceFunction(origin, angle + PI / 2);
  const getBulge = random.createWave(700);
  const bulge = random.getElement([0, 60, 140]);
  const softness = random.getNumber(1.5, 14);
  const opacity = random.getNumber(0.35, 0.7);
  tintImage(image, [0, 5, 25], (x, y) => {
    return opacity * clampUnit((getAcross(x, y) + bulge * getBulge(getAlong(x, y))) / softness);
  });
}

export function drawCreases(sheet) {
  const { image, random } = sheet;
  for (let count = random.getInteger(2, 5); count > 0; count--) {
    const point = getRandomPoint(sheet);
    const angle = random.getNumber(0, 2 * PI);
    const getDistance = createDistanceFunction(point, angle);
    tintImage(image, BLACK, (x, y) => {
      const distance = getDistance(x, y);
      return distance > 0 ? 0.14 * clampUnit(1 - distance / 60) : 0;
    });
    const pen = { color: BLACK, lineWidth: 1.5, opacity: random.getNumber(0.05, 0.25) };
    drawStroke(image, createLine(point, angle, 2400), pen);
  }
}

export function drawStains(sheet) {
  const { image, random } = sheet;
  const center = getRandomPoint(sheet);
  const radius = random.getNumber(70, 130);
  const ring = samplePath(120, t => rotatePoints([{ x: radius, y: 0 }], 2 * PI * t, center)[0]);
  drawStroke(image, ring, { color: COFFEE, lineWidth: random.getNumber(3, 8), opacity: 0.6 });
  for (let count = 0; count < 40; count++) {
    const lineWidth = count < 4 ? random.getNumber(40, 110) : random.getNumber(2, 9);
    const spot = createLine(getRandomPoint(sheet), random.getNumber(0, PI), lineWidth / 2);
    drawStroke(image, spot, { color: COFFEE, lineWidth, opacity: count < 4 ? 0.35 : 0.9 });
  }
}

export function drawHandwriting(sheet) {
  const { image, random, pen } = sheet;
  for (let count = random.getInteger(4, 12); count > 0; count--) {
    const wordPen = random.getBoolean(0.7) ? pen : createPen(random);
    createWord(random, getRandomPoint(sheet)).forEach(points => drawStroke(image, points, wordPen));
  }
}

/** Draws labelled tick marks across the curve, a midline and a width line, in the curve's pen. */
export function drawTickMarks({ image, random, curve, pen }) {
  for (let index = random.getInteger(20, 60); index < curve.length - 1; index += 70) {
    const [point, next] = [curve[index], curve[index + 1]];
    const heading = Math.atan2(next.y - point.y, next.x - point.x);
    const angle = heading + PI / 2 + random.getNumber(-0.6, 0.6);
    drawStroke(image, createLine(point, angle, random.getNumber(20, 50)), pen);
    if (random.getBoolean(0.35)) {
      const origin = { x: point.x + random.getNumber(-70, 10), y: point.y + 10 };
      createWord(random, origin).forEach(points => drawStroke(image, points, pen));
    }
  }
  const apex = curve[curve.length >> 1];
  drawStroke(image, createLine(apex, PI / 2 + random.getNumber(-0.05, 0.05), 700), pen);
  const inset = random.getInteger(0, 200);
  const [left, right] = [curve[inset], curve.at(-1 - inset)];
  const widthLine = samplePath(100, t => ({
    x: left.x + t * (right.x - left.x),
    y: left.y + t * (right.y - left.y),
  }));
  drawStroke(image, widthLine, pen);
}

/** Draws a horizontal line that is tangent to the curve at its highest point. */
export function drawApexGuide({ image, random, curve, pen }) {
  const apex = curve.reduce((highest, point) => (point.y < highest.y ? point : highest));
  const guidePen = random.getBoolean() ? pen : createPen(random, ['pencil', 'faintPencil']);
  drawStroke(image, createLine(apex, 0, random.getNumber(300, 1300)), guidePen);
}

/** Draws a ruler below the curve, and a wooden table beyond the top and right of the sheet. */
export function drawRulerAndTable({ image, random, curve }) {
  const angle = random.getNumber(-0.04, 0.04);
  const bottom = Math.max(...curve.map(({ y }) => y));
  const origin = { x: random.getNumber(120, 250), y: bottom + random.getNumber(-60, 20) };
  const drawPart = (points, pen) => drawStroke(image, rotatePoints(points, angle, origin), pen);
  const pen = { color: BLACK, lineWidth: 1, opacity: 0.7 };
  drawPart(createLine({ x: 300, y: 35 }, 0, 540), { ...pen, lineWidth: 70, opacity: 0.2 });
  [0, 70].forEach(y => drawPart(createLine({ x: 300, y }, 0, 600), pen));
  for (let tick = 0; tick <= 200; tick++) {
    const length = tick % 5 === 0 ? 20 : 10;
    drawPart(createLine({ x: 3 * tick, y: length / 2 }, PI / 2, length), pen);
  }
  const corner = {
    x: Math.max(...curve.map(({ x }) => x)) + random.getNumber(25, 50),
    y: Math.min(...curve.map(({ y }) => y)) - random.getNumber(15, 40),
  };
  const getDown = createDistanceFunction(corner, angle / 2);
  const getLeft = createDistanceFunction(corner, angle / 2 + PI / 2);
  const [getGrain, getWarp] = [random.createWave(18), random.createWave(600)];
  tintImage(image, [70, 40, 15], (x, y) => {
    const coverage = clampUnit(-Math.min(getDown(x, y), getLeft(x, y)));
    return coverage && coverage * (0.8 + 0.15 * getGrain(y + 8 * getWarp(x)));
  });
}

/** Draws part of a neighbouring curve, which crosses the curve and leaves the image. */
export function drawSecondCurve({ image, random, curve, pen }) {
  const shiftX = random.getElement([-1, 1]) * random.getNumber(0.3, 0.6) * image.width;
  const shiftY = random.getNumber(-0.1, 0.25) * image.height;
  const points = curve.map(({ x, y }) => ({ x: x + shiftX, y: y + shiftY }));
  drawStroke(image, points, random.getBoolean(0.4) ? pen : createPen(random));
}

/** Draws over parts of the curve again, with strokes that drift off it towards their ends. */
export function drawRetracedSections({ image, random, curve, pen }) {
  for (let count = 0; count < 3; count++) {
    const startIndex = random.getInteger(0, curve.length - 100);
    const drift = random.getNumber(-10, 10);
    const points = curve
      .slice(startIndex, startIndex + 100)
      .map(({ x, y }, index) => ({ x, y: y + drift * (index / 50 - 1) ** 2 }));
    drawStroke(image, points, pen);
  }
}

export function drawVignette(sheet) {
  const { image, random } = sheet;
  const center = getRandomPoint(sheet);
  const falloff = random.getNumber(0.05, 0.35) / sqrt(image.width ** 2 + image.height ** 2) ** 2;
  tintImage(image, BLACK, (x, y) => falloff * ((x - center.x) ** 2 + (y - center.y) ** 2));
}
