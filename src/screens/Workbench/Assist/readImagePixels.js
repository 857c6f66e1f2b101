import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

/**
 * Returns the RGBA bytes of `rectangle` resampled to `{width, height}`. `rectangle` is in the px of
 * a photo of `imageSize`, of which the Skia `image` may be a reduced copy.
 */
export function readImagePixels(image, imageSize, { left, top, right, bottom }, { width, height }) {
  const surface = Skia.Surface.Make(width, height);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(width / (right - left), height / (bottom - top));
    canvas.translate(-left, -top);
    canvas.scale(imageSize.width / image.width(), imageSize.height / image.height());
    // Mipmaps keep a thin line unbroken when it is reduced. Skia ignores them in drawImageRect.
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    return canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
  } finally {
    surface.dispose();
  }
}
