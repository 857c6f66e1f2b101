import { createDatabase } from '../../dev/node/database';
import { addHorse, addPhoto } from '../../test/addRecords';
import { setUpTestStore } from '../../test/setUpTestStore';
import { listMediaFiles, readAllRows } from '../../test/storeInspection';
import { createPhotoPath, getAbsolutePath } from './media/mediaPaths';
import { openStore } from './openStore';

const store = setUpTestStore();

const writeMediaFile = filePath =>
  store.fileSystem.appendText(getAbsolutePath(store.fileSystem, filePath), 'bytes');

test('opening again keeps the records', async () => {
  const { id } = await addHorse(store.repositories);
  expect(await (await openStore(store)).horses.get(id)).toMatchObject({ id });
});

test('a database of a newer version is reported and left as it is', async () => {
  await addHorse(store.repositories);
  await store.database.execute('PRAGMA user_version = 999');
  const expectedRows = await readAllRows(store.database);
  await expect(openStore(store)).rejects.toMatchObject({ code: 'databaseTooNew' });
  expect(await readAllRows(store.database)).toEqual(expectedRows);
});

test('a damaged database is reported and no media is deleted', async () => {
  const filePath = createPhotoPath('jpg');
  await writeMediaFile(filePath);
  const database = createDatabase({ fileBytes: new Uint8Array(4096).fill(1) });
  await expect(openStore({ ...store, database })).rejects.toMatchObject({
    code: 'databaseUnreadable',
  });
  expect(await listMediaFiles(store.fileSystem)).toEqual([filePath]);
});

test('every foreign key has an index', async () => {
  const { rows: unindexedKeys } = await store.database.execute(
    `SELECT tables.name, keys."from" FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
    WHERE tables.type = 'table' AND tables.name != 'drafts' AND NOT EXISTS (
      SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
      WHERE columns.seqno = 0 AND columns.name = keys."from"
    )`,
  );
  expect(unindexedKeys).toEqual([]);
});

describe('clean-up after a kill', () => {
  async function expectFilesAfterLaunch(expectedPaths) {
    await openStore(store);
    expect(await listMediaFiles(store.fileSystem)).toEqual(expectedPaths);
  }

  async function addStoredPhoto() {
    const filePath = createPhotoPath('jpg');
    await store.repositories.pendingFiles.reserve([filePath]);
    await writeMediaFile(filePath);
    return addPhoto(store.repositories, { filePath });
  }

  test('deletes a file whose record was never inserted', async () => {
    const filePath = createPhotoPath('jpg');
    await store.repositories.pendingFiles.reserve([filePath]);
    await writeMediaFile(filePath);
    await expectFilesAfterLaunch([]);
  });

  test('deletes the file of a record that a cascade deleted', async () => {
    const { visitId } = await addStoredPhoto();
    await store.repositories.visits.delete(visitId);
    await expectFilesAfterLaunch([]);
  });

  test('keeps a file that a record references', async () => {
    const { filePath } = await addStoredPhoto();
    await expectFilesAfterLaunch([filePath]);
  });

  test('keeps a file that the database never listed', async () => {
    const filePath = createPhotoPath('jpg');
    await writeMediaFile(filePath);
    await expectFilesAfterLaunch([filePath]);
  });

  test('empties the directory of shared files', async () => {
    const sharedDirectory = `${store.fileSystem.cacheDirectory}/shared`;
    await store.fileSystem.makeDirectory(sharedDirectory);
    await store.fileSystem.appendText(`${sharedDirectory}/report.pdf`, 'bytes');
    await openStore(store);
    expect(await store.fileSystem.exists(`${sharedDirectory}/report.pdf`)).toBe(false);
  });
});

test('the records open on a full disk', async () => {
  const { id } = await addHorse(store.repositories);
  store.fileSystem.setFreeBytes(0);
  expect(await (await openStore(store)).horses.get(id)).toMatchObject({ id });
});

test('the records open although the shared files cannot be deleted', async () => {
  const { id } = await addHorse(store.repositories);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  store.fileSystem.deletePath = () => Promise.reject(new Error('EBUSY'));
  expect(await (await openStore(store)).horses.get(id)).toMatchObject({ id });
});
