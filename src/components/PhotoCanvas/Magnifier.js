import { Circle, Fill, Group, Points } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { toScreenPoint } from '../../domain/workbench/viewport';
import { darkColors } from '../../theme';
import { photoColors } from '../../theme/photoColors';
import { PhotoLayer } from './PhotoLayer';

const RADIUS_PT = 52;
const MARGIN_PT = 12;
/** On a shorter canvas the lens shrinks, so that it hides less of the photo. */
const FULL_SIZE_CANVAS_HEIGHT_PT = 340;
const MIN_SIZE_FACTOR = 0.7;
const MAGNIFICATION = 3;
/** Screen pt per image px, at least, so that a nudge of one px is visible. */
const MIN_SCALE = 0.75;
const CLIP = {
  rect: { x: -RADIUS_PT, y: -RADIUS_PT, width: 2 * RADIUS_PT, height: 2 * RADIUS_PT },
  rx: RADIUS_PT,
  ry: RADIUS_PT,
};
const CROSSHAIR = [-20, -5, 5, 20]
  .map(x => ({ x, y: 0 }))
  .concat([-20, -5, 5, 20].map(y => ({ x: 0, y })));

/**
 * Enlarges the photo around the shared `focusPoint` (image px; null hides it), in a top corner away
 * from that point. `renderContent(scale)` returns Skia nodes in image px to draw over the photo.
 */
export function Magnifier({ image, viewport, focusPoint, renderContent }) {
  const { transform, canvasSize, imageSize } = viewport;
  const scale = useDerivedValue(() => Math.max(MIN_SCALE, MAGNIFICATION * transform.get().scale));
  const lensTransform = useDerivedValue(() => {
    const { x, y } = focusPoint.get() ?? { x: 0, y: 0 };
    return { scale: scale.get(), offsetX: -x * scale.get(), offsetY: -y * scale.get() };
  });
  const placement = useDerivedValue(() => {
    const point = focusPoint.get();
    if (point === null) {
      // Off the canvas, the clip is empty and Skia skips the content.
      return [{ translateY: -2 * RADIUS_PT }];
    }
    const { x, y } = toScreenPoint(transform.get(), point);
    const { width, height } = canvasSize.get();
    const sizeFactor = Math.min(1, Math.max(MIN_SIZE_FACTOR, height / FULL_SIZE_CANVAS_HEIGHT_PT));
    const inset = (RADIUS_PT + MARGIN_PT) * sizeFactor;
    const isLeftCornerBusy = x < Math.min(3 * inset, width / 2) && y < 2.5 * inset;
    const translateX = isLeftCornerBusy ? width - inset : inset;
    return [{ translateX }, { translateY: inset }, { scale: sizeFactor }];
  });
  return (
    <Group transform={placement}>
      <Group clip={CLIP}>
        <Fill color={darkColors.background} />
        <PhotoLayer image={image} imageSize={imageSize} transform={lensTransform}>
          {renderContent?.(scale)}
        </PhotoLayer>
      </Group>
      <Group style="stroke">
        <Points points={CROSSHAIR} mode="lines" color={photoColors.marker} strokeWidth={4} />
        <Points points={CROSSHAIR} mode="lines" color={darkColors.background} strokeWidth={2} />
        <Circle cx={0} cy={0} r={RADIUS_PT} color={photoColors.shade} strokeWidth={5} />
        <Circle cx={0} cy={0} r={RADIUS_PT} color={photoColors.marker} strokeWidth={3} />
      </Group>
    </Group>
  );
}
