import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Columns, Stack } from '../../components/Stack';
import { formatMm } from '../../domain/geometry';
import { formatDate, formatLocation, formatSaddle, joinDetails } from '../../i18n/format';
import { ReportOptions } from './ReportOptions';
import { SelectionSection } from './SelectionSection';
import { useReportForm } from './useReportForm';

function toVisitItem(t, visit) {
  const counts = ['tracingCount', 'photoCount']
    .filter(countName => visit[countName] > 0)
    .map(countName => t(`counts.${countName}`, { count: visit[countName] }));
  return {
    id: visit.id,
    title: formatDate(visit.visitDate),
    subtitle: [formatSaddle(visit), joinDetails(counts)].filter(Boolean).join('\n'),
  };
}

function toComparisonItem(t, comparison) {
  const outcome = comparison.visualOnly
    ? t('geometry.visualOnly')
    : t('reportBuilder.peakGap', { value: formatMm(comparison.peakGapMm) });
  return {
    id: comparison.id,
    title: formatLocation(comparison),
    subtitle: `${joinDetails(comparison.visitDates.map(date => formatDate(date)))}\n${outcome}`,
  };
}

export function ReportForm({ onEditLetterhead, ...formProps }) {
  const { horse, visits, comparisons } = formProps;
  const { t } = useTranslation();
  const { values, setValue, isEmpty, isSaving, error, submit } = useReportForm(formProps);
  const footer = (
    <>
      <ErrorBanner error={error} />
      {isEmpty ? <Banner tone="warning" message={t('reportBuilder.emptySelection')} /> : null}
      <Button
        icon={FileText}
        label={t('reportBuilder.preview')}
        isBusy={isSaving}
        isDisabled={isEmpty}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen isWide title={t('reportBuilder.title')} subtitle={horse.name} footer={footer}>
      <Columns>
        <Stack>
          <SelectionSection
            title={t('reportBuilder.visits')}
            items={visits.map(visit => toVisitItem(t, visit))}
            selectedIds={values.visitIds}
            onChange={ids => setValue('visitIds', ids)}
            emptyMessage={t('reportBuilder.noVisits')}
          />
          <SelectionSection
            title={t('reportBuilder.comparisons')}
            items={comparisons.map(comparison => toComparisonItem(t, comparison))}
            selectedIds={values.comparisonIds}
            onChange={ids => setValue('comparisonIds', ids)}
            emptyMessage={t('reportBuilder.noComparisons')}
          />
        </Stack>
        <ReportOptions values={values} setValue={setValue} onEditLetterhead={onEditLetterhead} />
      </Columns>
    </Screen>
  );
}
