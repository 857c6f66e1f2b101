import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { toScreenPoint } from '../../../domain/workbench/viewport';
import { createThemedStyles } from '../../../theme';

const BOX_WIDTH = 160;
const RISE_PT = 32;

/** The confirmed length, in a pill that follows the middle of the reference line. */
export function LengthLabel({ geometry, viewport, label }) {
  const styles = useStyles();
  const { scalePx1, scalePx2 } = geometry;
  const { transform } = viewport;
  const placement = useAnimatedStyle(() => {
    const first = scalePx1.get();
    const second = scalePx2.get();
    if (first === null || second === null) {
      return { opacity: 0 };
    }
    const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    const { x, y } = toScreenPoint(transform.get(), middle);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.box, placement]}>
      <Text variant="small" maxFontSizeMultiplier={1.2} style={styles.pill}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  box: {
    position: 'absolute',
    top: -RISE_PT,
    left: -BOX_WIDTH / 2,
    width: BOX_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
