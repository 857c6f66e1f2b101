import { getBounds } from '../geometry';
import { getDistance, projectOntoPolyline } from './polyline';

/** Lines closer than this fraction of their joint extent are treated as the same line. */
const OVERLAP_TOLERANCE = 0.04;

const getLast = points => points[points.length - 1];
const reversePath = points => [...points].reverse();
const projectEnds = (points, polyline) =>
  [points[0], getLast(points)].map(end => projectOntoPolyline(polyline, end));

function getOverlapTolerancePx(contour, path) {
  const { width, height } = getBounds([...contour, ...path]);
  return OVERLAP_TOLERANCE * Math.hypot(width, height);
}

/** Replaces the part of `contour` between two polyline positions, inclusive, with `path`. */
function replaceSection(contour, startPosition, endPosition, path) {
  return [
    ...contour.filter((_, index) => index < startPosition),
    ...path,
    ...contour.filter((_, index) => index > endPosition),
  ];
}

function joinNearestEnds(contour, path) {
  const joins = [path, reversePath(path)].flatMap(orientedPath => [
    [contour, orientedPath],
    [orientedPath, contour],
  ]);
  const gaps = joins.map(([head, tail]) => getDistance(getLast(head), tail[0]));
  return joins[gaps.indexOf(Math.min(...gaps))].flat();
}

/**
 * Joins `path` to `contour` at their nearest ends, keeping the contour's point order. Where they
 * overlap, `path` replaces the contour, so drawing over a section corrects it.
 */
export function appendPath(contour, path) {
  if (contour.length === 0) {
    return path;
  }
  const tolerancePx = getOverlapTolerancePx(contour, path);
  const isOverlapping = projection => projection.distance <= tolerancePx;
  const isInterior = ({ position }) => position > 0 && position < contour.length - 1;
  const [contourStart, contourEnd] = projectEnds(contour, path);
  const [pathStart, pathEnd] = projectEnds(path, contour);

  const coversContour =
    isOverlapping(contourStart) &&
    isOverlapping(contourEnd) &&
    getDistance(contourStart.point, contourEnd.point) >
      getDistance(contour[0], getLast(contour)) / 2;
  if (![pathStart, pathEnd].some(end => isOverlapping(end) && isInterior(end))) {
    return coversContour ? path : joinNearestEnds(contour, path);
  }
  if (isOverlapping(pathStart) && isOverlapping(pathEnd)) {
    return pathStart.position <= pathEnd.position
      ? replaceSection(contour, pathStart.position, pathEnd.position, path)
      : replaceSection(contour, pathEnd.position, pathStart.position, reversePath(path));
  }
  const { position } = isOverlapping(pathStart) ? pathStart : pathEnd;
  const outwardPath = isOverlapping(pathStart) ? path : reversePath(path);
  return contourEnd.distance <= contourStart.distance
    ? replaceSection(contour, position, Infinity, outwardPath)
    : replaceSection(contour, -Infinity, position, reversePath(outwardPath));
}
