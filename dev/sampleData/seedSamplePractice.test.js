import fs from 'node:fs';
import jpeg from 'jpeg-js';
import { getAbsolutePath } from '../../src/data/media/mediaPaths';
import { selectRecords } from '../../src/data/repositories/records';
import { setUpTestStore } from '../../test/setUpTestStore';
import { readAllRows } from '../../test/storeInspection';
import { seedLargePractice } from './seedLargePractice';
import { seedSamplePractice } from './seedSamplePractice';

const MAX_INK_RED = 110;

const store = setUpTestStore();

test('every traced point lies on the line in its photo', async () => {
  await seedSamplePractice(store);
  const redValues = [];
  for (const photo of await selectRecords(store.database, 'photos')) {
    const { data, width } = jpeg.decode(
      fs.readFileSync(getAbsolutePath(store.fileSystem, photo.filePath)),
    );
    const tracings = await store.repositories.tracings.listByPhoto(photo.id);
    const points = tracings.flatMap(tracing => tracing.points);
    redValues.push(...points.map(({ x, y }) => data[4 * (Math.floor(y) * width + Math.floor(x))]));
  }
  expect(redValues.length).toBeGreaterThan(0);
  expect(Math.max(...redValues)).toBeLessThan(MAX_INK_RED);
});

test('seeding a store that has records changes nothing', async () => {
  await seedSamplePractice(store);
  const expectedRows = await readAllRows(store.database);
  await seedLargePractice(store);
  expect(await readAllRows(store.database)).toEqual(expectedRows);
});

test('the large practice has ten visits for each horse', async () => {
  await seedLargePractice(store, { horseCount: 200 });
  expect(await store.repositories.horses.getPracticeCounts()).toMatchObject({
    horseCount: 200,
    visitCount: 2000,
  });
});
