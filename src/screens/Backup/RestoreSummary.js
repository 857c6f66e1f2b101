import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { mapArrayNames } from '../../domain/backup/backupFormat';
import { RecordCounts } from './RecordCounts';

/** What the restored files added, in total. */
export function RestoreSummary({ results }) {
  const { t } = useTranslation();
  const sumResults = getValue => results.reduce((total, result) => total + getValue(result), 0);
  const counts = mapArrayNames(arrayName => sumResults(result => result.counts[arrayName]));
  const missingFileCount = sumResults(result => result.missingFileCount);
  return (
    <>
      {missingFileCount > 0 ? (
        <Banner
          tone="warning"
          message={t('backup.restore.missingFiles', { count: missingFileCount })}
        />
      ) : null}
      <RecordCounts title={t('backup.restore.addedSection')} counts={counts} />
      {results.some(result => result.isProfileRestored) ? (
        <Banner tone="accent" message={t('backup.restore.profileRestored')} />
      ) : null}
    </>
  );
}
