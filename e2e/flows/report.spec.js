import { getButton, getControl, getHeading, getVisibleText, pressButton } from '../support/app';
import { readPdf } from '../support/readPdf';
import {
  deleteSamplePhotoFile,
  downloadReport,
  openReportBuilder,
  previewReport,
  waitForPreview,
} from '../support/report';
import { expect, test } from '../support/test';

const readSharedPdf = async page => readPdf(await (await downloadReport(page, 'Share')).path());

test('acceptance 8: a Letter report has photos, notes, adjustments and the disclaimer', async ({
  page,
}) => {
  await openReportBuilder(page);
  await getControl(page, 'checkbox', /^12 Jul 2026/).click();
  await getControl(page, 'tab', 'US Letter').click();
  await previewReport(page);

  const pages = await readSharedPdf(page);
  await expect(page.getByRole('img', { name: /^PDF page/ })).toHaveCount(pages.length);
  pages.forEach(({ width, height, text }, index) => {
    expect([width, height]).toEqual([612, 792]);
    expect(text).toContain("the fitter's observation, not a diagnosis or fit assessment");
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  const text = pages.map(pdfPage => pdfPage.text).join(' ');
  expect(text).toContain('Ridden in walk, trot and canter');
  expect(text).toContain('Competing regularly');
  expect(text).toMatch(/Adjustment history.*Flocking.*Gullet/);
  expect(pages.reduce((total, { imageCount }) => total + imageCount, 0)).toBe(4);
});

test('previewing again applies the changed options', async ({ page }) => {
  await openReportBuilder(page);
  await previewReport(page);
  await pressButton(page, 'Back');
  await getControl(page, 'switch', /^Photos/).click();
  await previewReport(page);
  expect((await readSharedPdf(page)).filter(({ imageCount }) => imageCount > 0)).toEqual([]);
});

test('a saved report is regenerated from the horse and printed', async ({ page }) => {
  await openReportBuilder(page);
  await pressButton(page, 'Preview report');
  await expect(getHeading(page, 'Report')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Report of/);
  await waitForPreview(page);
  const download = await downloadReport(page, 'Print');
  expect(download.suggestedFilename()).toMatch(/^Bramble saddle fitting report [\d-]{10}\.pdf$/);
});

test('Cancel returns to the builder with its choices', async ({ page }) => {
  await openReportBuilder(page, '&pdf=pending');
  await getControl(page, 'switch', /^Notes/).click();
  await pressButton(page, 'Preview report');
  await pressButton(page, 'Cancel');
  await expect(getControl(page, 'switch', /^Notes/)).not.toBeChecked();
});

test('a missing photo is pointed out and the report can still be shared', async ({ page }) => {
  await openReportBuilder(page);
  await deleteSamplePhotoFile(page);
  await previewReport(page);
  await expect(getVisibleText(page, '1 photo is missing')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeEnabled();
});

test('zooming in enlarges the pages', async ({ page }) => {
  await openReportBuilder(page);
  await previewReport(page);
  const getPageWidth = async () =>
    (await getControl(page, 'img', 'PDF page 1').boundingBox()).width;
  const fittedWidth = await getPageWidth();
  await pressButton(page, 'Zoom in');
  await expect.poll(getPageWidth).toBeCloseTo(fittedWidth * 1.5, 0);
});
