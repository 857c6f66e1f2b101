import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useHorseReports } from '../../data/hooks/reports';
import { formatDate, joinDetails } from '../../i18n/format';

function describeReport(t, { visitIds, comparisonIds, paper }) {
  return joinDetails([
    visitIds.length > 0 && t('counts.visitCount', { count: visitIds.length }),
    comparisonIds.length > 0 && t('counts.comparisonCount', { count: comparisonIds.length }),
    t(`horseDetail.paper.${paper}`),
  ]);
}

export function SavedReports({ horseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: reports = [], error } = useHorseReports(horseId);
  if (reports.length === 0) {
    return <ErrorBanner error={error} />;
  }
  return (
    <Section title={t('horseDetail.savedReports')}>
      <CardList>
        {reports.map(report => (
          <ListRow
            key={report.id}
            icon={FileText}
            title={t('horseDetail.reportOf', { date: formatDate(report.createdAt) })}
            subtitle={describeReport(t, report)}
            onPress={() => navigation.navigate('ReportPreview', { reportId: report.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
