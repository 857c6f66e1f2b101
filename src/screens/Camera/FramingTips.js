import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const TIP_ICONS = { flat: Scan, ruler: Ruler, light: Sun };

export function FramingTips() {
  const { t } = useTranslation();
  return (
    <Section title={t('camera.tips.title')}>
      {Object.entries(TIP_ICONS).map(([name, icon]) => (
        <Row key={name} gap="md" style={styles.tip}>
          <Icon icon={icon} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {t(`camera.tips.${name}`)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ tip: { padding: spacing.xs }, text: { flex: 1 } });
