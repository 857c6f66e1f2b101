import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotesSection } from '../../components/NotesSection';
import { Section } from '../../components/Section';

/** The ways to the horse's adjustment history and client, and its own notes. */
export function RelatedRecords({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('horseDetail.more')}>
        <CardList>
          <ListRow
            icon={Wrench}
            title={t('adjustmentHistory.title')}
            onPress={() => navigation.navigate('AdjustmentHistory', { horseId: horse.id })}
          />
          {horse.clientId ? (
            <ListRow
              icon={User}
              title={horse.clientName}
              subtitle={t('horseDetail.client')}
              onPress={() => navigation.navigate('ClientDetail', { clientId: horse.clientId })}
            />
          ) : null}
        </CardList>
      </Section>
      <NotesSection title={t('common.notes')} text={horse.notes} />
    </>
  );
}
