import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePhotoImage } from '../../data/hooks/photos';
import { getControlLabel } from './getControlLabel';
import { Tile } from './Tile';

/** Opens the photo in the viewer. */
export function PhotoTile({ photo, subject }) {
  const navigation = useNavigation();
  return (
    <ThumbnailTile
      photo={photo}
      subject={subject}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
    />
  );
}

/** Shows the photo's thumbnail, or why there is none. */
export function ThumbnailTile({ photo, subject, onPress }) {
  const { t } = useTranslation();
  const { data: thumbnail, error } = usePhotoImage(photo, 'thumbnail');
  const problem =
    error && t(error.code === 'photoMissing' ? 'visit.photoMissing' : 'visit.photoUnreadable');
  return (
    <Tile aria-label={getControlLabel(problem ?? t('visit.photo'), subject)} onPress={onPress}>
      {thumbnail ? (
        <Image aria-hidden source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />
      ) : null}
      {problem ? (
        <>
          <Icon icon={ImageOff} color="textSecondary" size={24} />
          <Text variant="captionStrong" color="textSecondary" isCentered>
            {problem}
          </Text>
        </>
      ) : null}
    </Tile>
  );
}
