import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { TimelineRow } from '../../components/TimelineRow';
import { formatDate, formatSaddle, joinDetails } from '../../i18n/format';

/** A long history starts folded, so that the `footer` stays within reach. */
const FOLDED_VISIT_COUNT = 6;

/** The horse's `visits`, newest first, scrolling between a `header` and a `footer`. */
export function VisitTimeline({ visits, header, footer }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shownVisits = isUnfolded ? visits : visits.slice(0, FOLDED_VISIT_COUNT);
  return (
    <CardGrid
      items={shownVisits}
      renderCard={(visit, index) => (
        <VisitRow visit={visit} newerDate={visits[index - 1]?.visitDate} />
      )}
      header={header}
      footer={
        <>
          {visits.length === 0 ? (
            <Banner
              icon={CalendarPlus}
              title={t('horseDetail.noVisitsTitle')}
              message={t('horseDetail.noVisitsMessage')}
            />
          ) : null}
          {shownVisits.length < visits.length ? (
            <Button
              label={t('horseDetail.showAllVisits', { count: visits.length })}
              variant="tonal"
              isSmall
              onPress={() => setIsUnfolded(true)}
            />
          ) : null}
          {footer}
        </>
      }
    />
  );
}

const VisitRow = memo(function VisitRow({ visit, newerDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saddle = formatSaddle(visit) || t('horseDetail.noSaddle');
  const summary = joinDetails([
    visit.tracingCount > 0
      ? t('counts.tracingCount', { count: visit.tracingCount })
      : t('horseDetail.noTracings'),
    visit.adjustmentKinds.map(kind => t(`adjustmentKinds.${kind}`)).join(', '),
  ]);
  const dateLabel = t('horseDetail.visitOn', { date: formatDate(visit.visitDate) });
  return (
    <TimelineRow
      date={visit.visitDate}
      newerDate={newerDate}
      title={saddle}
      subtitle={summary}
      aria-label={[dateLabel, saddle, summary].join(', ')}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
    />
  );
});
