import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { findIncompleteSets } from '../../domain/backup/findIncompleteSets';
import { formatByteSize, formatDate, joinDetails } from '../../i18n/format';
import { getStepStatus, StepRow } from './StepRow';

export function IncompleteSetNotes({ files }) {
  const { t } = useTranslation();
  return findIncompleteSets(files).map(({ id, pickedCount, fileCount }) => (
    <Banner
      key={id}
      tone="warning"
      title={t('backup.restore.incompleteSetTitle', { pickedCount, fileCount })}
      message={t('backup.restore.incompleteSetMessage')}
    />
  ));
}

/** The checked `files`, each with its date, size and status. */
export function RestoreFiles({ files, restoredCount, job }) {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.restore.filesSection', { count: files.length })}>
      <CardList>
        {files.map(({ path, name, byteSize, exportedAt, set }, index) => (
          <StepRow
            key={path}
            index={index}
            status={
              job.state === 'idle' ? 'waiting' : getStepStatus(index, restoredCount, job.state)
            }
            title={name}
            subtitle={joinDetails([
              set && t('backup.fileOfSet', set),
              exportedAt && t('backup.restore.exportedOn', { date: formatDate(exportedAt) }),
              formatByteSize(byteSize),
            ])}
          />
        ))}
      </CardList>
    </Section>
  );
}
