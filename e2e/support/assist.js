import { expect } from '@playwright/test';
import { getBounds } from '../../src/domain/geometry/bounds';
import { getButton, getHeading, pressButton } from './app';
import { dragThrough, getCanvas, waitForPhoto, zoomTo } from './workbench';

const MARGIN_FRACTION = 0.04;

/** Opens Assist from the workbench. Returns a function that maps image px to page pixels. */
export async function openAssist(page, sheet) {
  await waitForPhoto(page);
  await pressButton(page, 'Assist');
  await expect(getHeading(page, 'Assisted tracing')).toBeVisible();
  return zoomTo(page, sheet);
}

/** Drags a rectangle around `points`, with a margin, and does not wait for the search. */
export async function dragRectangle(page, toPagePoint, points) {
  const { minX, minY, maxX, maxY, width } = getBounds(points);
  const margin = MARGIN_FRACTION * width;
  const corners = [
    { x: minX - margin, y: minY - margin },
    { x: maxX + margin, y: maxY + margin },
  ];
  await dragThrough(page, corners.map(toPagePoint));
}

/** Opens Assist, frames `points` of `sheet` and waits for the suggestion. */
export async function suggestContour(page, sheet, points = sheet.points) {
  const toPagePoint = await openAssist(page, sheet);
  await dragRectangle(page, toPagePoint, points);
  await expect(getButton(page, 'Discard')).toBeVisible();
  return toPagePoint;
}

/** Returns the two points, in image px, that the canvas's description gives for `subject`. */
async function readDescribedPoints(page, subject) {
  const description = await getCanvas(page).getAttribute('aria-label');
  const match = description.match(new RegExp(`${subject} from (\\d+), (\\d+) to (\\d+), (\\d+)`));
  const [startX, startY, endX, endY] = match?.slice(1).map(Number) ?? [];
  return match && { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

export const readSuggestionEnds = page => readDescribedPoints(page, 'Suggested contour');

export const readSearchArea = page => readDescribedPoints(page, 'Search area');

/** Holds back zero-delay timers, which suspends a search. Returns a function that resumes it. */
export async function suspendSearches(page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    const callbacks = [];
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs === 0 ? void callbacks.push(callback) : setTimeout(callback, delayMs, ...rest);
    return () => {
      window.setTimeout = setTimeout;
      callbacks.forEach(callback => callback());
    };
  });
  return () => resumeHandle.evaluate(resume => resume());
}
