import fs from 'node:fs/promises';
import { createLayer, createUsdz } from '../../test/createUsdz';
import {
  getButton,
  getControl,
  getField,
  getHeading,
  getVisibleText,
  pressButton,
} from '../support/app';
import {
  getModelView,
  importModels,
  openImportedModel,
  openSavedModels,
  SADDLE_BYTES,
} from '../support/savedModels';
import { expect, test } from '../support/test';

async function exportModel(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export USDZ');
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await fs.readFile(await download.path()) };
}

test('a renamed model exports with its imported bytes under the new name', async ({ page }) => {
  await openSavedModels(page);
  await openImportedModel(page);
  await pressButton(page, 'Rename');
  await getField(page, 'Name').fill('Dressage 17/18');
  await pressButton(page, 'Save name');
  await expect(getHeading(page, 'Dressage 17/18')).toBeVisible();

  const { name, bytes } = await exportModel(page);

  expect(name).toBe('Dressage 17 18.usdz');
  expect(bytes.equals(SADDLE_BYTES)).toBe(true);
});

test('each refused file gets its own cause, and the valid file is imported', async ({ page }) => {
  await openSavedModels(page);
  await importModels(page, {
    'photo.usdz': Buffer.from('This is not a package, whatever its name says.'),
    'half.usdz': SADDLE_BYTES.subarray(0, 5000),
    'Albion K2.usdz': SADDLE_BYTES,
  });

  await expect(page.getByRole('alert')).toHaveText([
    /“photo.usdz” was not imported.*not a USDZ file/,
    /“half.usdz” was not imported.*damaged or incomplete/,
  ]);
  await expect(getButton(page, /^Albion K2/)).toBeVisible();
});

test('deleting a model removes its row and its file', async ({ page }) => {
  await openSavedModels(page);
  await openImportedModel(page);
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getHeading(page, 'No saved models')).toBeVisible();
  const listFiles = () =>
    window.previewServices.fileSystem.listDirectory('/documents/media/models');
  expect(await page.evaluate(listFiles)).toEqual([]);
});

test('without the iOS module a model is drawn, and notes replace AR and capture', async ({
  page,
}) => {
  await openSavedModels(page, '?usdz=none');
  await expect(getVisibleText(page, /Capturing a saddle needs an iPhone/)).toBeVisible();
  await expect(getButton(page, 'Capture a saddle')).toBeHidden();

  await openImportedModel(page);

  await expect(getModelView(page)).toBeVisible();
  await expect(getVisibleText(page, 'Viewing in AR needs an iPhone or iPad.')).toBeVisible();
  await expect(getButton(page, 'View in AR')).toBeHidden();
});

test('without AR hardware the native viewer works, and a note replaces AR', async ({ page }) => {
  await openSavedModels(page, '?usdz=viewer');
  await openImportedModel(page);

  await expect(getModelView(page)).toBeVisible();
  await expect(getVisibleText(page, 'This device does not support AR.')).toBeVisible();
  await expect(getButton(page, 'View in AR')).toBeHidden();
});

test('without LiDAR a model opens in AR, with a note about occlusion', async ({ page }) => {
  await openSavedModels(page, '?usdz=ar');
  await openImportedModel(page);
  await expect(getVisibleText(page, /no LiDAR scanner/)).toBeVisible();

  await pressButton(page, 'View in AR');

  await expect(getControl(page, 'dialog', 'AR Quick Look')).toContainText('Albion K2');
});

test('a model that cannot be previewed says so and still exports', async ({ page }) => {
  const emptyPackage = Buffer.from(createUsdz({ 'empty.usda': createLayer('') }));
  await openSavedModels(page, '?usdz=none');
  await openImportedModel(page, emptyPackage);

  await expect(getHeading(page, 'No preview for this model')).toBeVisible();
  expect((await exportModel(page)).bytes).toEqual(emptyPackage);
});
