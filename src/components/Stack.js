import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsExpanded } from '../theme';

/** Lays its children out vertically. `gap` names a spacing token. */
export function Stack({ gap = 'sm', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ gap = 'sm', isWrapping = false, style, ...props }) {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]}
      {...props}
    />
  );
}

/** Stacks its children when compact and sets them in equal columns when expanded. */
export function Columns({ gap = 'lg', children }) {
  const isExpanded = useIsExpanded();
  return (
    <View style={[isExpanded && styles.columns, { gap: spacing[gap] }]}>
      {Children.map(children, child =>
        child ? <View style={isExpanded ? styles.column : null}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
