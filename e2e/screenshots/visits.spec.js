import {
  getButton,
  getControl,
  getField,
  getVisibleText,
  openApp,
  openHorse,
  pressButton,
} from '../support/app';
import { captureState } from '../support/screenshots';
import { expect, test } from '../support/test';
import { addVisit, choosePhoto, openVisit, waitForDraft } from '../support/visits';

test.beforeEach(({ page }) => openApp(page, '?data=sample'));

async function captureAt(page, locator, name) {
  await locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
  await captureState(page, name);
}

test('visit form', async ({ page }) => {
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Follow-up');
  await expect(getControl(page, 'region', 'Previous visit')).toContainText('Flexicurve');
  await captureState(page, 'visit-form-follow-up');

  await pressButton(page, 'Add adjustment');
  await getField(page, 'Value').nth(2).fill('1,250');
  await pressButton(page, 'Save visit');
  await captureAt(page, getControl(page, 'group', 'Measurement 3'), 'visit-form-rows');

  await waitForDraft(page, '1,250');
  await openApp(page);
  await pressButton(page, /^Continue/);
  await expect(getButton(page, 'Start again')).toBeVisible();
  await captureState(page, 'visit-form-restored');
});

test('new visit', async ({ page }) => {
  await openHorse(page, 'Éclair');
  await pressButton(page, 'New visit');
  await expect(getButton(page, 'Save visit')).toBeVisible();
  await captureState(page, 'visit-form-new');
  await pressButton(page, 'Back');

  await addVisit(page);
  await choosePhoto(page, 'Choose photo: Withers', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'visit-empty-import-failed');
});

test('visit', async ({ page }) => {
  await openVisit(page, 'Bramble', '8 Jan 2027');
  await expect(getButton(page, /^Compare with/)).toBeVisible();
  await captureState(page, 'visit');
  await captureAt(page, getButton(page, 'Delete visit'), 'visit-end');

  await pressButton(page, 'Tracing options: Withers');
  await captureState(page, 'visit-tracing-options');
  await pressButton(page, 'Close');

  await pressButton(page, 'Move to another horse');
  await expect(getButton(page, /^Fergus/)).toBeVisible();
  await captureState(page, 'visit-move');
  await pressButton(page, /^Fergus/);
  await captureState(page, 'visit-move-confirmation');
});

test('untraced photo', async ({ page }) => {
  await openVisit(page, 'Captain Jack', '8 Jan 2027');
  await captureAt(page, getControl(page, 'group', 'Withers'), 'visit-untraced');
  await pressButton(page, 'Photo: Mid back');
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await captureState(page, 'photo-viewer');
});

test('missing photo', async ({ page }) => {
  await page.evaluate(() =>
    window.previewServices.fileSystem.deletePath('/documents/media/photos'),
  );
  await openVisit(page, 'Bramble', '18 Sep 2025');
  await expect(getButton(page, 'Photo missing: Withers')).toBeVisible();
  await captureState(page, 'visit-missing-photo');
  await pressButton(page, 'Photo missing: Withers');
  await expect(getVisibleText(page, 'Photo unavailable')).toBeVisible();
  await captureState(page, 'photo-viewer-missing');
});

test('long names', async ({ page }) => {
  await openVisit(page, 'Kingsmead', '5 Oct 2026');
  await captureState(page, 'visit-long-names');
});
