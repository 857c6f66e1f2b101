import {
  addHorse,
  EXPANDED_VIEWPORT,
  getButton,
  getControl,
  getField,
  getHeading,
  getVisibleText,
  openApp,
  openHorse,
  pressButton,
} from '../support/app';
import { expect, test } from '../support/test';
import { chooseDate, openVisit, saveVisit, waitForDraft } from '../support/visits';

async function startFollowUp(page) {
  await openApp(page, '?data=sample');
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Follow-up');
}

test('acceptance 3: a follow-up shows the previous visit and prefills the saddle', async ({
  page,
}) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
  await pressButton(page, 'New visit');
  await chooseDate(page, '2024-03-05');
  const saddle = { Make: 'Albion', Model: 'K2', Size: '17.5 in', 'Tree width': 'MW' };
  for (const [label, text] of Object.entries({
    ...saddle,
    Value: '306,5',
    Notes: 'Recheck in autumn',
  })) {
    await getField(page, label).fill(text);
  }
  await saveVisit(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Follow-up');

  await expect(getControl(page, 'region', 'Previous visit')).toContainText(
    /5 Mar 2024.*Albion K2.*Withers.*306\.5 mm.*Recheck in autumn/,
  );
  for (const [label, text] of Object.entries({ ...saddle, Value: '', Notes: '' })) {
    await expect(getField(page, label)).toHaveValue(text);
  }
});

test('a visit that a reload interrupts is offered again and saves once', async ({ page }) => {
  await startFollowUp(page);
  await getField(page, 'Tree width').fill('W');
  await pressButton(page, 'Add adjustment');
  await getField(page, 'What was done').fill('Half typed wh');
  await waitForDraft(page, 'Half typed wh');

  await openApp(page);
  await pressButton(page, /^Continue/);

  await expect(getControl(page, 'region', 'Previous visit')).toBeVisible();
  await expect(getField(page, 'Tree width')).toHaveValue('W');
  await expect(getField(page, 'What was done')).toHaveValue('Half typed wh');
  await getButton(page, 'Save visit').dblclick();
  await expect(getButton(page, 'Edit visit')).toBeVisible();

  await openApp(page);
  await expect(getButton(page, /^Bramble/)).toBeVisible();
  await expect(getButton(page, /^Continue/)).toHaveCount(0);
  await openHorse(page, 'Bramble');
  await expect(page.getByLabel('Visits: 5')).toBeVisible();
});

test('a change of width keeps the text and the focus of the form', async ({ page }) => {
  await startFollowUp(page);
  await getField(page, 'Notes').fill('Before unfolding');

  await page.setViewportSize(EXPANDED_VIEWPORT);
  await expect(getField(page, 'Make')).toHaveValue('Albion');
  await page.keyboard.type(' and after');

  await expect(getField(page, 'Notes')).toHaveValue('Before unfolding and after');
});

test('a save on a full disk is reported and keeps the form', async ({ page }) => {
  await startFollowUp(page);
  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(0));
  await getField(page, 'Notes').fill('Must not be lost');
  await expect(getVisibleText(page, 'This visit is not being kept as a draft')).toBeVisible();

  await pressButton(page, 'Save visit');
  await expect(page.getByRole('alert')).toContainText('out of storage');

  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(1e9));
  await saveVisit(page);
  await expect(getVisibleText(page, 'Must not be lost')).toBeVisible();
});

test('an edited date shows on the visit and in the timeline', async ({ page }) => {
  await openApp(page, '?data=sample');
  await openVisit(page, 'Bramble', '8 Jan 2027');
  await pressButton(page, 'Edit visit');
  await chooseDate(page, '2026-12-31');
  await saveVisit(page);

  await expect(getHeading(page, '31 Dec 2026')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Visit on 31 Dec 2026/)).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a visit keeps the date that was chosen', async ({ page }) => {
      await startFollowUp(page);
      await chooseDate(page, '2027-01-01');
      await saveVisit(page);

      await expect(getHeading(page, '1 Jan 2027')).toBeVisible();
    });
  });
}
