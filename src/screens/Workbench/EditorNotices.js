import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Stack } from '../../components/Stack';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';

export function EditorNotices({ photoError, draftError, isPointLimitExceeded }) {
  const { t } = useTranslation();
  if (!photoError && !draftError && !isPointLimitExceeded) {
    return null;
  }
  return (
    <Stack style={styles.notices}>
      {photoError ? (
        <Banner
          tone="warning"
          icon={ImageOff}
          title={t('workbench.missingPhoto')}
          message={getErrorMessage(photoError)}
        />
      ) : null}
      {draftError ? (
        <Banner
          tone="danger"
          title={t('workbench.draftFailed')}
          message={getErrorMessage(draftError)}
        />
      ) : null}
      {isPointLimitExceeded ? (
        <Banner
          tone="danger"
          title={t('workbench.lineRefused')}
          message={t('validation.tooManyPoints')}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
