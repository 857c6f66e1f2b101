import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spacing, useTheme } from '../../theme';

const DIAMETER = 132;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring filled clockwise to `fraction` in the colour token `color`, around `children`. */
export function ProgressRing({ fraction, color, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={styles.ring} {...props}>
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.fill} />
          {fraction > 0 ? (
            <Circle
              {...CIRCLE}
              stroke={colors[color]}
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              strokeLinecap="round"
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    marginVertical: spacing.xl,
  },
});
