import { findPreviousTracing, listLocationChoices, proposeSite } from './sites';

const measurements = [
  { id: 'withersRow', location: 'withers', locationLabel: '' },
  { id: 'toplineRow', location: 'other', locationLabel: 'Topline' },
];
const photo = { id: 'photo', measurementId: null };

test('labels that differ only in case are offered once, after the named locations', () => {
  const labels = listLocationChoices(['', 'topline', 'Topline']).map(site => site.locationLabel);
  expect(labels).toEqual(['', '', '', '', 'topline']);
});

test('the first tracing of a photo takes the location of the photo’s measurement', () => {
  const site = proposeSite(
    { ...photo, measurementId: 'toplineRow' },
    { measurements, tracings: [] },
  );
  expect(site).toEqual({
    location: 'other',
    locationLabel: 'Topline',
    measurementId: 'toplineRow',
  });
});

test('a further tracing takes the next untraced location', () => {
  const tracings = [{ photoId: 'photo', location: 'withers' }];
  expect(proposeSite(photo, { measurements: [], tracings }).location).toBe('2in_behind_withers');
});

test('the previous tracing is the latest earlier one at the same location', () => {
  const timeline = ['later', 'current', 'skipped', 'previous', 'oldest'].map(id => ({ id }));
  const tracings = timeline.map(({ id }) => ({
    visitId: id,
    location: id === 'skipped' ? 'mid_back' : 'withers',
  }));
  const previous = findPreviousTracing(tracings, timeline, 'current', { location: 'withers' });
  expect(previous.visitId).toBe('previous');
});
