import { BlendMode, Skia, TileMode, VertexMode } from '@shopify/react-native-skia';
import { buildFrame } from '../../domain/mesh/buildFrame';
import { getGroundMatrix } from '../../domain/mesh/createView';
import { studioColors } from '../../theme/studioColors';

const BODY_SHADOW_RADIUS = 1.2;
const CONTACT_SHADOW_RADIUS = 1.9;

/** Draws the radial gradient of `stops` over the disc of `radius` at the origin. */
function drawGradientDisc(canvas, stops, radius) {
  'worklet';
  const colors = stops.map(stop => Skia.Color(stop));
  const shader = Skia.Shader.MakeRadialGradient(
    { x: 0, y: 0 },
    radius,
    colors,
    null,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setDither(true);
  paint.setShader(shader);
  canvas.drawCircle(0, 0, radius, paint);
  shader.dispose();
  paint.dispose();
}

/** The glow fades out before the corners, where the backdrop meets the screen's background. */
export function drawBackdrop(canvas, { width, height }) {
  'worklet';
  canvas.save();
  canvas.translate(width / 2, height * 0.58);
  canvas.scale(width * 0.9, height * 0.5);
  drawGradientDisc(canvas, studioColors.backdropStops, 1);
  canvas.restore();
}

function drawGroundShadow(canvas, view, extent, radius) {
  'worklet';
  canvas.save();
  canvas.concat(getGroundMatrix(view, extent));
  drawGradientDisc(canvas, studioColors.shadowStops, radius);
  canvas.restore();
}

/**
 * Draws `scene` and its ground shadow. The triangles carry texture coordinates and no colours, which
 * Skia would convert from one array per vertex; `paint` shades them per pixel on the GPU.
 */
export function drawScene(canvas, scene, view, paint) {
  'worklet';
  if (view.eye[1] > view.groundY) {
    drawGroundShadow(canvas, view, scene.mesh.extent, BODY_SHADOW_RADIUS);
    scene.mesh.contactExtents.forEach(extent =>
      drawGroundShadow(canvas, view, extent, CONTACT_SHADOW_RADIUS),
    );
  }
  const { positions, lightings, indices } = buildFrame(scene, view);
  const vertices = Skia.MakeVertices(
    VertexMode.Triangles,
    positions,
    lightings,
    undefined,
    indices,
  );
  canvas.drawVertices(vertices, BlendMode.SrcOver, paint);
  vertices.dispose();
}
