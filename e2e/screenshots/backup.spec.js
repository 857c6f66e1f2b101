import { readFileSync } from 'node:fs';
import { getButton, getControl, getHeading, openApp, pressButton } from '../support/app';
import {
  createBackupFile,
  holdFileCalls,
  openBackup,
  overridePhotoSizes,
  pickBackupFiles,
  saveExportedFile,
} from '../support/backup';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';

const backup = JSON.parse(readFileSync('test/fixtures/version1/backup.json', 'utf8'));

async function captureHeading(page, heading, name) {
  await expect(getHeading(page, heading)).toBeVisible();
  await captureState(page, `backup-${name}`);
}

function createSetFile(fileNumber) {
  const content = { ...backup, set: { id: 'set', fileNumber, fileCount: 3 } };
  return createBackupFile(content, `Witherline-backup-2026-07-12-${fileNumber}-of-3.json`);
}

test('export', async ({ page }) => {
  await openApp(page, '?data=sample');
  const heldListing = await holdFileCalls(page, 'listDirectory', 0);
  await openBackup(page);
  await captureHeading(page, 'Measuring your records', 'sizing');
  await heldListing.release();
  await expect(getButton(page, 'Export backup')).toBeVisible();
  await captureState(page, 'backup-overview');

  const heldWrites = await holdFileCalls(page, 'appendText', 5);
  await pressButton(page, 'Export backup');
  await captureHeading(page, 'Writing backup', 'export-running');
  await pressButton(page, 'Cancel');
  await heldWrites.release();
  await captureHeading(page, 'Export cancelled', 'export-cancelled');

  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(100_000));
  await pressButton(page, 'Try again');
  await captureHeading(page, 'Export failed', 'export-failed');
  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(1e9));

  const heldChecks = await holdFileCalls(page, 'appendBase64', 0);
  await pressButton(page, 'Try again');
  await captureHeading(page, 'Verifying backup', 'export-verifying');
  await heldChecks.release();
  await captureHeading(page, 'Verified and ready to save', 'export-ready');
  await saveExportedFile(page);
  await captureHeading(page, 'Backup saved', 'export-saved');
});

test('over the size limit', async ({ page }) => {
  await openApp(page, '?data=sample');
  await overridePhotoSizes(page, 58_000_000);
  await openBackup(page);
  await expect(getButton(page, 'Export backup')).toBeVisible();
  await captureState(page, 'backup-over-limit');

  await pressButton(page, 'Export backup');
  await captureHeading(page, 'Too large for one file', 'blocked');
  await pressButton(page, 'Split into files');
  await captureHeading(page, /files cover everything/, 'split');

  await pressButton(page, 'Back');
  await pressButton(page, /^Choose horses/);
  await getControl(page, 'checkbox', /^Captain Jack/).click();
  await captureState(page, 'backup-selection');
  await pressButton(page, 'Select all');
  await captureState(page, 'backup-selection-over-limit');
});

test('restore', async ({ page }) => {
  await openApp(page);
  await openBackup(page);
  await captureHeading(page, 'Nothing to back up yet', 'empty');

  await pickBackupFiles(page, createBackupFile({ ...backup, schemaVersion: 2 }));
  await captureHeading(page, 'This file cannot be restored', 'restore-rejected');

  await pickBackupFiles(page, [createSetFile(2), createSetFile(1)], 'Choose another file');
  await captureHeading(page, 'Ready to restore', 'restore-review');

  const heldChecks = await holdFileCalls(page, 'computeSha256', 4);
  await pressButton(page, 'Restore 2 files');
  await captureHeading(page, 'Restoring', 'restore-running');
  await pressButton(page, 'Cancel');
  await heldChecks.release();
  await captureHeading(page, 'Restore cancelled', 'restore-cancelled');

  await pressButton(page, 'Try again');
  await captureHeading(page, 'Restore complete', 'restore-done');
});
