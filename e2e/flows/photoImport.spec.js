import {
  createMarkedJpeg,
  findBlackQuadrants,
  UPRIGHT_QUADRANTS,
} from '../../test/createMarkedJpeg';
import { addHorse, getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/test';
import { addVisit, choosePhoto, importPhoto } from '../support/visits';

const toFile = buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

const listFiles = (page, directoryPath) =>
  page.evaluate(async path => {
    const entries = await window.previewServices.fileSystem.listDirectory(path);
    return entries.filter(entry => !entry.isDirectory);
  }, directoryPath);

/** Resolves to the bytes of the image that `tile` displays. */
async function readTileImage(tile) {
  const bytes = await tile.locator('img').evaluate(async image => {
    const response = await fetch(image.src);
    return [...new Uint8Array(await response.arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addHorse(page, 'Bramble');
  await addVisit(page);
});

test('a photo is upright in each of the eight EXIF orientations', async ({ page }) => {
  for (const [index, [orientation, quadrant]] of UPRIGHT_QUADRANTS.entries()) {
    await choosePhoto(page, 'Choose photo', toFile(createMarkedJpeg({ orientation })));
    const thumbnailBytes = await readTileImage(getButton(page, 'Photo').nth(index));
    expect(findBlackQuadrants(thumbnailBytes), `orientation ${orientation}`).toEqual([quadrant]);
  }
});

test('a bad file gets a message that names the cause and leaves nothing behind', async ({
  page,
}) => {
  const messagesByFile = [
    [Buffer.from('Not a photo'), 'not a JPEG, PNG or WebP'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'), 'HEIC format'],
    [createMarkedJpeg().subarray(0, 80), 'damaged or incomplete'],
  ];
  for (const [bytes, message] of messagesByFile) {
    await choosePhoto(page, 'Choose photo: Withers', toFile(bytes));
    await expect(page.getByRole('alert')).toContainText(message);
  }

  expect(await listFiles(page, '/documents/media/photos')).toEqual([]);
  expect(await listFiles(page, '/cache')).toEqual([]);
});

test('the viewer zooms a photo', async ({ page }) => {
  await importPhoto(page, toFile(createMarkedJpeg({ width: 640, height: 320, orientation: 6 })));
  await pressButton(page, 'Photo: Withers');
  await expect(getVisibleText(page, '320 × 640 px')).toBeVisible();
  const canvas = page.getByRole('img', { name: /^Photo from Bramble/ });
  const box = await canvas.boundingBox();
  // Beside the fitted portrait photo, and on its white half once it is zoomed.
  const clip = { x: box.x + 4, y: box.y + box.height / 2, width: 8, height: 8 };
  const readMargin = async () => findBlackQuadrants(await page.screenshot({ clip, type: 'jpeg' }));
  expect(await readMargin()).toHaveLength(4);

  await pressButton(page, 'Zoom in');

  await expect.poll(readMargin).toHaveLength(0);
});

test('deleting a photo deletes its file', async ({ page }) => {
  await importPhoto(page, toFile(createMarkedJpeg()));
  await pressButton(page, 'Photo: Withers');
  await pressButton(page, 'Delete photo');
  await pressButton(page, 'Delete');

  await expect(getButton(page, 'Choose photo: Withers')).toBeVisible();
  expect(await listFiles(page, '/documents/media/photos')).toEqual([]);
});
