import { getButton, getHeading, getVisibleText, pressButton } from '../support/app';
import { deleteSamplePhotoFile, openReportBuilder, previewReport } from '../support/report';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';

test('report builder', async ({ page }) => {
  await openReportBuilder(page);
  await expect(getButton(page, 'Preview report')).toBeVisible();
  await captureState(page, 'report-builder');
  for (const section of ['Visits', 'Comparisons']) {
    const selectAllButton = getButton(page, `Select all: ${section}`);
    if (await selectAllButton.isVisible()) {
      await selectAllButton.click();
    }
    await pressButton(page, `Select none: ${section}`);
  }
  await getHeading(page, 'Letterhead').scrollIntoViewIfNeeded();
  await captureState(page, 'report-builder-empty-selection');
});

test('report preview', async ({ page }) => {
  await openReportBuilder(page);
  await previewReport(page);
  await captureState(page, 'report-preview');
  await pressButton(page, 'Back');
  await deleteSamplePhotoFile(page);
  await previewReport(page);
  await captureState(page, 'report-preview-missing-photo');
  await pressButton(page, 'Delete report');
  await captureState(page, 'report-delete');
});

for (const [name, query, text] of [
  ['report-progress', '&pdf=pending', 'Laying out the pages'],
  ['report-failed', '&pdf=error', 'The report could not be made'],
]) {
  test(name, async ({ page }) => {
    await openReportBuilder(page, query);
    await pressButton(page, 'Preview report');
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureState(page, name);
  });
}
