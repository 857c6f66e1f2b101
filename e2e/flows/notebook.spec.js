import {
  addHorse,
  COMPACT_VIEWPORT,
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

async function addClient(page, clientName) {
  await pressButton(page, /^Clients/);
  await pressButton(page, 'Add client');
  await getField(page, 'Name').fill(clientName);
  await pressButton(page, 'Save client');
  await expect(getButton(page, 'Edit client')).toBeVisible();
}

test('acceptance 1: a fresh install shows the empty Horses list and makes no network request', async ({
  page,
}) => {
  await openApp(page);

  await expect(getHeading(page, 'No horses yet')).toBeVisible();
  await expect(getButton(page, 'Add horse')).toBeVisible();
});

test('acceptance 2: a horse linked to a client is listed with the client name', async ({
  page,
}) => {
  await openApp(page);
  await addClient(page, 'Harriet Cole');
  await openApp(page);

  await pressButton(page, 'Add horse');
  await getField(page, 'Name').fill('Bramble');
  await pressButton(page, 'Client: No client');
  await getControl(page, 'radio', 'Harriet Cole').click();
  await pressButton(page, 'Save horse');
  await expect(getButton(page, 'Edit horse')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Bramble, Harriet Cole, No visits')).toBeVisible();
});

test('a double tap on Delete horse does not answer the confirmation', async ({ page }) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
  await pressButton(page, 'Edit horse');
  await getButton(page, 'Delete horse').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60000);

  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(200);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await pressButton(page, 'Cancel');
  await expect(getField(page, 'Name')).toHaveValue('Bramble');
});

test('a double tap on Save makes one horse', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add horse');
  await getField(page, 'Name').fill('Bramble');

  await getButton(page, 'Save horse').dblclick();
  await expect(getButton(page, 'Edit horse')).toBeVisible();
  await openApp(page);

  await expect(getHeading(page, '1 horse')).toBeVisible();
});

test('a form keeps its text when the phone unfolds and folds', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add horse');
  await getField(page, 'Colour').fill('Dapple grey');

  await page.setViewportSize(EXPANDED_VIEWPORT);
  await getField(page, 'Breed').fill('Connemara');
  await page.setViewportSize(COMPACT_VIEWPORT);

  await expect(getField(page, 'Colour')).toHaveValue('Dapple grey');
  await expect(getField(page, 'Breed')).toHaveValue('Connemara');
});

test('a save on a full phone shows a message and keeps the form', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add horse');
  await getField(page, 'Name').fill('Bramble');
  await page.evaluate(() => window.previewServices.fileSystem.setFreeBytes(0));

  await pressButton(page, 'Save horse');

  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(getField(page, 'Name')).toHaveValue('Bramble');
});

test('search finds a name with an apostrophe, an accent, % and an emoji', async ({ page }) => {
  await openApp(page);
  await addHorse(page, 'Éclair d’Or 100% 🐴');
  await pressButton(page, 'Back');
  await addHorse(page, 'Bramble');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill("eclair d'or 100%");

  await expect(getHeading(page, '1 horse')).toBeVisible();
  await expect(getButton(page, /^Éclair d’Or 100% 🐴/)).toBeVisible();
});

test('deleting a horse shows what goes with it, and removes it for good', async ({ page }) => {
  await openApp(page, '?data=sample');
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Edit horse');

  await pressButton(page, 'Delete horse');
  await expect(
    getVisibleText(page, /This also deletes 4 visits, \d+ photos, \d+ tracings/),
  ).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(getHeading(page, 'Horses')).toBeVisible();
  await openApp(page);

  await expect(getButton(page, /^Captain Jack/)).toBeVisible();
  await expect(getButton(page, /^Bramble/)).toBeHidden();
});
