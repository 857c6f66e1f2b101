import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegendItem } from '../../components/ContourChart/SeriesPath';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatMm, getPeakPair } from '../../domain/geometry';
import { formatDate } from '../../i18n/format';
import { getSeriesStyle, spacing } from '../../theme';
import { OverlayView } from './OverlayView';
import { SideBySideView } from './SideBySideView';

/** The contours in the chosen `mode`, above their legend and, if they are comparable, their gaps. */
export function ComparisonCard({ tracings, comparison, mode }) {
  const { t } = useTranslation();
  const Picture = mode === 'overlay' ? OverlayView : SideBySideView;
  return (
    <HeroCard picture={<Picture tracings={tracings} comparison={comparison} />}>
      <View style={styles.legend}>
        {tracings.map(({ id, visitDate }, index) => {
          const date = formatDate(visitDate);
          return (
            <LegendItem
              key={id}
              label={index === 0 ? t('geometry.baseline', { date }) : date}
              seriesStyle={getSeriesStyle(index, tracings.length)}
            />
          );
        })}
      </View>
      {comparison.visualOnly ? null : <GapFigures tracings={tracings} comparison={comparison} />}
    </HeroCard>
  );
}

function GapFigures({ tracings, comparison: { peakGapMm, meanGapMm, pairs } }) {
  const { t } = useTranslation();
  const peakTracing = tracings.find(({ id }) => id === getPeakPair(pairs).tracingId);
  return (
    <>
      <Row gap="md" isWrapping>
        <Stat
          variant="display"
          label={t('geometry.peakGap')}
          value={formatMm(peakGapMm)}
          unit={t('units.mm')}
        />
        <Stat
          variant="display"
          label={t('geometry.meanGap')}
          value={formatMm(meanGapMm)}
          unit={t('units.mm')}
        />
      </Row>
      {pairs.length > 1 ? (
        <Text variant="caption" color="textSecondary">
          {t('compare.greatestPair', { date: formatDate(peakTracing.visitDate) })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
});
