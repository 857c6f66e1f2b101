import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { IconButton } from '../components/IconButton';
import { NotesSection } from '../components/NotesSection';
import { PendingScreen, Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Columns, Stack } from '../components/Stack';
import { useDeleteVisit, useVisit } from '../data/hooks/visits';
import { formatDate } from '../i18n/format';
import { useIsExpanded } from '../theme';
import { AdjustmentList } from './Visit/AdjustmentList';
import { MediaCard } from './Visit/MediaCard';
import { VisitActions } from './Visit/VisitActions';
import { VisitHero } from './Visit/VisitHero';

export function VisitScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const isExpanded = useIsExpanded();
  const visitQuery = useVisit(visitId);
  const visit = visitQuery.data;
  const deleteVisit = useDeleteVisit();
  if (!visit) {
    // After a delete the screen is only seen sliding away.
    return deleteVisit.isIdle ? <PendingScreen queries={[visitQuery]} /> : <Screen />;
  }

  const hasMeasurements = visit.measurements.length > 0;
  const writtenRecord = (
    <>
      <AdjustmentList adjustments={visit.adjustments} visitDate={visit.visitDate} />
      <NotesSection title={t('common.notes')} text={visit.notes} />
    </>
  );

  return (
    <Screen
      isWide
      title={formatDate(visit.visitDate)}
      subtitle={visit.horseName}
      actions={
        <IconButton
          icon={Pencil}
          label={t('visit.edit')}
          onPress={() => navigation.navigate('VisitForm', { horseId: visit.horseId, visitId })}
        />
      }
    >
      <Columns>
        <Stack gap="lg">
          <VisitHero visit={visit} />
          {isExpanded ? writtenRecord : null}
        </Stack>
        <Stack gap="lg">
          {visit.photos.length === 0 ? (
            <Banner icon={Ruler} message={t('visit.noPhotosHint')} />
          ) : null}
          {hasMeasurements ? (
            <Section title={t('visit.measurements')}>
              {visit.measurements.map(measurement => (
                <MediaCard key={measurement.id} visit={visit} measurement={measurement} />
              ))}
            </Section>
          ) : null}
          <Section title={t(hasMeasurements ? 'visit.otherPhotos' : 'visit.photos')}>
            <MediaCard visit={visit} measurement={null} />
          </Section>
          {isExpanded ? null : writtenRecord}
          <VisitActions visit={visit} onDelete={() => deleteVisit.mutateAsync(visitId)} />
        </Stack>
      </Columns>
    </Screen>
  );
}
