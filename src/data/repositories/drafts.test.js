import { addHorse, addPhoto, addTracing, addVisit } from '../../../test/addRecords';
import { buildMeasurement } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

const saveDraft = fields =>
  store.repositories.drafts.save({ content: { notes: 'Half typed' }, ...fields });

test('the draft of a new visit is found by its horse', async () => {
  const { id: horseId } = await addHorse(store.repositories);
  await saveDraft({ id: 'new', kind: 'visit', horseId });
  expect(await store.repositories.drafts.findForVisit({ horseId })).toMatchObject({
    id: 'new',
    content: { notes: 'Half typed' },
    isNewRecord: true,
  });
});

test('the draft of a saved visit is not offered for a new one', async () => {
  const { id, horseId } = await addVisit(store.repositories);
  await saveDraft({ id, kind: 'visit', horseId });
  expect(await store.repositories.drafts.findForVisit({ horseId })).toBeNull();
});

test('a tracing draft names the horse of its photo', async () => {
  const { id: photoId } = await addPhoto(store.repositories);
  await saveDraft({ id: 'new', kind: 'tracing', photoId });
  expect(await store.repositories.drafts.list()).toMatchObject([{ horseName: 'Bramble', photoId }]);
});

test('deleting a record deletes its draft', async () => {
  const { id, photoId } = await addTracing(store.repositories);
  await saveDraft({ id, kind: 'tracing', photoId });
  await store.repositories.tracings.delete(id);
  expect(await store.repositories.drafts.list()).toEqual([]);
});

describe('the location in a tracing draft', () => {
  const measurement = buildMeasurement({ id: 'row', location: 'withers' });
  let visit;
  let tracing;

  beforeEach(async () => {
    visit = await addVisit(store.repositories, { measurements: [measurement] });
    tracing = await addTracing(store.repositories, { visitId: visit.id, location: 'withers' });
  });

  function saveTracingDraft(id, location) {
    const document = { location, locationLabel: '', measurementId: 'row' };
    return saveDraft({ id, kind: 'tracing', photoId: tracing.photoId, content: { document } });
  }

  const correctMeasurement = location =>
    store.repositories.visits.save({ ...visit, measurements: [{ ...measurement, location }] });

  const readDocument = async () => (await store.repositories.drafts.list())[0].content.document;

  test('follows a change of the location of its tracing', async () => {
    await saveTracingDraft(tracing.id, 'withers');
    const site = { location: 'other', locationLabel: 'Topline' };
    await store.repositories.tracings.changeLocation({ tracingId: tracing.id, ...site });
    expect(await readDocument()).toMatchObject(site);
  });

  test('follows the corrected location of its measurement', async () => {
    await saveTracingDraft('new', 'withers');
    await correctMeasurement('mid_back');
    expect((await readDocument()).location).toBe('mid_back');
  });

  test('stays if the draft itself changed it', async () => {
    await saveTracingDraft('new', 'last_rib');
    await correctMeasurement('mid_back');
    expect((await readDocument()).location).toBe('last_rib');
  });
});
