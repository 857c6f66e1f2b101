import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import {
  checkAndRestore,
  exportDocument,
  storePractice,
  writeBackupText,
} from '../../../test/backup/storePractice';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { getBackupErrorMessage } from '../../i18n/getBackupErrorMessage';
import { checkBackupFile } from './checkBackupFile';
import { CHUNK_BYTE_SIZE } from './fileJobs';

const store = setUpTestStore();
let document;

beforeEach(async () => {
  await storePractice(store, SMALL_PRACTICE);
  document = await exportDocument(store);
});

const getRejectionMessage = content =>
  checkAndRestore(store, writeBackupText(store, content)).then(() => '', getBackupErrorMessage);

test.each([
  ['horses', { ageYears: 51 }, 'horse 1 has a value that is not allowed: ageYears is 51'],
  ['horses', { name: undefined }, 'horse 1 has no name'],
  ['visits', { visitDate: '01/02/2026' }, '"01/02/2026". Write it as year-month-day'],
  ['measurements', { valueMm: '12' }, 'not a number: valueMm is "12"'],
  ['visits', { horseId: 'h9' }, 'visit 1 refers to a record that is not there: horseId "h9"'],
  ['tracings', { points: [{ x: 1 }, {}, {}] }, 'tracing 1 has no points.0.y'],
  ['reports', { visitIds: ['v9'] }, 'not there: visitIds "v9"'],
  ['photos', { widthPx: 9000, heightPx: 9000 }, 'widthPx is 9000'],
  ['photos', { data: undefined }, 'photo 1 has no data'],
  ['photos', { data: '' }, 'empty or not valid base64'],
  ['photos', { data: '/9j/AAAA*AAAAAAA' }, 'not valid base64'],
  ['photos', { data: '_9j_AAAAAAAAAAAA' }, 'not valid base64'],
  ['photos', { data: '/9j/AA==AAAAAAAA' }, 'not valid base64'],
  ['photos', { data: '/9j/AAAA' }, 'does not match its sha256'],
  ['photos', { data: '/9j/AAAA', sha256: null }, 'not as long as its byteSize'],
  ['photos', { data: 'AAAA', sha256: null, byteSize: 3 }, 'not a photo'],
  ['saddleModels', { data: 'AAAA', sha256: null, byteSize: 3 }, 'not a saddle model'],
])('names the cause for %s with %j', async (arrayName, changes, expectedText) => {
  Object.assign(document[arrayName][0], changes);
  expect(await getRejectionMessage(document)).toContain(expectedText);
});

test.each([
  [{ schemaVersion: 2 }, 'schemaVersion is 2'],
  [{ schemaVersion: undefined }, 'it has no schemaVersion'],
  [{ horses: {} }, 'horses cannot be {}'],
  [{ horses: [null] }, 'horse 1 is null instead of a record'],
  [{ fitterProfile: { name: 7 } }, 'fitterProfile.name cannot be 7'],
])('names the cause for a file with %j', async (changes, expectedText) => {
  expect(await getRejectionMessage({ ...document, ...changes })).toContain(expectedText);
});

test('says that a photo without a visit cannot be placed', async () => {
  const fragment =
    '{"schemaVersion":1,"horses":[{"id":"a1","name":"Bramble"}],"photos":[{"id":"p1","data":"<base64>"}]}';
  expect(await getRejectionMessage(fragment)).toContain(
    'photo 1 does not say which visit it belongs to: visitId is missing',
  );
});

test('names a duplicate id', async () => {
  document.visits[1].id = document.visits[0].id;
  expect(await getRejectionMessage(document)).toContain('visit 2 has the same id');
});

test("names a tracing of another visit's photo", async () => {
  document.tracings[0].photoId = document.photos[1].id;
  expect(await getRejectionMessage(document)).toContain('another horse or visit: photoId');
});

test('names a tracing that a comparison lists twice', async () => {
  document.comparisons[0].tracingIds[1] = document.comparisons[0].tracingIds[0];
  expect(await getRejectionMessage(document)).toContain('twice in tracingIds');
});

test('reports an unknown version at the end of a file before its invalid records', async () => {
  const content = { horses: [{}], padding: 'x'.repeat(CHUNK_BYTE_SIZE), schemaVersion: 2 };
  expect(await getRejectionMessage(content)).toContain('schemaVersion is 2');
});

test('refuses a file over 500 MB without reading it', async () => {
  const checking = checkBackupFile(store, { path: null, byteSize: 500_000_001 });
  expect(await checking.catch(getBackupErrorMessage)).toContain('500.1 MB, which is over');
});

test('refuses a truncated file after reading only its two ends', async () => {
  document.photos[0].data = 'A'.repeat(10 * CHUNK_BYTE_SIZE);
  const file = writeBackupText(store, JSON.stringify(document).slice(0, 9 * CHUNK_BYTE_SIZE));
  const readBase64 = jest.spyOn(store.fileSystem, 'readBase64');
  await expect(checkBackupFile(store, file)).rejects.toThrow('backupTruncated');
  // The first chunk, its read-ahead and the tail.
  expect(readBase64).toHaveBeenCalledTimes(3);
});
