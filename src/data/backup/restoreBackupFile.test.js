import { setTimeout } from 'node:timers/promises';
import { SMALL_PRACTICE } from '../../../test/backup/buildPractice';
import {
  checkAndRestore,
  exportDocument,
  readComparableSnapshot,
  storePractice,
  writeBackupText,
} from '../../../test/backup/storePractice';
import { createMarkedJpeg } from '../../../test/createMarkedJpeg';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { listMediaFiles, readAllRows } from '../../../test/storeInspection';
import { ARRAY_NAMES } from '../../domain/backup/backupFormat';
import { selectSnapshot } from '../repositories/backup';
import { CHUNK_BYTE_SIZE } from './fileJobs';

const source = setUpTestStore();
const target = setUpTestStore();
let document;

beforeEach(async () => {
  await storePractice(source, SMALL_PRACTICE);
  document = await exportDocument(source);
});

const restoreContent = (store, content) => checkAndRestore(store, writeBackupText(store, content));
const readRecords = async store => (await selectSnapshot(store.database)).records;

const isObject = value => value !== null && typeof value === 'object' && !Array.isArray(value);
const mapObjects = mapObject => (_, value) => (isObject(value) ? mapObject(value) : value);
const toUnicodeEscape = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function replaceIds(createReplacement) {
  const ids = ARRAY_NAMES.flatMap(arrayName => document[arrayName].map(record => record.id));
  return JSON.stringify(document, (_, value) =>
    ids.includes(value) ? createReplacement(ids.indexOf(value)) : value,
  );
}

const replaceData = replace =>
  JSON.stringify(document, (key, value) => (key === 'data' ? replace(value) : value));

const omitKeys = keys =>
  JSON.stringify(document, (key, value) => (keys.includes(key) ? undefined : value));

const omitTracingField = field =>
  JSON.stringify({
    ...document,
    tracings: document.tracings.map(tracing => ({ ...tracing, [field]: undefined })),
  });

test.each([
  [
    'reversed key order',
    () =>
      JSON.stringify(
        document,
        mapObjects(object => Object.fromEntries(Object.entries(object).reverse())),
      ),
  ],
  ['indentation and CRLF', () => JSON.stringify(document, null, 2).replaceAll('\n', '\r\n')],
  ['a byte order mark', () => `\ufeff${JSON.stringify(document)}`],
  ['escaped slashes', () => JSON.stringify(document).replaceAll('/', '\\/')],
  ['\\u escapes', () => JSON.stringify(document).replace(/[+=\u0080-\uffff]/g, toUnicodeEscape)],
  ['ids that look like paths', () => replaceIds(index => `../../${index}`)],
  ['a space before each time', () => JSON.stringify(document).replace(/T(?=\d\d:)/g, ' ')],
  ['offsets without a colon', () => JSON.stringify(document).replace(/(\.\d{3})Z/g, '$1+0000')],
  ['times without seconds', () => JSON.stringify({ ...document, exportedAt: '2027-01-08T17:20Z' })],
  ['tracings without their measurementId', () => omitTracingField('measurementId')],
  ['integer ids', () => replaceIds(index => index)],
  [
    'unknown fields',
    () =>
      JSON.stringify({ ...document, invoices: [{ data: 1 }] }).replaceAll(
        '{"id"',
        '{"filePath":"../x","extra":[{"data":"}"}],"id"',
      ),
  ],
  ['no hashes or sizes', () => omitKeys(['sha256', 'byteSize', 'exportedAt'])],
  ['no derived fields', () => omitKeys(['state', 'peakGapMm', 'visualOnly', 'previousVisitId'])],
  ['line breaks in base64', () => replaceData(data => data.replace(/.{1,76}/g, '$&\r\n'))],
  ['unpadded base64', () => replaceData(data => data.replaceAll('=', ''))],
])('restores a file with %s identically', async (_, createText) => {
  await restoreContent(target, createText());
  expect(await readComparableSnapshot(target)).toEqual(await readComparableSnapshot(source));
});

test('restores a file with absent arrays and optional fields', async () => {
  await restoreContent(target, { schemaVersion: 1, horses: [{ id: 'a1', name: 'Bramble' }] });
  expect((await readRecords(target)).horses).toMatchObject([{ name: 'Bramble', clientId: null }]);
});

