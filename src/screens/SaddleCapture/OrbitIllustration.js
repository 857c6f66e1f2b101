import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { createThemedStyles, darkColors } from '../../theme';

const STAND = 'M160,84 V124 M140,126 H180';
const FLAP = 'M130,54 C118,68 118,92 134,99 C150,105 170,100 173,86 L178,56 Z';
const SEAT =
  'M122,50 C122,38 132,34 140,39 C152,48 170,50 186,36 C194,28 203,31 202,41 C201,52 196,60 186,61 C166,63 146,61 130,60 C125,59 122,56 122,50 Z';
const ARROWHEAD = 'M169,133 L178,139 L169,145';

/** A saddle on a stand, with the circle that the phone follows around it. */
export function OrbitIllustration() {
  const styles = useStyles();
  const { accent, background, fill, outline, text } = darkColors;
  const line = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 12 320 144">
        <Ellipse
          {...line}
          cx={160}
          cy={112}
          rx={112}
          ry={27}
          stroke={accent}
          strokeDasharray="2 7"
        />
        <Path {...line} d={ARROWHEAD} stroke={accent} />
        <Path {...line} d={STAND} stroke={outline} strokeWidth={4} />
        <Path {...line} d={FLAP} fill={fill} stroke={text} />
        <Path {...line} d={SEAT} fill={fill} stroke={text} />
        <Rect
          {...line}
          x={54}
          y={88}
          width={26}
          height={46}
          rx={6}
          fill={background}
          stroke={accent}
        />
        <Circle cx={62} cy={96} r={2.5} fill={accent} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    height: 176,
    padding: spacing.sm,
    borderColor: colors.border,
    borderRadius: radii.hero,
    borderWidth: 1,
    backgroundColor: darkColors.background,
  },
}));
