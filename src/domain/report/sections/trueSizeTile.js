import { printColors } from '../../../theme/printColors';
import { isNamedLocation, toSvgPath } from '../../geometry';
import { MIDLINE_STROKE } from '../drawContours';
import { POINTS_PER_MM } from '../pageGeometry';
import { drawElement, drawStroke, drawText } from '../svg';
import { textStyles } from '../textStyles';

const CONTOUR_STROKE = { color: printColors.text, width: 1.1 };
const FRAME_STROKE = { color: printColors.guide, width: 0.5 };
const MARK_STROKE = { color: printColors.accent, width: 0.7 };
const MARK_RADIUS = 6;
// Positions along an edge, clear of the apex, which usually lies near the top of a join.
const MARK_FRACTIONS = [0.5, 0.92];

// `x` and `y` are the direction of the neighbouring tile.
const EDGES = [
  { x: -1, y: 0, align: 'left' },
  { x: 1, y: 0, align: 'right' },
  { x: 0, y: -1, align: 'center' },
  { x: 0, y: 1, align: 'center' },
];

function drawJoinMark(x, y) {
  const arm = MARK_RADIUS + 3;
  return (
    drawElement('circle', {
      cx: x,
      cy: y,
      r: MARK_RADIUS,
      fill: 'none',
      stroke: MARK_STROKE.color,
    }) + drawStroke(`M${x - arm} ${y}h${2 * arm}M${x} ${y - arm}v${2 * arm}`, MARK_STROKE)
  );
}

function drawJoin(label, edge, { width, height }) {
  const getEdgePoint = fraction => ({
    x: width * (edge.x === 0 ? fraction : (edge.x + 1) / 2),
    y: height * (edge.y === 0 ? fraction : (edge.y + 1) / 2),
  });
  const marks = MARK_FRACTIONS.map(getEdgePoint).map(({ x, y }) => drawJoinMark(x, y));
  const { x, y } = getEdgePoint(MARK_FRACTIONS[1]);
  const position = {
    x: x - edge.x * 14,
    y: y - edge.y * 18 - textStyles.caption.lineHeight / 2,
    align: edge.align,
  };
  return marks.join('') + drawText(label, textStyles.caption, position);
}

function drawJoins(t, tiles, tile, size) {
  return EDGES.map(edge => {
    const neighborIndex = tiles.findIndex(
      ({ row, column }) => row === tile.row + edge.y && column === tile.column + edge.x,
    );
    const label = t('reportDocument.trueSize.join', { number: neighborIndex + 1 });
    return neighborIndex === -1 ? '' : drawJoin(label, edge, size);
  }).join('');
}

function drawOrientationMarks(t, tracing, tiles, tile, { width }) {
  const columns = tiles.map(({ column }) => column);
  const hasSides = isNamedLocation(tracing);
  const drawMark = (name, x, align) =>
    drawText(t(`geometry.marks.${name}`), textStyles.subheading, { x, y: 10, align });
  return [
    tile.column === Math.min(...columns)
      ? drawMark(hasSides ? 'left' : 'markedEnd', 12, 'left')
      : '',
    tile.column === Math.max(...columns) && hasSides ? drawMark('right', width - 12, 'right') : '',
  ].join('');
}

/** Draws the part of `points` (mm) inside `tile`, one of `tiles`, at 1:1 in a frame of `size`. */
export function drawTrueSizeTile(t, { tracing, points, tiles, tile, size }) {
  const { width, height } = size;
  const transform = {
    scale: POINTS_PER_MM,
    offsetX: -tile.leftMm * POINTS_PER_MM,
    offsetY: -tile.topMm * POINTS_PER_MM,
  };
  const axesPath = `M${transform.offsetX} 0V${height}M0 ${transform.offsetY}H${width}`;
  const clippedContent =
    drawStroke(axesPath, MIDLINE_STROKE) + drawStroke(toSvgPath(points, transform), CONTOUR_STROKE);
  return [
    drawStroke(`M0 0H${width}V${height}H0Z`, FRAME_STROKE),
    drawElement('svg', size, clippedContent),
    drawJoins(t, tiles, tile, size),
    drawOrientationMarks(t, tracing, tiles, tile, size),
  ].join('');
}
