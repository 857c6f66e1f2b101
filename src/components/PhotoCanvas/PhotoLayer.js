import { FilterMode, Group, ImageShader, MipmapMode, Rect } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

/**
 * Without mipmaps, a thin pen line breaks up when the photo is zoomed out. Skia's `Image` draws with
 * a strict source rectangle, which disables them, so the photo is drawn through a shader.
 */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

/** Draws `image`, stretched to `imageSize`, and `children` in image px under a shared `transform`. */
export function PhotoLayer({ image, imageSize, transform, children }) {
  const rect = { x: 0, y: 0, ...imageSize };
  const groupTransform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return [{ translateX: offsetX }, { translateY: offsetY }, { scale }];
  });
  return (
    <Group transform={groupTransform}>
      {image ? (
        <Rect rect={rect}>
          <ImageShader
            image={image}
            rect={rect}
            fit="fill"
            tx="clamp"
            ty="clamp"
            sampling={SAMPLING}
          />
        </Rect>
      ) : null}
      {children}
    </Group>
  );
}
