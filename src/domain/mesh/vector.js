// Operations on [x, y, z] arrays.

export function addVectors(first, second) {
  'worklet';
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first, second) {
  'worklet';
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector(vector, factor) {
  'worklet';
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function addScaledVector(origin, direction, factor) {
  'worklet';
  return addVectors(origin, scaleVector(direction, factor));
}

export function lerpVectors(start, end, fraction) {
  'worklet';
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

export function getDotProduct(first, second) {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first, second) {
  'worklet';
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function normalizeVector(vector) {
  'worklet';
  return scaleVector(vector, 1 / (Math.hypot(vector[0], vector[1], vector[2]) || 1));
}

/** Returns the vector at `index` of a flat xyz array. */
export function readVector(components, index) {
  'worklet';
  return [components[index * 3], components[index * 3 + 1], components[index * 3 + 2]];
}
