import { expect } from '@playwright/test';
import { findControlFaults } from './accessibility';
import { COMPACT_VIEWPORT, EXPANDED_VIEWPORT } from './app';

const VARIANTS = {
  compact: { viewport: COMPACT_VIEWPORT },
  'compact-dark': { viewport: COMPACT_VIEWPORT, colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  'large-text': { viewport: COMPACT_VIEWPORT, textScale: 2 },
  expanded: { viewport: EXPANDED_VIEWPORT },
  'expanded-dark': { viewport: EXPANDED_VIEWPORT, colorScheme: 'dark' },
  landscape: { viewport: { width: 844, height: 390 } },
};

/** Time for layout, list measurement and canvases to follow a change of size. */
const REDRAW_DELAY_MS = 400;

async function applyVariant(page, { viewport, colorScheme = 'light', textScale = 1 }) {
  // react-native-web misses a change of colour scheme that arrives in the same frame as a resize.
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
  await page.evaluate(percent => {
    document.documentElement.style.textSizeAdjust = `${percent}%`;
  }, textScale * 100);
  await page.waitForTimeout(REDRAW_DELAY_MS);
}

/**
 * Writes the current state to `screenshots/<name>.<variant>.png` for each variant, or for those in
 * the comma-separated `SCREENSHOT_VARIANTS`, and checks its controls.
 */
export async function captureState(page, name) {
  const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
    expect.soft(await findControlFaults(page), `${name}.${variantName}`).toEqual([]);
  }
  await applyVariant(page, VARIANTS.compact);
}
