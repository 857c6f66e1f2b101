// A straight line that touches the contour at a tangent, such as a margin or a guide line, can lead
// the search astray. Such a line is marked as ruling, and the lines that used it are followed again.
import { getPose, isNear, isStraight } from './polyline';

const MIN_POINT_COUNT = 25;
const SHARED_DISTANCE_PX = 4;

/** Two lines fork if they share this many points and the straight one has this many of its own. */
const MIN_FORK_POINT_COUNT = 10;
const CELL_SIZE_PX = 4;
const MAX_HEADING_SINE = 0.12;

/** A straight line's contrast may exceed its median by this factor. */
const CONTRAST_MARGIN = 1.3;

const getCellKey = ({ x, y }) =>
  Math.floor(y / CELL_SIZE_PX) * 65536 + Math.floor(x / CELL_SIZE_PX);

function isFork(straightLine, curvedLine) {
  const { points } = straightLine;
  const sharedCount = points.filter(point =>
    isNear(point, curvedLine.points, SHARED_DISTANCE_PX),
  ).length;
  return Math.min(sharedCount, points.length - sharedCount) >= MIN_FORK_POINT_COUNT;
}

/** Returns the pairs `{straightLine, curvedLine}` of `lines` that run together and then part. */
export function findForks(lines) {
  const longLines = lines.filter(({ points }) => points.length >= MIN_POINT_COUNT);
  const straightLines = longLines.filter(isStraight);
  return longLines
    .filter(line => !straightLines.includes(line))
    .flatMap(curvedLine =>
      straightLines
        .filter(straightLine => isFork(straightLine, curvedLine))
        .map(straightLine => ({ straightLine, curvedLine })),
    );
}

/** Returns a lookup table of the cells along `straightLines`, for `getStraightLineContrast`. */
export function indexStraightLines(straightLines) {
  const cells = new Map();
  for (const { points, contrast } of straightLines) {
    points.forEach(({ x, y }, index) => {
      const cell = { heading: getPose(points, index, 4).heading, contrast };
      for (const shiftY of [-CELL_SIZE_PX, 0, CELL_SIZE_PX]) {
        for (const shiftX of [-CELL_SIZE_PX, 0, CELL_SIZE_PX]) {
          cells.set(getCellKey({ x: x + shiftX, y: y + shiftY }), cell);
        }
      }
    });
  }
  return cells;
}

/** Returns the contrast of the indexed straight line along which `pose` runs, or 0. */
export function getStraightLineContrast(cells, pose) {
  const cell = cells.get(getCellKey(pose));
  const isAligned = cell && Math.abs(Math.sin(pose.heading - cell.heading)) < MAX_HEADING_SINE;
  return isAligned ? CONTRAST_MARGIN * cell.contrast : 0;
}
