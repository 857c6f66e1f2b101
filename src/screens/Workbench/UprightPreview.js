import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContourChart } from '../../components/ContourChart/ContourChart';
import { Section } from '../../components/Section';
import { hasEnoughPoints, toPreviewTracing } from '../../domain/workbench/progress';
import { createThemedStyles, darkColors } from '../../theme';

const CHART_HEIGHT = 180;

/** The contour as comparisons will show it. It renders nothing until there is one. */
export function UprightPreview({ document, hasTitle = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracings = useMemo(() => [toPreviewTracing(document)], [document]);
  if (!hasEnoughPoints(document)) {
    return null;
  }
  const chart = (
    <ContourChart
      tracings={tracings}
      height={CHART_HEIGHT}
      label={t('workbench.preview.label')}
      style={styles.chart}
    />
  );
  return hasTitle ? <Section title={t('workbench.preview.title')}>{chart}</Section> : chart;
}

const useStyles = createThemedStyles(({ radii }) => ({
  chart: { borderRadius: radii.card, backgroundColor: darkColors.background },
}));
