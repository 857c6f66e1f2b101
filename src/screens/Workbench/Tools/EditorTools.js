import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getStep } from '../../../domain/workbench/progress';
import { AlignTools } from './AlignTools';
import { ContourTools } from './ContourTools';
import { Figures } from './Figures';
import { ScaleTools } from './ScaleTools';

/** The height of the tallest step, so that the photo stays still when the step changes. */
export const COMPACT_TOOLS_HEIGHT = 208;

const STEP_TOOLS = { contour: ContourTools, scale: ScaleTools, align: AlignTools };

export function EditorTools(props) {
  const { t } = useTranslation();
  const { state, dispatch } = props;
  const document = state.history.present;
  const step = getStep(state.tool);
  const StepTools = STEP_TOOLS[step];
  const selectStep = value =>
    dispatch({ type: 'selectTool', tool: value === 'contour' ? 'edit' : value });
  return (
    <>
      <SegmentedControl
        label={t('workbench.steps.label')}
        options={Object.keys(STEP_TOOLS).map(value => ({
          value,
          label: t(`workbench.steps.${value}`),
        }))}
        value={step}
        onChange={selectStep}
      />
      <View>
        <StepTools {...props} />
        <Figures document={document} />
      </View>
    </>
  );
}
