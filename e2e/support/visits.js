import { expect } from '@playwright/test';
import { getButton, openHorse, pressButton } from './app';

/** Sets the date field whose label is `label`. `date` is `YYYY-MM-DD`. */
export async function chooseDate(page, date, label = 'Date') {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByLabel('Choose a date').fill(date);
  await pressButton(page, 'OK');
}

/** On the visit form, saves and waits for the Visit screen. */
export async function saveVisit(page) {
  await pressButton(page, 'Save visit');
  await expect(getButton(page, 'Edit visit')).toBeVisible();
}

/** From a horse's screen, adds a visit with one Withers row. It ends on the Visit screen. */
export async function addVisit(page, { date } = {}) {
  await pressButton(page, 'New visit');
  if (date) {
    await chooseDate(page, date);
  }
  await saveVisit(page);
}

/** From the Horses list, opens a visit. `dateText` is as in "8 Jan 2027". */
export async function openVisit(page, horseName, dateText) {
  await openHorse(page, horseName);
  await pressButton(page, new RegExp(`^Visit on ${dateText}`));
  await expect(getButton(page, 'Edit visit')).toBeVisible();
}

/** Presses `buttonName` and answers the photo library with `file`, a path or a file payload. */
export async function choosePhoto(page, buttonName, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(file);
}

/** On the Visit screen, imports `file` into the row `location`, which has no photo yet. */
export async function importPhoto(page, file, location = 'Withers') {
  await choosePhoto(page, `Choose photo: ${location}`, file);
  await expect(getButton(page, `Trace: ${location}`)).toBeVisible();
}

/** Waits until a draft that contains `text` has been committed. */
export async function waitForDraft(page, text) {
  const readDrafts = () =>
    page.evaluate(async () => {
      const { rows } = await window.previewServices.database.execute('SELECT content FROM drafts');
      return rows.map(row => row.content).join();
    });
  await expect.poll(readDrafts).toContain(text);
}
