import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { createPalette, PALETTE_ROW_COUNT } from '../../domain/mesh/createPalette';
import { studioColors } from '../../theme/studioColors';
import { SURFACE_SHADER_SOURCE } from './surfaceShader';

const BYTES_PER_PIXEL = 4;
const surfaceEffect = Skia.RuntimeEffect.Make(SURFACE_SHADER_SOURCE);

/** Returns the paint that colours the frames of a mesh with `parts`. */
export function createSurfacePaint(parts, { selectedPartId, translucentPartIds }) {
  const highlightColor = Skia.Color(studioColors.highlight);
  const pixels = createPalette(parts, { selectedPartId, translucentPartIds, highlightColor });
  const palette = Skia.Image.MakeImage(
    {
      width: parts.length,
      height: PALETTE_ROW_COUNT,
      alphaType: AlphaType.Opaque,
      colorType: ColorType.RGBA_8888,
    },
    Skia.Data.fromBytes(pixels),
    parts.length * BYTES_PER_PIXEL,
  ).makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
  const paint = Skia.Paint();
  paint.setShader(surfaceEffect.makeShaderWithChildren([], [palette]));
  return paint;
}
