import { getDistinctMethods, isEditedSinceSaved, orderByBaseline } from './comparisonRecords';

describe('orderByBaseline', () => {
  const visits = [
    { id: 'julyEvening', visitDate: '2026-07-12', createdAt: '2026-07-12T18:00:00.000Z' },
    { id: 'julyMorning', visitDate: '2026-07-12', createdAt: '2026-07-12T09:00:00.000Z' },
    { id: 'january', visitDate: '2026-01-08', createdAt: '2026-09-01T09:00:00.000Z' },
  ];
  const tracings = visits.map(visit => ({ id: visit.id, visitId: visit.id }));
  const getOrderedIds = baselineId =>
    orderByBaseline(tracings, visits, baselineId).map(tracing => tracing.id);

  test('sorts by visit date, then by creation time', () => {
    expect(getOrderedIds()).toEqual(['january', 'julyMorning', 'julyEvening']);
  });

  test('puts a chosen baseline first', () => {
    expect(getOrderedIds('julyEvening')).toEqual(['julyEvening', 'january', 'julyMorning']);
  });
});

test('getDistinctMethods ignores repeats and tracings without a measurement', () => {
  const tracings = [
    { measurementId: 'first' },
    { measurementId: 'first' },
    { measurementId: null },
  ];
  expect(getDistinctMethods(tracings, [{ id: 'first', method: 'wire' }])).toEqual(['wire']);
});

test.each([
  ['2026-07-13T00:00:00Z', true],
  ['2026-07-12T00:00:00Z', false],
])('isEditedSinceSaved for a tracing updated at %s is %p', (updatedAt, expected) => {
  const comparison = { updatedAt: '2026-07-12T00:00:00.000Z' };
  expect(isEditedSinceSaved(comparison, [{ updatedAt }])).toBe(expected);
});
