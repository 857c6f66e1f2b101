import { Rect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Magnifier } from '../../../components/PhotoCanvas/Magnifier';
import { PhotoCanvas } from '../../../components/PhotoCanvas/PhotoCanvas';
import { ZoomButtons } from '../../../components/PhotoCanvas/ZoomButtons';
import { LoadingState } from '../../../components/QueryState';
import { getStep } from '../../../domain/workbench/progress';
import { formatReferenceLength } from '../../../domain/workbench/referenceLength';
import { getHandlePosition } from '../../../domain/workbench/tracingDocument';
import { spacing } from '../../../theme';
import { photoColors } from '../../../theme/photoColors';
import { BacktrackHighlights, ContourLines, PointMarkers } from './ContourLayer';
import { LengthLabel } from './LengthLabel';
import { NudgeButtons } from './NudgeButtons';
import { ReferenceHandles, ReferenceLines } from './ReferenceLayer';
import { Ring } from './Ring';
import { useLiveEdit } from './useLiveEdit';
import { useSceneGeometry } from './useSceneGeometry';

const SELECTION_COLORS = {
  contour: { color: photoColors.contourEdge, fillColor: photoColors.contourFill },
  scale: { color: photoColors.scale, fillColor: photoColors.scaleFill },
  align: { color: photoColors.axis, fillColor: photoColors.axisFill },
};

export function EditorCanvas({ state, dispatch, viewport, image, isLoading, backtracks }) {
  const { t } = useTranslation();
  const { history, tool, selectedHandle, lengthInput, imageSize } = state;
  const document = history.present;
  const step = getStep(tool);
  const { scene, stroke, pointerHandlers } = useLiveEdit(state, dispatch);
  const geometry = useSceneGeometry(scene, stroke);
  const selectedPosition = selectedHandle && getHandlePosition(document, selectedHandle);

  const renderLines = scale => (
    <>
      <ReferenceLines geometry={geometry} scale={scale} imageSize={imageSize} />
      <ContourLines geometry={geometry} scale={scale} isErasing={tool === 'erase'} />
    </>
  );
  const description = [
    t('workbench.canvas.label', { count: document.points.length }),
    selectedPosition &&
      t('workbench.canvas.selection', {
        x: Math.round(selectedPosition.x),
        y: Math.round(selectedPosition.y),
      }),
  ];
  return (
    <View style={styles.stage}>
      <PhotoCanvas
        image={image}
        viewport={viewport}
        pointerHandlers={isLoading ? undefined : pointerHandlers}
        accessibilityLabel={description.filter(Boolean).join(' ')}
        overlay={
          <Magnifier
            image={image}
            viewport={viewport}
            focusPoint={geometry.focusPoint}
            renderContent={renderLines}
          />
        }
      >
        {image ? null : <Rect x={0} y={0} {...imageSize} color={photoColors.blankSheet} />}
        {renderLines(viewport.scale)}
        <BacktrackHighlights
          points={document.points}
          backtracks={backtracks}
          scale={viewport.scale}
        />
        <ReferenceHandles
          geometry={geometry}
          scale={viewport.scale}
          isAligning={step === 'align'}
        />
        {step === 'contour' ? <PointMarkers geometry={geometry} viewport={viewport} /> : null}
        <Ring
          position={geometry.selectedPoint}
          scale={viewport.scale}
          radiusPt={step === 'contour' ? 10 : 16}
          {...SELECTION_COLORS[step]}
        />
      </PhotoCanvas>
      {document.scaleLengthMm === null ? null : (
        <LengthLabel
          geometry={geometry}
          viewport={viewport}
          label={t(
            'workbench.scale.lengthValue',
            formatReferenceLength(document.scaleLengthMm, lengthInput.unit),
          )}
        />
      )}
      {isLoading ? (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      ) : null}
      <View style={styles.controls}>
        {selectedHandle ? <NudgeButtons dispatch={dispatch} scale={viewport.scale} /> : null}
        <ZoomButtons viewport={viewport} focusPoint={selectedPosition} style={styles.zoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    // Clear of the sheet's handle, whose target reaches above the sheet.
    bottom: 20,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  zoom: { marginLeft: 'auto' },
});
