// Verification applies restore's rules, so an edit that broke one would block every backup.
import { addHorse } from '../../../test/addRecords';
import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import { exportEverything, storePractice } from '../../../test/backup/storePractice';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

async function moveVisit(repositories, { visits }) {
  const { id: horseId } = await addHorse(repositories, { name: 'Dulcie' });
  await repositories.visits.move({ visitId: visits[0].id, horseId });
}

test.each([
  ['moving a visit to another horse', moveVisit],
  ['deleting a visit', ({ visits }, records) => visits.delete(records.visits[0].id)],
  ['deleting a photo', ({ photos }, records) => photos.delete(records.photos[0].id)],
  ['deleting a tracing', ({ tracings }, records) => tracings.delete(records.tracings[0].id)],
  [
    'deleting a comparison',
    ({ comparisons }, records) => comparisons.delete(records.comparisons[0].id),
  ],
  [
    "removing a visit's measurements",
    ({ visits }, records) => visits.save({ ...records.visits[0], measurements: [] }),
  ],
])('a backup verifies after %s', async (_, editRecords) => {
  await editRecords(store.repositories, await storePractice(store, SMALL_PRACTICE));
  await expect(exportEverything(store)).resolves.toMatchObject({ missingFileCount: 0 });
});
