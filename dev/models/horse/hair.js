import { smoothstep } from '../geometry/curves';
import { blendIntersection, createLoft, createTube } from '../geometry/fields';
import { neck } from './body';

const CREST = [
  [-0.86, 2.005],
  [-0.73, 2.015],
  [-0.56, 1.975],
  [-0.37, 1.865],
  [-0.19, 1.73],
  [-0.06, 1.645],
];
const MANE_LENGTH = 0.14;
const crestLine = createTube(CREST.map(([x, y]) => [x, y, 0, 0]));

/** A pulled mane that lies on the left side of the neck, in locks. */
export function getManeDistance(x, y, z) {
  const lockPhase = (x - 0.25 * y) * 85;
  const lock = 0.65 * Math.sin(lockPhase) + 0.35 * Math.sin(lockPhase * 0.43 + 1);
  const fullness = smoothstep(0.0, -0.3, x) * smoothstep(-0.95, -0.72, x);
  const length = 0.022 + smoothstep(-0.03, 0.02, z) * fullness * (MANE_LENGTH + 0.012 * lock);
  const crestDistance = crestLine(x, y, 0);
  const thickness =
    0.02 - 0.05 * crestDistance + 0.0055 * lock * smoothstep(0, 0.06, crestDistance);
  return blendIntersection(neck(x, y, z) - thickness, crestDistance - length, 0.012);
}

// Underside x, y; top x, y; half width. The sections run from the dock to the tip.
const tailMass = createLoft([
  [1.11, 1.46, 1.13, 1.535, 0.036],
  [1.2, 1.43, 1.25, 1.505, 0.042],
  [1.265, 1.36, 1.345, 1.41, 0.05],
  [1.28, 1.22, 1.41, 1.24, 0.066],
  [1.275, 1.03, 1.46, 1.03, 0.082],
  [1.28, 0.84, 1.485, 0.84, 0.082],
  [1.315, 0.68, 1.485, 0.67, 0.062],
  [1.385, 0.55, 1.465, 0.52, 0.025],
]);

export function getTailDistance(x, y, z) {
  const strandPhase = Math.atan2(z, x - 1.39 + 0.06 * smoothstep(0.9, 1.35, y)) * 7 + y * 2;
  return tailMass(x, y, z) + 0.009 * Math.sin(strandPhase) * smoothstep(1.4, 1.1, y);
}
