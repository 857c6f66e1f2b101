import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tile with an icon above its label. Tiles in one row share its width. */
export function ToolButton({ icon, label, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text variant="small" color={color} isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.accentFill },
}));
