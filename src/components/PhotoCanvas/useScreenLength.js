import { useDerivedValue } from 'react-native-reanimated';

/** Returns a shared length in image px that covers `lengthPt` on screen at the shared `scale`. */
export function useScreenLength(scale, lengthPt) {
  return useDerivedValue(() => lengthPt / scale.get());
}
