import { readdirSync, writeFileSync } from 'node:fs';
import { loadSkia } from '../../../dev/node/loadSkia';
import { addPhoto, addReport } from '../../../test/addRecords';
import { createMarkedJpeg, findBlackQuadrants } from '../../../test/createMarkedJpeg';
import { addPhotoFile } from '../../../test/reportFixtures';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { generateReportPdf } from './generateReportPdf';

const store = setUpTestStore();
let report;
let visitId;

// Writes the HTML in place of a PDF. The browser flows convert it with Chromium.
async function writeHtmlFile({ html }) {
  const path = `${store.fileSystem.cacheDirectory}/converted.pdf`;
  writeFileSync(path, html);
  return { path, pageCount: html.match(/<section>/g).length };
}

beforeEach(async () => {
  report = await addReport(store.repositories, { paper: 'Letter' });
  [visitId] = report.visitIds;
  store.pdf.convertHtml = jest.fn(writeHtmlFile);
});

const generatePdf = async options =>
  generateReportPdf(store, report.id, { skia: await loadSkia(), ...options });

const listCachedPdfs = () =>
  readdirSync(store.fileSystem.cacheDirectory, { recursive: true }).filter(name =>
    name.endsWith('.pdf'),
  );

async function generateEmbeddedPhoto(bytes) {
  await addPhotoFile(store, visitId, bytes);
  await generatePdf();
  const [{ html }] = store.pdf.convertHtml.mock.lastCall;
  return Buffer.from(html.match(/data:image\/jpeg;base64,([^"]+)/)[1], 'base64');
}

test('leaves one file, with a readable name, in the shared directory', async () => {
  await generatePdf();
  expect(listCachedPdfs()).toEqual([
    expect.stringMatching(/^shared\/.+\/Bramble saddle fitting report [\d-]{10}\.pdf$/),
  ]);
});

test('converts at the size of the chosen paper', async () => {
  await generatePdf();
  expect(store.pdf.convertHtml.mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });
});

describe('photos', () => {
  test('are embedded upright', async () => {
    const bytes = await generateEmbeddedPhoto(createMarkedJpeg({ orientation: 6 }));
    expect(findBlackQuadrants(bytes)).toEqual(['topRight']);
  });

  test('are embedded without their EXIF segment', async () => {
    expect((await generateEmbeddedPhoto(createMarkedJpeg())).includes('Exif')).toBe(false);
  });

  test('are decoded one at a time', async () => {
    await Promise.all([1, 2, 3].map(() => addPhotoFile(store, visitId)));
    const { resizeImage } = store.imageResizer;
    const events = [];
    store.imageResizer.resizeImage = options => {
      events.push('start');
      return resizeImage(options).finally(() => events.push('end'));
    };
    await generatePdf();
    expect(events).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
  });

  test('are counted and left out if missing or undecodable', async () => {
    await addPhoto(store.repositories, { visitId });
    await addPhotoFile(store, visitId, 'not an image');
    await addPhotoFile(store, visitId);
    expect(await generatePdf()).toMatchObject({ skippedPhotoCount: 2 });
  });

  test('are refused past the limit', async () => {
    await Promise.all(Array.from({ length: 201 }, () => addPhoto(store.repositories, { visitId })));
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reportTooManyPhotos' });
  });
});

describe('cancelling', () => {
  test('stops before the next photo', async () => {
    await Promise.all([1, 2].map(() => addPhotoFile(store, visitId)));
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(generatePdf({ signal: controller.signal, onProgress })).rejects.toThrow(
      'cancelled',
    );
    expect(onProgress.mock.calls).toEqual([[{ stage: 'photos', number: 1, total: 2 }]]);
  });

  test('during the conversion leaves no file', async () => {
    const controller = new AbortController();
    store.pdf.convertHtml = options => writeHtmlFile(options).finally(() => controller.abort());
    await expect(generatePdf({ signal: controller.signal })).rejects.toThrow('cancelled');
    expect(listCachedPdfs()).toEqual([]);
  });
});

describe('failures', () => {
  test('a deleted report is empty', async () => {
    await store.repositories.reports.delete(report.id);
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reportEmpty' });
  });

  test('low storage is reported', async () => {
    store.fileSystem.setFreeBytes(1000);
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reportStorageFull' });
  });

  test('a failed conversion is reported', async () => {
    store.pdf.convertHtml.mockRejectedValue(new Error('PDF_WRITE_FAILED'));
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reportConversionFailed' });
  });

  test('a PDF with an unplanned page count is discarded', async () => {
    store.pdf.convertHtml = async options => ({ ...(await writeHtmlFile(options)), pageCount: 9 });
    await expect(generatePdf()).rejects.toMatchObject({ code: 'reportConversionFailed' });
    expect(listCachedPdfs()).toEqual([]);
  });
});
