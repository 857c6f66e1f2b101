import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** Names and explains the selected part, or the model when no part is selected. */
export function Caption({ subject, partId }) {
  const { t } = useTranslation();
  return (
    <Stack accessible aria-live="polite" gap="xs" style={styles.caption}>
      <Text role="heading" variant="heading" color={partId ? 'accent' : 'text'}>
        {t(partId ? `models.parts.${partId}.name` : `models.subjects.${subject}.name`)}
      </Text>
      <Text color="textSecondary">
        {t(partId ? `models.parts.${partId}.sentence` : `models.subjects.${subject}.hint`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.xs } });
