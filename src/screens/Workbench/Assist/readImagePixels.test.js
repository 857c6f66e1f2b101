import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readImagePixels } from './readImagePixels';

const SIDE_PX = 64;

/** Returns a white Skia image in which the column `lineX` is black. */
function createLineImage(lineX) {
  const bytes = Uint8Array.from({ length: 4 * SIDE_PX * SIDE_PX }, (_, index) =>
    (index >> 2) % SIDE_PX === lineX && index % 4 < 3 ? 0 : 255,
  );
  const info = {
    width: SIDE_PX,
    height: SIDE_PX,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(bytes), 4 * SIDE_PX);
}

const getFirstRow = (data, width) => Array.from({ length: width }, (_, x) => data[4 * x]);

test('reads a rectangle in photo px from a half-size copy', () => {
  const photoSize = { width: 2 * SIDE_PX, height: 2 * SIDE_PX };
  const rectangle = { left: 40, top: 0, right: 48, bottom: 8 };

  const data = readImagePixels(createLineImage(22), photoSize, rectangle, { width: 4, height: 4 });

  expect(getFirstRow(data, 4)).toEqual([255, 255, 0, 255]);
});

test.each([20, 21, 22, 23])('keeps a 1 px line at x = %d when reducing by 4', lineX => {
  const photoSize = { width: SIDE_PX, height: SIDE_PX };
  const rectangle = { left: 0, top: 0, right: SIDE_PX, bottom: SIDE_PX };

  const data = readImagePixels(createLineImage(lineX), photoSize, rectangle, {
    width: 16,
    height: 16,
  });

  expect(Math.min(...getFirstRow(data, 16))).toBeLessThan(210);
});
