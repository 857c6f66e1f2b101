import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../theme';

/** The platform slider in the theme's colours. It takes the library's props and a `label`. */
export function Slider({ label, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      tapToSeek
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
