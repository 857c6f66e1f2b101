import { View } from 'react-native';
import { createThemedStyles, ThemeScope, useIsExpanded } from '../theme';

/** The large card, dark in both themes: a `picture` above its `children`. */
export function HeroCard(props) {
  return (
    <ThemeScope scheme="dark">
      <HeroCardContent {...props} />
    </ThemeScope>
  );
}

function HeroCardContent({ picture, children }) {
  const styles = useStyles();
  const isExpanded = useIsExpanded();
  return (
    <View style={[styles.card, !isExpanded && styles.widened]}>
      {picture}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
  widened: { marginHorizontal: -spacing.sm },
  body: { backgroundColor: colors.surface, gap: spacing.lg, padding: 20 },
}));
