// Shapes are `{pathData, color, alpha, strokeWidth?}` on Android's adaptive icon canvas. The mark
// stays inside the central circle of diameter 66, which no launcher mask cuts.
export const CANVAS_SIZE = 108;

/** The side of the central square that launchers show. */
export const VISIBLE_SIZE = 72;

const GRID_POSITIONS = [6, 18, 30, 42, 54, 66, 78, 90, 102];

const CONTOUR = 'M28,69 C37,63 42,53 46.5,43.5 Q54,28 61.5,43.5 C66,53 71,63 80,69';
const EARLIER_CONTOUR = 'M38,74 C44,69 47.5,62.5 50.4,56 Q54,48.4 57.6,56 C60.5,62.5 64,69 70,74';

/** A dark ground with the grid of the app's contour charts. */
export function getGroundShapes(colors) {
  const gridPathData = GRID_POSITIONS.map(
    position => `M${position},0 V${CANVAS_SIZE} M0,${position} H${CANVAS_SIZE}`,
  ).join(' ');
  return [
    { pathData: `M0,0 H${CANVAS_SIZE} V${CANVAS_SIZE} H0 Z`, color: colors.background, alpha: 1 },
    { pathData: gridPathData, color: colors.accent, alpha: 0.1, strokeWidth: 0.35 },
  ];
}

/** A withers contour above a fainter one from an earlier visit. */
export function getMarkShapes(color) {
  return [
    { pathData: EARLIER_CONTOUR, color, alpha: 0.45, strokeWidth: 3 },
    { pathData: CONTOUR, color, alpha: 1, strokeWidth: 5.5 },
  ];
}
