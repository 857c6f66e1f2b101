import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

/**
 * Returns the RGBA bytes of `rectangle` resampled to `{width, height}`. `rectangle` is in the px of
 * a photo of `imageSize`, of which the Skia `image` may be a reduced copy.
 */
export function readImagePixels(image, imageSize, { left, top, right, bottom }, { width, height }) {
  const scaleX = image.width() / imageSize.width;
  const scaleY = image.height() / imageSize.height;
  const surface = Skia.Surface.Make(width, height);
  try {
    const canvas = surface.getCanvas();
    // Mipmaps average every source pixel, so a thin line survives the reduction unbroken.
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(left * scaleX, top * scaleY, (right - left) * scaleX, (bottom - top) * scaleY),
      Skia.XYWHRect(0, 0, width, height),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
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
