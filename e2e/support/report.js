import { getButton, openApp, openHorse, pressButton } from './app';
import { expect } from './test';

export async function openReportBuilder(page, query = '') {
  await openApp(page, `?data=sample${query}`);
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Report');
}

/** Waits until the preview has drawn its first page. */
export async function waitForPreview(page) {
  const firstPage = page.getByRole('img', { name: 'PDF page 1', exact: true });
  await expect(firstPage).toHaveAttribute('aria-busy', 'false', { timeout: 90000 });
}

export async function previewReport(page) {
  await pressButton(page, 'Preview report');
  await waitForPreview(page);
}

/** Presses Share or Print, whose stand-ins download the PDF, and resolves to the download. */
export async function downloadReport(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return download;
}

/** Deletes one photo file of the sample horse's latest visit, leaving its record. */
export function deleteSamplePhotoFile(page) {
  return page.evaluate(async () => {
    const { database, fileSystem } = window.previewServices;
    const { rows } = await database.execute('SELECT filePath FROM photos WHERE id = ?', [
      'bramble-2027-01-08-photo-1',
    ]);
    await fileSystem.deletePath(`${fileSystem.documentDirectory}/${rows[0].filePath}`);
  });
}
