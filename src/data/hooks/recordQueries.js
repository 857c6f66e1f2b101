import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { deleteReleasedFiles } from '../media/pendingFiles';

export const getRecordQueryKey = keyParts => ['records', ...keyParts];

/**
 * Refetches the record queries on screen and drops the others, so that a form never opens on stale
 * values. Most screens join several tables, so any write refreshes them all.
 */
export function refreshRecordQueries(queryClient, keyParts = []) {
  const queryKey = getRecordQueryKey(keyParts);
  queryClient.removeQueries({ queryKey, predicate: query => query.getObserversCount() === 0 });
  return queryClient.invalidateQueries({ queryKey });
}

/** `readRecords(repositories, services)` resolves to the data, with null for a missing record. */
export function useRecordQuery(keyParts, readRecords, options = {}) {
  const services = useServices();
  return useQuery({
    queryKey: getRecordQueryKey(keyParts),
    queryFn: () => readRecords(services.repositories, services),
    ...options,
  });
}

/** Runs `repositories[repositoryName][methodName](id)`. The query is disabled without an `id`. */
export function useRecordQueryById(repositoryName, methodName, id) {
  return useRecordQuery(
    [repositoryName, methodName, id],
    repositories => repositories[repositoryName][methodName](id),
    { enabled: Boolean(id) },
  );
}

/**
 * `writeRecords(variables, services)` performs the write. The refresh is not awaited, and covers
 * the queries whose keys start with `refreshedKeyParts`: all of them by default.
 */
export function useRecordMutation(writeRecords, refreshedKeyParts = []) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => writeRecords(variables, services),
    onSuccess: () => {
      refreshRecordQueries(queryClient, refreshedKeyParts);
    },
  });
}

/** Deletes the record whose id is passed to `mutate`, and then the files that it released. */
export function useDeleteMutation(repositoryName) {
  return useRecordMutation(async (id, services) => {
    await services.repositories[repositoryName].delete(id);
    await deleteReleasedFiles(services);
  });
}

/** Saves the fields that are passed to `mutate`, and resolves to the record. */
export function useSaveMutation(repositoryName) {
  return useRecordMutation((fields, { repositories }) => repositories[repositoryName].save(fields));
}
