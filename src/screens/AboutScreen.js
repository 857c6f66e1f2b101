import Archive from 'lucide-react-native/icons/archive';
import Box from 'lucide-react-native/icons/box';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Row, Stack } from '../components/Stack';
import { Text } from '../components/Text';

const TOPIC_ICONS = {
  purpose: NotebookText,
  accuracy: Ruler,
  models: Box,
  privacy: ShieldCheck,
  backup: Archive,
};

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <Stack>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Card key={topic}>
            <Row gap="md">
              <Icon icon={icon} color="accent" size={22} />
              <Text role="heading" variant="heading" style={styles.title}>
                {t(`about.topics.${topic}.title`)}
              </Text>
            </Row>
            <Text color="textSecondary">{t(`about.topics.${topic}.text`)}</Text>
          </Card>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
