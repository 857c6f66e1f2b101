import { getAbsolutePath } from '../../src/data/media/mediaPaths';
import { buildPracticeRecords } from './buildPracticeRecords';
import { SAMPLE_PRACTICE } from './samplePractice';
import { seedStore } from './seedStore';
import sheetImages from './sheetImages.json';

async function writePhotoFile(fileSystem, photo) {
  const path = getAbsolutePath(fileSystem, photo.filePath);
  await fileSystem.deletePath(path);
  await fileSystem.appendBase64(path, sheetImages[photo.id]);
  return { ...photo, byteSize: await fileSystem.getByteSize(path) };
}

/** Fills an empty store with a small practice. `npm run generate:samples` draws its photos. */
export function seedSamplePractice(services) {
  return seedStore(services, async () => {
    const records = buildPracticeRecords(SAMPLE_PRACTICE);
    const photos = await Promise.all(
      records.photos.map(photo => writePhotoFile(services.fileSystem, photo)),
    );
    return { ...records, photos };
  });
}
