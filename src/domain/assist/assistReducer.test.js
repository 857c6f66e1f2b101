import { INITIAL_ASSIST_STATE, reduceAssist } from './assistReducer';
import { NO_TRIM } from './trim';

const RECTANGLE = { left: 0, top: 0, right: 100, bottom: 100 };
const POINTS = [
  { x: 10, y: 90 },
  { x: 50, y: 10 },
  { x: 90, y: 90 },
];

const finishSearch = (state, points) =>
  reduceAssist(state, { type: 'finishSearch', search: state.search, points });
const tapAt = (state, x, y) =>
  reduceAssist(state, { type: 'searchTarget', target: { x, y, radius: 5 } });

const searching = reduceAssist(INITIAL_ASSIST_STATE, { type: 'searchArea', rectangle: RECTANGLE });
const trimmed = reduceAssist(finishSearch(searching, POINTS), {
  type: 'moveTrimEnd',
  endName: 'end',
  fraction: 0.8,
});

test('a new rectangle drops the suggestion', () => {
  const state = reduceAssist(trimmed, { type: 'searchArea', rectangle: { ...RECTANGLE, top: 9 } });

  expect(state.suggestion).toBeNull();
});

test('a tap that finds nothing keeps the suggestion and its trim', () => {
  expect(finishSearch(tapAt(trimmed, 50, 80), null)).toMatchObject({
    outcome: 'notFound',
    suggestion: POINTS,
    trim: { start: 0, end: 0.8 },
  });
});

test('a tap that finds a line resets the trim', () => {
  expect(finishSearch(tapAt(trimmed, 50, 10), POINTS).trim).toEqual(NO_TRIM);
});

test('a tap outside the rectangle searches the whole photo', () => {
  expect(tapAt(trimmed, 300, 50).search.rectangle).toBeNull();
});

test('cancelling keeps the rectangle', () => {
  expect(reduceAssist(searching, { type: 'cancelSearch' })).toMatchObject({
    search: null,
    rectangle: RECTANGLE,
  });
});

test('the result of a cancelled search is ignored', () => {
  const cancelled = reduceAssist(searching, { type: 'cancelSearch' });

  const state = reduceAssist(cancelled, {
    type: 'finishSearch',
    search: searching.search,
    points: POINTS,
  });

  expect(state).toBe(cancelled);
});
