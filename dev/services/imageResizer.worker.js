import { getResizedSize } from '../../src/domain/images/getResizedSize';

async function resizeBlob({ sourceBlob, maxSidePx, quality }) {
  const bitmap = await createImageBitmap(sourceBlob);
  const { width: sourceWidthPx, height: sourceHeightPx } = bitmap;
  const { widthPx, heightPx } = getResizedSize(bitmap, maxSidePx);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  // willReadFrequently selects the software canvas, which is faster than an emulated GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, widthPx, heightPx);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, widthPx, heightPx);
  bitmap.close();
  const jpegBlob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return { jpegBlob, widthPx, heightPx, sourceWidthPx, sourceHeightPx };
}

self.onmessage = async ({ data, ports: [replyPort] }) => {
  replyPort.postMessage(await resizeBlob(data).catch(() => null));
};
