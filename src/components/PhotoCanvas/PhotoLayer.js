import { FilterMode, Group, Image, MipmapMode } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

/** Without mipmaps, a thin pen line breaks up when the photo is zoomed out. */
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

/** Draws `image`, stretched to `imageSize`, and `children` in image px under a shared `transform`. */
export function PhotoLayer({ image, imageSize, transform, children }) {
  const groupTransform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return [{ translateX: offsetX }, { translateY: offsetY }, { scale }];
  });
  return (
    <Group transform={groupTransform}>
      {image ? (
        <Image image={image} x={0} y={0} {...imageSize} fit="fill" sampling={SAMPLING} />
      ) : null}
      {children}
    </Group>
  );
}
