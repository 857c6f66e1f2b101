import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme';

/** `onApply(mode)` takes 'replace' or 'append'; the choice is offered only if `hasContour`. */
export function AssistFooter({ state, dispatch, hasContour, onApply, onDiscard }) {
  const { t } = useTranslation();
  if (state.search) {
    return (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => dispatch({ type: 'cancelSearch' })}
      />
    );
  }
  if (state.suggestion === null) {
    const canResume = state.outcome !== 'notFound' && state.rectangle !== null;
    const rectangle = canResume ? state.rectangle : null;
    return (
      <Button
        variant="tonal"
        label={t(canResume ? 'assist.searchAgain' : 'assist.searchPhoto')}
        onPress={() => dispatch({ type: 'searchArea', rectangle })}
      />
    );
  }
  return (
    <Row isWrapping style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.discard')}
        onPress={onDiscard}
        style={styles.button}
      />
      {hasContour ? (
        <Button
          variant="tonal"
          label={t('assist.append')}
          accessibilityHint={t('assist.appendHint')}
          onPress={() => onApply('append')}
          style={styles.button}
        />
      ) : null}
      <Button
        label={t(hasContour ? 'assist.replace' : 'assist.apply')}
        onPress={() => onApply('replace')}
        style={[styles.button, styles.mainButton]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainButton: { flexGrow: 3 },
});
