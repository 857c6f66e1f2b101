import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

/** `fraction` is from 0 to 1. `color` names a colour token. */
export function ProgressBar({ label, fraction, color = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radii.pill },
}));
