import { getButton, getVisibleText, pressButton } from '../support/app';
import { dragRectangle, openAssist, suggestContour, suspendSearches } from '../support/assist';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';
import { dragThrough, openSampleSheet, SAMPLE_SHEET, zoomTo } from '../support/workbench';

const { points } = SAMPLE_SHEET;
const BLANK_AREA = [
  { x: 640, y: 600 },
  { x: 980, y: 860 },
];

test('assisted tracing', async ({ page }) => {
  await openSampleSheet(page);
  await openAssist(page, SAMPLE_SHEET);
  await captureState(page, 'assist-start');

  await dragRectangle(page, await zoomTo(page, SAMPLE_SHEET), BLANK_AREA);
  await expect(getVisibleText(page, 'No contour found in this area')).toBeVisible();
  await captureState(page, 'assist-not-found');

  const toPagePoint = await zoomTo(page, SAMPLE_SHEET);
  const resumeSearches = await suspendSearches(page);
  await dragRectangle(page, toPagePoint, points);
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureState(page, 'assist-searching');

  await resumeSearches();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await dragThrough(page, [points[20], points[16]].map(toPagePoint));
  await captureState(page, 'assist-suggestion');

  await pressButton(page, 'Apply');
  await suggestContour(page, SAMPLE_SHEET, points.slice(11));
  await captureState(page, 'assist-replace-or-append');
});
