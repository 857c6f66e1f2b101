import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ToolScreen } from '../../../components/ToolScreen';
import {
  createAssistState,
  INITIAL_ASSIST_STATE,
  reduceAssist,
} from '../../../domain/assist/assistReducer';
import { trimPoints } from '../../../domain/assist/trim';
import { simplifyStroke } from '../../../domain/workbench/simplifyStroke';
import { AssistCanvas } from './AssistCanvas';
import { AssistFooter } from './AssistFooter';
import { AssistTools, COMPACT_TOOLS_HEIGHT } from './AssistTools';
import { useContourSearch } from './useContourSearch';

/** A suggestion's precision does not depend on the zoom, so it gets the finest tolerance. */
const SIMPLIFICATION_SCALE = 1;

/**
 * Suggests a contour for the Skia `image`. `points` is the tracing's current contour, and
 * `onApply(points, 'replace' | 'append')` receives the accepted one, both in image px. With
 * `isSearchImmediate` it searches the whole photo as it opens.
 */
export function AssistSheet({ image, viewport, points, isSearchImmediate, onApply, onClose }) {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceAssist, isSearchImmediate, createAssistState);
  useContourSearch(state.search, image, viewport.imageSize, dispatch);

  const hasContour = points.length > 0;
  const applySuggestion = mode =>
    onApply(simplifyStroke(trimPoints(state.suggestion, state.trim), SIMPLIFICATION_SCALE), mode);
  return (
    <ToolScreen
      title={t('assist.title')}
      onBack={onClose}
      actions={
        <IconButton
          icon={RotateCcw}
          label={t('assist.reset')}
          isDisabled={state === INITIAL_ASSIST_STATE}
          onPress={() => dispatch({ type: 'reset' })}
        />
      }
      compactToolsHeight={COMPACT_TOOLS_HEIGHT}
      canvas={
        <AssistCanvas
          state={state}
          dispatch={dispatch}
          image={image}
          viewport={viewport}
          currentPoints={points}
        />
      }
      footer={
        <AssistFooter
          state={state}
          dispatch={dispatch}
          hasContour={hasContour}
          onApply={applySuggestion}
          onDiscard={onClose}
        />
      }
    >
      <AssistTools state={state} dispatch={dispatch} hasContour={hasContour} />
    </ToolScreen>
  );
}
