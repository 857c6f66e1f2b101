// The saddle is a 17.5 inch general-purpose model, in the horse's coordinates less SADDLE_X.
// Its layers are offsets from the tree surface, which follows the back at the panels' thickness.
import { addScaledVector } from '../../../src/domain/mesh/vector';
import { findRoot, smoothstep } from '../geometry/curves';
import { getFieldNormal } from '../geometry/fields';
import { smoothBack } from '../horse/body';

/** How far behind the highest point of the withers the saddle's origin lies. */
export const SADDLE_X = 0.045;

export const getBackDistance = (x, y, z) => smoothBack(x + SADDLE_X, y, z);

function getPanelThickness(x, y) {
  const rearGusset = 0.026 * smoothstep(0.25, 0.55, x);
  return 0.012 + (0.024 + rearGusset) * smoothstep(1.25, 1.56, y);
}

export const getTreeDistance = (x, y, z) => getBackDistance(x, y, z) - getPanelThickness(x, y);

/** Returns the point `lift` metres outside the left of the tree surface at side view (x, y). */
export function drapePoint([x, y], lift) {
  const position = [x, y, findRoot(z => getTreeDistance(x, y, z), 0, 0.5)];
  return addScaledVector(position, getFieldNormal(getTreeDistance, position, 0.02), lift);
}
