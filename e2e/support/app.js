import { expect } from '@playwright/test';

export const COMPACT_VIEWPORT = { width: 390, height: 844 };
export const EXPANDED_VIEWPORT = { width: 840, height: 700 };

/** The first load compiles the app and its libraries. */
const LAUNCH_TIMEOUT_MS = 180000;

/** Launches the app, or relaunches it as after a kill, and waits for the Horses list. */
export async function openApp(page, query = '') {
  await page.goto(`/app.html${query}`, { timeout: LAUNCH_TIMEOUT_MS, waitUntil: 'commit' });
  await expect(getHeading(page, 'Horses')).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Finds by role and name. A string `name` must match exactly. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function getHeading(page, name) {
  return getControl(page, 'heading', name);
}

export function getButton(page, name) {
  return getControl(page, 'button', name);
}

export function getField(page, name) {
  return getControl(page, 'textbox', name);
}

/** Finds text on the top screen only: screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

/** From the Horses list, opens the horse whose row starts with `horseName`. */
export async function openHorse(page, horseName) {
  await pressButton(page, new RegExp(`^${horseName}`));
  await expect(getButton(page, 'Edit horse')).toBeVisible();
}

/** From the Horses list, adds a horse. It ends on that horse's screen. */
export async function addHorse(page, horseName) {
  await pressButton(page, 'Add horse');
  await getField(page, 'Name').fill(horseName);
  await pressButton(page, 'Save horse');
  await expect(getButton(page, 'Edit horse')).toBeVisible();
}
