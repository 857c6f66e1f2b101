import { trimHooks } from './trimHooks';

const IMAGE = { width: 1024, height: 400 };

function createLine(getY) {
  return {
    points: Array.from({ length: 150 }, (_, index) => ({ x: 50 + 6 * index, y: getY(index) })),
  };
}

test('trims an end that turns away', () => {
  const line = createLine(index => 100 + 6 * Math.max(0, index - 130));

  expect(trimHooks(IMAGE, line).points.length).toBeLessThan(133);
});

test('keeps an end that resumes its direction after a deflection', () => {
  const line = createLine(index => 100 + 3 * Math.max(0, 3 - Math.abs(index - 130)));

  expect(trimHooks(IMAGE, line).points).toHaveLength(150);
});
