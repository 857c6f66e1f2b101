import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_FIELD_WIDTH = 150;

/** Sets two fields side by side, or one above the other where they would be too narrow. */
export function FieldPair({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, child => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
