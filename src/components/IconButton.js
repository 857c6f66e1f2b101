import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button that shows only `icon`. Passing `isOn` makes it a switch. */
export function IconButton({
  icon,
  label,
  isOn,
  isPlain = false,
  color = 'text',
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      style={[styles.button, !isPlain && styles.filled, isOn && styles.on, style]}
      {...props}
    >
      <Icon icon={icon} color={isOn ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.fill },
  on: { backgroundColor: colors.accent },
}));
