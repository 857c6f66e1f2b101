import {
  useRecordMutation,
  useRecordQuery,
  useRecordQueryById,
  useSaveMutation,
} from './recordQueries';

export const useFitterProfile = () =>
  useRecordQuery(['fitterProfile'], ({ fitterProfile }) => fitterProfile.get());
export const useSaveFitterProfile = () => useSaveMutation('fitterProfile');
export const usePreference = key => useRecordQueryById('preferences', 'get', key);
export const useSetPreference = () =>
  useRecordMutation(
    ({ key, value }, { repositories }) => repositories.preferences.set(key, value),
    ['preferences'],
  );
export const useStorageUsed = () =>
  useRecordQuery(['storage'], ({ storage }) => storage.getUsedBytes());

export const LAST_BACKUP_KEY = 'lastCompleteBackupAt';

/** The ISO time of the last backup that covered every record and was saved, or null. */
export function useLastBackupTime() {
  return usePreference(LAST_BACKUP_KEY);
}
