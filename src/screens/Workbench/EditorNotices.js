import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';

export function EditorNotices({ photoError, draftError, isPointLimitExceeded }) {
  const { t } = useTranslation();
  if (!photoError && !draftError && !isPointLimitExceeded) {
    return null;
  }
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.notices}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // On a small screen or with large text, the notices scroll and leave the canvas usable.
  frame: { flexGrow: 0, maxHeight: '30%', marginBottom: spacing.sm },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
