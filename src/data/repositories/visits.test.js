import {
  addComparison,
  addHorse,
  addPhoto,
  addReport,
  addTracing,
  addVisit,
} from '../../../test/addRecords';
import { buildAdjustment, buildMeasurement } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

/** Adds a visit for each date, with that date as its id. */
async function addVisitsOn(...visitDates) {
  const horse = await addHorse(store.repositories);
  for (const visitDate of visitDates) {
    await addVisit(store.repositories, { id: visitDate, horseId: horse.id, visitDate });
  }
  return horse.id;
}

async function getPreviousVisitIds(horseId) {
  const visits = await store.repositories.visits.listTimeline(horseId);
  return visits.map(visit => visit.previousVisitId);
}

async function editVisit(visitId, changes) {
  const visit = await store.repositories.visits.get(visitId);
  await store.repositories.visits.save({ ...visit, ...changes });
  return store.repositories.visits.get(visitId);
}

describe('previousVisitId', () => {
  test('a backdated visit is linked between its neighbours', async () => {
    const horseId = await addVisitsOn('2026-01-01', '2026-12-01', '2026-06-01');
    expect(await getPreviousVisitIds(horseId)).toEqual(['2026-06-01', '2026-01-01', null]);
  });

  test('follows an edited date', async () => {
    const horseId = await addVisitsOn('2026-01-01', '2026-06-01');
    await editVisit('2026-01-01', { visitDate: '2026-12-01' });
    expect(await getPreviousVisitIds(horseId)).toEqual(['2026-06-01', null]);
  });

  test('skips a deleted visit', async () => {
    const horseId = await addVisitsOn('2026-01-01', '2026-06-01', '2026-12-01');
    await store.repositories.visits.delete('2026-06-01');
    expect(await getPreviousVisitIds(horseId)).toEqual(['2026-01-01', null]);
  });

  test('orders visits of one day by createdAt', async () => {
    const { horseId } = await addVisit(store.repositories, {
      id: 'a',
      createdAt: '2026-07-12T15:00:00Z',
    });
    await addVisit(store.repositories, { id: 'b', horseId, createdAt: '2026-07-12T08:00:00Z' });
    expect(await getPreviousVisitIds(horseId)).toEqual(['b', null]);
  });

  test('a second visit of one day follows the first after the clock was set back', async () => {
    const { horseId } = await addVisit(store.repositories, {
      id: 'first',
      createdAt: '2999-01-01T00:00:00Z',
    });
    await addVisit(store.repositories, { horseId, createdAt: undefined });
    expect(await getPreviousVisitIds(horseId)).toEqual(['first', null]);
  });
});

describe('save', () => {
  test('keeps the order of rows', async () => {
    const measurements = [buildMeasurement({ id: 'a' }), buildMeasurement({ id: 'b' })];
    const { id } = await addVisit(store.repositories, { measurements });
    const visit = await editVisit(id, { measurements: [...measurements].reverse() });
    expect(visit.measurements.map(measurement => measurement.id)).toEqual(['b', 'a']);
  });

  test('removing a measurement keeps its photo and tracing on the visit', async () => {
    const { id } = await addVisit(store.repositories, {
      measurements: [buildMeasurement({ id: 'row' })],
    });
    const photo = await addPhoto(store.repositories, { visitId: id, measurementId: 'row' });
    await addTracing(store.repositories, { photoId: photo.id, measurementId: 'row' });
    expect(await editVisit(id, { measurements: [] })).toMatchObject({
      photos: [{ measurementId: null }],
      tracings: [{ measurementId: null }],
    });
  });

  test('a tracing follows the corrected location of its measurement', async () => {
    const measurement = buildMeasurement();
    const { id } = await addVisit(store.repositories, { measurements: [measurement] });
    await addTracing(store.repositories, { visitId: id, measurementId: measurement.id });
    const visit = await editVisit(id, { measurements: [{ ...measurement, location: 'mid_back' }] });
    expect(visit.tracings).toMatchObject([{ location: 'mid_back', measurementId: measurement.id }]);
  });

  test('a row that is added later takes the tracings at its location', async () => {
    const { visitId } = await addTracing(store.repositories, { location: 'mid_back' });
    await addTracing(store.repositories, { visitId, location: 'last_rib' });
    const measurements = [buildMeasurement({ id: 'row', location: 'mid_back' })];
    const { tracings } = await editVisit(visitId, { measurements });
    expect(tracings.map(tracing => tracing.measurementId)).toEqual(['row', null]);
  });

  test('deletes the draft of the visit', async () => {
    const horseId = await addVisitsOn();
    await store.repositories.drafts.save({ id: 'visit', kind: 'visit', horseId, content: {} });
    await addVisit(store.repositories, { id: 'visit', horseId });
    expect(await store.repositories.drafts.list()).toEqual([]);
  });
});

