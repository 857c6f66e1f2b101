import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { useDisplayImage } from '../components/PhotoCanvas/useDisplayImage';
import { PendingScreen, Screen } from '../components/Screen';
import { useDeleteConfirmation } from '../components/useDeleteConfirmation';
import { useDeletePhoto, usePhoto, usePhotoDeleteImpact } from '../data/hooks/photos';
import { formatDate, formatLocation, joinDetails } from '../i18n/format';
import { ThemeScope } from '../theme';
import { PhotoDetails } from './PhotoViewer/PhotoDetails';
import { ZoomablePhoto } from './PhotoViewer/ZoomablePhoto';

/** In a shorter window the footer gives its room to the photo. */
const MIN_FOOTER_WINDOW_HEIGHT = 500;

export function PhotoViewerScreen({ route, navigation }) {
  const photoQuery = usePhoto(route.params.photoId);
  const deletePhoto = useDeletePhoto();
  const photo = photoQuery.data;
  // After a delete the screen is only seen sliding away.
  const fallback = deletePhoto.isIdle ? <PendingScreen queries={[photoQuery]} /> : <Screen />;
  return (
    <ThemeScope scheme="dark">
      {photo ? (
        <PhotoViewer
          photo={photo}
          navigation={navigation}
          onDelete={() => deletePhoto.mutateAsync(photo.id)}
        />
      ) : (
        fallback
      )}
    </ThemeScope>
  );
}

function PhotoViewer({ photo, navigation, onDelete }) {
  const { t } = useTranslation();
  const { image, error } = useDisplayImage(photo);
  const isWindowShort = useWindowDimensions().height < MIN_FOOTER_WINDOW_HEIGHT;
  const confirmDelete = useDeleteConfirmation();
  const impact = usePhotoDeleteImpact(photo.id).data;

  const requestDelete = async () => {
    if (await confirmDelete({ title: t('photoViewer.deleteTitle'), impact, onDelete })) {
      navigation.goBack();
    }
  };

  const isTraced = impact?.tracingCount > 0;
  const traceButtonProps = {
    icon: PenLine,
    label: t(isTraced ? 'visit.traceAnother' : 'visit.trace'),
    isDisabled: !image || !impact,
    onPress: () =>
      navigation.replace('Workbench', {
        photoId: photo.id,
        // A further curve on the sheet is at another location than the photo's own measurement.
        measurementId: isTraced ? undefined : (photo.measurementId ?? undefined),
      }),
  };
  const actions = (
    <>
      {isWindowShort ? <IconButton {...traceButtonProps} /> : null}
      <IconButton
        icon={Trash2}
        label={t('photoViewer.delete')}
        isDisabled={!impact}
        onPress={requestDelete}
      />
    </>
  );
  const footer = (
    <>
      <PhotoDetails photo={photo} />
      <Button {...traceButtonProps} />
    </>
  );

  return (
    <Screen
      isScrollable={Boolean(error)}
      isWide
      title={photo.location ? formatLocation(photo) : t('visit.photo')}
      subtitle={joinDetails([photo.horseName, formatDate(photo.visitDate)])}
      actions={actions}
      footer={error || isWindowShort ? null : footer}
    >
      <ZoomablePhoto photo={photo} image={image} error={error} />
    </Screen>
  );
}
