import { CANVAS_SIZE, VISIBLE_SIZE } from './iconShapes';

function createPathElement({ pathData, color, alpha, strokeWidth }) {
  const attributes = strokeWidth
    ? { strokeColor: color, strokeAlpha: alpha, strokeWidth, strokeLineCap: 'round' }
    : { fillColor: color, fillAlpha: alpha };
  const lines = Object.entries({ pathData, ...attributes }).map(
    ([name, value]) => `        android:${name}="${value}"`,
  );
  return `    <path\n${lines.join('\n')} />`;
}

/** Returns the XML of an Android vector drawable of the whole canvas. */
export function createVectorDrawable(shapes) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS_SIZE}dp"
    android:height="${CANVAS_SIZE}dp"
    android:viewportWidth="${CANVAS_SIZE}"
    android:viewportHeight="${CANVAS_SIZE}">
${shapes.map(createPathElement).join('\n')}
</vector>
`;
}

function drawShape(canvasKit, canvas, { pathData, color, alpha, strokeWidth }) {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  paint.setAlphaf(alpha);
  if (strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  canvas.drawPath(canvasKit.Path.MakeFromSVGString(pathData), paint);
}

/** Returns a PNG of the visible square. `isOpaque` omits alpha, which the App Store refuses. */
export function createPng(canvasKit, shapes, { sizePx, isOpaque = false }) {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  const canvas = surface.getCanvas();
  const margin = (CANVAS_SIZE - VISIBLE_SIZE) / 2;
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.scale(sizePx / VISIBLE_SIZE, sizePx / VISIBLE_SIZE);
  canvas.translate(-margin, -margin);
  shapes.forEach(shape => drawShape(canvasKit, canvas, shape));

  const imageInfo = {
    width: sizePx,
    height: sizePx,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: isOpaque ? canvasKit.AlphaType.Opaque : canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo);
  return canvasKit.MakeImage(imageInfo, pixels, sizePx * 4).encodeToBytes();
}
