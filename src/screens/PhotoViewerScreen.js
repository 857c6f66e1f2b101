import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useDisplayImage } from '../components/PhotoCanvas/useDisplayImage';
import { PendingScreen, Screen } from '../components/Screen';
import { useDeleteConfirmation } from '../components/useDeleteConfirmation';
import { useDeletePhoto, usePhoto, usePhotoDeleteImpact } from '../data/hooks/photos';
import { formatDate, formatLocation, joinDetails } from '../i18n/format';
import { ThemeScope } from '../theme';
import { PhotoFooter } from './PhotoViewer/PhotoFooter';
import { ZoomablePhoto } from './PhotoViewer/ZoomablePhoto';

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
  const confirmDelete = useDeleteConfirmation();
  const impact = usePhotoDeleteImpact(photo.id).data;

  const requestDelete = async () => {
    if (await confirmDelete({ title: t('photoViewer.deleteTitle'), impact, onDelete })) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      isScrollable={Boolean(error)}
      isWide
      title={photo.location ? formatLocation(photo) : t('visit.photo')}
      subtitle={joinDetails([photo.horseName, formatDate(photo.visitDate)])}
      actions={
        <IconButton
          icon={Trash2}
          label={t('photoViewer.delete')}
          isDisabled={!impact}
          onPress={requestDelete}
        />
      }
      footer={
        image && impact ? <PhotoFooter photo={photo} isTraced={impact.tracingCount > 0} /> : null
      }
    >
      <ZoomablePhoto photo={photo} image={image} error={error} />
    </Screen>
  );
}
