export { darkColors } from './colors';
export { sizes, spacing } from './dimensions';
export { getSeriesStyle } from './seriesStyles';
export { createThemedStyles, ThemeScope, useTheme } from './ThemeScope';
export { useIsExpanded } from './useIsExpanded';
