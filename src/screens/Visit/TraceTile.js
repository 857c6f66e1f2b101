import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDrafts } from '../../data/hooks/drafts';
import { createThemedStyles } from '../../theme';
import { getControlLabel } from './getControlLabel';
import { Tile } from './Tile';

/** Stands where the photo's tracing will be, and opens the workbench. */
export function TraceTile({ photo, subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasDraft = useDrafts().data?.some(draft => draft.photoId === photo.id);
  const label = t(hasDraft ? 'visit.continueTracing' : 'visit.trace');
  const params = { photoId: photo.id, measurementId: photo.measurementId ?? undefined };
  return (
    <Tile
      aria-label={getControlLabel(label, subject)}
      onPress={() => navigation.navigate('Workbench', params)}
      style={styles.tile}
    >
      <Icon icon={PenLine} color="accent" size={24} />
      <Text variant="bodyStrong" color="accent" isCentered>
        {label}
      </Text>
    </Tile>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { backgroundColor: colors.accentFill },
}));
