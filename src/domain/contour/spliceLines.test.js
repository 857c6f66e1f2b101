import { samplePath } from '../../../test/contour/shapes';
import { spliceLines } from './spliceLines';

const getContourY = x => 100 - ((x - 300) / 40) ** 2;

function createLine(startX, endX, getY) {
  const points = samplePath(Math.abs(endX - startX) / 6 + 1, t => {
    const x = startX + t * (endX - startX);
    return { x, y: getY(x), score: 1 };
  });
  return { points, score: points.length, contrast: 0.5, lineWidth: 3 };
}

test('splices two lines that each leave the contour on a tangent stroke', () => {
  const leftLine = createLine(0, 420, x => getContourY(Math.min(x, 300)));
  const rightLine = createLine(600, 180, x => getContourY(Math.max(x, 300)));

  const [line] = spliceLines([leftLine, rightLine]);

  expect(line.points).toEqual(
    createLine(0, 600, getContourY).points.map(({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      score: 1,
    })),
  );
});

test('does not splice a contour with a longer rule that it touches', () => {
  const contour = createLine(30, 570, getContourY);
  const rule = createLine(0, 600, () => 100);

  expect(spliceLines([contour, rule])).toEqual([]);
});
