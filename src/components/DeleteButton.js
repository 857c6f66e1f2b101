import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from './Button';
import { useDeleteConfirmation } from './useDeleteConfirmation';

/**
 * Passes its remaining props to `confirmDelete`, and calls `onDeleted` after the delete. It is
 * disabled until the `impact` has loaded.
 */
export function DeleteButton({ label, onDeleted, ...deletion }) {
  const confirmDelete = useDeleteConfirmation();
  const requestDelete = async () => {
    if (await confirmDelete(deletion)) {
      onDeleted();
    }
  };
  return (
    <Button
      icon={Trash2}
      label={label}
      variant="danger"
      isSmall
      isDisabled={!deletion.impact}
      onPress={requestDelete}
    />
  );
}
