import { loadCanvasKit } from './loadCanvasKit';

/** Resolves to React Native Skia's `Skia` API, running on CanvasKit. */
export async function loadSkia() {
  global.CanvasKit = await loadCanvasKit();
  return require('@shopify/react-native-skia/lib/commonjs/headless').getSkiaExports().Skia;
}
