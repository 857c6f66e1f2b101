import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { ContourThumbnail } from '../../components/ContourThumbnail';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { useHorseList } from '../../data/hooks/horses';
import { spacing } from '../../theme';

export function HorsePicker({ excludedHorseId, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { data, error, hasNextPage, fetchNextPage } = useHorseList(searchText);
  const horses = data?.horses.filter(horse => horse.id !== excludedHorseId);
  return (
    <>
      <SearchField label={t('visit.moveSearch')} value={searchText} onChangeText={setSearchText} />
      <ErrorBanner error={error} />
      {horses?.length === 0 ? <Banner message={t('visit.moveNoHorses')} /> : null}
      <FlashList
        data={horses}
        keyExtractor={horse => horse.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : undefined}
        renderItem={({ item: horse }) => (
          <ListRow
            title={horse.name}
            subtitle={horse.clientName}
            leading={<ContourThumbnail points={horse.thumbnailPoints} name={horse.name} />}
            onPress={() => onSelect(horse)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: spacing.xs } });
