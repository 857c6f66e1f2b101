import jpeg from 'jpeg-js';
import { getDistance } from '../../src/domain/workbench/polyline';
import { createImage, drawStroke } from '../../test/contour/raster';
import { samplePath } from '../../test/contour/shapes';
import { findControlFaults } from '../support/accessibility';
import {
  addHorse,
  EXPANDED_VIEWPORT,
  getButton,
  getControl,
  getVisibleText,
  openApp,
  pressButton,
} from '../support/app';
import {
  dragRectangle,
  openAssist,
  readSearchArea,
  readSuggestionEnds,
  suggestContour,
  suspendSearches,
} from '../support/assist';
import { readGaps } from '../support/compare';
import { expect, test } from '../support/test';
import { addVisit, importPhoto } from '../support/visits';
import {
  alignTracing,
  calibrateTracing,
  dragThrough,
  EXPECTED,
  getCanvas,
  getSheetPath,
} from '../support/workbench';

const GAP_TOLERANCE_MM = 0.3;
/** One page pixel covers about 3 px of SHEET. */
const TOLERANCE_PX = 8;

const createArch = (halfWidth, top, depth) =>
  samplePath(101, t => ({ x: 600 + halfWidth * (2 * t - 1), y: top + depth * (2 * t - 1) ** 2 }));
const OUTER_ARCH = createArch(450, 150, 400);
const INNER_ARCH = createArch(280, 260, 280);
const BLANK_AREA = [
  { x: 200, y: 740 },
  { x: 1000, y: 840 },
];
const SHEET = { widthPx: 1200, heightPx: 900, points: OUTER_ARCH };

function createSheetFile() {
  const image = createImage(SHEET.widthPx, SHEET.heightPx, [238, 236, 228]);
  const pen = { color: [30, 40, 110], lineWidth: 3, opacity: 1 };
  [OUTER_ARCH, INNER_ARCH].forEach(arch => drawStroke(image, arch, pen));
  return { name: 'sheet.jpg', mimeType: 'image/jpeg', buffer: jpeg.encode(image, 85).data };
}

async function startTracing(page, file, date) {
  await addVisit(page, { date });
  await importPhoto(page, file);
  await pressButton(page, 'Trace: Withers');
}

async function expectSuggestion(page, expectedStart, expectedEnd) {
  await expect(async () => {
    const { start, end } = await readSuggestionEnds(page);
    expect(getDistance(start, expectedStart)).toBeLessThan(TOLERANCE_PX);
    expect(getDistance(end, expectedEnd)).toBeLessThan(TOLERANCE_PX);
  }).toPass({ timeout: 30000 });
}

async function readPointCount(page) {
  await expect(getButton(page, 'Assist')).toBeVisible();
  return Number((await getCanvas(page).getAttribute('aria-label')).match(/with (\d+)/)?.[1] ?? 0);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
});

test('two 12 MP sheets traced by rectangle alone give the expected gaps', async ({ page }) => {
  const traceSheet = async (sheet, date) => {
    await startTracing(page, getSheetPath(sheet), date);
    await suggestContour(page, sheet);
    await pressButton(page, 'Apply');
    await calibrateTracing(page, sheet);
    await alignTracing(page, sheet);
  };
  await traceSheet(EXPECTED.sheets[0], '2025-07-12');
  await pressButton(page, 'Save tracing');
  await expect(getButton(page, 'Edit visit')).toBeVisible();
  await pressButton(page, 'Back');
  await traceSheet(EXPECTED.sheets[1], '2026-01-08');
  await pressButton(page, 'Save and compare');

  const { peakGapMm, meanGapMm } = await readGaps(page);
  expect(Math.abs(peakGapMm - EXPECTED.peakGapMm)).toBeLessThanOrEqual(GAP_TOLERANCE_MM);
  expect(Math.abs(meanGapMm - EXPECTED.meanGapMm)).toBeLessThanOrEqual(GAP_TOLERANCE_MM);
});

