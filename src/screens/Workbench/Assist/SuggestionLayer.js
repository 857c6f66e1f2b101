import { DashPathEffect } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { buildPolylinePath } from '../../../components/PhotoCanvas/buildPolylinePath';
import { getPointAt, trimPoints } from '../../../domain/assist/trim';
import { photoColors } from '../../../theme/photoColors';
import { Line } from '../Canvas/Line';
import { Ring } from '../Canvas/Ring';

const DASH_PT = 6;

/** The contour that the tracing already has, dashed to tell it from the suggestion. */
export function CurrentContour({ points, scale }) {
  const path = useMemo(() => buildPolylinePath(points), [points]);
  const intervals = useDerivedValue(() => [DASH_PT / scale.get(), DASH_PT / scale.get()]);
  return (
    <Line path={path} color={photoColors.axis} widthPt={2} scale={scale}>
      <DashPathEffect intervals={intervals} />
    </Line>
  );
}

/** The part of `points` that the shared `trim` keeps, thin enough to leave the pen line visible. */
export function SuggestionLine({ points, trim, scale }) {
  const path = useDerivedValue(() => buildPolylinePath(trimPoints(points, trim.get())));
  return (
    <>
      <Line path={path} color={photoColors.contourFill} widthPt={9} scale={scale} />
      <Line path={path} color={photoColors.contour} widthPt={2} scale={scale} />
    </>
  );
}

export function TrimHandle({ points, trim, endName, scale }) {
  const position = useDerivedValue(() => getPointAt(points, trim.get()[endName]));
  const ringProps = { position, scale, color: photoColors.contourEdge };
  return (
    <>
      <Ring {...ringProps} radiusPt={10} fillColor={photoColors.marker} />
      <Ring {...ringProps} radiusPt={2} fillColor={photoColors.contourEdge} />
    </>
  );
}
