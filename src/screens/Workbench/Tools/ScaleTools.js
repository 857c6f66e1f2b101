import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { rateReference } from '../../../domain/workbench/progress';
import { LENGTH_UNITS } from '../../../domain/workbench/referenceLength';
import { clearScale } from '../../../domain/workbench/tracingDocument';
import { sizes } from '../../../theme';
import { StepLayout } from './StepLayout';

const RATING_COLORS = { tooClose: 'danger', short: 'warning' };

function getHintName(document, rating) {
  if (rating === 'unplaced') {
    return document.scalePx1 === null ? 'first' : 'second';
  }
  if (rating !== 'good') {
    return rating;
  }
  return document.scaleLengthMm === null ? 'length' : 'confirmed';
}

export function ScaleTools({ state, dispatch, scaleConfirmation }) {
  const { t } = useTranslation();
  const { history, lengthInput } = state;
  const document = history.present;
  const rating = rateReference(document);
  const { errorKey, confirmScale } = scaleConfirmation;
  const changeInput = changes =>
    dispatch({ type: 'changeLengthInput', lengthInput: { ...lengthInput, ...changes } });
  const clearAction = {
    label: t('workbench.clear'),
    'aria-label': t('workbench.scale.clear'),
    onPress: () => dispatch({ type: 'updateDocument', update: clearScale }),
  };
  return (
    <StepLayout
      hint={t(errorKey ?? `workbench.scale.hints.${getHintName(document, rating)}`)}
      hintColor={errorKey ? 'danger' : RATING_COLORS[rating]}
      action={document.scalePx1 === null || errorKey ? null : clearAction}
    >
      <TextField
        label={t('workbench.scale.length')}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        value={lengthInput.text}
        onChangeText={text => changeInput({ text })}
        onSubmitEditing={confirmScale}
        style={styles.field}
      />
      <SegmentedControl
        label={t('workbench.scale.unit')}
        options={LENGTH_UNITS.map(value => ({ value, label: t(`workbench.scale.units.${value}`) }))}
        value={lengthInput.unit}
        onChange={unit => changeInput({ unit })}
        style={styles.units}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  units: { width: 3.25 * sizes.touchTarget, alignSelf: 'flex-end', marginBottom: 2 },
});
