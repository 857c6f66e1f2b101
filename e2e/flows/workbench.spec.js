import {
  EXPANDED_VIEWPORT,
  getButton,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  pressButton,
} from '../support/app';
import { countCommits } from '../support/commits';
import { expect, test } from '../support/test';
import {
  calibrateTracing,
  dragFinger,
  dragStylus,
  dragThrough,
  drawSingleStroke,
  getCanvas,
  openSampleSheet,
  readSelectedPoint,
  SAMPLE_SHEET,
  selectStep,
  waitForPhoto,
  zoomTo,
} from '../support/workbench';

const END_POINT = SAMPLE_SHEET.points[0];
const offsetPoint = ({ x, y }, deltaX, deltaY) => ({ x: x + deltaX, y: y + deltaY });

async function readPointCount(page) {
  return Number((await getCanvas(page).getAttribute('aria-label')).match(/with (\d+)/)[1]);
}

function readStoredDrafts(page) {
  return page.evaluate(async () => {
    const { rows } = await window.previewServices.database.execute('SELECT content FROM drafts');
    return rows.map(({ content }) => content).join();
  });
}

/** Draws the sample contour and switches to editing. Returns its end point on the page. */
async function drawEditableContour(page) {
  const toPagePoint = await drawSingleStroke(page, SAMPLE_SHEET);
  await pressButton(page, 'Edit points');
  return toPagePoint(END_POINT);
}

/** Taps the point at `pagePoint` and returns its position in image px. */
async function selectPoint(page, pagePoint) {
  await dragThrough(page, [pagePoint]);
  await expect(getButton(page, 'Nudge left')).toBeVisible();
  return readSelectedPoint(page);
}

test.beforeEach(({ page }) => openSampleSheet(page));

test('acceptance 4: undo moves a dragged point back and redo returns it', async ({ page }) => {
  const start = await drawEditableContour(page);
  const end = offsetPoint(start, 0, -60);
  const originalPoint = await selectPoint(page, start);
  await dragThrough(page, [start, offsetPoint(start, 0, -30), end]);
  await expect
    .poll(async () => (await readSelectedPoint(page)).y)
    .toBeLessThan(originalPoint.y - 200);
  const draggedPoint = await readSelectedPoint(page);

  await pressButton(page, 'Undo');
  expect(await selectPoint(page, start)).toEqual(originalPoint);
  await pressButton(page, 'Redo');
  expect(await selectPoint(page, end)).toEqual(draggedPoint);
});

test('acceptance 5: 100 mm over 200 px calibrates to 0.5 mm/px', async ({ page }) => {
  await drawSingleStroke(page, SAMPLE_SHEET);
  await selectStep(page, 'Scale');
  // At this zoom, 200 px of the photo are exactly 195 pt.
  const toPagePoint = await zoomTo(page, SAMPLE_SHEET, { x: 800, y: 600 }, 4);
  const firstMark = toPagePoint({ x: 700, y: 600 });
  await dragThrough(page, [firstMark]);
  await dragThrough(page, [offsetPoint(firstMark, 195, 0)]);
  await getField(page, 'Reference length').fill('100');
  await getField(page, 'Reference length').press('Enter');

  await expect(getVisibleText(page, /^Calibrated$/)).toBeVisible();
  await expect(getVisibleText(page, '0.5 mm/px')).toBeVisible();
});

test('a stroke is drawn without a React render until it ends', async ({ page }) => {
  const readCommitCount = await countCommits(page);
  await openSampleSheet(page);
  const pagePoints = SAMPLE_SHEET.points.map(await zoomTo(page, SAMPLE_SHEET));
  await page.mouse.move(pagePoints[0].x, pagePoints[0].y);
  await page.mouse.down();
  const initialCommitCount = await readCommitCount();

  for (const { x, y } of pagePoints) {
    await page.mouse.move(x, y);
  }

  expect(await readCommitCount()).toBe(initialCommitCount);
  await page.mouse.up();
  await expect.poll(readCommitCount).toBeGreaterThan(initialCommitCount);
});

test('a nudge moves the selected point by one image px', async ({ page }) => {
  const point = await selectPoint(page, await drawEditableContour(page));
  await pressButton(page, 'Nudge up');
  await expect.poll(() => readSelectedPoint(page)).toEqual(offsetPoint(point, 0, -1));
});

test('a pinch with the draw tool draws nothing', async ({ page }) => {
  await zoomTo(page, SAMPLE_SHEET, END_POINT, 4);
  await drawSingleStroke(page, SAMPLE_SHEET);
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
  expect(await readPointCount(page)).toBe(0);
});

test('a finger and a stylus each extend the contour', async ({ page }) => {
  const toPagePoint = await zoomTo(page, SAMPLE_SHEET);
  const pagePoints = SAMPLE_SHEET.points.map(toPagePoint);
  await dragFinger(page, pagePoints.slice(0, 11));
  await expect.poll(() => readPointCount(page)).toBeGreaterThan(3);
  const fingerPointCount = await readPointCount(page);
  await dragStylus(page, pagePoints.slice(11));
  await expect.poll(() => readPointCount(page)).toBeGreaterThan(fingerPointCount + 3);
});

test('a tracing in progress survives a relaunch', async ({ page }) => {
  await drawSingleStroke(page, SAMPLE_SHEET);
  await calibrateTracing(page, SAMPLE_SHEET);
  const pointCount = await readPointCount(page);
  await expect.poll(() => readStoredDrafts(page)).toContain('"scaleLengthMm":200');

  await openApp(page);
  await pressButton(page, /^Continue/);
  await waitForPhoto(page);
  await expect(getVisibleText(page, /^Calibrated$/)).toBeVisible();
  expect(await readPointCount(page)).toBe(pointCount);
});

test('unfolding keeps the selection and the undo history', async ({ page }) => {
  const point = await selectPoint(page, await drawEditableContour(page));
  await page.setViewportSize(EXPANDED_VIEWPORT);
  await expect(getHeading(page, 'Preview')).toBeVisible();
  expect(await readSelectedPoint(page)).toEqual(point);
  await pressButton(page, 'Undo');
  await expect.poll(() => readPointCount(page)).toBe(0);
});
