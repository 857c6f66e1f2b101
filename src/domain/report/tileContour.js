import { getBounds } from '../geometry';

const EDGE_CLEARANCE_MM = 2;
const PROBE_STEP_MM = 2;
// Exceeded only by a tracing with a wrong scale: a topline needs about 8 tiles.
const MAX_TILE_COUNT = 24;

function findOccupiedIndexes(points, getTileIndex) {
  const indexes = new Set();
  points.slice(1).forEach((end, pointIndex) => {
    const start = points[pointIndex];
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / PROBE_STEP_MM) || 1;
    for (let step = 0; step <= stepCount; step++) {
      const fraction = step / stepCount;
      indexes.add(getTileIndex(start.x + deltaX * fraction, start.y + deltaY * fraction));
    }
  });
  return [...indexes].sort((first, second) => first - second);
}

/**
 * Centres a grid of abutting tiles on the contour `points` (mm) and returns those that it passes
 * through, in reading order, as `{row, column, leftMm, topMm}`. Returns null if the grid would
 * exceed MAX_TILE_COUNT.
 */
export function tileContour(points, { widthMm, heightMm }) {
  const bounds = getBounds(points);
  const columnCount = Math.ceil((bounds.width + 2 * EDGE_CLEARANCE_MM) / widthMm);
  const rowCount = Math.ceil((bounds.height + 2 * EDGE_CLEARANCE_MM) / heightMm);
  if (columnCount * rowCount > MAX_TILE_COUNT) {
    return null;
  }
  const gridLeftMm = bounds.minX - (columnCount * widthMm - bounds.width) / 2;
  const gridTopMm = bounds.minY - (rowCount * heightMm - bounds.height) / 2;
  const getTileIndex = (x, y) =>
    Math.floor((y - gridTopMm) / heightMm) * columnCount + Math.floor((x - gridLeftMm) / widthMm);
  return findOccupiedIndexes(points, getTileIndex).map(index => {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    return {
      row,
      column,
      leftMm: gridLeftMm + column * widthMm,
      topMm: gridTopMm + row * heightMm,
    };
  });
}
