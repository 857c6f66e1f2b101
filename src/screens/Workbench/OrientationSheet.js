import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { ToolButton } from '../../components/ToolButton';
import { isCalibrated, isNamedLocation } from '../../domain/geometry';
import {
  confirmAlignment,
  flipLeftRight,
  flipUpDown,
} from '../../domain/workbench/tracingDocument';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { UprightPreview } from './UprightPreview';

/** Shows the upright contour. Flips reach the editor only through `onConfirm`, as one undo step. */
export function OrientationSheet({ document, saving, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [oriented, setOriented] = useState(document);
  const question = isNamedLocation(document) ? 'sides' : 'markedEnd';
  const handleConfirm = () => {
    haptics.triggerSuccess();
    onConfirm(confirmAlignment(oriented));
  };
  return (
    <Sheet
      title={t(`workbench.orientation.${question}Title`)}
      message={t(`workbench.orientation.${question}Message`)}
      onClose={onClose}
      footer={
        isCalibrated(document) ? (
          <FinishButtons
            document={confirmAlignment(oriented)}
            saving={saving}
            onConfirm={handleConfirm}
          />
        ) : (
          <Button label={t('workbench.orientation.confirm')} onPress={handleConfirm} />
        )
      }
    >
      <UprightPreview document={oriented} />
      <Row>
        <ToolButton
          icon={ArrowUpDown}
          label={t('workbench.orientation.flipUpDown')}
          onPress={() => setOriented(flipUpDown)}
        />
        <ToolButton
          icon={ArrowLeftRight}
          label={t('workbench.orientation.flipLeftRight')}
          onPress={() => setOriented(flipLeftRight)}
        />
      </Row>
    </Sheet>
  );
}

/** The answer completes a calibrated tracing, so the main button also saves `document`. */
function FinishButtons({ document, saving, onConfirm }) {
  const { t } = useTranslation();
  const actionName = saving.previousTracing ? 'saveAndCompare' : 'save';
  return (
    <Row style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('workbench.orientation.yes')}
        aria-label={t('workbench.orientation.confirm')}
        isDisabled={saving.isSaving}
        onPress={onConfirm}
      />
      <Button
        label={t(`workbench.orientation.${actionName}`)}
        isBusy={saving.isSaving}
        onPress={() => saving[actionName](document)}
        style={styles.mainButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  mainButton: { flex: 1, paddingHorizontal: spacing.md },
});
