import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/**
 * One repeatable row of the form. Removing it first asks `confirmation` (`{title, message}`) if
 * `hasTypedText()` is true.
 */
export function RowCard({ title, removeLabel, confirmation, hasTypedText, onRemove, children }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  const requestRemoval = async () => {
    const isConfirmed =
      !hasTypedText() ||
      (await requestConfirmation({
        ...confirmation,
        confirmLabel: t('visitForm.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      onRemove();
    }
  };

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={X}
          label={removeLabel}
          color="textSecondary"
          isPlain
          onPress={requestRemoval}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: 0 },
  header: { marginBottom: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
