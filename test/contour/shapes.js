// Polylines for generated sheets: contours, straight lines and handwriting.

export function samplePath(pointCount, getPoint) {
  return Array.from({ length: pointCount }, (_, index) => getPoint(index / (pointCount - 1)));
}

export function rotatePoints(points, angle, origin = { x: 0, y: 0 }) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return points.map(({ x, y }) => ({
    x: origin.x + x * cos - y * sin,
    y: origin.y + x * sin + y * cos,
  }));
}

/** Returns a line of `length` px centred on `center`. */
export function createLine(center, angle, length) {
  const points = samplePath(Math.ceil(length / 8) + 1, t => ({ x: (t - 0.5) * length, y: 0 }));
  return rotatePoints(points, angle, center);
}

/** Returns a cross-section from x = -1 to 1, with its apex at the origin. */
export function createWithers(random, { depthRange = [0.45, 1.5], apexRange = [0.08, 0.9] } = {}) {
  const depth = random.getNumber(...depthRange);
  const apexWidth = apexRange[0] * (apexRange[1] / apexRange[0]) ** random.getNumber(0, 1);
  const hollow = random.getNumber(-0.02, 0.07);
  const asymmetry = random.getNumber(-0.12, 0.12);
  const getDrop = x => Math.hypot(x, apexWidth) - apexWidth;
  return samplePath(700, t => {
    const x = 2 * t - 1;
    const drop = getDrop(x) / getDrop(1);
    return { x, y: depth * (drop + hollow * Math.sin(2 * Math.PI * drop)) * (1 + asymmetry * x) };
  });
}

/** Returns a nearly flat profile along the spine, from x = -1 to 1. */
export function createTopline(random) {
  const dip = random.getNumber(0.04, 0.16);
  const rise = random.getNumber(0, 0.1);
  return samplePath(700, t => ({
    x: 2 * t - 1,
    y: dip * Math.sin(Math.PI * t) - rise * Math.exp(-(((t - 0.08) / 0.16) ** 2)),
  }));
}

/** Returns `points` displaced by the tremor of a hand, up to `amplitude` px. */
export function addTremor(points, random, amplitude) {
  const [getX, getY] = [random.createWave(45), random.createWave(45)];
  return points.map(({ x, y }, index) => ({
    x: x + amplitude * getX(index),
    y: y + amplitude * getY(index),
  }));
}

function createCursiveWord(random, size) {
  const letterCount = random.getInteger(4, 9);
  const getHeight = random.createWave(3);
  return samplePath(16 * letterCount, t => {
    const phase = 2 * Math.PI * t * letterCount;
    return {
      x: size * (0.6 * t * letterCount + 0.22 * Math.sin(phase)),
      y: size * (Math.cos(phase) - 1) * (0.4 + 0.3 * getHeight(t * letterCount)),
    };
  });
}

function createPrintedWord(random, size) {
  return Array.from({ length: random.getInteger(2, 7) }, (_, letterIndex) => {
    const left = 0.85 * size * letterIndex;
    if (random.getBoolean(0.35)) {
      const start = random.getNumber(0, 2 * Math.PI);
      return samplePath(14, t => ({
        x: left + 0.3 * size * (1 + Math.cos(start + 5.5 * t)),
        y: 0.5 * size * (Math.sin(start + 5.5 * t) - 1),
      }));
    }
    return samplePath(4, () => ({
      x: left + 0.3 * size * random.getInteger(0, 2),
      y: -0.5 * size * random.getInteger(0, 2),
    }));
  });
}

/** Returns the strokes of a word that starts at `origin`. */
export function createWord(random, origin) {
  const size = random.getNumber(16, 38);
  const angle = random.getNumber(-0.2, 0.2);
  const strokes = random.getBoolean()
    ? [createCursiveWord(random, size)]
    : createPrintedWord(random, size);
  return strokes.map(stroke => rotatePoints(stroke, angle, origin));
}
