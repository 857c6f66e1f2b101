import { findEarlierPair, selectMeasurementMedia } from './visitMedia';

test('a photo is traced even if its tracing belongs to another row', () => {
  const visit = {
    photos: [{ id: 'photo', measurementId: 'a' }],
    tracings: [{ photoId: 'photo', measurementId: 'b' }],
  };
  expect(selectMeasurementMedia(visit, 'a')).toMatchObject({
    photos: [{ isTraced: true }],
    tracings: [],
  });
});

test('a row shows the photo of another row that its tracing was made from', () => {
  const visit = {
    photos: [{ id: 'photo', measurementId: 'a' }],
    tracings: [{ photoId: 'photo', measurementId: 'b' }],
  };
  expect(selectMeasurementMedia(visit, 'b').photos).toMatchObject([{ id: 'photo' }]);
});

describe('findEarlierPair', () => {
  const tracings = [
    { visitId: 'third', location: 'withers' },
    { visitId: 'second', location: 'withers' },
    { visitId: 'second', location: 'mid_back' },
    { visitId: 'first', location: 'mid_back' },
  ];

  test('takes the first location that an earlier visit has', () => {
    expect(findEarlierPair(tracings, 'second')).toEqual([tracings[3], tracings[2]]);
  });

  test.each(['first', 'untraced'])('is null for the %s visit', visitId => {
    expect(findEarlierPair(tracings, visitId)).toBeNull();
  });
});
