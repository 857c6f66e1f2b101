import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Columns, Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_BACKUP_BYTE_SIZE } from '../../domain/backup/backupFormat';
import { formatByteSizeRoundedUp } from '../../i18n/formatByteSizeRoundedUp';
import { spacing } from '../../theme';

/** The running total of a selection against the size limit, with the button that exports it. */
export function SelectionTotal({ selectedCount, byteSize, onExport }) {
  const { t } = useTranslation();
  const isOverLimit = byteSize > MAX_BACKUP_BYTE_SIZE;
  const size = formatByteSizeRoundedUp(selectedCount > 0 ? byteSize : 0);
  const limit = formatByteSizeRoundedUp(MAX_BACKUP_BYTE_SIZE);
  return (
    <Columns gap="sm">
      <Stack aria-live="polite" style={styles.total}>
        {isOverLimit ? (
          <Text role="alert" variant="captionStrong" color="danger">
            {t('backup.selection.overLimit', { size, limit })}
          </Text>
        ) : (
          <Row isWrapping style={styles.figures}>
            <Text variant="captionStrong">
              {t('backup.selection.selectedCount', { count: selectedCount })}
            </Text>
            <Text variant="captionStrong" color="textSecondary" isTabular>
              {t('backup.bytesDone', { done: size, total: limit })}
            </Text>
          </Row>
        )}
        <ProgressBar
          label={t('backup.selection.meter')}
          fraction={byteSize / MAX_BACKUP_BYTE_SIZE}
          color={isOverLimit ? 'danger' : 'accent'}
        />
      </Stack>
      <Button
        label={t('backup.selection.export')}
        isDisabled={isOverLimit || selectedCount === 0}
        onPress={onExport}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.xs },
  figures: { justifyContent: 'space-between' },
});
