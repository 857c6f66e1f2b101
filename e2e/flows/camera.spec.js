import {
  EXPANDED_VIEWPORT,
  getButton,
  getControl,
  getHeading,
  getVisibleText,
  pressButton,
} from '../support/app';
import { getCameraState, openCamera, setCameraState } from '../support/camera';
import { expect, test } from '../support/test';

const LIBRARY_PHOTO_PATH = 'test/fixtures/sheets/withers-july.jpg';

const getSwitch = (page, name) => getControl(page, 'switch', name);
const getGhost = page => getControl(page, 'img', 'Earlier photo from 12 Jul 2026');
const getGrid = page => getControl(page, 'img', 'Grid lines');

/** Resolves to the SHA-256 of each file directly in `directory`. */
function hashFiles(page, directory) {
  return page.evaluate(async directoryPath => {
    const { listDirectory, computeSha256 } = window.previewServices.fileSystem;
    const files = (await listDirectory(directoryPath)).filter(entry => !entry.isDirectory);
    return Promise.all(files.map(file => computeSha256(file.path)));
  }, directory);
}

const hashStoredPhotos = page => hashFiles(page, '/documents/media/photos');

function readPreferences(page) {
  return page.evaluate(async () => {
    const { rows } = await window.previewServices.database.execute('SELECT value FROM preferences');
    return rows.map(row => row.value).join();
  });
}

async function takePhoto(page) {
  await pressButton(page, 'Take photo');
  await expect(getControl(page, 'img', 'The photo you took')).toBeVisible();
}

function setPageVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 9: with grid and ghost on, the stored bytes are the camera’s', async ({
  page,
}) => {
  await openCamera(page);
  await expect(getGrid(page)).toBeVisible();
  await expect(getGhost(page)).toBeVisible();
  const hashesBefore = await hashStoredPhotos(page);

  await takePhoto(page);
  await pressButton(page, 'Use photo');
  await expect(getButton(page, 'Edit visit')).toBeVisible();

  const newHashes = (await hashStoredPhotos(page)).filter(hash => !hashesBefore.includes(hash));
  expect(newHashes).toEqual([(await getCameraState(page)).captureSha256]);
});

test('a capture survives a fold and a full disk, then opens in the workbench', async ({ page }) => {
  await openCamera(page);
  await takePhoto(page);
  await page.setViewportSize(EXPANDED_VIEWPORT);

  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(0));
  await pressButton(page, 'Use and trace');
  await expect(page.getByRole('alert')).toContainText('out of storage');

  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(1e9));
  await pressButton(page, 'Use and trace');
  await expect(getButton(page, 'Save tracing')).toBeVisible();
  await expect(getVisibleText(page, /^Draft$/)).toBeVisible();
});

test('retaking or discarding a capture leaves no file', async ({ page }) => {
  await openCamera(page);
  const hashesBefore = await hashStoredPhotos(page);

  await takePhoto(page);
  await pressButton(page, 'Retake');
  await takePhoto(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect.poll(() => hashFiles(page, '/cache')).toEqual([]);
  expect(await hashStoredPhotos(page)).toEqual(hashesBefore);
});

test('the guides are remembered after a restart', async ({ page }) => {
  await openCamera(page);
  const slider = page.getByRole('slider');
  await slider.click({ position: { x: (await slider.boundingBox()).width - 1, y: 24 } });
  await getSwitch(page, 'Grid').click();
  await getSwitch(page, 'Level').click();
  await expect.poll(() => readPreferences(page)).toContain('"isLevelOn":false');

  await openCamera(page);
  await expect(getGhost(page)).toBeVisible();
  await expect(getVisibleText(page, '60%')).toBeVisible();
  await expect(getSwitch(page, 'Level')).not.toBeChecked();
  await expect(getGrid(page)).toBeHidden();
});

test('the level follows how the phone is held', async ({ page }) => {
  await openCamera(page, { query: 'gravity=tilted' });
  await expect(getControl(page, 'status', 'Tilted')).toContainText('4° from flat');

  await page.evaluate(() => window.previewServices.gravitySensor.setScript('swaying'));
  await expect(getControl(page, 'status', 'Hold still')).toBeVisible();

  await page.evaluate(() => window.previewServices.gravitySensor.setScript('upright'));
  await expect(getControl(page, 'status', 'Level')).toContainText('0° from upright');
});

test('a tap focuses at that point', async ({ page }) => {
  await openCamera(page);
  await getControl(page, 'img', /^Camera preview/).click({ position: { x: 100, y: 200 } });
  await expect
    .poll(() => getCameraState(page))
    .toMatchObject({ focusPoint: { x: expect.closeTo(100, -0.5), y: expect.closeTo(200, -0.5) } });
});

test('the camera stops in the background and resumes with its torch', async ({ page }) => {
  await openCamera(page);
  await getSwitch(page, 'Torch').click();

  await setPageVisibility(page, 'hidden');
  await expect.poll(() => getCameraState(page)).toMatchObject({ isRunning: false });

  await setPageVisibility(page, 'visible');
  await expect.poll(() => getCameraState(page)).toMatchObject({ isRunning: true, isTorchOn: true });
});

test('a failed session and a failed capture can be tried again', async ({ page }) => {
  await openCamera(page);
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await page.evaluate(() => window.previewServices.camera.state.listeners.onError());
  await pressButton(page, 'Try again');

  await setCameraState(page, { isCaptureFailing: true });
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('alert')).toContainText('The photo was not taken');

  await setCameraState(page, { isCaptureFailing: false });
  await takePhoto(page);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('controls that the device or the horse cannot support are not offered', async ({ page }) => {
  await openCamera(page, { query: 'camera=basic&gravity=none', horseName: 'Captain Jack' });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expect(getSwitch(page, 'Earlier photo')).toBeDisabled();
  await expect(getSwitch(page, /^(Level|Torch)$/)).toHaveCount(0);
});

test('the camera starts once it is allowed', async ({ page }) => {
  await openCamera(page, { query: 'camera=unasked' });
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('after two refusals, allowing the camera in the settings starts it', async ({ page }) => {
  await openCamera(page, { query: 'camera=denied' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow camera');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();

  await pressButton(page, 'Open Settings');
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('a library photo can be traced while the camera is blocked', async ({ page }) => {
  await openCamera(page, { query: 'camera=blocked' });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(LIBRARY_PHOTO_PATH);
  await expect(getButton(page, 'Save tracing')).toBeVisible();
});
