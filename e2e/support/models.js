import { expect } from '@playwright/test';
import jpeg from 'jpeg-js';
import { getControl, openApp, pressButton } from './app';

export const getViewer = page => page.getByRole('img', { name: /^3D illustration/ });

/**
 * Returns the shares of the viewer's pixels that show the model (`brownShare`) and the highlighted
 * part (`greenShare`).
 */
export async function readViewer(page) {
  const { data } = jpeg.decode(await getViewer(page).screenshot({ type: 'jpeg' }));
  const pixelCount = data.length / 4;
  let brownCount = 0;
  let greenCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    brownCount += data[offset] > data[offset + 2] + 15 ? 1 : 0;
    greenCount += data[offset + 1] > data[offset] + 30 ? 1 : 0;
  }
  return { brownShare: brownCount / pixelCount, greenShare: greenCount / pixelCount };
}

/** Returns `readViewer(page)` once the model is drawn and two readings in a row agree. */
export async function readSettledViewer(page) {
  let reading = null;
  await expect(async () => {
    const previousReading = reading;
    reading = await readViewer(page);
    expect(reading.brownShare).toBeGreaterThan(0);
    expect(reading).toEqual(previousReading);
  }).toPass({ intervals: [100] });
  return reading;
}

export async function selectSubject(page, label) {
  await getControl(page, 'tab', label).click();
  return readSettledViewer(page);
}

export async function openModels(page, query) {
  await openApp(page, query);
  await pressButton(page, /^Models/);
  await readSettledViewer(page);
}

export async function explodeFully(page) {
  const { x, y, width, height } = await getControl(page, 'slider', 'Explode').boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 3 });
  await page.mouse.up();
}

export async function dragViewer(page, deltaX, deltaY) {
  const { x, y, width, height } = await getViewer(page).boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, startY + deltaY, { steps: 5 });
  await page.mouse.up();
}

/** Spreads two fingers from the centre of the viewer. */
export async function pinchViewer(page) {
  const { x, y, width, height } = await getViewer(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });
  await dispatchTouches('touchStart', [-20, 20]);
  for (const spread of [30, 45, 70, 100, 140]) {
    await dispatchTouches('touchMove', [-spread, spread]);
  }
  await dispatchTouches('touchEnd', []);
}
