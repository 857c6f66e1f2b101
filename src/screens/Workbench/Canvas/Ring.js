import { Circle, Group } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

/** A circle at the shared `position` (image px; null hides it) with a fixed size on screen. */
export function Ring({ position, scale, radiusPt, color, fillColor }) {
  const transform = useDerivedValue(() => {
    const { x, y } = position.get() ?? { x: 0, y: 0 };
    return [{ translateX: x }, { translateY: y }, { scale: 1 / scale.get() }];
  });
  const opacity = useDerivedValue(() => (position.get() === null ? 0 : 1));
  return (
    <Group transform={transform} opacity={opacity}>
      {fillColor ? <Circle cx={0} cy={0} r={radiusPt} color={fillColor} /> : null}
      <Circle cx={0} cy={0} r={radiusPt} color={color} style="stroke" strokeWidth={2} />
    </Group>
  );
}
