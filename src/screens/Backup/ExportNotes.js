import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';

/** Says what the export leaves out: missing media of `file`, and links of divided horses. */
export function ExportNotes({ plan, file }) {
  const { t } = useTranslation();
  return (
    <>
      {file?.missingFileCount > 0 ? (
        <Banner
          tone="warning"
          message={t('backup.export.missingFiles', { count: file.missingFileCount })}
        />
      ) : null}
      {plan.dividedHorses.map(({ id, name, omittedCount }) => (
        <Banner
          key={id}
          tone="warning"
          title={t('backup.export.dividedTitle', { name })}
          message={t('backup.export.dividedMessage')}
        >
          {omittedCount > 0 ? (
            <Text variant="captionStrong">
              {t('backup.export.omitted', { count: omittedCount })}
            </Text>
          ) : null}
        </Banner>
      ))}
    </>
  );
}
