import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { ContourDrawing, DRAWING_PADDING } from '../../components/ContourChart/ContourDrawing';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { formatMm, getGapMarker, getPeakPair, layoutContours } from '../../domain/geometry';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

const HEIGHT_PER_WIDTH = 0.6;

/** All contours in one drawing. Where they are comparable, a finger on it reads the gap there. */
export function OverlayView({ tracings, comparison }) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const [probeXMm, setProbeXMm] = useState(null);
  const box = useMemo(
    () => ({ width, height: Math.round(width * HEIGHT_PER_WIDTH), padding: DRAWING_PADDING }),
    [width],
  );
  const layout = useMemo(
    () => (box.width > 0 ? layoutContours(tracings, box, comparison) : null),
    [tracings, box, comparison],
  );
  const isMetric = layout?.isMetric === true;
  const gesture = useProbeGesture(isMetric, ({ x }) =>
    setProbeXMm((x - layout.transform.offsetX) / layout.transform.scale),
  );
  const probe =
    isMetric && probeXMm !== null
      ? getGapMarker(getPeakPair(comparison.pairs), probeXMm, layout.transform)
      : null;
  const dates = tracings.map(tracing => formatDate(tracing.visitDate)).join(', ');
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('compare.overlayLabel', { dates })}
          collapsable={false}
          onLayout={onLayout}
          style={styles.drawing}
        >
          {layout ? (
            <ContourDrawing layout={layout} box={box} gapMarker={probe ?? layout.peak} />
          ) : null}
        </View>
      </GestureDetector>
      {isMetric ? <ProbeCaption probe={probe} grid={layout.grid} /> : null}
    </>
  );
}

/** A tap or a sideways drag calls `onProbe`; a vertical drag is left to scroll the screen. */
function useProbeGesture(enabled, onProbe) {
  const drag = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetX: [-spacing.xs, spacing.xs],
    onUpdate: onProbe,
  });
  const tap = useTapGesture({ enabled, runOnJS: true, onActivate: onProbe });
  return useCompetingGestures(drag, tap);
}

function ProbeCaption({ probe, grid }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.caption}>
      {probe ? (
        <Text variant="captionStrong" color="warning" isTabular aria-live="polite">
          {t('compare.gapHere', { gap: formatMm(probe.gapMm) })}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('compare.probeHint')}
        </Text>
      )}
      {grid ? (
        <Text variant="caption" color="textSecondary">
          {t('geometry.gridStep', { stepMm: grid.stepMm })}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 1 / HEIGHT_PER_WIDTH, overflow: 'hidden' },
  caption: { justifyContent: 'space-between', paddingHorizontal: 20, paddingVertical: spacing.sm },
  hint: { flexShrink: 1 },
});
