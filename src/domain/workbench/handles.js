import { findMarkerIndex, findNearestIndex, getDragSpan, HIT_RADIUS_PT } from './controlPoints';

/** The handles of the scale and alignment tools, in the order in which they are placed. */
const HANDLE_FIELDS = {
  scale: ['scalePx1', 'scalePx2'],
  align: ['alignOrigin', 'axisPx1', 'axisPx2'],
};

export function createPointHandle(points, index, scale) {
  'worklet';
  return { field: 'points', span: getDragSpan(points, index, scale) };
}

/** Returns the handle of `tool` nearest to `target` within `radiusPx`, or null. */
export function findNearestHandle(document, tool, target, radiusPx) {
  'worklet';
  const fields = HANDLE_FIELDS[tool].filter(field => document[field] !== null);
  const positions = fields.map(field => document[field]);
  const index = findNearestIndex(positions, target, radiusPx);
  return index === -1 ? null : { field: fields[index] };
}

/** Returns the handle that a touch at `target` grabs or, if one is still unplaced, places. */
export function findTouchedHandle(document, tool, target, scale) {
  'worklet';
  if (tool === 'edit') {
    const index = findMarkerIndex(document.points, target, scale);
    return index === -1 ? null : createPointHandle(document.points, index, scale);
  }
  const unplacedField = HANDLE_FIELDS[tool].find(field => document[field] === null);
  return (
    findNearestHandle(document, tool, target, HIT_RADIUS_PT / scale) ??
    (unplacedField === undefined ? null : { field: unplacedField })
  );
}
