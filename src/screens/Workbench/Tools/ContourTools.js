import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Spline from 'lucide-react-native/icons/spline';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../components/ToolButton';
import { trimBacktracks } from '../../../domain/workbench/backtracks';
import { hasEnoughPoints } from '../../../domain/workbench/progress';
import { StepLayout } from './StepLayout';

export function ContourTools({ state, dispatch, backtracks, onOpenAssist }) {
  const { t } = useTranslation();
  const document = state.history.present;
  const isEmpty = document.points.length === 0;
  const replacePoints = points =>
    dispatch({ type: 'updateDocument', update: current => ({ ...current, points }) });
  const [drawProps, editProps, eraseProps] = ['draw', 'edit', 'erase'].map(tool => ({
    label: t(`workbench.contour.${tool}`),
    isSelected: state.tool === tool,
    onPress: () => dispatch({ type: 'selectTool', tool }),
  }));

  function getGuidance() {
    if (state.tool === 'erase') {
      return {
        hint: t('workbench.contour.hints.erase'),
        action: {
          label: t('workbench.contour.clearAll'),
          onPress: () => replacePoints([]),
        },
      };
    }
    if (backtracks.length > 0) {
      return {
        hint: t('workbench.contour.backtrack'),
        hintColor: 'danger',
        action: {
          label: t('workbench.contour.trim'),
          onPress: () => replacePoints(trimBacktracks(document.points, backtracks)),
        },
      };
    }
    if (isEmpty) {
      return { hint: t('workbench.contour.hints.empty') };
    }
    return hasEnoughPoints(document)
      ? { hint: t(`workbench.contour.hints.${state.tool}`) }
      : { hint: t('validation.tooFewPoints') };
  }

  return (
    <StepLayout {...getGuidance()}>
      <ToolButton icon={PencilLine} {...drawProps} />
      <ToolButton icon={Spline} isDisabled={isEmpty} {...editProps} />
      <ToolButton
        icon={ScanLine}
        label={t('workbench.contour.assist')}
        isDisabled={!onOpenAssist}
        onPress={onOpenAssist}
      />
      <ToolButton icon={Trash2} isDisabled={isEmpty} {...eraseProps} />
    </StepLayout>
  );
}
