import { DashPathEffect, Group } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { buildPolylinePath } from '../../../components/PhotoCanvas/buildPolylinePath';
import { getGuideLines } from '../../../domain/workbench/axis';
import { photoColors } from '../../../theme/photoColors';
import { Line } from './Line';
import { Ring } from './Ring';

const HANDLE_RADIUS_PT = 10;

/** The scale's reference line, the axis and the midline. */
export function ReferenceLines({ geometry, scale, imageSize }) {
  const { scalePx1, scalePx2, alignOrigin, axisPx1, axisPx2 } = geometry;
  const scalePath = useDerivedValue(() =>
    buildPolylinePath([scalePx1.get(), scalePx2.get()].filter(point => point !== null)),
  );
  const guidePath = useDerivedValue(() =>
    buildPolylinePath(...getGuideLines(alignOrigin.get(), axisPx1.get(), axisPx2.get(), imageSize)),
  );
  const dashIntervals = useDerivedValue(() => [6 / scale.get(), 6 / scale.get()]);
  return (
    <Group clip={{ x: 0, y: 0, ...imageSize }}>
      <Line path={guidePath} color={photoColors.axis} widthPt={1.5} scale={scale}>
        <DashPathEffect intervals={dashIntervals} />
      </Line>
      <Line path={scalePath} color={photoColors.scale} widthPt={2} scale={scale} />
    </Group>
  );
}

/** The handles are hollow, so that the mark under each stays visible. */
export function ReferenceHandles({ geometry, scale, isAligning }) {
  const scaleProps = { scale, radiusPt: HANDLE_RADIUS_PT, color: photoColors.scale };
  const axisProps = { ...scaleProps, color: photoColors.axis };
  return (
    <>
      <Ring position={geometry.scalePx1} {...scaleProps} />
      <Ring position={geometry.scalePx2} {...scaleProps} />
      {isAligning ? (
        <>
          <Ring position={geometry.axisPx1} {...axisProps} fillColor={photoColors.axisFill} />
          <Ring position={geometry.axisPx2} {...axisProps} fillColor={photoColors.axisFill} />
          <Ring position={geometry.alignOrigin} {...axisProps} />
          <Ring position={geometry.alignOrigin} {...axisProps} radiusPt={3} />
        </>
      ) : null}
    </>
  );
}
