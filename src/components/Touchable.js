import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';

/** The base of every control: a role, a minimum target size, and pressed and disabled looks. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
