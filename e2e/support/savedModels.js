import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { getButton, getControl, getHeading, openApp, pressButton } from './app';

export const SADDLE_BYTES = fs.readFileSync(
  path.resolve(__dirname, '../../src/assets/models/saddle.usdz'),
);

export async function openSavedModels(page, query) {
  await openApp(page, query);
  await pressButton(page, /^Models/);
  await pressButton(page, 'Saved models');
  await expect(getButton(page, 'Import USDZ')).toBeVisible();
}

/** From Saved models, imports one file for each entry of `bytesByName`. */
export async function importModels(page, bytesByName) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import USDZ');
  const files = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  }));
  await (await fileChooser).setFiles(files);
}

/** From Saved models, imports `bytes` as the model "Albion K2" and opens it. */
export async function openImportedModel(page, bytes = SADDLE_BYTES) {
  await importModels(page, { 'Albion K2.usdz': bytes });
  await pressButton(page, /^Albion K2/);
  await expect(getButton(page, 'Export USDZ')).toBeVisible();
}

export const getModelView = (page, modelName = 'Albion K2') =>
  getControl(page, 'img', new RegExp(`^3D view of ${modelName}`));

/** From Saved models, opens the capture's viewfinder. */
export async function openViewfinder(page) {
  await pressButton(page, 'Capture a saddle');
  await pressButton(page, 'Open the camera');
}

/** From the viewfinder, starts taking photos. */
export async function startCapturing(page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start capture');
}

/** From Saved models, captures one circle of photos and starts the reconstruction. */
export async function captureSaddle(page) {
  await openViewfinder(page);
  await startCapturing(page);
  await expect(getHeading(page, 'Circle complete')).toBeVisible();
  await pressButton(page, 'Build the model');
}
