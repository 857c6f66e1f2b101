import { expect } from '@playwright/test';
import { getButton, openApp, pressButton } from './app';
import { openVisit } from './visits';

/** Launches the sample practice and opens the camera for the withers of a horse's January visit. */
export async function openCamera(page, { query = '', horseName = 'Bramble' } = {}) {
  await openApp(page, `?data=sample&${query}`);
  await openVisit(page, horseName, '8 Jan 2027');
  await pressButton(page, 'Add photo: Withers');
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Choose from library')).toBeVisible();
}

/** Resolves to the state of the camera stand-in, without its listeners. */
export function getCameraState(page) {
  return page.evaluate(() => ({ ...window.previewServices.camera.state, listeners: null }));
}

export async function setCameraState(page, change) {
  await page.evaluate(fields => {
    Object.assign(window.previewServices.camera.state, fields);
  }, change);
}
