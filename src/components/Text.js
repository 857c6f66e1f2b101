import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

/** The two largest variants are legible already, so they grow less with the system text size. */
const MAX_FONT_SCALES = { display: 1.3, title: 1.4 };

/** `variant` names a typography token and `color` a colour token. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      // Unlike `View`, React Native's `Text` does not map this prop itself.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
