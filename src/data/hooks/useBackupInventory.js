import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import { loadInventory } from '../backup/loadInventory';

export const BACKUP_INVENTORY_KEY = ['backupInventory'];

/** Every record with its size in a backup. It is read afresh for each mount and then released. */
export function useBackupInventory({ enabled }) {
  const services = useServices();
  return useQuery({
    queryKey: BACKUP_INVENTORY_KEY,
    queryFn: () => loadInventory(services),
    enabled,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
