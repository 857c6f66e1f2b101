import { Path } from '@shopify/react-native-skia';
import { useScreenLength } from '../../../components/PhotoCanvas/useScreenLength';

/** Strokes `path`, which is in image px, `widthPt` wide on screen. */
export function Line({ path, color, widthPt, scale, children }) {
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={useScreenLength(scale, widthPt)}
    >
      {children}
    </Path>
  );
}
