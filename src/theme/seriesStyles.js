const BASELINE_STYLE = { color: '#C9CED6', dashArray: [6, 6] };

const SERIES_COLORS = ['#5BE3A8', '#7DB8FF', '#FF9ECF', '#FFB07A', '#C4A8FF'];

const SERIES_DASH_ARRAYS = [undefined, [12, 6], [1, 6], [10, 6, 1, 6]];

/**
 * Returns the stroke of contour `index` of `contourCount` on a dark canvas. The first of several is
 * the baseline. Neighbours differ in dash pattern as well as in colour.
 */
export function getSeriesStyle(index, contourCount) {
  const seriesIndex = contourCount > 1 ? index - 1 : index;
  if (seriesIndex < 0) {
    return BASELINE_STYLE;
  }
  return {
    color: SERIES_COLORS[seriesIndex % SERIES_COLORS.length],
    dashArray: SERIES_DASH_ARRAYS[seriesIndex % SERIES_DASH_ARRAYS.length],
  };
}
