import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutContours } from '../../domain/geometry';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { ContourDrawing, DRAWING_PADDING } from './ContourDrawing';

/** Overlays one or more `tracings`, in any state, across the available width. */
export function ContourChart({ tracings, height, label, style }) {
  const { width, onLayout } = useMeasuredWidth();
  const box = useMemo(() => ({ width, height, padding: DRAWING_PADDING }), [width, height]);
  const layout = useMemo(
    () => (box.width > 0 ? layoutContours(tracings, box) : null),
    [tracings, box],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.chart, { height }, style]}
    >
      {layout ? <ContourDrawing layout={layout} box={box} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { overflow: 'hidden' } });
