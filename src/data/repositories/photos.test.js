import { addComparison, addHorse, addPhoto, addTracing, addVisit } from '../../../test/addRecords';
import { buildMeasurement } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

describe('findPrevious', () => {
  beforeEach(() => addHorse(store.repositories, { id: 'horse' }));

  /** Adds a visit with one measurement and a photo of it, all with `visitDate` as their id. */
  async function addPhotographedVisit(visitDate, location) {
    const measurements = [buildMeasurement({ id: visitDate, location })];
    await addVisit(store.repositories, {
      id: visitDate,
      horseId: 'horse',
      visitDate,
      measurements,
    });
    await addPhoto(store.repositories, {
      id: visitDate,
      visitId: visitDate,
      measurementId: visitDate,
    });
  }

  const findPrevious = visitDate =>
    store.repositories.photos.findPrevious({ visitId: visitDate, measurementId: visitDate });

  test('takes the latest earlier visit that has the location', async () => {
    await addPhotographedVisit('2025-01-01', 'withers');
    await addPhotographedVisit('2025-06-01', 'withers');
    await addPhotographedVisit('2025-09-01', 'mid_back');
    await addPhotographedVisit('2026-01-01', 'withers');
    await addPhotographedVisit('2026-06-01', 'withers');
    expect((await findPrevious('2026-01-01')).id).toBe('2025-06-01');
  });

  test('a photo also shows the locations of its tracings', async () => {
    await addPhotographedVisit('2025-01-01', 'withers');
    await addTracing(store.repositories, { photoId: '2025-01-01', location: 'mid_back' });
    await addPhotographedVisit('2026-01-01', 'mid_back');
    expect((await findPrevious('2026-01-01')).id).toBe('2025-01-01');
  });

  test('is null at the first visit', async () => {
    await addPhotographedVisit('2025-01-01', 'withers');
    expect(await findPrevious('2025-01-01')).toBeNull();
  });
});

test('the delete impact counts tracings and their comparisons', async () => {
  const { tracingIds } = await addComparison(store.repositories);
  const { photoId } = await store.repositories.tracings.get(tracingIds[0]);
  await addTracing(store.repositories, { photoId });
  expect(await store.repositories.photos.getDeleteImpact(photoId)).toMatchObject({
    tracingCount: 2,
    comparisonCount: 1,
  });
});
