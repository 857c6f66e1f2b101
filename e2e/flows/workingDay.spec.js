import { PHOTO_SIZE, traceCurve } from '../../dev/sampleData/sheetGeometry';
import sheetImages from '../../dev/sampleData/sheetImages.json';
import {
  addHorse,
  getButton,
  getField,
  getHeading,
  openApp,
  openHorse,
  pressButton,
} from '../support/app';
import { readSuggestionEnds } from '../support/assist';
import { openBackup, pickBackupFiles, saveExportedFile } from '../support/backup';
import { readGaps } from '../support/compare';
import { previewReport } from '../support/report';
import { expect, test } from '../support/test';
import { addVisit, importPhoto, saveVisit } from '../support/visits';
import {
  dragFinger,
  placeAlignment,
  placeHandle,
  waitForPhoto,
  zoomTo,
} from '../support/workbench';

const EXPECTED_PEAK_GAP_MM = 11;
const TOLERANCE_MM = 1;
const OBSERVATION = 'Fuller on the left 🐴';

/** The withers curve on a sheet of three. */
const LIBRARY_SHEET = {
  ...PHOTO_SIZE,
  ...traceCurve({ location: 'withers', hollowMm: 1.5 }, 0.021),
};
const LIBRARY_FILE = {
  name: 'sheet.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(sheetImages['bramble-2026-07-12-photo-1'], 'base64'),
};

/** The camera stand-in shows this sheet a quarter turn clockwise. */
function createCameraSheet() {
  const angleRad = -0.014;
  const { scalePx1, scalePx2, alignOrigin } = traceCurve({ location: 'withers' }, angleRad);
  const rotatePoint = ({ x, y }) => ({ x: PHOTO_SIZE.heightPx - y, y: x });
  return {
    widthPx: PHOTO_SIZE.heightPx,
    heightPx: PHOTO_SIZE.widthPx,
    scalePx1: rotatePoint(scalePx1),
    scalePx2: rotatePoint(scalePx2),
    alignOrigin: rotatePoint(alignOrigin),
    alignAngleRad: angleRad + Math.PI / 2,
  };
}

async function placeScaleMarks(page, sheet) {
  await placeHandle(page, sheet, sheet.scalePx1);
  await placeHandle(page, sheet, sheet.scalePx2);
}

async function traceFirstVisit(page) {
  await addVisit(page, { date: '2026-07-12' });
  await importPhoto(page, LIBRARY_FILE);
  await pressButton(page, 'Trace: Withers');
  await waitForPhoto(page);
  await pressButton(page, 'Find contour');
  await expect(getButton(page, 'Apply')).toBeVisible();
  const toPagePoint = await zoomTo(page, LIBRARY_SHEET);
  await dragFinger(page, [toPagePoint(LIBRARY_SHEET.points[4])]);
  await expect
    .poll(async () => (await readSuggestionEnds(page))?.start.y)
    .toBeGreaterThan(LIBRARY_SHEET.points[1].y);
  await pressButton(page, 'Apply');
  await placeScaleMarks(page, LIBRARY_SHEET);
  await getField(page, 'Reference length').fill('200,0');
  await pressButton(page, 'Set scale');
  await placeAlignment(page, LIBRARY_SHEET);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, and save');
  await returnToHorse(page);
}

/** The reference length is remembered, so nothing is typed between the shutter and the gaps. */
async function traceFollowUp(page) {
  const sheet = createCameraSheet();
  await pressButton(page, 'Follow-up');
  await saveVisit(page);
  await pressButton(page, 'Take photo: Withers');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use and trace');
  await pressButton(page, 'Find contour');
  await pressButton(page, 'Apply');
  await placeScaleMarks(page, sheet);
  await pressButton(page, 'Set scale');
  await placeAlignment(page, sheet);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, save and compare');
}

async function returnToHorse(page) {
  await expect(getButton(page, 'Edit visit')).toBeVisible();
  await pressButton(page, 'Back');
}

async function moveToEmptyApp(page) {
  await openApp(page);
  await openBackup(page);
  await pressButton(page, 'Export backup');
  const backupFile = await saveExportedFile(page);
  await openApp(page, '?reset');
  await expect(getHeading(page, 'No horses yet')).toBeVisible();
  await openBackup(page);
  await pickBackupFiles(page, backupFile);
  await pressButton(page, 'Restore');
  await expect(getHeading(page, 'Restore complete')).toBeVisible();
}

test('a horse is traced twice, compared, reported and restored with the same gaps', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await addHorse(page, 'Bramble');
  await traceFirstVisit(page);
  await traceFollowUp(page);
  const gaps = await readGaps(page);
  expect(Math.abs(gaps.peakGapMm - EXPECTED_PEAK_GAP_MM)).toBeLessThanOrEqual(TOLERANCE_MM);
  await getField(page, 'Observation').fill(OBSERVATION);
  await pressButton(page, 'Save comparison');
  await returnToHorse(page);
  await pressButton(page, 'Report');
  await previewReport(page);

  await moveToEmptyApp(page);

  await openApp(page);
  await openHorse(page, 'Bramble');
  await expect(getButton(page, /^Report of/)).toBeVisible();
  await pressButton(page, /^Withers/);
  expect(await readGaps(page)).toEqual(gaps);
  await expect(getField(page, 'Observation')).toHaveValue(OBSERVATION);
});
