import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { useLastBackupTime } from '../../data/hooks/settings';
import { getErrorMessage } from '../../i18n';
import { formatShortDate } from '../../i18n/format';
import { JobCard } from './JobCard';
import { SizeMeter } from './SizeMeter';

/** The size and contents of a complete backup, with the button that exports it. */
export function InventoryCard({ inventoryQuery, onExport }) {
  const { t } = useTranslation();
  const lastBackupTime = useLastBackupTime().data;
  const inventory = inventoryQuery.data;

  if (inventoryQuery.isError) {
    return (
      <Banner
        tone="danger"
        title={t('backup.overview.sizingFailed')}
        message={getErrorMessage(inventoryQuery.error)}
      >
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          isSmall
          onPress={() => inventoryQuery.refetch()}
        />
      </Banner>
    );
  }
  if (!inventory) {
    return <JobCard job={{ state: 'sizing' }} title={t('backup.overview.sizing')} />;
  }
  return (
    <HeroCard picture={<SizeMeter inventory={inventory} />}>
      <Row gap="lg" isWrapping>
        <Stat label={t('backup.arrayNames.horses')} value={inventory.counts.horses} />
        <Stat label={t('backup.arrayNames.photos')} value={inventory.counts.photos} />
        <Stat
          label={t('backup.overview.lastBackup')}
          value={lastBackupTime ? formatShortDate(lastBackupTime) : t('backup.overview.never')}
        />
      </Row>
      <Button label={t('backup.overview.export')} onPress={onExport} />
    </HeroCard>
  );
}
