import { countCorners, hasContourShape } from './contourShape';
import { STEP_PX } from './lineFilter';

/** Returns two straight legs joined by a turn of `angle` that is spread over `turnStepCount` steps. */
function createBend(angle, turnStepCount) {
  const points = [{ x: 0, y: 0 }];
  for (let step = -30; step < 30 + turnStepCount; step++) {
    const heading = angle * Math.max(0, Math.min(1, step / turnStepCount));
    const { x, y } = points.at(-1);
    points.push({ x: x + STEP_PX * Math.cos(heading), y: y + STEP_PX * Math.sin(heading) });
  }
  return points;
}

test('counts an abrupt turn as a corner', () => {
  expect(countCorners(createBend(0.6, 1))).toBe(1);
});

test('does not count a rounded apex as a corner', () => {
  expect(countCorners(createBend(Math.PI / 2, 12))).toBe(0);
});

test('rejects two strokes that meet at a right angle', () => {
  expect(hasContourShape(createBend(Math.PI / 2, 2))).toBe(false);
});

test('accepts a rounded apex between flanks at a right angle', () => {
  expect(hasContourShape(createBend(Math.PI / 2, 8))).toBe(true);
});
