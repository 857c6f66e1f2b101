import {
  getApexMm,
  PAPER_SIZE,
  PHOTO_SIZE,
  PX_PER_MM,
  RULER,
  sampleCurveMm,
} from './sheetGeometry';

const JPEG_QUALITY = 62;
const CURVE_POINT_COUNT = 161;
const COLORS = {
  table: '#6B5440',
  paper: '#F4F0E6',
  ink: '#23305A',
  ruler: '#C9CDD2',
  marks: '#2B2E33',
};
const CURVE_LABELS = {
  withers: 'withers',
  '2in_behind_withers': '+2 in',
  mid_back: 'mid back',
  last_rib: 'T18',
};

/** Returns drawing functions over `canvas` that take plain numbers and colour strings. */
function createPainter(canvasKit, canvas, typeface) {
  function createPaint(color, strokeWidth = 0) {
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(canvasKit.parseColorString(color));
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    return paint;
  }

  return {
    drawRectangle: (color, ...bounds) =>
      canvas.drawRect(canvasKit.XYWHRect(...bounds), createPaint(color)),
    drawLine: (color, strokeWidth, coordinates) =>
      canvas.drawPoints(canvasKit.PointMode.Polygon, coordinates, createPaint(color, strokeWidth)),
    drawText(color, size, text, x, y) {
      const font = new canvasKit.Font(typeface, size);
      font.setSubpixel(true);
      font.setLinearMetrics(true);
      canvas.drawText(text, x, y, createPaint(color), font);
    },
  };
}

function drawRuler({ drawRectangle, drawLine, drawText }) {
  const { leftMm, topMm, lengthMm } = RULER;
  drawRectangle(COLORS.ruler, leftMm - 6, topMm, lengthMm + 12, 22);
  for (let offsetMm = 0; offsetMm <= lengthMm; offsetMm += 5) {
    const x = leftMm + offsetMm;
    drawLine(COLORS.marks, 0.35, [x, topMm, x, topMm + (offsetMm % 10 === 0 ? 7 : 4)]);
    if (offsetMm % 20 === 0) {
      const label = String(offsetMm / 10);
      drawText(COLORS.marks, 5, label, x - 1.5 * label.length, topMm + 14);
    }
  }
}

function drawCurve({ drawLine, drawText }, curve) {
  const points = sampleCurveMm(curve, CURVE_POINT_COUNT);
  const apex = getApexMm(curve);
  drawLine(
    COLORS.ink,
    1.1,
    points.flatMap(({ x, y }) => [x, y]),
  );
  drawLine(COLORS.ink, 0.6, [apex.x, apex.y - 7, apex.x, apex.y - 3]);
  drawText(COLORS.ink, 7, CURVE_LABELS[curve.location], points[0].x - 12, points[0].y + 13);
}

function drawShading(canvasKit, canvas) {
  const paint = new canvasKit.Paint();
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, 0],
      [PHOTO_SIZE.widthPx, PHOTO_SIZE.heightPx],
      [canvasKit.Color(0, 0, 0, 0), canvasKit.Color(40, 30, 10, 0.18)],
      null,
      canvasKit.TileMode.Clamp,
    ),
  );
  canvas.drawPaint(paint);
}

/** Returns the JPEG bytes of a photo of `sheet` lying on a table, headed with `caption`. */
export function drawSheet({ canvasKit, typeface }, { angleRad, curves }, caption) {
  const { widthMm, heightMm } = PAPER_SIZE;
  const surface = canvasKit.MakeSurface(PHOTO_SIZE.widthPx, PHOTO_SIZE.heightPx);
  const canvas = surface.getCanvas();
  const painter = createPainter(canvasKit, canvas, typeface);
  canvas.clear(canvasKit.parseColorString(COLORS.table));

  canvas.save();
  canvas.translate(PHOTO_SIZE.widthPx / 2, PHOTO_SIZE.heightPx / 2);
  canvas.rotate((angleRad * 180) / Math.PI, 0, 0);
  canvas.scale(PX_PER_MM, PX_PER_MM);
  canvas.translate(-widthMm / 2, -heightMm / 2);
  painter.drawRectangle(COLORS.paper, 0, 0, widthMm, heightMm);
  painter.drawText(COLORS.ink, 9, caption, 16, 22);
  painter.drawText(COLORS.ink, 11, 'L', 20, 62);
  painter.drawText(COLORS.ink, 11, 'R', widthMm - 28, 62);
  curves.forEach(curve => drawCurve(painter, curve));
  drawRuler(painter);
  canvas.restore();
  drawShading(canvasKit, canvas);

  const bytes = surface.makeImageSnapshot().encodeToBytes(canvasKit.ImageFormat.JPEG, JPEG_QUALITY);
  surface.dispose();
  return bytes;
}
