import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SectionLabel } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';

const COLLAPSED_ITEM_COUNT = 5;

/**
 * A checklist of `items` (`{id, title, subtitle}`). A selected item is collapsed away only while
 * every item is selected, which spares rendering a long history.
 */
export function SelectionSection({ title, items, selectedIds, onChange, emptyMessage }) {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const itemIds = items.map(item => item.id);
  const isAllSelected = itemIds.every(id => selectedIds.includes(id));
  const bulkAction = isAllSelected ? 'selectNone' : 'selectAll';
  const visibleItems = items.filter(
    (item, index) =>
      isShowingAll ||
      index < COLLAPSED_ITEM_COUNT ||
      (!isAllSelected && selectedIds.includes(item.id)),
  );

  function setSelected(changedId, isSelected) {
    setIsShowingAll(visibleItems.length > COLLAPSED_ITEM_COUNT);
    onChange(itemIds.filter(id => (id === changedId ? isSelected : selectedIds.includes(id))));
  }

  return (
    <View>
      <Row isWrapping style={styles.header}>
        <SectionLabel title={title} />
        {items.length > 1 ? (
          <Button
            isSmall
            variant="quiet"
            label={t(`reportBuilder.${bulkAction}`)}
            aria-label={t(`reportBuilder.${bulkAction}Of`, { section: title })}
            onPress={() => onChange(isAllSelected ? [] : itemIds)}
          />
        ) : null}
      </Row>
      {items.length === 0 ? (
        <Card>
          <Text variant="caption" color="textSecondary">
            {emptyMessage}
          </Text>
        </Card>
      ) : (
        <CardList>
          {visibleItems.map(item => (
            <ChoiceRow
              key={item.id}
              title={item.title}
              subtitle={item.subtitle}
              isChecked={selectedIds.includes(item.id)}
              onChange={isChecked => setSelected(item.id, isChecked)}
            />
          ))}
          {visibleItems.length < items.length ? (
            <Button
              isSmall
              variant="quiet"
              label={t('reportBuilder.showAll', { count: items.length })}
              onPress={() => setIsShowingAll(true)}
            />
          ) : null}
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', minHeight: sizes.touchTarget },
});
