import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatByteSize, formatDate, joinDetails } from '../../i18n/format';

export function PhotoDetails({ photo }) {
  const { t } = useTranslation();
  const { capturedAt, widthPx, heightPx, byteSize } = photo;
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {joinDetails([
        formatDate(capturedAt, 'd MMM yyyy, HH:mm'),
        t('photoViewer.size', { widthPx, heightPx }),
        formatByteSize(byteSize),
      ])}
    </Text>
  );
}
