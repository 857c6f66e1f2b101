import {
  EXPANDED_VIEWPORT,
  getButton,
  getHeading,
  getVisibleText,
  pressButton,
} from '../support/app';
import {
  captureSaddle,
  getModelView,
  openSavedModels,
  openViewfinder,
  startCapturing,
} from '../support/savedModels';
import { expect, test } from '../support/test';

test('a capture of two circles, with a fold between, is saved and shown', async ({ page }) => {
  await openSavedModels(page);
  await openViewfinder(page);
  await startCapturing(page);
  await expect(getHeading(page, 'Circle complete')).toBeVisible();
  await page.setViewportSize(EXPANDED_VIEWPORT);
  await pressButton(page, 'Circle again');
  await expect(getVisibleText(page, '48 photos')).toBeVisible();
  await pressButton(page, 'Build the model');

  await expect(getModelView(page, 'Saddle captured')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Saddle captured/)).toBeVisible();
});

test('cancelling a reconstruction asks first and saves nothing', async ({ page }) => {
  await openSavedModels(page, '?capture=stalled');
  await captureSaddle(page);
  await expect(getVisibleText(page, '40%')).toBeVisible();

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Stop capture');

  await expect(getHeading(page, 'No saved models')).toBeVisible();
});

test('a failed reconstruction says why and can be tried again', async ({ page }) => {
  await openSavedModels(page, '?capture=reconstructionFailed');
  await captureSaddle(page);
  await expect(getVisibleText(page, /could not be joined into a model/)).toBeVisible();

  await pressButton(page, 'Try again');

  await expect(getHeading(page, 'Aim at the saddle')).toBeVisible();
});

test('a capture without photos gives advice and cannot be built', async ({ page }) => {
  await openSavedModels(page, '?capture=dark');
  await openViewfinder(page);
  await startCapturing(page);

  await expect(getVisibleText(page, /Too dark to capture/)).toBeVisible();
  await expect(getButton(page, 'Build the model')).toBeDisabled();
});

test('a denied camera offers the system settings', async ({ page }) => {
  await openSavedModels(page, '?capture=captureCameraDenied');
  await openViewfinder(page);

  await expect(getButton(page, 'Open settings')).toBeVisible();
});
