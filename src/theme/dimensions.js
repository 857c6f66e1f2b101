export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, sheet: 28, hero: 32, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 56,
  icon: 20,
  sidePanel: 320,
  readableWidth: 640,
  wideWidth: 1120,
  expandedBreakpoint: 600,
};
