import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { SeriesPath } from '../../components/ContourChart/SeriesPath';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { formatMm, toSvgPath } from '../../domain/geometry';
import { plotWidthSamples } from '../../domain/widthHistory';
import { formatDate } from '../../i18n/format';
import { createThemedStyles, useTheme } from '../../theme';

const HEIGHT = 80;
const MAX_DOT_COUNT = 30;
const IDENTITY_TRANSFORM = { scale: 1, offsetX: 0, offsetY: 0 };

/** One depth's total width by date, with its first and latest figures below. */
export function WidthChart({ depthMm, samples }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{t('widthHistory.depth', { depthMm })}</Text>
      {samples.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('widthHistory.notReached')}
        </Text>
      ) : (
        <>
          <WidthPlot depthMm={depthMm} samples={samples} />
          <Row style={styles.figures}>
            {samples.length > 1 ? <SampleFigure sample={samples[0]} /> : <View />}
            <SampleFigure sample={samples.at(-1)} style={styles.latest} />
          </Row>
        </>
      )}
    </Stack>
  );
}

function WidthPlot({ depthMm, samples }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const points = plotWidthSamples(samples, { width, height: HEIGHT, padding: 14 });
  const values = samples
    .slice(-MAX_DOT_COUNT)
    .map(
      ({ visitDate, totalMm }) =>
        `${formatDate(visitDate)}, ${t('units.millimetres', { value: formatMm(totalMm) })}`,
    )
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('widthHistory.chartLabel', { depthMm, values })}
      onLayout={onLayout}
      style={styles.plot}
    >
      <Svg width={width} height={HEIGHT}>
        <SeriesPath
          path={toSvgPath(points, IDENTITY_TRANSFORM)}
          seriesStyle={{ color: colors.accent }}
        />
        {points.length <= MAX_DOT_COUNT
          ? points.map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4}
                fill={colors.surface}
                stroke={colors.accent}
                strokeWidth={2.5}
              />
            ))
          : null}
      </Svg>
    </View>
  );
}

function SampleFigure({ sample, style }) {
  const { t } = useTranslation();
  return (
    <View style={[useStyles().figure, style]}>
      <Text variant="heading" isTabular>
        {t('units.millimetres', { value: formatMm(sample.totalMm) })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatDate(sample.visitDate)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  plot: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  figures: { justifyContent: 'space-between' },
  figure: { flexShrink: 1 },
  latest: { alignItems: 'flex-end' },
}));
