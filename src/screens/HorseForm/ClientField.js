import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { useClient } from '../../data/hooks/clients';
import { ClientPicker } from './ClientPicker';

export function ClientField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'clientId' });
  const client = useClient(field.value).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectClient = clientId => {
    field.onChange(clientId);
    setIsPickerOpen(false);
  };

  return (
    <>
      <SelectField
        label={t('horseForm.client')}
        value={client?.name}
        placeholder={t('horseList.noClient')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen ? (
        <Sheet
          title={t('horseForm.chooseClient')}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <ClientPicker selectedClientId={field.value} onSelect={selectClient} />
        </Sheet>
      ) : null}
    </>
  );
}
