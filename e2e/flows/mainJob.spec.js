import { addHorse, getButton, openApp, openHorse, pressButton } from '../support/app';
import { readGaps } from '../support/compare';
import { expect, test } from '../support/test';
import { addVisit, importPhoto } from '../support/visits';
import { EXPECTED, getSheetPath, traceSheet } from '../support/workbench';

const TOLERANCE_MM = 0.5;

async function traceNewVisit(page, date, sheet) {
  await addVisit(page, { date });
  await importPhoto(page, getSheetPath(sheet));
  await pressButton(page, 'Trace: Withers');
  await traceSheet(page, sheet);
}

test('two 12 MP photos give their gaps within 0.5 mm, also after a relaunch', async ({ page }) => {
  test.slow();
  const [earlierSheet, laterSheet] = EXPECTED.sheets;
  await openApp(page);
  await addHorse(page, 'Bramble');

  await traceNewVisit(page, '2026-07-12', earlierSheet);
  await pressButton(page, 'Save tracing');
  await expect(getButton(page, 'Edit visit')).toBeVisible();
  await pressButton(page, 'Back');

  await traceNewVisit(page, '2027-01-08', laterSheet);
  await pressButton(page, 'Save and compare');
  const gaps = await readGaps(page);
  expect(Math.abs(gaps.peakGapMm - EXPECTED.peakGapMm)).toBeLessThanOrEqual(TOLERANCE_MM);
  expect(Math.abs(gaps.meanGapMm - EXPECTED.meanGapMm)).toBeLessThanOrEqual(TOLERANCE_MM);

  await openApp(page);
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Compare');
  expect(await readGaps(page)).toEqual(gaps);
});