test.describe('a sheet with two curves', () => {
  test.beforeEach(({ page }) => startTracing(page, createSheetFile()));

  test('a blank area reports that no contour was found', async ({ page }) => {
    await dragRectangle(page, await openAssist(page, SHEET), BLANK_AREA);

    await expect(getVisibleText(page, 'No contour found in this area')).toBeVisible();
    await expect(getButton(page, 'Apply')).toHaveCount(0);
  });

  test('a tap selects the other curve', async ({ page }) => {
    const toPagePoint = await suggestContour(page, SHEET);
    await expectSuggestion(page, OUTER_ARCH[0], OUTER_ARCH[100]);

    await dragThrough(page, [toPagePoint(INNER_ARCH[40])]);

    await expectSuggestion(page, INNER_ARCH[0], INNER_ARCH[100]);
  });

  test('moving an edge of the rectangle searches again', async ({ page }) => {
    const toPagePoint = await suggestContour(page, SHEET);
    const { end } = await readSearchArea(page);

    await dragThrough(
      page,
      [end.x, OUTER_ARCH[70].x].map(x => toPagePoint({ x, y: 300 })),
    );

    await expectSuggestion(page, OUTER_ARCH[0], OUTER_ARCH[70]);
  });

  test('both trimmed ends survive a change of width', async ({ page }) => {
    const toPagePoint = await suggestContour(page, SHEET);
    await dragThrough(page, [OUTER_ARCH[0], OUTER_ARCH[20]].map(toPagePoint));
    await dragThrough(page, [OUTER_ARCH[100], OUTER_ARCH[85]].map(toPagePoint));
    await expectSuggestion(page, OUTER_ARCH[20], OUTER_ARCH[85]);
    const area = await readSearchArea(page);

    await page.setViewportSize(EXPANDED_VIEWPORT);

    await expect(getButton(page, 'Hide tools')).toHaveCount(0);
    await expectSuggestion(page, OUTER_ARCH[20], OUTER_ARCH[85]);
    expect(await readSearchArea(page)).toEqual(area);
  });

  test('Replace takes only the part that the slider keeps', async ({ page }) => {
    await suggestContour(page, SHEET);
    await pressButton(page, 'Apply');
    const wholePointCount = await readPointCount(page);
    await suggestContour(page, SHEET);
    await getControl(page, 'slider', 'Trim left').click();
    await expectSuggestion(page, OUTER_ARCH[50], OUTER_ARCH[100]);

    await pressButton(page, 'Replace');

    expect(await readPointCount(page)).toBeLessThan(0.7 * wholePointCount);
  });

  test('Append extends the contour, and each Apply is one undo step', async ({ page }) => {
    await suggestContour(page, SHEET, OUTER_ARCH.slice(0, 50));
    await pressButton(page, 'Apply');
    const halfPointCount = await readPointCount(page);
    await suggestContour(page, SHEET, OUTER_ARCH.slice(50));
    await pressButton(page, 'Append');
    expect(await readPointCount(page)).toBeGreaterThan(1.5 * halfPointCount);

    await pressButton(page, 'Undo');
    await expect.poll(() => readPointCount(page)).toBe(halfPointCount);
    await pressButton(page, 'Undo');
    await expect.poll(() => readPointCount(page)).toBe(0);
  });

  test('Discard leaves the tracing unchanged', async ({ page }) => {
    await suggestContour(page, SHEET);

    await pressButton(page, 'Discard');

    expect(await readPointCount(page)).toBe(0);
  });

  test('a search shows progress, can be cancelled and can run again', async ({ page }) => {
    const toPagePoint = await openAssist(page, SHEET);
    const resumeSearches = await suspendSearches(page);
    await dragRectangle(page, toPagePoint, OUTER_ARCH);
    await expect(getControl(page, 'progressbar', 'Finding the contour')).toBeVisible();

    await pressButton(page, 'Cancel');
    await resumeSearches();

    await expect(getVisibleText(page, 'Search cancelled')).toBeVisible();
    await pressButton(page, 'Search this area');
    await expectSuggestion(page, OUTER_ARCH[0], OUTER_ARCH[100]);
  });

  test('a contour can be found and reviewed with labelled controls alone', async ({ page }) => {
    await openAssist(page, SHEET);

    await pressButton(page, 'Search whole photo');

    await expectSuggestion(page, OUTER_ARCH[0], OUTER_ARCH[100]);
    expect(await findControlFaults(page)).toEqual([]);
  });
});
