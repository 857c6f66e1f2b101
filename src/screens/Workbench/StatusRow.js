import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { isCalibrated } from '../../domain/geometry';
import { spacing } from '../../theme';

/** The tracing's state as badges, followed by the buttons in `children`. */
export function StatusRow({ document, hasGutters = false, children }) {
  const { t } = useTranslation();
  const hasScale = isCalibrated(document);
  const { isAlignmentConfirmed } = document;
  return (
    <Row style={hasGutters ? styles.gutters : null}>
      <Row isWrapping gap="xs" aria-live="polite" style={styles.badges}>
        {hasScale ? (
          <Badge tone="accent" icon={Check} label={t('workbench.badges.calibrated')} />
        ) : null}
        {isAlignmentConfirmed ? (
          <Badge tone="accent" icon={Check} label={t('workbench.badges.aligned')} />
        ) : null}
        {hasScale || isAlignmentConfirmed ? null : <Badge label={t('workbench.badges.draft')} />}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  badges: { flex: 1 },
});
