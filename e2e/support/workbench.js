// Drives an open Workbench with whole-pixel pointer input. A `sheet` has a photo's `widthPx` and
// `heightPx` and the geometry fields of a Tracing, in image px.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { PHOTO_SIZE, traceCurve } from '../../dev/sampleData/sheetGeometry';
import { followTouches, getFitTransform, toScreenPoint } from '../../src/domain/workbench/viewport';
import { getControl, getField, getVisibleText, openApp, pressButton } from './app';
import { openVisit } from './visits';

const SHEETS_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/sheets');
const PINCH_START_SPREAD_PT = 20;
const DRAWING_ZOOM = 5;
const PLACING_ZOOM = 14;
const STROKE_COUNT = 6;
const SAMPLES_PER_STROKE = 10;

/** `{peakGapMm, meanGapMm, sheets}` of the two 12 MP fixture photos, the earlier visit first. */
export const EXPECTED = JSON.parse(readFileSync(path.join(SHEETS_DIRECTORY, 'expected.json')));

export const getSheetPath = sheet => path.join(SHEETS_DIRECTORY, sheet.file);

export const getCanvas = page => getControl(page, 'img', /^Tracing photo/);

export const selectStep = (page, name) => getControl(page, 'tab', name).click();

export async function waitForPhoto(page) {
  await expect(getCanvas(page)).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
}

/** Returns the position of the selected handle in whole image px, from the canvas's description. */
export async function readSelectedPoint(page) {
  const description = await getCanvas(page).getAttribute('aria-label');
  const match = description.match(/handle at (\d+), (\d+)/);
  return match && { x: Number(match[1]), y: Number(match[2]) };
}

const roundPoint = ({ x, y }) => ({ x: Math.round(x), y: Math.round(y) });

const spreadTouches = (center, spreadPt) =>
  [-0.5, 0.5].map((side, id) => ({
    id,
    ...roundPoint({ ...center, x: center.x + side * spreadPt }),
  }));

/** Playwright's own input has no touch drag and no stylus, so these go through Chromium's protocol. */
async function dispatchEvents(page, method, events) {
  const session = await page.context().newCDPSession(page);
  for (const event of events) {
    await session.send(method, event);
  }
  await session.detach();
}

/** Each of `frames` lists the touches that are down. */
function dragTouches(page, [firstFrame, ...otherFrames]) {
  return dispatchEvents(page, 'Input.dispatchTouchEvent', [
    { type: 'touchStart', touchPoints: firstFrame },
    ...otherFrames.map(touchPoints => ({ type: 'touchMove', touchPoints })),
    { type: 'touchEnd', touchPoints: [] },
  ]);
}

export function dragFinger(page, pagePoints) {
  return dragTouches(
    page,
    pagePoints.map(point => [point]),
  );
}

export function dragStylus(page, pagePoints) {
  const stylus = { pointerType: 'pen', button: 'left', clickCount: 1 };
  return dispatchEvents(page, 'Input.dispatchMouseEvent', [
    { ...stylus, type: 'mousePressed', ...pagePoints[0] },
    ...pagePoints.map(point => ({ ...stylus, type: 'mouseMoved', buttons: 1, ...point })),
    { ...stylus, type: 'mouseReleased', ...pagePoints.at(-1) },
  ]);
}

/**
 * Pinches out to the whole photo, then `zoom` times in on `focusPoint`. Returns a function that maps
 * image px to whole page pixels for as long as the view stays.
 */
export async function zoomTo(page, { widthPx, heightPx }, focusPoint = null, zoom = 1) {
  const box = await getCanvas(page).boundingBox();
  const layout = { canvasSize: box, imageSize: { width: widthPx, height: heightPx } };
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const toCanvas = ({ x, y }) => ({ x: x - box.x, y: y - box.y });
  let transform = getFitTransform(layout);
  const toPagePoint = imagePoint => {
    const { x, y } = toScreenPoint(transform, imagePoint);
    return roundPoint({ x: x + box.x, y: y + box.y });
  };

  await dragTouches(page, [spreadTouches(center, 200), spreadTouches(center, 4)]);
  if (focusPoint) {
    const startTouches = spreadTouches(toPagePoint(focusPoint), PINCH_START_SPREAD_PT);
    const endTouches = spreadTouches(center, PINCH_START_SPREAD_PT * zoom);
    await dragTouches(page, [startTouches, endTouches]);
    transform = followTouches(
      layout,
      transform,
      startTouches.map(toCanvas),
      endTouches.map(toCanvas),
    );
  }
  return toPagePoint;
}

