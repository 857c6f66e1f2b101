import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';
import { getControlLabel } from './getControlLabel';
import { ThumbnailTile } from './PhotoTile';
import { TileGrid } from './Tile';

/** One sheet often holds several curves, so a row can be traced on any of the visit's `photos`. */
export function ReusePhotoButton({ photos, measurementId, subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const tracePhoto = photo => {
    setIsOpen(false);
    navigation.navigate('Workbench', { photoId: photo.id, measurementId });
  };

  return (
    <>
      <Button
        icon={PenLine}
        label={t('visit.reusePhoto')}
        aria-label={getControlLabel(t('visit.reusePhoto'), subject)}
        variant="quiet"
        isSmall
        onPress={() => (photos.length === 1 ? tracePhoto(photos[0]) : setIsOpen(true))}
        style={styles.button}
      />
      {isOpen ? (
        <Sheet title={t('visit.reusePhotoTitle')} onClose={() => setIsOpen(false)}>
          <TileGrid>
            {photos.map((photo, index) => (
              <ThumbnailTile
                key={photo.id}
                photo={photo}
                subject={String(index + 1)}
                onPress={() => tracePhoto(photo)}
              />
            ))}
          </TileGrid>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
