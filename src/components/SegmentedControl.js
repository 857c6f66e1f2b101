import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Selects one of a few `options`, each `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'background' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.sheet, backgroundColor: colors.fill },
  segment: { flex: 1, padding: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.sheet },
  selected: { backgroundColor: colors.text },
}));
