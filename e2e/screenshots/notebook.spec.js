import {
  addHorse,
  getButton,
  getControl,
  getField,
  getHeading,
  openApp,
  openHorse,
  pressButton,
} from '../support/app';
import { captureState } from '../support/screenshots';
import { test } from '../support/test';

test('an empty notebook', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'horses-empty');
  await pressButton(page, /^Clients/);
  await getHeading(page, 'No clients yet').waitFor();
  await captureState(page, 'clients-empty');
  await pressButton(page, 'Back');
  await addHorse(page, 'Bramble');
  await captureState(page, 'horse-without-visits');
  await pressButton(page, 'Adjustment history');
  await getHeading(page, 'No adjustments yet').waitFor();
  await captureState(page, 'adjustments-empty');
});

test('the horse form', async ({ page }) => {
  await openApp(page, '?data=sample');
  await pressButton(page, 'Add horse');
  await getField(page, 'Age').fill('70');
  await pressButton(page, 'Save horse');
  await captureState(page, 'horse-form-invalid');
  await pressButton(page, 'Client: No client');
  await captureState(page, 'client-picker');
  await page.getByRole('searchbox').fill('Har');
  await captureState(page, 'client-picker-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureState(page, 'discard-confirmation');
});

test('horses', async ({ page }) => {
  await openApp(page, '?data=sample');
  await captureState(page, 'horses');
  await page.getByRole('searchbox').fill('zzz');
  await captureState(page, 'horses-no-match');
  await pressButton(page, 'Clear search');
  await openHorse(page, 'Bramble');
  await captureState(page, 'horse');
  await getButton(page, 'Adjustment history').scrollIntoViewIfNeeded();
  await captureState(page, 'horse-scrolled');
  await pressButton(page, 'Adjustment history');
  await getHeading(page, 'Adjustment history').waitFor();
  await captureState(page, 'adjustments');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit horse');
  await pressButton(page, 'Delete horse');
  await captureState(page, 'horse-delete');
});

test('comparisons', async ({ page }) => {
  await openApp(page, '?data=sample');
  await openHorse(page, 'Bramble');
  await pressButton(page, 'Compare');
  await getButton(page, 'Save comparison').waitFor();
  await captureState(page, 'compare');
  await pressButton(page, 'Choose tracings');
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureState(page, 'compare-picker');
  await pressButton(page, 'Done');
  await captureState(page, 'compare-three');
  await getControl(page, 'tab', 'Side by side').click();
  await captureState(page, 'compare-side-by-side');
  await pressButton(page, 'Back');
  await pressButton(page, /^Last rib /);
  await getButton(page, 'Save comparison').waitFor();
  await captureState(page, 'compare-visual-only');
  await openApp(page);
  await openHorse(page, 'Dulcie');
  await pressButton(page, 'Compare');
  await getHeading(page, 'Nothing to compare yet').waitFor();
  await captureState(page, 'compare-empty');
});

test('clients and settings', async ({ page }) => {
  await openApp(page, '?data=sample');
  await pressButton(page, /^Clients/);
  await getButton(page, /Harriet Cole/).waitFor();
  await captureState(page, 'clients');
  await pressButton(page, /Harriet Cole/);
  await getButton(page, 'Edit client').waitFor();
  await captureState(page, 'client');
  await pressButton(page, 'Edit client');
  await pressButton(page, 'Delete client');
  await captureState(page, 'client-delete-blocked');
  await openApp(page);
  await pressButton(page, 'Settings');
  await getHeading(page, 'Storage used').waitFor();
  await captureState(page, 'settings');
  await pressButton(page, /^Rowan Hale/);
  await getButton(page, 'Save letterhead').waitFor();
  await captureState(page, 'letterhead');
  await pressButton(page, 'Back');
  await pressButton(page, 'Limits and your data');
  await getHeading(page, 'Keep a backup').waitFor();
  await captureState(page, 'about');
});

test('a long name', async ({ page }) => {
  await openApp(page, '?data=sample');
  await openHorse(page, 'Kingsmead');
  await captureState(page, 'horse-long-name');
});

test('a database that does not open', async ({ page }) => {
  await page.goto('/app.html?database=unreadable');
  await getButton(page, 'Try again').waitFor();
  await captureState(page, 'startup-failed');
});
