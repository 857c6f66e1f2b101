import { MIN_KEPT_FRACTION, moveTrimEnd, NO_TRIM, orientPoints, trimPoints } from './trim';

const POINTS = [0, 10, 20, 30, 40].map(x => ({ x, y: 0 }));

test('no trim keeps every point once', () => {
  expect(trimPoints(POINTS, NO_TRIM)).toEqual(POINTS);
});

test('a trim cuts between points', () => {
  const xs = trimPoints(POINTS, { start: 0.125, end: 0.625 }).map(({ x }) => x);

  expect(xs).toEqual([5, 10, 20, 25]);
});

test('an end stops short of the other end', () => {
  const trim = moveTrimEnd({ start: 0, end: 0.5 }, 'start', 0.9);

  expect(trim).toEqual({ start: 0.5 - MIN_KEPT_FRACTION, end: 0.5 });
});

test('horizontal points are ordered from the left', () => {
  expect(orientPoints([...POINTS].reverse())).toEqual(POINTS);
});

test('vertical points are ordered from the top', () => {
  const [top, bottom] = [
    { x: 9, y: 0 },
    { x: 0, y: 90 },
  ];

  expect(orientPoints([bottom, top])).toEqual([top, bottom]);
});
