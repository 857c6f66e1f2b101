import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContourDrawing } from '../../components/ContourChart/ContourDrawing';
import { Text } from '../../components/Text';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { layoutContours } from '../../domain/geometry';
import { formatDate } from '../../i18n/format';
import { createThemedStyles, spacing } from '../../theme';

/** One panel per contour, two to a row, all at one scale. */
export function SideBySideView({ tracings, comparison }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const box = useMemo(
    () => ({ width: width / 2, height: width / 2, padding: spacing.md }),
    [width],
  );
  const layout = useMemo(
    () => (box.width > 0 ? layoutContours(tracings, box, comparison) : null),
    [tracings, box, comparison],
  );
  return (
    <View onLayout={onLayout} style={styles.panels}>
      {tracings.map((tracing, index) => {
        const date = formatDate(tracing.visitDate);
        return (
          <View
            key={tracing.id}
            accessible
            role="img"
            aria-label={t('compare.panelLabel', { date })}
            style={styles.panel}
          >
            {layout ? <ContourDrawing layout={layout} box={box} contourIndex={index} /> : null}
            <Text variant="captionStrong" color="textSecondary" isCentered style={styles.date}>
              {date}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panels: { flexDirection: 'row', flexWrap: 'wrap' },
  panel: {
    width: '50%',
    overflow: 'hidden',
    borderColor: colors.fill,
    borderBottomWidth: 1,
    borderRightWidth: 1,
  },
  date: { padding: spacing.sm },
}));