/** Drags through `pagePoints`. A single point is a tap. */
export async function dragThrough(page, [firstPoint, ...otherPoints]) {
  await page.mouse.move(firstPoint.x, firstPoint.y);
  await page.mouse.down();
  for (const { x, y } of otherPoints) {
    await page.mouse.move(x, y);
  }
  await page.mouse.up();
}

/** Zooms in on `point` and taps it, which places the next handle or brings the nearest one there. */
export async function placeHandle(page, sheet, point) {
  const toPagePoint = await zoomTo(page, sheet, point, PLACING_ZOOM);
  await dragThrough(page, [toPagePoint(point)]);
}

/** Draws `sheet.points` as several slightly overlapping strokes, zooming in on each. */
async function drawContour(page, sheet) {
  const lastIndex = sheet.points.length - 1;
  for (let strokeIndex = 0; strokeIndex < STROKE_COUNT; strokeIndex++) {
    const stroke = Array.from({ length: SAMPLES_PER_STROKE + 2 }, (_, sampleIndex) => {
      const fraction = (strokeIndex + sampleIndex / SAMPLES_PER_STROKE) / STROKE_COUNT;
      return sheet.points[Math.min(lastIndex, Math.round(fraction * lastIndex))];
    });
    const toPagePoint = await zoomTo(page, sheet, stroke[SAMPLES_PER_STROKE / 2], DRAWING_ZOOM);
    await dragThrough(page, stroke.map(toPagePoint));
  }
}

/** Draws `sheet.points` in one stroke over the whole photo. Returns the mapping of `zoomTo`. */
export async function drawSingleStroke(page, sheet, points = sheet.points) {
  const toPagePoint = await zoomTo(page, sheet);
  await dragThrough(page, points.map(toPagePoint));
  return toPagePoint;
}

export async function calibrateTracing(page, sheet) {
  await selectStep(page, 'Scale');
  await placeHandle(page, sheet, sheet.scalePx1);
  await placeHandle(page, sheet, sheet.scalePx2);
  await getControl(page, 'tab', 'mm').click();
  await getField(page, 'Reference length').fill(String(sheet.scaleLengthMm));
  await pressButton(page, 'Set scale');
  await expect(getVisibleText(page, /^Calibrated$/)).toBeVisible();
}

/** Places the origin and both axis handles, without confirming them. */
export async function placeAlignment(page, sheet) {
  const { alignOrigin, alignAngleRad, widthPx } = sheet;
  await selectStep(page, 'Align');
  await placeHandle(page, sheet, alignOrigin);
  for (const offsetPx of [-0.32 * widthPx, 0.32 * widthPx]) {
    await placeHandle(page, sheet, {
      x: alignOrigin.x + offsetPx * Math.cos(alignAngleRad),
      y: alignOrigin.y + offsetPx * Math.sin(alignAngleRad),
    });
  }
}

export async function alignTracing(page, sheet) {
  await placeAlignment(page, sheet);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, confirm');
  await expect(getVisibleText(page, /^Aligned$/)).toBeVisible();
}

/** Draws, calibrates and aligns `sheet`, and leaves it unsaved. */
export async function traceSheet(page, sheet) {
  await waitForPhoto(page);
  await drawContour(page, sheet);
  await calibrateTracing(page, sheet);
  await alignTracing(page, sheet);
}

/** The sample practice's untraced photo, with the ruler and contour of its mid back sheet. */
export const SAMPLE_SHEET = {
  ...PHOTO_SIZE,
  ...traceCurve({ location: 'mid_back', leftGain: 0.1 }, -0.011),
};

/** Launches the app with the sample practice and starts a tracing on `SAMPLE_SHEET`. */
export async function openSampleSheet(page) {
  await openApp(page, '?data=sample');
  await openVisit(page, 'Captain Jack', '8 Jan 2027');
  await pressButton(page, 'Trace: Mid back');
  await waitForPhoto(page);
}
