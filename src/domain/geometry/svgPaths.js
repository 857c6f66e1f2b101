const GRID_STEPS_MM = [10, 20, 50, 100, 200, 500, 1000];
const MIN_GRID_SPACING = 24;
const MAX_GAP_VERTEX_COUNT = 1000;

const roundCoordinate = value => Math.round(value * 100) / 100;

/** Returns SVG path data for the polyline through `points` under `transform`. */
export function toSvgPath(points, { scale, offsetX, offsetY }) {
  const vertices = points.map(
    ({ x, y }) => `${roundCoordinate(x * scale + offsetX)} ${roundCoordinate(y * scale + offsetY)}`,
  );
  return `M${vertices.join('L')}`;
}

/** Returns closed SVG path data for the area between the two sampled contours of `pair`. */
export function toGapPath({ spanStartMm, baselineYs, comparedYs }, transform) {
  const lastIndex = baselineYs.length - 1;
  const stride = Math.ceil(baselineYs.length / MAX_GAP_VERTEX_COUNT);
  const indexes = Array.from({ length: Math.ceil(lastIndex / stride) + 1 }, (_, stepIndex) =>
    Math.min(stepIndex * stride, lastIndex),
  );
  const toEdge = ys => indexes.map(index => ({ x: spanStartMm + index, y: ys[index] }));
  return `${toSvgPath([...toEdge(baselineYs), ...toEdge(comparedYs).reverse()], transform)}Z`;
}

function getLinePositions(offset, spacing, length) {
  const positions = [];
  const firstPosition = offset - Math.floor(offset / spacing) * spacing;
  for (let position = firstPosition; position <= length; position += spacing) {
    positions.push(roundCoordinate(position));
  }
  return positions;
}

/**
 * Returns `{path, stepMm}` for a square grid through the origin that fills the box, or null if even
 * the largest step is too dense. `transform` maps mm to box units.
 */
export function getGrid({ scale, offsetX, offsetY }, { width, height }) {
  const stepMm = GRID_STEPS_MM.find(candidateMm => candidateMm * scale >= MIN_GRID_SPACING);
  if (stepMm === undefined) {
    return null;
  }
  const columns = getLinePositions(offsetX, stepMm * scale, width).map(x => `M${x} 0V${height}`);
  const rows = getLinePositions(offsetY, stepMm * scale, height).map(y => `M0 ${y}H${width}`);
  return { path: [...columns, ...rows].join(''), stepMm };
}
