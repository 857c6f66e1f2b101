import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LocationSheet } from '../../components/LocationSheet';
import { useDisplayImage } from '../../components/PhotoCanvas/useDisplayImage';
import { usePhotoViewport } from '../../components/PhotoCanvas/usePhotoViewport';
import { ToolScreen } from '../../components/ToolScreen';
import { useHardwareBack } from '../../components/useHardwareBack';
import { isCalibrated } from '../../domain/geometry';
import { findBacktracks } from '../../domain/workbench/backtracks';
import { createEditorState, reduceEditor } from '../../domain/workbench/editorReducer';
import { formatDate, formatLocation, joinDetails } from '../../i18n/format';
import { useIsExpanded } from '../../theme';
import { AssistSheet } from './Assist/AssistSheet';
import { EditorCanvas } from './Canvas/EditorCanvas';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { HistoryButtons } from './HistoryButtons';
import { OrientationSheet } from './OrientationSheet';
import { StatusRow } from './StatusRow';
import { COMPACT_TOOLS_HEIGHT, EditorTools } from './Tools/EditorTools';
import { UprightPreview } from './UprightPreview';
import { useDraftSync } from './useDraftSync';
import { useScaleConfirmation } from './useScaleConfirmation';
import { useTracingSave } from './useTracingSave';

function HardwareBack({ onBack }) {
  useHardwareBack(onBack);
  return null;
}

export function TracingEditor({ session }) {
  const { t } = useTranslation();
  const isExpanded = useIsExpanded();
  const { fontScale } = useWindowDimensions();
  const { photo } = session;
  const [state, dispatch] = useReducer(reduceEditor, session, createEditorState);
  const [openSheet, setOpenSheet] = useState(null);
  const viewport = usePhotoViewport(photo);
  const { image, error: photoError } = useDisplayImage(photo);
  const isPhotoLoading = !image && !photoError;
  const draft = useDraftSync(session, state);
  const saving = useTracingSave(session, state, draft);
  const scaleConfirmation = useScaleConfirmation(state, dispatch);

  const document = state.history.present;
  const confirmedAngleRad = document.isAlignmentConfirmed ? document.alignAngleRad : null;
  const backtracks = useMemo(
    () => findBacktracks(document.points, confirmedAngleRad),
    [document.points, confirmedAngleRad],
  );
  const closeSheet = () => setOpenSheet(null);
  const openOrientation = () => setOpenSheet('orientation');
  const applyChanges = changes => {
    dispatch({ type: 'updateDocument', update: current => ({ ...current, ...changes }) });
    closeSheet();
  };

  if (openSheet === 'assist' || openSheet === 'findContour') {
    const isSearchImmediate = openSheet === 'findContour';
    const applyPath = (path, mode) => {
      dispatch({ type: 'applyPath', path, mode });
      if (isSearchImmediate && !isCalibrated(document)) {
        dispatch({ type: 'selectTool', tool: 'scale' });
      }
      closeSheet();
    };
    return (
      <>
        <HardwareBack onBack={closeSheet} />
        <AssistSheet
          image={image}
          viewport={viewport}
          points={document.points}
          isSearchImmediate={isSearchImmediate}
          onApply={applyPath}
          onClose={closeSheet}
        />
      </>
    );
  }

  const historyButtons = <HistoryButtons history={state.history} dispatch={dispatch} />;
  const locationButton = (
    <IconButton
      icon={MapPin}
      label={t('workbench.location.change')}
      onPress={() => setOpenSheet('location')}
    />
  );
  return (
    <>
      <ToolScreen
        title={formatLocation(document)}
        subtitle={joinDetails([photo.horseName, formatDate(photo.visitDate)])}
        actions={isExpanded ? historyButtons : locationButton}
        compactToolsHeight={COMPACT_TOOLS_HEIGHT * Math.max(1, fontScale)}
        canvas={
          <>
            {isExpanded ? null : (
              <StatusRow document={document} hasGutters>
                {historyButtons}
              </StatusRow>
            )}
            <EditorNotices
              photoError={photoError}
              draftError={draft.error}
              isPointLimitExceeded={state.isPointLimitExceeded}
            />
            <EditorCanvas
              state={state}
              dispatch={dispatch}
              viewport={viewport}
              image={image}
              isLoading={isPhotoLoading}
              backtracks={backtracks}
            />
          </>
        }
        footer={
          <EditorFooter
            state={state}
            dispatch={dispatch}
            saving={saving}
            scaleConfirmation={scaleConfirmation}
            onFindContour={image ? () => setOpenSheet('findContour') : null}
            onConfirmAlignment={openOrientation}
          />
        }
      >
        {isExpanded ? <StatusRow document={document}>{locationButton}</StatusRow> : null}
        <EditorTools
          state={state}
          dispatch={dispatch}
          backtracks={backtracks}
          scaleConfirmation={scaleConfirmation}
          onOpenAssist={image ? () => setOpenSheet('assist') : null}
          onOpenOrientation={openOrientation}
        />
        {isExpanded ? <UprightPreview document={document} hasTitle /> : null}
      </ToolScreen>
      {openSheet === 'location' ? (
        <LocationSheet
          horseId={photo.horseId}
          site={document}
          onChange={applyChanges}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'orientation' ? (
        <OrientationSheet
          document={document}
          saving={saving}
          onConfirm={applyChanges}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
