import {
  useDeleteMutation,
  useRecordMutation,
  useRecordQueryById,
  useSaveMutation,
} from './recordQueries';

export const usePhotoTracings = photoId => useRecordQueryById('tracings', 'listByPhoto', photoId);
export const useHorseTracings = horseId => useRecordQueryById('tracings', 'listByHorse', horseId);
export const useSaveTracing = () => useSaveMutation('tracings');
export const useChangeTracingLocation = () =>
  useRecordMutation((options, { repositories }) => repositories.tracings.changeLocation(options));
export const useTracingDeleteImpact = tracingId =>
  useRecordQueryById('tracings', 'getDeleteImpact', tracingId);
export const useDeleteTracing = () => useDeleteMutation('tracings');
