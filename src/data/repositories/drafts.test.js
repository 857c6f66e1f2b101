import { addHorse, addPhoto, addTracing, addVisit } from '../../../test/addRecords';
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
