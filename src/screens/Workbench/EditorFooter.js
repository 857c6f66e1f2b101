import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { getNextAction, hasEnoughPoints } from '../../domain/workbench/progress';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

/** The main button leads to the next unfinished step. Save is always within reach beside it. */
export function EditorFooter({
  state,
  dispatch,
  saving,
  scaleConfirmation,
  onFindContour,
  onConfirmAlignment,
}) {
  const { t } = useTranslation();
  const document = state.history.present;
  const canSave = hasEnoughPoints(document);
  const { previousTracing, isSaving } = saving;
  const nextAction = getNextAction(document, state.tool, state.lengthInput);
  const saveProps = {
    isDisabled: !canSave,
    isBusy: isSaving,
    onPress: () => saving.save(document),
  };

  if (nextAction === 'save' && !previousTracing) {
    return <Button label={t('workbench.save.label')} {...saveProps} />;
  }
  const mainButtonProps = {
    findContour: {
      label: t('workbench.contour.find'),
      isDisabled: !onFindContour,
      onPress: onFindContour,
    },
    openScale: {
      label: t('workbench.contour.next'),
      isDisabled: !canSave,
      onPress: () => dispatch({ type: 'selectTool', tool: 'scale' }),
    },
    confirmScale: {
      label: t('workbench.scale.confirm'),
      isDisabled: !scaleConfirmation.canConfirm,
      onPress: scaleConfirmation.confirmScale,
    },
    openAlign: {
      label: t('workbench.scale.next'),
      onPress: () => dispatch({ type: 'selectTool', tool: 'align' }),
    },
    confirmAlignment: {
      label: t('workbench.align.confirm'),
      isDisabled: !canSave || document.alignOrigin === null,
      onPress: onConfirmAlignment,
    },
    save: previousTracing && {
      label: t('workbench.save.andCompare'),
      accessibilityHint: t('workbench.save.andCompareHint', {
        date: formatDate(previousTracing.visitDate),
      }),
      isDisabled: !canSave || isSaving,
      onPress: () => saving.saveAndCompare(document),
    },
  }[nextAction];
  return (
    <Row style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.save')}
        aria-label={t('workbench.save.label')}
        {...saveProps}
      />
      <Button {...mainButtonProps} style={styles.mainButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  mainButton: { flex: 1, paddingHorizontal: spacing.md },
});
