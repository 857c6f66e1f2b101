import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { ToolButton } from '../../components/ToolButton';
import { isNamedLocation } from '../../domain/geometry';
import {
  confirmAlignment,
  flipLeftRight,
  flipUpDown,
} from '../../domain/workbench/tracingDocument';
import { useServices } from '../../services';
import { UprightPreview } from './UprightPreview';

/** Shows the upright contour. Flips reach the editor only through `onConfirm`, as one undo step. */
export function OrientationSheet({ document, onConfirm, onClose }) {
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
      footer={<Button label={t('workbench.orientation.confirm')} onPress={handleConfirm} />}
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