test.each([undefined, null])('measures a photo whose dimensions are %p', async sidePx => {
  const data = createMarkedJpeg({ width: 64, height: 32 }).toString('base64');
  document.photos.push({
    id: 'p1',
    visitId: document.visits[0].id,
    widthPx: sidePx,
    heightPx: sidePx,
    data,
  });
  await restoreContent(target, document);
  expect((await readRecords(target)).photos[2]).toMatchObject({ widthPx: 64, heightPx: 32 });
});

test('a tracing without updatedAt does not flag its comparison as edited', async () => {
  await restoreContent(target, omitTracingField('updatedAt'));
  const [{ id }] = (await readRecords(target)).comparisons;
  expect((await target.repositories.comparisons.get(id)).isTracingEdited).toBe(false);
});

test("visits with one date and one createdAt keep the file's order", async () => {
  const names = [...'abcdefghij'];
  const [visit] = document.visits;
  const visits = names.map(notes => ({ ...visit, id: notes, notes }));
  await restoreContent(target, {
    schemaVersion: 1,
    clients: document.clients,
    horses: document.horses,
    visits,
  });
  const [horse] = (await readRecords(target)).horses;
  const timeline = await target.repositories.visits.listTimeline(horse.id);
  expect(timeline.map(({ notes }) => notes).reverse()).toEqual(names);
});

test('refuses a reference length that the workbench would refuse', async () => {
  document.tracings[0].scaleLengthMm = 2001;
  await expect(restoreContent(target, document)).rejects.toThrow('backupInvalidValue');
});

test('leaves existing rows unchanged', async () => {
  const rowsBefore = await readAllRows(source.database);
  await restoreContent(source, document);
  const rowsAfter = await readAllRows(source.database);
  for (const [tableName, rows] of Object.entries(rowsBefore)) {
    expect(rowsAfter[tableName].slice(0, rows.length)).toEqual(rows);
  }
});

test("stores none of the file's ids", async () => {
  await restoreContent(target, document);
  const storedText = JSON.stringify(await readAllRows(target.database));
  const ids = ARRAY_NAMES.flatMap(arrayName => document[arrayName].map(record => record.id));
  expect(ids.filter(id => storedText.includes(id))).toEqual([]);
});

test('keeps an existing letterhead', async () => {
  await target.repositories.fitterProfile.save({ name: 'Sam Reed' });
  await restoreContent(target, document);
  expect((await target.repositories.fitterProfile.get()).name).toBe('Sam Reed');
});

test("recomputes a tracing's state", async () => {
  document.tracings[0].scaleLengthMm = null;
  await restoreContent(target, document);
  expect((await readRecords(target)).tracings[0].state).toBe('aligned');
});

test("recomputes a comparison's gaps", async () => {
  document.comparisons[0].peakGapMm = 999;
  await restoreContent(target, document);
  expect((await readRecords(target)).comparisons[0].peakGapMm).toBeCloseTo(3.65);
});

test('has every media file in its final location before the first insert', async () => {
  const { runTransaction } = target.database;
  let filesAtLastTransaction;
  target.database.runTransaction = async callback => {
    filesAtLastTransaction = await listMediaFiles(target.fileSystem);
    return runTransaction(callback);
  };
  await restoreContent(target, document);
  expect(filesAtLastTransaction).toHaveLength(3);
});

test('leaves no file when it is cancelled during a slow write', async () => {
  document.photos[0].data = 'A'.repeat(2 * CHUNK_BYTE_SIZE);
  const controller = new AbortController();
  const { appendBase64 } = target.fileSystem;
  let slowWrite;
  target.fileSystem.appendBase64 = (path, base64) => {
    controller.abort();
    slowWrite = setTimeout(100).then(() => appendBase64(path, base64));
    return slowWrite;
  };
  const file = writeBackupText(target, document);
  const restoring = checkAndRestore(target, file, { signal: controller.signal });
  await expect(restoring).rejects.toThrow('cancelled');
  await slowWrite;
  expect(await listMediaFiles(target.fileSystem)).toEqual([]);
});

test('refuses to start without enough free space', async () => {
  target.fileSystem.setFreeBytes(100);
  await expect(restoreContent(target, document)).rejects.toThrow('backupLowStorage');
});
