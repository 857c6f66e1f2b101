import { createLayer, createUsdz } from '../../test/createUsdz';
import { getButton, getField, getHeading, getVisibleText, pressButton } from '../support/app';
import {
  getModelView,
  importModels,
  openImportedModel,
  openSavedModels,
  openViewfinder,
  SADDLE_BYTES,
  startCapturing,
} from '../support/savedModels';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';

const LONG_NAME = 'Made-to-measure monoflap dressage saddle with a 17.5 in seat and serge panels';

async function waitUntilToastHidden(page) {
  await expect(getVisibleText(page, /^(Model|\d models) imported$/)).toBeHidden();
}

test('saved models on an iPhone', async ({ page }) => {
  await openSavedModels(page);
  await captureState(page, 'saved-models-empty');

  await importModels(page, {
    'Albion K2.usdz': SADDLE_BYTES,
    [`${LONG_NAME}.usdz`]: SADDLE_BYTES,
    'Jump saddle.usdz': SADDLE_BYTES.subarray(0, 5000),
  });
  await expect(getButton(page, /^Albion K2/)).toBeVisible();
  await waitUntilToastHidden(page);
  await captureState(page, 'saved-models-list');

  await pressButton(page, /^Made-to-measure/);
  await expect(getModelView(page, LONG_NAME)).toBeVisible();
  await captureState(page, 'saved-model');

  await pressButton(page, 'Rename');
  await getField(page, 'Name').fill('');
  await pressButton(page, 'Save name');
  await captureState(page, 'saved-model-rename');
});

test('saved models on Android', async ({ page }) => {
  await openSavedModels(page, '?usdz=none');
  await openImportedModel(page);
  await expect(getModelView(page)).toBeVisible();
  await waitUntilToastHidden(page);
  await captureState(page, 'saved-model-android');

  await pressButton(page, 'Back');
  await captureState(page, 'saved-models-android');

  await importModels(page, { 'Empty.usdz': createUsdz({ 'empty.usda': createLayer('') }) });
  await pressButton(page, /^Empty/);
  await expect(getHeading(page, 'No preview for this model')).toBeVisible();
  await waitUntilToastHidden(page);
  await captureState(page, 'saved-model-no-preview');
});

test('guided capture', async ({ page }) => {
  await openSavedModels(page, '?capture=stalled');
  await pressButton(page, 'Capture a saddle');
  await expect(getButton(page, 'Open the camera')).toBeVisible();
  await captureState(page, 'capture-intro');

  await pressButton(page, 'Open the camera');
  await startCapturing(page);
  await expect(getHeading(page, 'Circle complete')).toBeVisible();
  await captureState(page, 'capture-circle-complete');

  await pressButton(page, 'Build the model');
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await captureState(page, 'capture-building');
});

test('guided capture without an object', async ({ page }) => {
  await openSavedModels(page, '?capture=noObject');
  await openViewfinder(page);
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, /No saddle found/)).toBeVisible();
  await captureState(page, 'capture-no-object');
});

test('guided capture without camera access', async ({ page }) => {
  await openSavedModels(page, '?capture=captureCameraDenied');
  await openViewfinder(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureState(page, 'capture-denied');
});
