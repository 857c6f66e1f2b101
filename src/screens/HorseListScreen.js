import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CardGrid } from '../components/CardGrid';
import { ContourIllustration } from '../components/ContourIllustration';
import { EmptyState } from '../components/EmptyState';
import { HorseRow } from '../components/HorseRow';
import { IconButton } from '../components/IconButton';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { RootHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/SearchField';
import { SectionLabel } from '../components/Section';
import { useHorseList, usePracticeCounts } from '../data/hooks/horses';
import { useIsExpanded } from '../theme';
import { Shortcuts } from './HorseList/Shortcuts';
import { UnfinishedWork } from './HorseList/UnfinishedWork';

export function HorseListScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const horseQuery = useHorseList(searchText);
  const counts = usePracticeCounts().data;
  const isExpanded = useIsExpanded();
  const totalCount = horseQuery.data?.totalCount;
  const isSearching = searchText !== '';
  const isEmpty = counts?.horseCount === 0;

  const listHeader = (
    <>
      <SearchField label={t('horseList.search')} value={searchText} onChangeText={setSearchText} />

      {counts && !isSearching ? <Shortcuts counts={counts} /> : null}
      {isSearching ? null : <UnfinishedWork />}
      {totalCount > 0 ? (
        <SectionLabel title={t('counts.horseCount', { count: totalCount })} />
      ) : null}
    </>
  );

  return (
    <Screen
      isScrollable={isEmpty}
      isWide
      header={
        <RootHeader
          title={t('horseList.title')}
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('horseList.add')}
          onPress={() => navigation.navigate('HorseForm', {})}
        />
      }
    >
      {isEmpty ? (
        <>
          <Shortcuts counts={counts} />
          <EmptyState
            illustration={<ContourIllustration />}
            title={t('horseList.emptyTitle')}
            message={t('horseList.emptyMessage')}
          />
        </>
      ) : (
        <CardGrid
          items={horseQuery.data?.horses ?? []}
          renderCard={horse => <HorseRow horse={horse} />}
          columnCount={isExpanded ? 2 : 1}
          header={listHeader}
          ListEmptyComponent={<NoMatch horseQuery={horseQuery} isSearching={isSearching} />}
          onEndReached={() =>
            horseQuery.hasNextPage && horseQuery.fetchNextPage({ cancelRefetch: false })
          }
        />
      )}
    </Screen>
  );
}

function NoMatch({ horseQuery, isSearching }) {
  const { t } = useTranslation();
  if (!horseQuery.data) {
    return <QueryState queries={[horseQuery]} />;
  }
  return isSearching ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('horseList.noMatchTitle')}
      message={t('horseList.noMatchMessage')}
    />
  ) : null;
}
