import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { ListRow } from './ListRow';

/** A `ListRow` that is a switch as a whole, so that a cold finger cannot miss it. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.thumb },
  thumbOn: { backgroundColor: colors.onAccent },
}));
