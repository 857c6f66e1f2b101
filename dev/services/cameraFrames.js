import sheetImages from '../sampleData/sheetImages.json';
import { decodeBase64 } from './base64';

const SHEET_PHOTO_ID = 'bramble-2027-01-08-photo-1';

/** Resolves to the data URL of a JPEG of a sample sheet, which lies sideways in a portrait frame. */
export async function renderCameraFrame(isPortrait) {
  const bitmap = await createImageBitmap(new Blob([decodeBase64(sheetImages[SHEET_PHOTO_ID])]));
  const { width, height } = bitmap;
  const canvas = document.createElement('canvas');
  canvas.width = isPortrait ? height : width;
  canvas.height = isPortrait ? width : height;
  const context = canvas.getContext('2d');
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(isPortrait ? Math.PI / 2 : 0);
  context.drawImage(bitmap, -width / 2, -height / 2);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', 0.9);
}
