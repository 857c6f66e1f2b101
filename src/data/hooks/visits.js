import {
  useDeleteMutation,
  useRecordMutation,
  useRecordQueryById,
  useSaveMutation,
} from './recordQueries';

export const useHorseTimeline = horseId => useRecordQueryById('visits', 'listTimeline', horseId);
export const useAdjustmentHistory = horseId =>
  useRecordQueryById('visits', 'listAdjustments', horseId);
export const useHorseSaddles = horseId => useRecordQueryById('visits', 'listSaddles', horseId);
export const useLocationLabels = horseId =>
  useRecordQueryById('visits', 'listLocationLabels', horseId);
export const useVisit = visitId => useRecordQueryById('visits', 'get', visitId);
export const useSaveVisit = () => useSaveMutation('visits');
export const useVisitMoveImpact = visitId => useRecordQueryById('visits', 'getMoveImpact', visitId);
export const useMoveVisit = () =>
  useRecordMutation((options, { repositories }) => repositories.visits.move(options));
export const useVisitDeleteImpact = visitId =>
  useRecordQueryById('visits', 'getDeleteImpact', visitId);
export const useDeleteVisit = () => useDeleteMutation('visits');
