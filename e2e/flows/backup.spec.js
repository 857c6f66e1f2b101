import {
  EXPANDED_VIEWPORT,
  getButton,
  getControl,
  getHeading,
  getVisibleText,
  openApp,
  pressButton,
} from '../support/app';
import {
  holdFileCalls,
  listFiles,
  openBackup,
  overridePhotoSizes,
  pickBackupFiles,
  saveExportedFile,
} from '../support/backup';
import { expect, test } from '../support/test';

const ONE_HORSE_BACKUP_PATH = 'test/fixtures/version1/backup.json';

async function restoreFile(page, file) {
  await pickBackupFiles(page, file);
  await pressButton(page, 'Restore');
  await expect(getHeading(page, 'Restore complete')).toBeVisible();
}

async function exportBackup(page) {
  await pressButton(page, 'Export backup');
  const file = await saveExportedFile(page);
  await pressButton(page, 'Done');
  return file;
}

test('acceptance 10: restoring an export adds a copy and leaves the original unchanged, and its photos open', async ({
  page,
}) => {
  await openApp(page);
  await openBackup(page);
  await restoreFile(page, ONE_HORSE_BACKUP_PATH);
  await pressButton(page, 'Done');
  const originalFile = await exportBackup(page);

  await restoreFile(page, originalFile);

  await expect(page.getByLabel('Horses: 1')).toBeVisible();
  await pressButton(page, 'Done');
  const { exportedAt, ...original } = JSON.parse(originalFile.buffer);
  const current = JSON.parse((await exportBackup(page)).buffer);
  for (const [key, records] of Object.entries(original).filter(([, value]) => value.length)) {
    expect(current[key]).toEqual(expect.arrayContaining(records));
  }
  await openApp(page);
  await expect(getButton(page, /^Bramble/)).toHaveCount(2);
  for (const rowIndex of [0, 1]) {
    await openApp(page);
    await getButton(page, /^Bramble/)
      .nth(rowIndex)
      .click();
    await pressButton(page, /^Visit on 10 Jan 2026/);
    await pressButton(page, 'Photo: Withers');
    await expect(getVisibleText(page, '120 × 90 px')).toBeVisible();
  }
});

test('acceptance 11: records over 500 MB block the export with the size message', async ({
  page,
}) => {
  await openApp(page, '?data=sample');
  await overridePhotoSizes(page, 40_000_000);
  await openBackup(page);

  await pressButton(page, 'Export backup');

  await expect(getControl(page, 'dialog', 'Too large for one file')).toContainText(
    /would be [\d.]+ MB, and one file can hold 500 MB. Export fewer horses/,
  );
  expect((await listFiles(page, '/cache')).filter(path => path.endsWith('.json'))).toEqual([]);
});

test('acceptance 12: cancelling a running export leaves no file', async ({ page }) => {
  await openApp(page, '?data=sample');
  await openBackup(page);
  const heldWrites = await holdFileCalls(page, 'appendText', 1);
  await pressButton(page, 'Export backup');
  await expect(getHeading(page, 'Writing backup')).toBeVisible();
  expect(await listFiles(page, '/cache/shared')).toHaveLength(1);

  await pressButton(page, 'Cancel');
  await heldWrites.release();

  await expect(getHeading(page, 'Export cancelled')).toBeVisible();
  expect(await listFiles(page, '/cache/shared')).toEqual([]);
});

test('an export continues through a fold change, and Home then shows its date', async ({
  page,
}) => {
  await openApp(page, '?data=sample');
  await openBackup(page);
  const heldWrites = await holdFileCalls(page, 'appendText', 1);
  await pressButton(page, 'Export backup');

  await page.setViewportSize(EXPANDED_VIEWPORT);
  await heldWrites.release();
  await saveExportedFile(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Backup.*Today/)).toBeVisible();
});

test('a restore that is killed leaves no record or file after the next launch', async ({
  page,
}) => {
  await openApp(page);
  await openBackup(page);
  await pickBackupFiles(page, ONE_HORSE_BACKUP_PATH);
  await holdFileCalls(page, 'computeSha256', 1);
  await pressButton(page, 'Restore');
  await expect.poll(() => listFiles(page, '/documents')).toHaveLength(2);

  await openApp(page);

  await expect(getVisibleText(page, 'No horses yet')).toBeVisible();
  expect(await listFiles(page, '/documents')).toEqual([]);
});
