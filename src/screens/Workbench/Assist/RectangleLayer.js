import { FillType, Path, Skia } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { buildPolylinePath } from '../../../components/PhotoCanvas/buildPolylinePath';
import { getCorners } from '../../../domain/assist/rectangle';
import { photoColors } from '../../../theme/photoColors';
import { Line } from '../Canvas/Line';

const BRACKET_LENGTH_PT = 18;
const EVEN_ODD = FillType.EvenOdd;

/** Returns the two short arms at each corner of `rectangle`. */
function getBrackets(rectangle, length) {
  'worklet';
  const armX = Math.min(length, (rectangle.right - rectangle.left) / 2);
  const armY = Math.min(length, (rectangle.bottom - rectangle.top) / 2);
  return getCorners(rectangle).map(({ x, y }) => [
    { x: x === rectangle.left ? x + armX : x - armX, y },
    { x, y },
    { x, y: y === rectangle.top ? y + armY : y - armY },
  ]);
}

/** Dims the photo outside the shared `rectangle` (null hides it) and marks its corners. */
export function RectangleLayer({ rectangle, imageSize, scale }) {
  const outline = useDerivedValue(() => {
    const corners = rectangle.get() ? getCorners(rectangle.get()) : [];
    return buildPolylinePath(corners.concat(corners.slice(0, 1)));
  });
  const surround = useDerivedValue(() => {
    const builder = Skia.PathBuilder.Make().setFillType(EVEN_ODD);
    if (rectangle.get()) {
      builder.addRect({ x: 0, y: 0, width: imageSize.width, height: imageSize.height });
      builder.addPoly(getCorners(rectangle.get()), true);
    }
    return builder.detach();
  });
  const brackets = useDerivedValue(() => {
    const length = BRACKET_LENGTH_PT / scale.get();
    return buildPolylinePath(...(rectangle.get() ? getBrackets(rectangle.get(), length) : []));
  });
  return (
    <>
      <Path path={surround} color={photoColors.shade} />
      <Line path={outline} color={photoColors.marker} widthPt={1} scale={scale} />
      <Line path={brackets} color={photoColors.shade} widthPt={7} scale={scale} />
      <Line path={brackets} color={photoColors.marker} widthPt={4} scale={scale} />
    </>
  );
}
