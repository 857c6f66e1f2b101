// A stored reference that restore would refuse would fail the verification of every later backup.
import { addComparison, addPhoto, addReport, addTracing, addVisit } from '../../../test/addRecords';
import { buildMeasurement } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

const expectRefusal = savePromise =>
  expect(savePromise).rejects.toMatchObject({ code: 'recordMissing' });

test('a comparison cannot list a tracing twice', async () => {
  const { id } = await addTracing(store.repositories);
  await expectRefusal(addComparison(store.repositories, { tracingIds: [id, id] }));
});

test('a comparison cannot list a tracing of another horse', async () => {
  const first = await addTracing(store.repositories);
  const second = await addTracing(store.repositories);
  await expectRefusal(addComparison(store.repositories, { tracingIds: [first.id, second.id] }));
});

test('a report cannot list a visit of another horse', async () => {
  const { id } = await addVisit(store.repositories);
  await expectRefusal(addReport(store.repositories, { visitIds: [id] }));
});

test('a report cannot list a deleted comparison', async () => {
  await expectRefusal(addReport(store.repositories, { comparisonIds: ['deleted'] }));
});

test('a photo cannot belong to a measurement of another visit', async () => {
  await addVisit(store.repositories, { measurements: [buildMeasurement({ id: 'row' })] });
  await expectRefusal(addPhoto(store.repositories, { measurementId: 'row' }));
});
