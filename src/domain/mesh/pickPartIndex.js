import { PART_STRIDE } from './buildFrame';

function isLeftOfEdge(point, start, end) {
  'worklet';
  return (end.x - start.x) * (point.y - start.y) <= (end.y - start.y) * (point.x - start.x);
}

/** Returns the index of the part that `frame` draws on top at the screen `point`, or null. */
export function pickPartIndex({ positions, lightings, indices }, point) {
  'worklet';
  for (let offset = indices.length - 3; offset >= 0; offset -= 3) {
    const first = positions[indices[offset]];
    const second = positions[indices[offset + 1]];
    const third = positions[indices[offset + 2]];
    if (
      isLeftOfEdge(point, first, second) &&
      isLeftOfEdge(point, second, third) &&
      isLeftOfEdge(point, third, first)
    ) {
      return Math.floor(lightings[indices[offset]].x / PART_STRIDE);
    }
  }
  return null;
}
