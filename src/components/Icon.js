import { sizes, useTheme } from '../theme';

/** Draws a Lucide icon, hidden from screen readers, in the colour token `color`. */
export function Icon({ icon: LucideIcon, color = 'text', size = sizes.icon, strokeWidth = 2 }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE}
    />
  );
}

const FIXED_SIZE = { flexShrink: 0 };
