/** The content and fill colour tokens of each `tone` of a badge, banner or message. */
export const TONES = {
  neutral: { color: 'textSecondary', fill: 'fill' },
  accent: { color: 'accent', fill: 'accentFill' },
  warning: { color: 'warning', fill: 'warningFill' },
  danger: { color: 'danger', fill: 'dangerFill' },
};
