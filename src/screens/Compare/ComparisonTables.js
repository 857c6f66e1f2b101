import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatChangeMm, formatMm, getWidthRows, isNamedLocation } from '../../domain/geometry';
import { WIDTH_DEPTHS_MM } from '../../domain/geometry/widths';
import { formatDate } from '../../i18n/format';
import { FigureTable } from './FigureTable';

/** The figures of comparable `tracings`: each pair's gaps if there are several, and the widths. */
export function ComparisonTables({ tracings, pairs }) {
  const { t } = useTranslation();
  const [baseline, ...comparedTracings] = tracings;
  const gapRows = pairs.map((pair, index) => ({
    label: formatDate(comparedTracings[index].visitDate),
    figures: [formatMm(pair.peakGapMm), formatMm(pair.meanGapMm)],
    isStrong: true,
  }));
  return (
    <>
      {pairs.length > 1 ? (
        <Section title={t('compare.gapsHeading')}>
          <Card>
            <FigureTable columnLabels={[t('compare.peak'), t('compare.mean')]} rows={gapRows} />
          </Card>
        </Section>
      ) : null}
      {isNamedLocation(baseline) ? (
        <Section title={t('geometry.widthHeading')}>
          {comparedTracings.map(tracing => (
            <WidthCard key={tracing.id} tracings={[baseline, tracing]} />
          ))}
        </Section>
      ) : null}
    </>
  );
}

function WidthCard({ tracings }) {
  const { t } = useTranslation();
  const widthRows = getWidthRows(tracings);
  const dates = tracings.map(tracing => formatDate(tracing.visitDate, 'd MMM yy'));
  const getTableRows = depthMm =>
    widthRows
      .filter(row => row.depthMm === depthMm)
      .map(({ side, valuesMm, changesMm }) => ({
        label: t(`geometry.sides.${side}`),
        figures: [...valuesMm.map(formatMm), ...changesMm.map(formatChangeMm)],
        isStrong: side === 'total',
      }));
  return (
    <Card>
      {WIDTH_DEPTHS_MM.map(depthMm => (
        <FigureTable
          key={depthMm}
          title={t('geometry.depth', { depthMm })}
          columnLabels={[...dates, t('geometry.change')]}
          rows={getTableRows(depthMm)}
        />
      ))}
    </Card>
  );
}
