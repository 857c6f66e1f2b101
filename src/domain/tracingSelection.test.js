import { orderTracingIds, selectLatestTracings } from './tracingSelection';

const buildTracing = (id, visitId, location = 'withers') => ({ id, visitId, location });
const getIds = tracings => tracings.map(({ id }) => id);

describe('selectLatestTracings', () => {
  test('pairs the latest tracing with one from an earlier visit', () => {
    const tracings = [buildTracing('a', 'new'), buildTracing('b', 'new'), buildTracing('c', 'old')];
    expect(getIds(selectLatestTracings(tracings))).toEqual(['c', 'a']);
  });

  test('passes over a location that has only one tracing', () => {
    const tracings = [
      buildTracing('a', 'new'),
      buildTracing('b', 'new', 'mid_back'),
      buildTracing('c', 'old', 'mid_back'),
    ];
    expect(getIds(selectLatestTracings(tracings))).toEqual(['c', 'b']);
  });

  test('returns the latest tracing alone if no location has two', () => {
    const tracings = [buildTracing('a', 'new'), buildTracing('b', 'old', 'mid_back')];
    expect(getIds(selectLatestTracings(tracings))).toEqual(['a']);
  });
});

describe('orderTracingIds', () => {
  const tracings = ['newest', 'middle', 'oldest'].map(id => buildTracing(id, id));

  test('puts the earliest tracing first', () => {
    expect(orderTracingIds(tracings, ['newest', 'oldest'])).toEqual(['oldest', 'newest']);
  });

  test('puts a chosen baseline first', () => {
    expect(orderTracingIds(tracings, getIds(tracings), 'middle')).toEqual([
      'middle',
      'oldest',
      'newest',
    ]);
  });
});
