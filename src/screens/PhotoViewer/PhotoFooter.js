import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatByteSize, formatDate, joinDetails } from '../../i18n/format';

export function PhotoFooter({ photo, isTraced }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { widthPx, heightPx } = photo;
  // A further curve on the sheet is at another location than the photo's own measurement.
  const measurementId = isTraced ? undefined : (photo.measurementId ?? undefined);
  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinDetails([
          formatDate(photo.capturedAt, 'd MMM yyyy, HH:mm'),
          t('photoViewer.size', { widthPx, heightPx }),
          formatByteSize(photo.byteSize),
        ])}
      </Text>
      <Button
        icon={PenLine}
        label={t(isTraced ? 'visit.traceAnother' : 'visit.trace')}
        onPress={() => navigation.replace('Workbench', { photoId: photo.id, measurementId })}
      />
    </>
  );
}
