import fs from 'node:fs';
import jpeg from 'jpeg-js';
import { addPhoto } from '../../../test/addRecords';
import { createMarkedJpeg } from '../../../test/createMarkedJpeg';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { getDerivedImagePath } from './derivedImages';
import { getAbsolutePath } from './mediaPaths';
import { deleteReleasedFiles } from './pendingFiles';

const store = setUpTestStore();

async function addPhotoWithFile(bytes = createMarkedJpeg({ width: 640, height: 320 })) {
  const photo = await addPhoto(store.repositories);
  fs.writeFileSync(getAbsolutePath(store.fileSystem, photo.filePath), bytes);
  return photo;
}

test('a thumbnail is downscaled', async () => {
  const path = await getDerivedImagePath(store, await addPhotoWithFile(), 'thumbnail');
  expect(jpeg.decode(fs.readFileSync(path))).toMatchObject({ width: 320, height: 160 });
});

test('concurrent requests for one image decode it once', async () => {
  const photo = await addPhotoWithFile();
  const resizeImage = jest.spyOn(store.imageResizer, 'resizeImage');
  await Promise.all([1, 2, 3].map(() => getDerivedImagePath(store, photo, 'display')));
  expect(resizeImage).toHaveBeenCalledTimes(1);
});

test('a missing original is reported', async () => {
  const photo = await addPhoto(store.repositories);
  await expect(getDerivedImagePath(store, photo, 'thumbnail')).rejects.toMatchObject({
    code: 'photoMissing',
  });
});

test('a damaged original is reported', async () => {
  const photo = await addPhotoWithFile(Buffer.from('damaged'));
  await expect(getDerivedImagePath(store, photo, 'thumbnail')).rejects.toMatchObject({
    code: 'photoUndecodable',
  });
});

test('deleting a photo deletes its derived images', async () => {
  const photo = await addPhotoWithFile();
  const path = await getDerivedImagePath(store, photo, 'report');
  await store.repositories.photos.delete(photo.id);
  await deleteReleasedFiles(store);
  expect(fs.existsSync(path)).toBe(false);
});
