import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmProvider';
import { DeleteButton } from '../../components/DeleteButton';
import { useDeleteClient } from '../../data/hooks/clients';

/** Deletes a client without horses. For any other, it explains why it cannot. */
export function DeleteClientButton({ client, onDeleted }) {
  const { t } = useTranslation();
  const deleteClient = useDeleteClient();
  const requestConfirmation = useConfirmation();
  const label = t('clientForm.delete');

  const explainBlock = () =>
    requestConfirmation({
      title: t('clientForm.blockedTitle'),
      message: t('errors.clientHasHorses', { count: client.horseCount }),
      cancelLabel: t('common.understood'),
    });

  return client.horseCount > 0 ? (
    <Button icon={Trash2} label={label} variant="danger" isSmall onPress={explainBlock} />
  ) : (
    <DeleteButton
      label={label}
      title={t('clientForm.deleteTitle', { name: client.name })}
      impact={{}}
      onDelete={() => deleteClient.mutateAsync(client.id)}
      onDeleted={onDeleted}
    />
  );
}
