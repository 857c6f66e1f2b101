import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Row, Stack } from '../../components/Stack';
import { planSelectionExport } from '../../domain/backup/planExport';
import { foldSearchText } from '../../domain/validation/foldSearchText';
import { formatByteSizeRoundedUp } from '../../i18n/formatByteSizeRoundedUp';
import { createThemedStyles } from '../../theme';
import { SelectionTotal } from './SelectionTotal';
import { useViewBack } from './useViewBack';

/** Returns the horses and then the saddle models as rows, each group in alphabetical order. */
function createRows(inventory, modelSubtitle) {
  const toRows = (bundles, getSubtitle) =>
    bundles
      .map(bundle => {
        const { id, name, byteSize } = bundle;
        const subtitle = getSubtitle(bundle);
        return { id, name, byteSize, subtitle, searchText: foldSearchText(`${name} ${subtitle}`) };
      })
      .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
  return [
    ...toRows(inventory.horses, horse => horse.clientEntry?.record.name ?? ''),
    ...toRows(inventory.saddleModels, () => modelSubtitle),
  ];
}

export function SelectionView({ inventory, selectedIds, onChange, onExport, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const allRows = useMemo(
    () => createRows(inventory, t('backup.selection.saddleModel')),
    [inventory, t],
  );
  const foldedSearchText = foldSearchText(searchText);
  const rows = allRows.filter(row => row.searchText.includes(foldedSearchText));
  const areAllSelected = rows.length > 0 && rows.every(row => selectedIds.has(row.id));
  const plan = planSelectionExport(inventory, selectedIds);
  useViewBack(onClose);

  function setSelected(changedRows, isSelected) {
    const ids = new Set(selectedIds);
    changedRows.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
    onChange(ids);
  }

  return (
    <Screen
      title={t('backup.selection.title')}
      isScrollable={false}
      footer={
        <SelectionTotal
          selectedCount={selectedIds.size}
          byteSize={plan.files[0].byteSize}
          onExport={() => onExport(plan)}
        />
      }
    >
      <FlashList
        data={rows}
        extraData={selectedIds}
        keyExtractor={row => row.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap="xs">
            <SearchField
              label={t('backup.selection.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <Row style={styles.listActions}>
              <Button
                label={t(areAllSelected ? 'backup.selection.clear' : 'backup.selection.selectAll')}
                variant="quiet"
                isSmall
                isDisabled={rows.length === 0}
                onPress={() => setSelected(rows, !areAllSelected)}
              />
            </Row>
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('backup.selection.noMatchTitle')}
            message={t('backup.selection.noMatchMessage')}
          />
        }
        renderItem={({ item: row }) => (
          <ChoiceRow
            title={row.name}
            subtitle={row.subtitle}
            value={formatByteSizeRoundedUp(row.byteSize)}
            isChecked={selectedIds.has(row.id)}
            onChange={isSelected => setSelected([row], isSelected)}
            style={styles.row}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  listActions: { justifyContent: 'flex-end' },
  row: {
    marginBottom: spacing.sm,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
}));
