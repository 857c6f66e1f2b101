// A field is a function (x, y, z) that approximates the signed distance in metres to a surface,
// negative inside.
import { normalizeVector } from '../../../src/domain/mesh/vector';
import { clamp, lerp, resampleSpline } from './curves';

const LOFT_SAMPLES_PER_SECTION = 10;
/** Greater than any fillet radius. */
const BOUND_MARGIN = 0.08;

const getLength = (x, y, z) => Math.sqrt(x * x + y * y + z * z);

/** The union of two distances, with a fillet of size `radius`. */
export function blendUnion(first, second, radius) {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

export const blendIntersection = (first, second, radius) => -blendUnion(-first, -second, radius);

/** Returns `base` joined in order with each `[field, filletRadius]` of `additions`. */
export function addFields(base, additions) {
  return (x, y, z) => {
    let distance = base(x, y, z);
    for (const addition of additions) {
      distance = blendUnion(distance, addition[0](x, y, z), addition[1]);
    }
    return distance;
  };
}

export const subtractField = (base, cutter, radius) => (x, y, z) =>
  blendIntersection(base(x, y, z), -cutter(x, y, z), radius);

/**
 * Returns `field`, skipped for speed where the distance to the side-view rectangle `min`..`max` that
 * contains its surface is a sufficient answer.
 */
export const boundField = (field, min, max) => (x, y, z) => {
  const distance = Math.max(min[0] - x, x - max[0], min[1] - y, y - max[1]);
  return distance > BOUND_MARGIN ? distance : field(x, y, z);
};

/** Returns `field` on the left side (+z) and its reflection on the right. */
export const mirrorField = field => (x, y, z) => field(x, y, Math.abs(z));

function getEllipsoidDistance(x, y, z, radiusX, radiusY, radiusZ) {
  const unitX = x / radiusX;
  const unitY = y / radiusY;
  const unitZ = z / radiusZ;
  const unitLength = getLength(unitX, unitY, unitZ);
  const gradient = getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);
  return gradient === 0
    ? -Math.min(radiusX, radiusY, radiusZ)
    : (unitLength * (unitLength - 1)) / gradient;
}

/** An ellipsoid, turned counter-clockwise about z by `angle` radians. */
export function createEllipsoid(center, radii, angle = 0) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return (x, y, z) => {
    const offsetX = x - center[0];
    const offsetY = y - center[1];
    const localX = offsetX * cos + offsetY * sin;
    const localY = offsetY * cos - offsetX * sin;
    return getEllipsoidDistance(localX, localY, z - center[2], radii[0], radii[1], radii[2]);
  };
}

/** A smooth tube through `nodes` of `[x, y, z, radius]`. */
export function createTube(nodes) {
  const samples = resampleSpline(nodes, nodes.length * 3 - 2);
  return (x, y, z) => {
    let distance = Infinity;
    for (let index = 1; index < samples.length; index++) {
      const start = samples[index - 1];
      const end = samples[index];
      const axisX = end[0] - start[0];
      const axisY = end[1] - start[1];
      const axisZ = end[2] - start[2];
      const projection = (x - start[0]) * axisX + (y - start[1]) * axisY + (z - start[2]) * axisZ;
      const fraction = clamp(projection / (axisX * axisX + axisY * axisY + axisZ * axisZ), 0, 1);
      const axisDistance = getLength(
        x - start[0] - axisX * fraction,
        y - start[1] - axisY * fraction,
        z - start[2] - axisZ * fraction,
      );
      distance = Math.min(distance, axisDistance - lerp(start[3], end[3], fraction));
    }
    return distance;
  };
}

/** Signed distance from (x, y) to the line of a loft section; positive on its left. */
function getSectionOffset(section, x, y) {
  const directionX = section[2] - section[0];
  const directionY = section[3] - section[1];
  return (
    (directionX * (y - section[1]) - directionY * (x - section[0])) /
    getLength(directionX, directionY, 0)
  );
}

/**
 * A solid through egg-shaped `sections` of `[x1, y1, x2, y2, halfWidth, bulge, centerZ]`. Points 1
 * and 2 are on the two outlines of the side view. A positive `bulge` moves the widest point towards
 * point 2.
 */
export function createLoft(sections) {
  const samples = resampleSpline(
    sections.map(section => [...section, 0, 0].slice(0, 7)),
    sections.length * LOFT_SAMPLES_PER_SECTION,
  );
  if (getSectionOffset(sections[0], sections[1][0], sections[1][1]) < 0) {
    samples.reverse();
  }
  return (x, y, z) => {
    let low = 0;
    let high = samples.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (getSectionOffset(samples[middle], x, y) > 0) {
        low = middle;
      } else {
        high = middle;
      }
    }
    const lowOffset = getSectionOffset(samples[low], x, y);
    const highOffset = getSectionOffset(samples[high], x, y);
    const fraction = lowOffset <= 0 ? 0 : lowOffset / (lowOffset - Math.min(highOffset, 0));
    const getValue = column => lerp(samples[low][column], samples[high][column], fraction);

    const halfX = (getValue(2) - getValue(0)) / 2;
    const halfY = (getValue(3) - getValue(1)) / 2;
    const halfDepth = getLength(halfX, halfY, 0);
    const across =
      ((x - getValue(0) - halfX) * halfX + (y - getValue(1) - halfY) * halfY) / halfDepth;
    const halfWidth = getValue(4) * (1 + getValue(5) * clamp(across / halfDepth, -1, 1));
    const overshoot = Math.max(-lowOffset, highOffset, 0);
    const capRadius = Math.min(halfWidth, halfDepth) / 2;
    const sideways = z - getValue(6);
    return getEllipsoidDistance(overshoot, across, sideways, capRadius, halfDepth, halfWidth);
  };
}

/**
 * Returns `field` with `strokes` of `{path, width, height}` embossed on both flanks. `path` lists
 * `[x, y]` points of the side view; a negative `height` cuts a groove. Each fades towards its ends.
 */
export function embossField(field, strokes) {
  const profiles = strokes.map(({ path, width, height }) => {
    const getTaper = index => (index === 0 || index === path.length - 1 ? -width : 0);
    const centerLine = createTube(path.map(([x, y], index) => [x, y, 0, getTaper(index)]));
    return (x, y) => height * Math.exp(-((Math.max(centerLine(x, y, 0), 0) / width) ** 2));
  });
  const cache = { x: NaN, y: NaN, height: 0 };
  return (x, y, z) => {
    if (x !== cache.x || y !== cache.y) {
      const height = profiles.reduce((sum, getHeight) => sum + getHeight(x, y), 0);
      Object.assign(cache, { x, y, height });
    }
    return field(x, y, z) - cache.height * Math.min(Math.abs(z) / 0.04, 1);
  };
}

export function getFieldNormal(field, [x, y, z], step) {
  return normalizeVector([
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ]);
}
