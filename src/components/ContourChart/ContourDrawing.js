import { Canvas, Circle, DashPathEffect, Path } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkColors, getSeriesStyle, spacing, ThemeScope } from '../../theme';
import { Text } from '../Text';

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
      <Canvas style={{ width: box.width, height: box.height }}>
        {grid ? <Stroke path={grid.path} color={darkColors.surface} width={1} /> : null}
        {midlineX === null ? null : (
          <Stroke
            path={`M${midlineX} 0V${box.height}`}
            color={darkColors.outline}
            dashArray={[1, 5]}
            width={1}
          />
        )}
        {gaps.map(({ tracingId, path }, index) =>
          isOverlay ? (
            <Path key={tracingId} path={path} color={getStyle(index + 1).color} opacity={0.22} />
          ) : null,
        )}
        {contours.map(({ path }, index) =>
          isOverlay || index === contourIndex ? (
            <Stroke key={index} path={path} {...getStyle(index)} />
          ) : null,
        )}
        {gapMarker ? <GapMarker {...gapMarker} /> : null}
      </Canvas>
      {orientationMarks ? <OrientationMarks kind={orientationMarks} /> : null}
    </View>
  );
}

function Stroke({ path, color, dashArray, width = 2.5 }) {
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={width}
    >
      {dashArray ? <DashPathEffect intervals={dashArray} /> : null}
    </Path>
  );
}

function GapMarker({ x, baselineY, comparedY }) {
  const radius = Math.min(Math.abs(baselineY - comparedY) / 2 + 8, 22);
  return (
    <>
      <Stroke path={`M${x} ${baselineY}V${comparedY}`} color={darkColors.warning} />
      <Circle
        cx={x}
        cy={(baselineY + comparedY) / 2}
        r={radius}
        color={darkColors.warning}
        style="stroke"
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
