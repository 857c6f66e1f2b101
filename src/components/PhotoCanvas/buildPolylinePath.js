import { Skia } from '@shopify/react-native-skia';

/** Returns a Skia path with one open contour for each array of points in `polylines`. */
export function buildPolylinePath(...polylines) {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (const points of polylines) {
    if (points.length > 1) {
      builder.addPoly(points, false);
    }
  }
  return builder.detach();
}
