import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getMmPerPx } from '../../../domain/geometry';
import { getWidthMm } from '../../../domain/workbench/progress';
import { spacing } from '../../../theme';

export function Figures({ document }) {
  const { t } = useTranslation();
  const mmPerPx = getMmPerPx(document);
  const widthMm = useMemo(() => getWidthMm(document), [document]);
  const figures = [
    t('workbench.figures.pointCount', { count: document.points.length }),
    mmPerPx === null
      ? t('workbench.figures.noScale')
      : t('workbench.figures.mmPerPx', { value: Number(mmPerPx.toPrecision(3)) }),
    ...(widthMm === null ? [] : [t('workbench.figures.width', { value: Math.round(widthMm) })]),
  ];
  return (
    <Row isWrapping style={styles.figures}>
      {figures.map(figure => (
        <Text key={figure} variant="captionStrong" color="textSecondary" isTabular>
          {figure}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
