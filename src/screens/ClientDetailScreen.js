import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CardGrid } from '../components/CardGrid';
import { HorseRow } from '../components/HorseRow';
import { IconButton } from '../components/IconButton';
import { NotesSection } from '../components/NotesSection';
import { PendingScreen, Screen } from '../components/Screen';
import { SectionLabel } from '../components/Section';
import { Text } from '../components/Text';
import { useClient, useClientHorses } from '../data/hooks/clients';

export function ClientDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  const horseQuery = useClientHorses(clientId);
  const client = clientQuery.data;
  const horses = horseQuery.data;
  if (!client || !horses) {
    return <PendingScreen queries={[clientQuery, horseQuery]} />;
  }
  return (
    <Screen
      isScrollable={false}
      actions={
        <IconButton
          icon={Pencil}
          label={t('clientForm.editTitle')}
          onPress={() => navigation.navigate('ClientForm', { clientId })}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('horseList.add')}
          onPress={() => navigation.navigate('HorseForm', { clientId })}
        />
      }
    >
      <CardGrid
        items={horses}
        renderCard={horse => <HorseRow horse={horse} />}
        header={
          <>
            <Text role="heading" variant="display">
              {client.name}
            </Text>
            <NotesSection title={t('clientForm.contactNotes')} text={client.contactNotes} />
            <NotesSection title={t('common.notes')} text={client.notes} />
            {horses.length > 0 ? (
              <SectionLabel title={t('counts.horseCount', { count: horses.length })} />
            ) : (
              <Banner message={t('clientDetail.noHorses')} />
            )}
          </>
        }
      />
    </Screen>
  );
}
