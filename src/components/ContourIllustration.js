import Svg from 'react-native-svg';
import { useTheme } from '../theme';
import { SeriesPath } from './ContourChart/SeriesPath';

const EARLIER_PATH = 'M10 116C42 84 66 52 82 30C96 6 112 6 126 30C142 54 166 86 198 116';
const LATER_PATH = 'M8 98C38 72 62 46 82 25C98 7 110 7 126 25C146 47 170 73 200 98';

/** Two withers contours, as the picture of a screen that has none to show yet. */
export function ContourIllustration({ isMuted = false }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={208} height={122}>
      <SeriesPath path={EARLIER_PATH} seriesStyle={{ color: colors.outline, dashArray: [6, 7] }} />
      <SeriesPath
        path={LATER_PATH}
        seriesStyle={{ color: isMuted ? colors.outline : colors.accent }}
        strokeWidth={4}
      />
    </Svg>
  );
}
