import { Points } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { buildPolylinePath } from '../../../components/PhotoCanvas/buildPolylinePath';
import { useScreenLength } from '../../../components/PhotoCanvas/useScreenLength';
import {
  ERASER_RADIUS_PT,
  getMarkerIndices,
  getVisibleMarkers,
} from '../../../domain/workbench/controlPoints';
import { photoColors } from '../../../theme/photoColors';
import { Line } from './Line';

/** The contour and the stroke being drawn. A thin line leaves the pen line under it visible. */
export function ContourLines({ geometry, scale, isErasing }) {
  const { fixedPath, spanPath, strokePath } = geometry;
  const lineProps = { color: photoColors.contour, widthPt: 2, scale };
  const eraserProps = { color: photoColors.eraser, widthPt: 2 * ERASER_RADIUS_PT, scale };
  return (
    <>
      <Line path={fixedPath} {...lineProps} />
      <Line path={spanPath} {...lineProps} />
      <Line path={strokePath} {...(isErasing ? eraserProps : lineProps)} />
    </>
  );
}

export function BacktrackHighlights({ points, backtracks, scale }) {
  const path = useMemo(
    () =>
      buildPolylinePath(
        ...backtracks.map(({ startIndex, endIndex }) =>
          points.slice(Math.max(0, startIndex - 1), endIndex + 2),
        ),
      ),
    [backtracks, points],
  );
  return (
    <>
      <Line path={path} color={photoColors.eraser} widthPt={28} scale={scale} />
      <Line path={path} color={photoColors.backtrack} widthPt={3} scale={scale} />
    </>
  );
}

export function PointMarkers({ geometry, viewport }) {
  const { points, span } = geometry;
  const { scale, transform, canvasSize } = viewport;
  const spacedMarkers = useDerivedValue(() => ({
    points: points.get(),
    indices: getMarkerIndices(points.get(), scale.get()),
  }));
  const markers = useDerivedValue(() =>
    getVisibleMarkers(spacedMarkers.get(), span.get(), transform.get(), canvasSize.get()),
  );
  const dotProps = { points: markers, mode: 'points', style: 'stroke', strokeCap: 'round' };
  return (
    <>
      <Points
        {...dotProps}
        color={photoColors.contourEdge}
        strokeWidth={useScreenLength(scale, 10)}
      />
      <Points {...dotProps} color={photoColors.marker} strokeWidth={useScreenLength(scale, 7)} />
    </>
  );
}
