import { keepPreviousData } from '@tanstack/react-query';
import {
  useDeleteMutation,
  useRecordQuery,
  useRecordQueryById,
  useSaveMutation,
} from './recordQueries';

export const useClientList = (searchText = '') =>
  useRecordQuery(['clients', 'list', searchText], ({ clients }) => clients.list(searchText), {
    placeholderData: keepPreviousData,
  });
export const useClient = clientId => useRecordQueryById('clients', 'get', clientId);
export const useClientHorses = clientId => useRecordQueryById('horses', 'listByClient', clientId);
export const useSaveClient = () => useSaveMutation('clients');
export const useDeleteClient = () => useDeleteMutation('clients');
