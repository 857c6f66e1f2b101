// Generates real PDFs with the Node services and reads them back. No screen is involved.
import { test as baseTest, expect } from '@playwright/test';
import { loadSkia } from '../../dev/node/loadSkia';
import { generateReportPdf } from '../../src/data/report/generateReportPdf';
import { POINTS_PER_MM } from '../../src/domain/report/pageGeometry';
import { addClient, addHorse, addReport, addTracing, addVisit } from '../../test/addRecords';
import { buildAdjustment, buildMeasurement } from '../../test/builders';
import { createTestStore } from '../../test/createTestStore';
import { addPhotoFile, buildNumberedText } from '../../test/reportFixtures';
import { readPdf } from '../support/readPdf';

const SIDE_MARGIN = 44;
const CHECK_BAR_HEIGHT = 2.5;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  store: async ({}, provideStore) => {
    const store = await createTestStore();
    await provideStore(store);
    store.dispose();
  },
});

async function generatePages(store, visit, options) {
  const selection = { horseId: visit.horseId, visitIds: [visit.id] };
  const report = await addReport(store.repositories, { ...selection, ...options });
  const { path } = await generateReportPdf(store, report.id, { skia: await loadSkia() });
  return readPdf(path);
}

const joinTexts = pages => pages.map(page => page.text).join(' ');

const findOverflowingRuns = pages =>
  pages.flatMap(page => page.runs.filter(run => run.right > page.width - SIDE_MARGIN + 1));

test('a 20,000-character note continues over pages without losing a word', async ({ store }) => {
  const notes = buildNumberedText(20000);
  const pages = await generatePages(store, await addVisit(store.repositories, { notes }));
  expect(joinTexts(pages).match(/word\d+/g)).toEqual(notes.match(/word\d+/g));
  expect(findOverflowingRuns(pages)).toEqual([]);
});

test('a 300-character word wraps inside the margins', async ({ store }) => {
  const word = 'Q'.repeat(300);
  const visit = await addVisit(store.repositories, {
    notes: word,
    measurements: [buildMeasurement({ notes: word })],
    adjustments: [buildAdjustment({ description: word })],
  });
  const pages = await generatePages(store, visit);
  expect(joinTexts(pages).match(/Q/g)).toHaveLength(900);
  expect(findOverflowingRuns(pages)).toEqual([]);
});

test('60 photos are all printed', async ({ store }) => {
  const visit = await addVisit(store.repositories);
  await Promise.all(Array.from({ length: 60 }, () => addPhotoFile(store, visit.id)));
  const pages = await generatePages(store, visit);
  expect(pages.reduce((total, page) => total + page.imageCount, 0)).toBe(60);
});

for (const name of ['<script>alert(1)</script>', 'Łucja Ōtani', 'Звезда & Άστρο -> 3x9']) {
  test(`the name ${name} is printed as typed`, async ({ store }) => {
    const client = await addClient(store.repositories, { name });
    const horse = await addHorse(store.repositories, { name, clientId: client.id });
    const visit = await addVisit(store.repositories, { horseId: horse.id });
    const [page] = await generatePages(store, visit);
    expect(page.text.split(name)).toHaveLength(3);
  });
}

test('notes on the client and the horse are not printed', async ({ store }) => {
  const client = await addClient(store.repositories, { notes: 'Secret', contactNotes: 'Secret' });
  const horse = await addHorse(store.repositories, { notes: 'Secret', clientId: client.id });
  const visit = await addVisit(store.repositories, { horseId: horse.id });
  expect(joinTexts(await generatePages(store, visit))).not.toContain('Secret');
});

for (const paper of ['A4', 'Letter']) {
  test(`each true-size ${paper} page has a check bar of 100 ± 0.3 mm`, async ({ store }) => {
    const visit = await addVisit(store.repositories);
    await addTracing(store.repositories, { visitId: visit.id });
    const [, ...sheets] = await generatePages(store, visit, { paper, includeTrueSizePages: true });
    expect(sheets).toHaveLength(3);
    for (const { rectangles } of sheets) {
      const bar = rectangles.find(({ height }) => Math.abs(height - CHECK_BAR_HEIGHT) < 0.1);
      expect(Math.abs(bar.width / POINTS_PER_MM - 100)).toBeLessThanOrEqual(0.3);
    }
  });
}
