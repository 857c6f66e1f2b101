import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Columns, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_BACKUP_BYTE_SIZE } from '../../domain/backup/backupFormat';
import { planCompleteExport } from '../../domain/backup/planExport';
import { spacing, useTheme } from '../../theme';
import { InventoryCard } from './InventoryCard';
import { SizeLimitSheet } from './SizeLimitSheet';

export function OverviewView({ inventoryQuery, picking, onExport, onChooseHorses }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const inventory = inventoryQuery.data;

  if (inventory?.bundles.length === 0) {
    return <EmptyOverview picking={picking} />;
  }

  function exportEverything() {
    if (inventory.byteSize > MAX_BACKUP_BYTE_SIZE) {
      setIsLimitSheetOpen(true);
    } else {
      onExport(planCompleteExport(inventory));
    }
  }

  return (
    <Screen title={t('backup.title')} isWide>
      <Columns>
        <InventoryCard inventoryQuery={inventoryQuery} onExport={exportEverything} />
        <Stack gap="lg">
          <ErrorBanner error={picking.error} />
          <CardList>
            <ListRow
              icon={ListChecks}
              title={t('backup.overview.chooseHorses')}
              subtitle={t('backup.overview.chooseHorsesHint')}
              isDisabled={!inventory}
              onPress={onChooseHorses}
            />
            <ListRow
              icon={ArchiveRestore}
              title={t('backup.overview.restore')}
              subtitle={t('backup.overview.restoreHint')}
              trailing={picking.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
              isDisabled={picking.isPending}
              onPress={() => picking.mutate()}
            />
          </CardList>
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t('backup.overview.contents')}
          </Text>
        </Stack>
      </Columns>
      {isLimitSheetOpen ? (
        <SizeLimitSheet
          inventory={inventory}
          onExport={onExport}
          onChooseHorses={onChooseHorses}
          onClose={() => setIsLimitSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}

function EmptyOverview({ picking }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          label={t('backup.overview.restore')}
          icon={ArchiveRestore}
          isBusy={picking.isPending}
          onPress={() => picking.mutate()}
        />
      }
    >
      <ErrorBanner error={picking.error} />
      <EmptyState
        icon={Archive}
        title={t('backup.overview.emptyTitle')}
        message={t('backup.overview.emptyMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
