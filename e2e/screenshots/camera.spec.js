import { getButton, getControl, getHeading, getVisibleText, pressButton } from '../support/app';
import { openCamera, setCameraState } from '../support/camera';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';

test('camera: aiming and review', async ({ page }) => {
  await openCamera(page, { query: 'gravity=tilted' });
  await expect(getControl(page, 'img', /^Earlier photo from/)).toBeVisible();
  await expect(getVisibleText(page, 'Tilted')).toBeVisible();
  await captureState(page, 'camera-tilted');

  await page.evaluate(() => window.previewServices.gravitySensor.setScript('steadying'));
  await getControl(page, 'switch', 'Earlier photo').click();
  await getControl(page, 'switch', 'Torch').click();
  await expect(getControl(page, 'status', 'Level')).toBeVisible();
  await captureState(page, 'camera-level');

  await pressButton(page, 'Take photo');
  await expect(getControl(page, 'img', 'The photo you took')).toBeVisible();
  await captureState(page, 'camera-review');
});

test('camera: failures', async ({ page }) => {
  await openCamera(page, { query: 'camera=basic&gravity=none', horseName: 'Captain Jack' });
  await setCameraState(page, { isCaptureFailing: true });
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'camera-capture-failed');

  await page.evaluate(() =>
    window.previewServices.camera.state.listeners.onInterruptionChange(true),
  );
  await captureState(page, 'camera-interrupted');

  await page.evaluate(() => window.previewServices.camera.state.listeners.onError());
  await captureState(page, 'camera-stopped');
});

test('camera: permission', async ({ page }) => {
  await openCamera(page, { query: 'camera=denied' });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureState(page, 'camera-unasked');

  await pressButton(page, 'Continue');
  await expect(getHeading(page, 'Camera not allowed')).toBeVisible();
  await captureState(page, 'camera-denied');

  await pressButton(page, 'Allow camera');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await captureState(page, 'camera-blocked');
});

test('camera: no device', async ({ page }) => {
  await openCamera(page, { query: 'camera=none' });
  await expect(getHeading(page, 'No camera available')).toBeVisible();
  await captureState(page, 'camera-unavailable');
});
