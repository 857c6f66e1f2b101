import { createSite, findPreviousTracing, proposeSite } from './sites';

const measurements = [
  { id: 'withersRow', location: 'withers', locationLabel: '' },
  { id: 'toplineRow', location: 'other', locationLabel: 'Topline' },
];
const photo = { id: 'photo', measurementId: null };

test('a site links to the measurement with the same label in any case', () => {
  const site = createSite({ location: 'other', locationLabel: 'topline' }, measurements, null);
  expect(site.measurementId).toBe('toplineRow');
});

test('a location without a measurement has no link', () => {
  const site = createSite({ location: 'last_rib', locationLabel: '' }, measurements, 'withersRow');
  expect(site.measurementId).toBeNull();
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
