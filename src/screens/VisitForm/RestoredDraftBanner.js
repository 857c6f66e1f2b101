import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmProvider';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

export function RestoredDraftBanner({ draft, onStartAgain }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  const confirmStartAgain = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onStartAgain();
    }
  };

  return (
    <Banner
      tone="accent"
      icon={History}
      title={t('visitForm.draftRestored')}
      message={t('visitForm.draftTime', { time: formatDate(draft.updatedAt, 'd MMM, HH:mm') })}
    >
      <Button
        label={t('visitForm.startAgain')}
        variant="secondary"
        isSmall
        onPress={confirmStartAgain}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: spacing.xs } });
