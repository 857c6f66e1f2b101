import { View } from 'react-native';
import Svg from 'react-native-svg';
import { fitBounds, getBounds, toSvgPath } from '../domain/geometry';
import { createThemedStyles, useTheme } from '../theme';
import { SeriesPath } from './ContourChart/SeriesPath';
import { Text } from './Text';

const SIZE = 56;
const BOX = { width: SIZE, height: SIZE, padding: 8 };

/** A tile with the upright contour `points` or, without any, the first character of `name`. */
export function ContourThumbnail({ points, name = '' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      {points ? (
        <Svg width={SIZE} height={SIZE}>
          <SeriesPath
            path={toSvgPath(points, fitBounds(getBounds(points), BOX))}
            seriesStyle={{ color: colors.text }}
            strokeWidth={2.25}
          />
        </Svg>
      ) : (
        <Text variant="heading" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {[...name.normalize()][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
