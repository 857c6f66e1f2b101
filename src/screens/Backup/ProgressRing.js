import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spacing, useTheme } from '../../theme';

/** A shorter window gets the small ring, which keeps the text under it in view. */
const MIN_LARGE_RING_WINDOW_HEIGHT = 700;
const LARGE_RING = { diameter: 132, strokeWidth: 10, marginVertical: spacing.xl };
const SMALL_RING = { diameter: 100, strokeWidth: 7, marginVertical: spacing.md };

/** A ring filled clockwise to `fraction` in the colour token `color`, around `children`. */
export function ProgressRing({ fraction, color, children, ...props }) {
  const { colors } = useTheme();
  const isLarge = useWindowDimensions().height >= MIN_LARGE_RING_WINDOW_HEIGHT;
  const { diameter, strokeWidth, marginVertical } = isLarge ? LARGE_RING : SMALL_RING;
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter, marginVertical }]} {...props}>
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.fill} />
          {fraction > 0 ? (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeDasharray={[fraction * circumference, circumference]}
              strokeLinecap="round"
              transform={`rotate(-90 ${center} ${center})`}
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
