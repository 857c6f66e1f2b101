import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** A virtualised list of cards with the screen's gutters. Each of `items` has an `id`. */
export function CardGrid({ items, renderCard, columnCount = 1, header, footer, ...listProps }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderCard(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: spacing.xs },
  block: { gap: spacing.md, padding: spacing.xs },
});
