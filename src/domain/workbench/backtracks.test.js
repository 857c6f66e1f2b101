import { createArch, getArchPoint } from '../../../test/createArch';
import { findBacktracks, trimBacktracks } from './backtracks';

const arch = createArch(101);
const trimContour = points => trimBacktracks(points, findBacktracks(points, null));

test('a clean contour has no backtrack in either direction', () => {
  expect([arch, [...arch].reverse()].flatMap(points => findBacktracks(points, null))).toEqual([]);
});

test('a hook at the end is trimmed', () => {
  expect(trimContour([...arch, getArchPoint(0.99), getArchPoint(0.97)])).toEqual(arch);
});

test('a hook at the start is trimmed and the true end is kept', () => {
  expect(trimContour([getArchPoint(0.03), getArchPoint(0.015), ...arch])).toEqual(arch);
});

test('a section that doubles back in the middle is trimmed', () => {
  const retraced = [getArchPoint(0.28), getArchPoint(0.27), getArchPoint(0.29)];
  expect(trimContour([...arch.slice(0, 31), ...retraced, ...arch.slice(31)])).toEqual(arch);
});

test('a tremor is not a backtrack', () => {
  expect(findBacktracks([...arch, { x: arch[100].x - 3, y: arch[100].y }], null)).toEqual([]);
});

test('a steep contour drawn just past its apex has no backtrack', () => {
  const steep = createArch(60, 0, 0.6).map(({ x, y }) => ({ x, y: y * 1.4 }));
  expect(findBacktracks(steep, null)).toEqual([]);
});

test('a hook is found on a sideways sheet', () => {
  const sideways = [...arch, getArchPoint(0.97)].map(({ x, y }) => ({ x: y, y: x }));
  expect(findBacktracks(sideways, Math.PI / 2)).toEqual([{ startIndex: 101, endIndex: 101 }]);
});
