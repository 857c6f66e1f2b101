import { printColors } from '../../theme/printColors';
import { drawElement, drawRect, drawStroke, drawText } from './svg';
import { textStyles } from './textStyles';

const BASELINE_STROKE = { color: printColors.secondaryText, width: 1.2, dash: '4 3' };
// One fewer than the contour colours, so that the pairs of colour and dash repeat only after 20.
const DASH_PATTERNS = [undefined, '9 2.5 1.5 2.5', '1.5 2', '12 4'];
const MARK_INSET = 9;
const PEAK_RADIUS = 6;

export const SINGLE_CONTOUR_STROKE = { color: printColors.accent, width: 1.4 };
export const MIDLINE_STROKE = { color: printColors.guide, width: 0.5, dash: '2 2' };
const GRID_STROKE = { color: printColors.grid, width: 0.5 };

/** Returns the stroke of a comparison's tracing at `index`. Index 0 is the baseline. */
export function getComparisonStroke(index) {
  if (index === 0) {
    return BASELINE_STROKE;
  }
  return {
    color: printColors.contours[(index - 1) % printColors.contours.length],
    width: 1.6,
    dash: DASH_PATTERNS[(index - 1) % DASH_PATTERNS.length],
  };
}

export function drawPeakRing(x, y, radius = PEAK_RADIUS) {
  const stroke = printColors.warning;
  return drawElement('circle', { cx: x, cy: y, r: radius, fill: 'none', stroke });
}

function drawPeak({ x, baselineY, comparedY }) {
  const radius = Math.min(Math.abs(baselineY - comparedY) / 2 + 3, 2 * PEAK_RADIUS);
  return (
    drawStroke(`M${x} ${baselineY}V${comparedY}`, { color: printColors.warning, width: 1.2 }) +
    drawPeakRing(x, (baselineY + comparedY) / 2, Math.max(radius, PEAK_RADIUS))
  );
}

function drawOrientationMarks(t, orientationMarks, width) {
  const drawMark = (name, x, align) =>
    drawText(t(`geometry.marks.${name}`), textStyles.strongCaption, { x, y: 6, align });
  if (orientationMarks === 'sides') {
    return drawMark('left', MARK_INSET, 'left') + drawMark('right', width - MARK_INSET, 'right');
  }
  return orientationMarks === 'markedEnd' ? drawMark('markedEnd', MARK_INSET, 'left') : '';
}

/**
 * Draws a result of `layoutContours` on a panel of `width` by `height`. `strokes` has an entry per
 * contour, null to leave it out. Gap areas and the peak are drawn only if `isOverlay`.
 */
export function drawContours(t, layout, { width, height, strokes, isOverlay = false }) {
  const gapAreas = isOverlay ? layout.gaps : [];
  return [
    drawRect({ width, height, radius: 8, fill: printColors.panel }),
    layout.grid ? drawStroke(layout.grid.path, GRID_STROKE) : '',
    layout.midlineX === null ? '' : drawStroke(`M${layout.midlineX} 0V${height}`, MIDLINE_STROKE),
    ...gapAreas.map(gap => drawElement('path', { d: gap.path, fill: printColors.gap })),
    ...layout.contours.map(({ path }, index) =>
      strokes[index] ? drawStroke(path, strokes[index]) : '',
    ),
    isOverlay && layout.peak ? drawPeak(layout.peak) : '',
    drawOrientationMarks(t, layout.orientationMarks, width),
  ].join('');
}
