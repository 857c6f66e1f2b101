import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useInputStyles } from './useInputStyles';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <Row style={styles.pill}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        style={inputStyles.text}
      />
      {value ? (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pill: { paddingLeft: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.fill },
}));
