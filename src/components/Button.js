import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  quiet: 'accent',
  danger: 'danger',
};

/** A pill button. It ignores presses while `isBusy`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isSmall ? styles.small : styles.large, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isBusy ? <Icon icon={icon} color={color} size={isSmall ? 18 : 20} /> : null}
      <Text
        variant={isSmall ? 'bodyStrong' : 'heading'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.xl },
  small: { gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: `0 6px 14px ${colors.accentShadow}` },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  tonal: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
}));
