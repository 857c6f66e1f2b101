import { addComparison, addPhoto, addTracing, addVisit } from '../../../test/addRecords';
import { buildMeasurement, buildPoints, buildTracing } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

afterEach(() => jest.useRealTimers());

/** Saves `changes` to the compared tracing of `comparison`, and resolves to the comparison. */
async function editComparedTracing(comparison, changes) {
  const tracing = await store.repositories.tracings.get(comparison.tracingIds[1]);
  await store.repositories.tracings.save({ ...tracing, ...changes });
  return store.repositories.comparisons.get(comparison.id);
}

test('a tracing reads back with its geometry', async () => {
  const { id } = await addTracing(store.repositories, { isMirrored: true });
  const { points, scalePx1, alignOrigin } = buildTracing();
  expect(await store.repositories.tracings.get(id)).toMatchObject({
    points,
    scalePx1,
    alignOrigin,
    alignAngleRad: 0,
    isMirrored: true,
  });
});

test('the state is derived from the scale and the alignment', async () => {
  expect((await addTracing(store.repositories, { scaleLengthMm: null })).state).toBe('aligned');
});

test('fewer than 3 points are refused', async () => {
  await expect(
    addTracing(store.repositories, { points: buildPoints().slice(0, 2) }),
  ).rejects.toMatchObject({ code: 'invalidRecord' });
});

test('a tracing joins the measurement row of its new location', async () => {
  const measurements = [
    buildMeasurement(),
    buildMeasurement({ location: 'mid_back', method: 'wire' }),
  ];
  const visit = await addVisit(store.repositories, { measurements });
  const { id } = await addTracing(store.repositories, {
    visitId: visit.id,
    measurementId: measurements[0].id,
  });
  await store.repositories.tracings.changeLocation({ tracingId: id, location: 'mid_back' });
  expect(await store.repositories.tracings.get(id)).toMatchObject({
    measurementId: measurements[1].id,
    method: 'wire',
  });
});

test('a tracing keeps the second of two rows at one location', async () => {
  const measurements = [buildMeasurement(), buildMeasurement()];
  const visit = await addVisit(store.repositories, { measurements });
  const tracing = await addTracing(store.repositories, {
    visitId: visit.id,
    measurementId: measurements[1].id,
  });
  expect(tracing.measurementId).toBe(measurements[1].id);
});

test('saving deletes the draft of the tracing', async () => {
  const { id: photoId } = await addPhoto(store.repositories);
  await store.repositories.drafts.save({ id: 'tracing', kind: 'tracing', photoId, content: {} });
  await addTracing(store.repositories, { id: 'tracing', photoId });
  expect(await store.repositories.drafts.list()).toEqual([]);
});

describe('saved comparisons', () => {
  test('an edit recomputes the gaps and flags the comparison', async () => {
    const comparison = await addComparison(store.repositories);
    expect(await editComparedTracing(comparison, { points: buildPoints(20) })).toMatchObject({
      peakGapMm: expect.closeTo(10),
      meanGapMm: expect.closeTo(10),
      isTracingEdited: true,
    });
  });

  test('clearing the scale makes the comparison visual only', async () => {
    const comparison = await addComparison(store.repositories);
    expect(await editComparedTracing(comparison, { scaleLengthMm: null })).toMatchObject({
      visualOnly: true,
      peakGapMm: null,
    });
  });

  test('saving an unchanged tracing does not flag the comparison', async () => {
    const comparison = await addComparison(store.repositories);
    expect((await editComparedTracing(comparison, {})).isTracingEdited).toBe(false);
  });

  test('an edit after the clock was set back still flags the comparison', async () => {
    const comparison = await addComparison(store.repositories);
    jest.useFakeTimers({ now: new Date('2001-01-01') });
    expect((await editComparedTracing(comparison, { isMirrored: true })).isTracingEdited).toBe(
      true,
    );
  });

  test('saving the comparison again clears the flag', async () => {
    const comparison = await addComparison(store.repositories);
    await editComparedTracing(comparison, { points: buildPoints(20) });
    await store.repositories.comparisons.save(comparison);
    expect((await store.repositories.comparisons.get(comparison.id)).isTracingEdited).toBe(false);
  });

  test('a comparison lists its tracings baseline first', async () => {
    const { id, tracingIds } = await addComparison(store.repositories);
    const reversedIds = [...tracingIds].reverse();
    await addComparison(store.repositories, { id, tracingIds: reversedIds });
    const { tracings } = await store.repositories.comparisons.get(id);
    expect(tracings.map(tracing => tracing.id)).toEqual(reversedIds);
  });

  test('the delete impact counts the comparisons of the tracing', async () => {
    const { tracingIds } = await addComparison(store.repositories);
    expect((await store.repositories.tracings.getDeleteImpact(tracingIds[0])).comparisonCount).toBe(
      1,
    );
  });

  test('deleting a tracing deletes its comparisons', async () => {
    const { id, tracingIds } = await addComparison(store.repositories);
    await store.repositories.tracings.delete(tracingIds[0]);
    expect(await store.repositories.comparisons.get(id)).toBeNull();
  });
});
