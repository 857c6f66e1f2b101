import { printColors } from '../../theme/printColors';

/** The weights of Inter that a report embeds. */
export const REPORT_FONTS = ['Inter-Regular', 'Inter-SemiBold', 'Inter-ExtraBold'];

const [REGULAR, SEMI_BOLD, EXTRA_BOLD] = REPORT_FONTS;
const { accent, secondaryText, text, warning } = printColors;

const STYLES = {
  title: { font: EXTRA_BOLD, size: 34, lineHeight: 40, color: text, letterSpacing: -1 },
  figure: { font: EXTRA_BOLD, size: 26, lineHeight: 30, color: text, letterSpacing: -0.7 },
  heading: { font: EXTRA_BOLD, size: 18, lineHeight: 23, color: text, letterSpacing: -0.4 },
  subheading: { font: EXTRA_BOLD, size: 13, lineHeight: 17, color: text, letterSpacing: -0.2 },
  banner: { font: EXTRA_BOLD, size: 12, lineHeight: 17, color: warning },
  value: { font: SEMI_BOLD, size: 11, lineHeight: 15, color: text },
  subtitle: { font: REGULAR, size: 11, lineHeight: 16, color: secondaryText },
  body: { font: REGULAR, size: 10, lineHeight: 15, color: text },
  cell: { font: REGULAR, size: 9.5, lineHeight: 13.5, color: text },
  strongCell: { font: SEMI_BOLD, size: 9.5, lineHeight: 13.5, color: text },
  notice: { font: SEMI_BOLD, size: 9, lineHeight: 13, color: warning },
  caption: { font: REGULAR, size: 8.5, lineHeight: 12, color: secondaryText },
  strongCaption: { font: SEMI_BOLD, size: 8.5, lineHeight: 12, color: text },
  overline: { font: SEMI_BOLD, size: 8, lineHeight: 12, color: accent, letterSpacing: 0.6 },
  label: { font: SEMI_BOLD, size: 8, lineHeight: 12, color: secondaryText, letterSpacing: 0.6 },
  footer: { font: REGULAR, size: 8, lineHeight: 10, color: secondaryText },
};

/** Each style's `name` is also its CSS class. */
export const textStyles = Object.fromEntries(
  Object.entries(STYLES).map(([name, style]) => [name, { name, letterSpacing: 0, ...style }]),
);
