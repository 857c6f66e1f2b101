import { getDistinctMethods, isEditedSinceSaved } from './comparisonRecords';

test('getDistinctMethods ignores repeats and tracings without a method', () => {
  const tracings = [{ method: 'wire' }, { method: 'wire' }, { method: null }];
  expect(getDistinctMethods(tracings)).toEqual(['wire']);
});

test.each([
  ['2026-07-13T00:00:00Z', true],
  ['2026-07-12T00:00:00Z', false],
])('isEditedSinceSaved for a tracing updated at %s is %p', (updatedAt, expected) => {
  const comparison = { updatedAt: '2026-07-12T00:00:00.000Z' };
  expect(isEditedSinceSaved(comparison, [{ updatedAt }])).toBe(expected);
});
