import {
  EXPANDED_VIEWPORT,
  COMPACT_VIEWPORT,
  getButton,
  getControl,
  getHeading,
  getVisibleText,
  pressButton,
} from '../support/app';
import { countCommits } from '../support/commits';
import {
  dragViewer,
  explodeFully,
  getViewer,
  openModels,
  pinchViewer,
  readSettledViewer,
  readViewer,
  selectSubject,
} from '../support/models';
import { expect, test } from '../support/test';

const pollShare = (page, shareName) => expect.poll(async () => (await readViewer(page))[shareName]);

test('a part chosen from the list or by a tap is highlighted and explained', async ({ page }) => {
  await openModels(page);
  await selectSubject(page, 'Saddle');

  await getControl(page, 'radio', 'Cantle').click();
  await expect(getVisibleText(page, /^The raised back of the seat/)).toBeVisible();
  await pollShare(page, 'greenShare').toBeGreaterThan(0.002);

  await pressButton(page, 'Reset');
  await readSettledViewer(page);
  const { width, height } = await getViewer(page).boundingBox();
  await getViewer(page).click({ position: { x: width * 0.65, y: height * 0.55 } });
  await expect(getControl(page, 'radio', 'Flaps')).toBeChecked();
  await pollShare(page, 'greenShare').toBeGreaterThan(0.02);

  await getViewer(page).click({ position: { x: 10, y: 10 } });
  await expect(getHeading(page, 'General-purpose saddle')).toBeVisible();
});

test('explode and transparency change the saddle, and Reset restores it', async ({ page }) => {
  await openModels(page);
  const assembled = await selectSubject(page, 'Saddle');

  await explodeFully(page);
  await pollShare(page, 'brownShare').toBeLessThan(assembled.brownShare * 0.8);
  const exploded = await readSettledViewer(page);

  await getControl(page, 'switch', 'Transparent').click();
  await pollShare(page, 'brownShare').toBeLessThan(exploded.brownShare * 0.8);

  await dragViewer(page, 80, 30);
  await pressButton(page, 'Reset');
  await expect.poll(() => readViewer(page)).toEqual(assembled);
  await expect(getVisibleText(page, /^0%$/)).toBeVisible();
});

test('dragging and pinching move the camera without a React render', async ({ page }) => {
  const readCommitCount = await countCommits(page);
  await openModels(page);
  const initial = await readSettledViewer(page);
  const initialCommitCount = await readCommitCount();
  expect(initialCommitCount).toBeGreaterThan(0);

  await dragViewer(page, 110, 0);
  await pollShare(page, 'brownShare').toBeLessThan(initial.brownShare * 0.8);
  await pinchViewer(page);
  await pollShare(page, 'brownShare').toBeGreaterThan(initial.brownShare);

  expect(await readCommitCount()).toBe(initialCommitCount);
});

test('the camera and the selection survive a fold', async ({ page }) => {
  await openModels(page);
  await getControl(page, 'radio', 'Seat').click();
  await dragViewer(page, 60, 0);
  await pressButton(page, 'Zoom in');
  const beforeFold = await readSettledViewer(page);

  await page.setViewportSize(EXPANDED_VIEWPORT);
  await expect(getControl(page, 'radio', 'Seat')).toBeChecked();
  await pollShare(page, 'greenShare').toBeGreaterThan(0.002);
  await page.setViewportSize(COMPACT_VIEWPORT);

  await expect.poll(() => readViewer(page)).toEqual(beforeFold);
});

test('View in AR opens the chosen model', async ({ page }) => {
  await openModels(page);
  await selectSubject(page, 'Horse');
  await pressButton(page, 'View in AR');
  await expect(getControl(page, 'dialog', 'AR Quick Look')).toContainText('Riding horse');
});

test('without the iOS module the illustration works and a note replaces AR', async ({ page }) => {
  await openModels(page, '?usdz=none');
  await expect(getVisibleText(page, 'Viewing in AR needs an iPhone or iPad.')).toBeInViewport();
  await expect(getButton(page, 'View in AR')).toBeHidden();
});
