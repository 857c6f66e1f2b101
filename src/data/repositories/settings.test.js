import { addPhoto } from '../../../test/addRecords';
import { buildSaddleModel } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

test('a second save replaces the fitter profile', async () => {
  await store.repositories.fitterProfile.save({ name: 'First' });
  await store.repositories.fitterProfile.save({ name: 'Second' });
  expect(await store.repositories.fitterProfile.get()).toEqual({
    name: 'Second',
    qualifications: '',
    contactDetails: '',
  });
});

test('saving blank fields removes the fitter profile', async () => {
  await store.repositories.fitterProfile.save({ name: 'First' });
  await store.repositories.fitterProfile.save({ name: ' ' });
  expect(await store.repositories.fitterProfile.get()).toBeNull();
});

test('a preference reads back as the same JSON value', async () => {
  await store.repositories.preferences.set('camera', { isGridOn: false });
  expect(await store.repositories.preferences.get('camera')).toEqual({ isGridOn: false });
});

test('storage used sums photos, models and the database', async () => {
  await addPhoto(store.repositories, { byteSize: 300 });
  await store.repositories.saddleModels.add(buildSaddleModel({ byteSize: 50 }));
  const { databaseBytes, ...sizes } = await store.repositories.storage.getUsedBytes();
  expect(sizes).toEqual({ photoBytes: 300, modelBytes: 50, totalBytes: 350 + databaseBytes });
});
