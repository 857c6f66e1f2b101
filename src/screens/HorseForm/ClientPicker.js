import { FlashList } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { SearchField } from '../../components/SearchField';
import { useClientList, useSaveClient } from '../../data/hooks/clients';
import { createId } from '../../domain/createId';
import { requiredNameSchema } from '../../domain/validation/fieldSchemas';
import { spacing } from '../../theme';

/** Searches the clients, and adds one under the typed name. `onSelect` takes an id or null. */
export function ClientPicker({ selectedClientId, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const clientQuery = useClientList(searchText);
  const clients = clientQuery.data ?? [];
  const typedName = searchText.trim();
  const choices = typedName ? clients : [{ id: null, name: t('horseList.noClient') }, ...clients];
  return (
    <>
      <SearchField
        label={t('horseForm.searchOrAdd')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ErrorBanner error={clientQuery.error} />
      <FlashList
        data={choices}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            title={item.name}
            isChecked={item.id === selectedClientId}
            onChange={() => onSelect(item.id)}
            style={styles.choice}
          />
        )}
        ListFooterComponent={
          typedName ? <AddClientButton name={typedName} onAdded={onSelect} /> : null
        }
      />
    </>
  );
}

function AddClientButton({ name, onAdded }) {
  const { t } = useTranslation();
  const [clientId] = useState(createId);
  const saveClient = useSaveClient();
  const nameIssue = requiredNameSchema.safeParse(name).error?.issues[0];
  if (nameIssue) {
    return <Banner tone="danger" message={t(nameIssue.message)} />;
  }
  const addClient = () =>
    saveClient.mutate(
      { id: clientId, name, contactNotes: '', notes: '' },
      { onSuccess: () => onAdded(clientId) },
    );
  return (
    <>
      <ErrorBanner error={saveClient.error} />
      <Button
        icon={UserPlus}
        label={t('horseForm.addClient', { name })}
        variant="tonal"
        isSmall
        isBusy={saveClient.isPending}
        onPress={addClient}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.xs },
  add: { marginTop: spacing.sm },
});
