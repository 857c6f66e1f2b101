import { createArch } from '../../test/createArch';
import { getButton, getField, getVisibleText, openApp, pressButton } from '../support/app';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';
import { openVisit } from '../support/visits';
import {
  calibrateTracing,
  dragThrough,
  drawSingleStroke,
  openSampleSheet,
  placeAlignment,
  SAMPLE_SHEET,
  selectStep,
  waitForPhoto,
  zoomTo,
} from '../support/workbench';

const { points } = SAMPLE_SHEET;

async function openSavedTracing(page, prepareStore) {
  await openApp(page, '?data=sample');
  await prepareStore?.();
  await openVisit(page, 'Bramble', '8 Jan 2027');
  await pressButton(page, /^Tracing: Withers/);
  await waitForPhoto(page);
}

function executeSql(page, sql, params = []) {
  return page.evaluate(
    statement => window.previewServices.database.execute(...statement),
    [sql, params],
  );
}

test('a new tracing', async ({ page }) => {
  await openSampleSheet(page);
  await captureState(page, 'workbench-empty');

  await drawSingleStroke(page, SAMPLE_SHEET, [...points, points[19]]);
  await captureState(page, 'workbench-hook');
  await pressButton(page, 'Trim');

  await selectStep(page, 'Scale');
  const toPagePoint = await zoomTo(page, SAMPLE_SHEET);
  await dragThrough(page, [toPagePoint(SAMPLE_SHEET.scalePx1)]);
  await dragThrough(page, [toPagePoint({ ...SAMPLE_SHEET.scalePx1, x: 600 })]);
  await captureState(page, 'workbench-scale-short');
  await getField(page, 'Reference length').fill('1,250');
  await pressButton(page, 'Set scale');
  await captureState(page, 'workbench-scale-invalid');

  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo');
  await calibrateTracing(page, SAMPLE_SHEET);
  await placeAlignment(page, SAMPLE_SHEET);
  await zoomTo(page, SAMPLE_SHEET);
  await captureState(page, 'workbench-align');

  await pressButton(page, 'Save tracing');
  await captureState(page, 'workbench-unconfirmed');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Confirm');
  await captureState(page, 'workbench-orientation');
  await pressButton(page, 'Close');

  await pressButton(page, 'Change location');
  await captureState(page, 'workbench-location');
  await page.getByRole('radio', { name: 'Topline' }).click();
  await pressButton(page, 'Confirm');
  await captureState(page, 'workbench-orientation-other');
});

test('a saved tracing with a selected point', async ({ page }) => {
  await openSavedTracing(page);
  const toPagePoint = await zoomTo(page, SAMPLE_SHEET);
  await dragThrough(page, [toPagePoint({ x: 560, y: 530 })]);
  await expect(getButton(page, 'Nudge left')).toBeVisible();
  await captureState(page, 'workbench-edit');
});

test('a dense contour on a missing photo', async ({ page }) => {
  const densePoints = createArch(5000).map(({ x, y }) => ({ x: x * 0.4, y: y * 0.45 }));
  await openSavedTracing(page, async () => {
    await executeSql(page, "UPDATE photos SET filePath = filePath || '.missing'");
    await executeSql(page, 'UPDATE tracings SET points = ? WHERE id = ?', [
      JSON.stringify(densePoints),
      'bramble-2027-01-08-withers',
    ]);
  });
  await pressButton(page, 'Remove');
  await captureState(page, 'workbench-missing-photo');
});

test('a draft that cannot be written', async ({ page }) => {
  await openSampleSheet(page);
  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(0));
  await drawSingleStroke(page, SAMPLE_SHEET);
  await expect(getVisibleText(page, 'No draft is being kept')).toBeVisible();
  await captureState(page, 'workbench-draft-failed');
});
