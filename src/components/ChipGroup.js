import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Selects one of `options`, each `{value, label}`. The chips wrap unless `isScrollable`. */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'background' : 'text'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scroller: { flexGrow: 0 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  target: { maxWidth: 260, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.text },
}));
