import {
  addHorse,
  getButton,
  getControl,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  openHorse,
  pressButton,
} from '../support/app';
import { readGaps } from '../support/compare';
import { expect, test } from '../support/test';
import { addVisit, importPhoto } from '../support/visits';
import {
  dragThrough,
  EXPECTED,
  getCanvas,
  getSheetPath,
  selectStep,
  waitForPhoto,
} from '../support/workbench';

/** Drags through positions that are given in pt from the centre of the canvas. */
async function dragFromCenter(page, offsets) {
  const box = await getCanvas(page).boundingBox();
  const center = { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
  await dragThrough(
    page,
    offsets.map(([x, y]) => ({ x: center.x + x, y: center.y + y })),
  );
}

/** From a horse's screen, traces an inverted V `offsetPt` below its origin, at 0.5 mm per pt. */
async function addTracedVisit(page, { date, offsetPt = 0, isCalibrated = true }) {
  await addVisit(page, { date });
  await importPhoto(page, getSheetPath(EXPECTED.sheets[0]));
  await pressButton(page, 'Trace: Withers');
  await waitForPhoto(page);
  await pressButton(page, 'Draw');
  await dragFromCenter(page, [
    [-120, 40 + offsetPt],
    [0, -80 + offsetPt],
    [120, 40 + offsetPt],
  ]);
  if (isCalibrated) {
    await selectStep(page, 'Scale');
    await dragFromCenter(page, [[-100, 90]]);
    await dragFromCenter(page, [[100, 90]]);
    await getField(page, 'Reference length').fill('100');
    await pressButton(page, 'Set scale');
  }
  await selectStep(page, 'Align');
  await dragFromCenter(page, [[0, -80]]);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, confirm');
  await pressButton(page, 'Save tracing');
  await expect(getButton(page, 'Save tracing')).toBeHidden();
  await openApp(page);
  await openHorse(page, 'Bramble');
}

async function openSavedComparison(page, location) {
  await openApp(page, '?data=sample');
  await openHorse(page, 'Bramble');
  await pressButton(page, new RegExp(`^${location} `));
}

test('acceptance 6: tracings offset by 10 mm have a peak and a mean gap of 10.0 mm', async ({
  page,
}) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
  await addTracedVisit(page, { date: '2026-01-05' });
  await addTracedVisit(page, { date: '2026-07-12', offsetPt: 20 });

  await pressButton(page, 'Compare');

  expect(await readGaps(page)).toEqual({ peakGapMm: 10, meanGapMm: 10 });
});

test('acceptance 7: an uncalibrated tracing gives Visual Comparison Only and no mm value', async ({
  page,
}) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
  await addTracedVisit(page, { date: '2026-01-05' });
  await addTracedVisit(page, { date: '2026-07-12', offsetPt: 20, isCalibrated: false });

  await pressButton(page, 'Compare');

  await expect(getVisibleText(page, 'Visual Comparison Only')).toBeVisible();
  await expect(getVisibleText(page, /\bmm\b/)).toHaveCount(0);
});

test('touching the overlay at the apex reads no gap there', async ({ page }) => {
  await openSavedComparison(page, 'Withers');

  await getControl(page, 'img', /^Overlay/).click();

  await expect(getVisibleText(page, /^Gap here: 0\.\d mm$/)).toBeVisible();
});

test('an edited observation survives a relaunch', async ({ page }) => {
  await openSavedComparison(page, 'Withers');
  await getField(page, 'Observation').fill('Fuller behind the left shoulder');
  await pressButton(page, 'Save comparison');
  await expect(getHeading(page, 'Saved comparisons')).toBeVisible();

  await openSavedComparison(page, 'Withers');

  await expect(getField(page, 'Observation')).toHaveValue('Fuller behind the left shoulder');
});

test('a visual-only comparison opens the tracing to fix', async ({ page }) => {
  await openSavedComparison(page, 'Last rib');

  await pressButton(page, 'Open the tracing of 18 Sep 2025');

  await expect(getButton(page, 'Save tracing')).toBeVisible();
});
