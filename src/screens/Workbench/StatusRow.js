import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { TracingBadges } from '../../components/TracingBadges';
import { toTracingFields } from '../../domain/workbench/tracingDocument';
import { spacing } from '../../theme';

/** The state that the tracing would be saved in, followed by the buttons in `children`. */
export function StatusRow({ document, hasGutters = false, children }) {
  return (
    <Row style={hasGutters ? styles.gutters : null}>
      <TracingBadges tracing={toTracingFields(document)} aria-live="polite" style={styles.badges} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  badges: { flex: 1 },
});
