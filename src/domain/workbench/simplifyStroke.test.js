import { createArch } from '../../../test/createArch';
import { projectOntoPolyline } from './polyline';
import { simplifyStroke } from './simplifyStroke';

test.each([
  { scale: 0.1, tolerancePx: 5 },
  { scale: 2, tolerancePx: 1 },
])('at $scale pt per px the error approaches $tolerancePx px', ({ scale, tolerancePx }) => {
  const stroke = createArch(800);
  const points = simplifyStroke(stroke, scale);
  const maxErrorPx = Math.max(...stroke.map(point => projectOntoPolyline(points, point).distance));
  expect(maxErrorPx).toBeLessThanOrEqual(tolerancePx);
  expect(maxErrorPx).toBeGreaterThan(tolerancePx / 2);
});