describe('move and delete', () => {
  /** The first visit has two tracings. One comparison is within it and one crosses to another. */
  async function addComparedVisit() {
    const { repositories } = store;
    const { id: visitId, horseId } = await addVisit(repositories);
    const first = await addTracing(repositories, { visitId });
    const second = await addTracing(repositories, { visitId });
    const other = await addTracing(repositories, { horseId });
    await addComparison(repositories, { id: 'within', tracingIds: [first.id, second.id] });
    await addComparison(repositories, { id: 'across', tracingIds: [first.id, other.id] });
    await addReport(repositories, { id: 'emptied', horseId, visitIds: [visitId] });
    await addReport(repositories, {
      id: 'kept',
      horseId,
      visitIds: [other.visitId],
      comparisonIds: ['across'],
    });
    return { visitId, horseId, otherVisitId: other.visitId };
  }

  test('the move impact counts lost comparisons and affected reports', async () => {
    const { visitId } = await addComparedVisit();
    expect(await store.repositories.visits.getMoveImpact(visitId)).toMatchObject({
      comparisonCount: 1,
      reportCount: 2,
    });
  });

  test('only a comparison within the visit moves with it', async () => {
    const { visitId, horseId } = await addComparedVisit();
    const newHorse = await addHorse(store.repositories);
    await store.repositories.visits.move({ visitId, horseId: newHorse.id });
    expect(await store.repositories.comparisons.listByHorse(horseId)).toEqual([]);
    expect(await store.repositories.comparisons.listByHorse(newHorse.id)).toMatchObject([
      { id: 'within' },
    ]);
  });

  test('the delete impact counts everything that goes with the visit', async () => {
    const { visitId } = await addComparedVisit();
    expect(await store.repositories.visits.getDeleteImpact(visitId)).toEqual({
      visitCount: 0,
      photoCount: 2,
      tracingCount: 2,
      comparisonCount: 2,
      reportCount: 2,
    });
  });

  test('reports lose the deleted items, and an emptied report is deleted', async () => {
    const { visitId, horseId, otherVisitId } = await addComparedVisit();
    await store.repositories.visits.delete(visitId);
    expect(await store.repositories.reports.listByHorse(horseId)).toMatchObject([
      { id: 'kept', visitIds: [otherVisitId], comparisonIds: [] },
    ]);
  });
});

describe('queries', () => {
  test('the timeline lists each adjustment kind once', async () => {
    const adjustments = ['shim', 'flocking', 'shim'].map(kind => buildAdjustment({ kind }));
    const { horseId } = await addVisit(store.repositories, { adjustments });
    const [visit] = await store.repositories.visits.listTimeline(horseId);
    expect(visit.adjustmentKinds).toEqual(['shim', 'flocking']);
  });

  test('the adjustment history spans visits, latest first', async () => {
    const adjustOn = performedAt => [buildAdjustment({ performedAt })];
    const { horseId } = await addVisit(store.repositories, { adjustments: adjustOn('2026-07-12') });
    await addVisit(store.repositories, { horseId, adjustments: adjustOn('2026-08-01') });
    const history = await store.repositories.visits.listAdjustments(horseId);
    expect(history.map(adjustment => adjustment.performedAt)).toEqual(['2026-08-01', '2026-07-12']);
  });

  test('a saddle is listed once, with its latest tree width', async () => {
    const { horseId } = await addVisit(store.repositories, {
      visitDate: '2026-01-01',
      treeWidth: 'M',
    });
    await addVisit(store.repositories, { horseId, visitDate: '2026-06-01', saddleModel: 'SLK' });
    await addVisit(store.repositories, { horseId, visitDate: '2026-12-01', treeWidth: 'MW' });
    expect(await store.repositories.visits.listSaddles(horseId)).toMatchObject([
      { saddleModel: 'K2', treeWidth: 'MW' },
      { saddleModel: 'SLK' },
    ]);
  });

  test('location labels that differ only in case are listed once', async () => {
    const measurements = [buildMeasurement({ location: 'other', locationLabel: 'Topline' })];
    const { horseId } = await addVisit(store.repositories, {
      visitDate: '2027-01-08',
      measurements,
    });
    await addTracing(store.repositories, { horseId, location: 'other', locationLabel: 'topline' });
    expect(await store.repositories.visits.listLocationLabels(horseId)).toEqual(['Topline']);
  });
});
