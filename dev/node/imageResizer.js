import fs from 'node:fs/promises';
import { AppError } from '../../src/domain/AppError';
import { getResizedSize } from '../../src/domain/images/getResizedSize';
import { loadCanvasKit } from './loadCanvasKit';

function encodeJpeg(canvasKit, image, { widthPx, heightPx, quality }) {
  const surface = canvasKit.MakeSurface(widthPx, heightPx);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.WHITE);
  canvas.drawImageRectOptions(
    image,
    canvasKit.XYWHRect(0, 0, image.width(), image.height()),
    canvasKit.XYWHRect(0, 0, widthPx, heightPx),
    canvasKit.FilterMode.Linear,
    canvasKit.MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const jpegBytes = snapshot.encodeToBytes(canvasKit.ImageFormat.JPEG, quality);
  snapshot.delete();
  surface.dispose();
  return jpegBytes;
}

/** The `imageResizer` service over CanvasKit, whose decoder applies EXIF orientation. */
export function createImageResizer(fileSystem) {
  return {
    async resizeImage({ sourcePath, outputPath, maxSidePx, quality }) {
      const canvasKit = await loadCanvasKit();
      const sourceBytes = await fs.readFile(sourcePath).catch(() => null);
      const image = sourceBytes && canvasKit.MakeImageFromEncoded(sourceBytes);
      if (!image) {
        throw new AppError('photoUndecodable');
      }
      const sourceWidthPx = image.width();
      const sourceHeightPx = image.height();
      const size = getResizedSize({ width: sourceWidthPx, height: sourceHeightPx }, maxSidePx);
      const jpegBytes = encodeJpeg(canvasKit, image, { ...size, quality });
      image.delete();
      await fileSystem.deletePath(outputPath);
      await fileSystem.appendBase64(outputPath, fileSystem.encodeBase64(jpegBytes));
      return { ...size, sourceWidthPx, sourceHeightPx };
    },
  };
}
