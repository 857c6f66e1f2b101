import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** Back, a centred title and `actions`. It also sets the status bar's style from the theme. */
export function ScreenHeader({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <ThemedStatusBar />
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="heading" {...SINGLE_LINE}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

/** The header of the first screen: a large title and `actions`. */
export function RootHeader({ title, actions }) {
  return (
    <Row style={styles.header}>
      <ThemedStatusBar />
      <Text role="heading" variant="display" style={styles.titles}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

function ThemedStatusBar() {
  const barStyle = useTheme().scheme === 'dark' ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}

const SINGLE_LINE = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
});
