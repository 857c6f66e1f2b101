import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { darkColors, getSeriesStyle, spacing, ThemeScope } from '../../theme';
import { Text } from '../Text';
import { SeriesPath } from './SeriesPath';

/** The space between the contours and the edge of a drawing. */
export const DRAWING_PADDING = 28;

/**
 * Draws a `layout` from `layoutContours` in `box`: every contour with its gap, or only the one at
 * `contourIndex`. `gapMarker` marks one gap.
 */
export function ContourDrawing({ layout, box, contourIndex, gapMarker }) {
  const { contours, gaps, grid, midlineX, orientationMarks } = layout;
  const isOverlay = contourIndex === undefined;
  const getStyle = index => getSeriesStyle(index, contours.length);
  return (
    <View style={styles.drawing}>
      <Svg width={box.width} height={box.height}>
        {grid ? <Path d={grid.path} stroke={darkColors.surface} /> : null}
        {midlineX === null ? null : (
          <Path
            d={`M${midlineX} 0V${box.height}`}
            stroke={darkColors.outline}
            strokeDasharray={[2, 4]}
          />
        )}
        {gaps.map(({ tracingId, path }, index) =>
          isOverlay ? (
            <Path key={tracingId} d={path} fill={getStyle(index + 1).color} fillOpacity={0.22} />
          ) : null,
        )}
        {contours.map(({ path }, index) =>
          isOverlay || index === contourIndex ? (
            <SeriesPath key={index} path={path} seriesStyle={getStyle(index)} />
          ) : null,
        )}
        {gapMarker ? <GapMarker {...gapMarker} /> : null}
      </Svg>
      {orientationMarks ? <OrientationMarks kind={orientationMarks} /> : null}
    </View>
  );
}

function GapMarker({ x, baselineY, comparedY }) {
  const radius = Math.min(Math.abs(baselineY - comparedY) / 2 + 8, 22);
  return (
    <>
      <Path
        d={`M${x} ${baselineY}V${comparedY}`}
        stroke={darkColors.warning}
        strokeLinecap="round"
        strokeWidth={2.5}
      />
      <Circle
        cx={x}
        cy={(baselineY + comparedY) / 2}
        r={radius}
        fill="none"
        stroke={darkColors.warning}
        strokeWidth={1.5}
      />
    </>
  );
}

function OrientationMarks({ kind }) {
  const { t } = useTranslation();
  const marks = kind === 'sides' ? ['left', 'right'] : ['markedEnd'];
  return (
    <ThemeScope scheme="dark">
      <View style={styles.marks}>
        {marks.map(mark => (
          <Text key={mark} variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t(`geometry.marks.${mark}`)}
          </Text>
        ))}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  drawing: { backgroundColor: darkColors.background, pointerEvents: 'none' },
  marks: {
    position: 'absolute',
    top: spacing.lg,
    left: 20,
    right: 20,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
