import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Magnifier } from '../../../components/PhotoCanvas/Magnifier';
import { PhotoCanvas } from '../../../components/PhotoCanvas/PhotoCanvas';
import { ZoomButtons } from '../../../components/PhotoCanvas/ZoomButtons';
import { getPointAt } from '../../../domain/assist/trim';
import { spacing } from '../../../theme';
import { RectangleLayer } from './RectangleLayer';
import { CurrentContour, SuggestionLine, TrimHandle } from './SuggestionLayer';
import { useAssistGestures } from './useAssistGestures';

function describeCanvas(t, { rectangle, suggestion, trim }) {
  const describePoint = ({ x, y }) =>
    t('assist.canvas.point', { x: Math.round(x), y: Math.round(y) });
  const sentences = [
    t('assist.canvas.label'),
    rectangle &&
      t('assist.canvas.area', {
        start: describePoint({ x: rectangle.left, y: rectangle.top }),
        end: describePoint({ x: rectangle.right, y: rectangle.bottom }),
      }),
    suggestion &&
      t('assist.canvas.suggestion', {
        start: describePoint(getPointAt(suggestion, trim.start)),
        end: describePoint(getPointAt(suggestion, trim.end)),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function AssistCanvas({ state, dispatch, image, viewport, currentPoints }) {
  const { t } = useTranslation();
  const { imageSize, scale } = viewport;
  const { suggestion } = state;
  const gestures = useAssistGestures(state, imageSize, dispatch);
  const lineProps = { points: suggestion, trim: gestures.liveTrim };
  const renderSuggestion = lineScale =>
    suggestion ? <SuggestionLine {...lineProps} scale={lineScale} /> : null;
  return (
    <>
      <PhotoCanvas
        image={image}
        viewport={viewport}
        pointerHandlers={gestures.pointerHandlers}
        accessibilityLabel={describeCanvas(t, state)}
        overlay={
          <Magnifier
            image={image}
            viewport={viewport}
            focusPoint={gestures.focusPoint}
            renderContent={renderSuggestion}
          />
        }
      >
        <RectangleLayer rectangle={gestures.liveRectangle} imageSize={imageSize} scale={scale} />
        <CurrentContour points={currentPoints} scale={scale} />
        {renderSuggestion(scale)}
        {suggestion ? <TrimHandle {...lineProps} endName="start" scale={scale} /> : null}
        {suggestion ? <TrimHandle {...lineProps} endName="end" scale={scale} /> : null}
      </PhotoCanvas>
      <ZoomButtons viewport={viewport} style={styles.zoom} />
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
