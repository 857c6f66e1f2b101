import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../components/ToolButton';
import { isNamedLocation } from '../../../domain/geometry';
import { getTiltDegrees } from '../../../domain/workbench/axis';
import { hasEnoughPoints } from '../../../domain/workbench/progress';
import { clearAlignment, getAxisAngle } from '../../../domain/workbench/tracingDocument';
import { StepLayout } from './StepLayout';

function getHintName(document) {
  if (document.alignOrigin === null) {
    return isNamedLocation(document) ? 'apex' : 'origin';
  }
  if (!hasEnoughPoints(document)) {
    return 'noContour';
  }
  if (document.isAlignmentConfirmed) {
    return 'confirmed';
  }
  return document.alignAngleRad === null ? 'axis' : 'offered';
}

export function AlignTools({ state, dispatch, onOpenOrientation }) {
  const { t } = useTranslation();
  const document = state.history.present;
  const isPlaced = document.alignOrigin !== null;
  const selectedField = state.selectedHandle?.field;
  const selectHandle = field => dispatch({ type: 'selectHandle', handle: { field } });
  const clearAction = {
    label: t('workbench.clear'),
    'aria-label': t('workbench.align.clear'),
    onPress: () => dispatch({ type: 'updateDocument', update: clearAlignment }),
  };
  const axisLabel = isPlaced
    ? t('workbench.align.axisAngle', { degrees: getTiltDegrees(getAxisAngle(document)) })
    : t('workbench.align.axis');
  return (
    <StepLayout
      hint={t(`workbench.align.hints.${getHintName(document)}`)}
      action={isPlaced ? clearAction : null}
    >
      <ToolButton
        icon={LocateFixed}
        label={t(isNamedLocation(document) ? 'workbench.align.apex' : 'workbench.align.origin')}
        isSelected={!isPlaced || selectedField === 'alignOrigin'}
        onPress={isPlaced ? () => selectHandle('alignOrigin') : undefined}
      />
      <ToolButton
        icon={MoveHorizontal}
        label={axisLabel}
        isSelected={selectedField === 'axisPx1' || selectedField === 'axisPx2'}
        isDisabled={!isPlaced}
        onPress={() => selectHandle(selectedField === 'axisPx1' ? 'axisPx2' : 'axisPx1')}
      />
      <ToolButton
        icon={FlipVertical2}
        label={t('workbench.align.orientation')}
        isDisabled={!isPlaced || !hasEnoughPoints(document)}
        onPress={onOpenOrientation}
      />
    </StepLayout>
  );
}
