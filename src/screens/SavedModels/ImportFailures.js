import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getErrorMessage } from '../../i18n';

/** One banner for each file that the last import refused. */
export function ImportFailures({ failures }) {
  const { t } = useTranslation();
  return failures.map(({ fileName, error }, index) => (
    <Banner
      key={index}
      tone="danger"
      title={t('savedModels.importFailed', { fileName })}
      message={getErrorMessage(error)}
    />
  ));
}
