import { formatChangeMm, formatMm } from './formatMm';

test.each([
  [10, '10.0'],
  [9.96, '10.0'],
  [0.25, '0.3'],
  [null, '–'],
])('formatMm(%p) is %s', (valueMm, expected) => {
  expect(formatMm(valueMm)).toBe(expected);
});

test.each([
  [2.7, '+2.7'],
  [-2.7, '−2.7'],
  [-0.04, '0.0'],
  [null, '–'],
])('formatChangeMm(%p) is %s', (changeMm, expected) => {
  expect(formatChangeMm(changeMm)).toBe(expected);
});
