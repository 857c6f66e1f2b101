import { expect } from '@playwright/test';
import { getHeading, pressButton } from './app';

/** From the Horses list, opens the Backup screen. */
export async function openBackup(page) {
  await pressButton(page, /^Backup/);
  await expect(getHeading(page, 'Backup')).toBeVisible();
}

/** Presses Save to Files once it appears, and resolves to the file as `setFiles` takes it. */
export async function saveExportedFile(page) {
  const downloading = page.waitForEvent('download');
  await pressButton(page, 'Save to Files');
  const download = await downloading;
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

export async function pickBackupFiles(page, files, buttonName = /^Restore from a file/) {
  const choosing = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await choosing).setFiles(files);
}

export function createBackupFile(content, name = 'Witherline-backup-2027-01-08.json') {
  return { name, mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(content)) };
}

/** Makes the file system list every photo as `byteSize` bytes, without storing that much. */
export function overridePhotoSizes(page, byteSize) {
  return page.evaluate(listedByteSize => {
    const { fileSystem } = window.previewServices;
    const { listDirectory } = fileSystem;
    fileSystem.listDirectory = async path =>
      (await listDirectory(path)).map(entry => ({ ...entry, byteSize: listedByteSize }));
  }, byteSize);
}

/** Holds each call of file system method `methodName` after the first `passCount`. */
export async function holdFileCalls(page, methodName, passCount) {
  await page.evaluate(
    ([name, count]) => {
      const { fileSystem } = window.previewServices;
      const method = fileSystem[name];
      const release = Promise.withResolvers();
      window.releaseFileCalls = release.resolve;
      let callCount = 0;
      fileSystem[name] = async (...args) => {
        if (++callCount > count) {
          await release.promise;
        }
        return method(...args);
      };
    },
    [methodName, passCount],
  );
  return { release: () => page.evaluate(() => window.releaseFileCalls()) };
}

/** Resolves to the paths of the files below `rootPath`, at any depth. */
export function listFiles(page, rootPath) {
  return page.evaluate(async function listSubtree(directory) {
    const entries = await window.previewServices.fileSystem.listDirectory(directory);
    const paths = await Promise.all(
      entries.map(({ path, isDirectory }) => (isDirectory ? listSubtree(path) : path)),
    );
    return paths.flat().sort();
  }, rootPath);
}
