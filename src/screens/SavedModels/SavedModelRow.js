import Box from 'lucide-react-native/icons/box';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../theme';
import { describeModel } from './describeModel';

const SOURCE_ICONS = { imported: Box, captured: ScanLine };

export function SavedModelRow({ model, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      title={model.name}
      subtitle={describeModel(t, model)}
      leading={
        <View style={styles.tile}>
          <Icon icon={SOURCE_ICONS[model.source]} color="accent" size={24} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.accentFill },
}));
