// Every release must open these two fixtures, so they are never regenerated.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDatabase } from '../../../dev/node/database';
import {
  checkAndRestore,
  exportDocument,
  writeBackupText,
} from '../../../test/backup/storePractice';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { openStore } from '../openStore';
import { selectSnapshot } from '../repositories/backup';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/version1');
const backupText = readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8');

const store = setUpTestStore();

/** Returns the records and letterhead of the backup fixture, without the keys that `pattern` matches. */
function readExpectedContent(pattern) {
  const { schemaVersion, exportedAt, ...content } = JSON.parse(backupText, (key, value) =>
    pattern.test(key) ? undefined : value,
  );
  return content;
}

async function openDatabaseFixture() {
  const fileBytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'database.sqlite'));
  const database = createDatabase({ fileBytes });
  await openStore({ ...store, database });
  return database;
}

async function readSchema(database) {
  return (await database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name')).rows;
}

test('the version 1 backup restores with all its values and media', async () => {
  await checkAndRestore(store, writeBackupText(store, backupText));
  expect(await exportDocument(store)).toMatchObject(readExpectedContent(/^id$|Ids?$/));
});

test('the version 1 database opens with all its records', async () => {
  const { records, fitterProfile } = await selectSnapshot(await openDatabaseFixture());
  expect({ ...records, fitterProfile }).toMatchObject(readExpectedContent(/^(data|sha256)$/));
});

test('the version 1 database migrates to the schema of a new install', async () => {
  expect(await readSchema(await openDatabaseFixture())).toEqual(await readSchema(store.database));
});
