import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface with padding. Passing `onPress` makes it a button. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows, with a divider between each two. */
export function CardList({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 ? styles.divided : null}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
