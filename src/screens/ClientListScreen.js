import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { CardGrid } from '../components/CardGrid';
import { ContourThumbnail } from '../components/ContourThumbnail';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { useClientList } from '../data/hooks/clients';
import { useIsExpanded } from '../theme';

export function ClientListScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const clientQuery = useClientList(searchText);
  const isExpanded = useIsExpanded();
  const isEmpty =
    searchText === '' && clientQuery.data?.length === 0 && !clientQuery.isPlaceholderData;

  const renderClient = ({ id, name, horseCount }) => (
    <CardList style={FILLING}>
      <ListRow
        leading={<ContourThumbnail name={name} />}
        title={name}
        subtitle={
          horseCount > 0 ? t('counts.horseCount', { count: horseCount }) : t('clientList.noHorses')
        }
        onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
        style={COMPACT_ROW}
      />
    </CardList>
  );

  return (
    <Screen
      title={t('clientList.title')}
      isScrollable={isEmpty}
      isWide
      footer={
        <Button
          icon={Plus}
          label={t('clientList.add')}
          onPress={() => navigation.navigate('ClientForm', {})}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={Users}
          title={t('clientList.emptyTitle')}
          message={t('clientList.emptyMessage')}
        />
      ) : (
        <CardGrid
          items={clientQuery.data ?? []}
          renderCard={renderClient}
          columnCount={isExpanded ? 2 : 1}
          header={
            <SearchField
              label={t('clientList.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          }
          ListEmptyComponent={
            clientQuery.data ? (
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t('horseList.noMatchTitle')}
                message={t('clientList.noMatchMessage')}
              />
            ) : (
              <QueryState queries={[clientQuery]} />
            )
          }
        />
      )}
    </Screen>
  );
}

const FILLING = { flexGrow: 1, justifyContent: 'center' };
const COMPACT_ROW = { paddingHorizontal: 10, paddingVertical: 10 };
