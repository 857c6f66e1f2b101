import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDrafts } from '../../data/hooks/drafts';
import { formatDate, joinDetails } from '../../i18n/format';

/** Offers each visit form and tracing that was interrupted before it was saved. */
export function UnfinishedWork() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDrafts().data ?? [];

  const resumeDraft = ({ id, kind, horseId, photoId, isNewRecord }) => {
    const recordId = isNewRecord ? undefined : id;
    if (kind === 'visit') {
      navigation.navigate('VisitForm', { horseId, visitId: recordId });
    } else {
      navigation.navigate('Workbench', { photoId, tracingId: recordId });
    }
  };

  return drafts.length > 0 ? (
    <Section title={t('horseList.drafts')}>
      <CardList>
        {drafts.map(draft => (
          <ListRow
            key={draft.id}
            icon={History}
            title={t(`horseList.continueDraft.${draft.kind}`)}
            subtitle={joinDetails([draft.horseName, formatDate(draft.updatedAt, 'd MMM, HH:mm')])}
            onPress={() => resumeDraft(draft)}
          />
        ))}
      </CardList>
    </Section>
  ) : null;
}
