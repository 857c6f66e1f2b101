import { useDeleteMutation, useRecordQueryById, useSaveMutation } from './recordQueries';

export const useHorseComparisons = horseId =>
  useRecordQueryById('comparisons', 'listByHorse', horseId);
export const useSaveComparison = () => useSaveMutation('comparisons');
export const useComparisonDeleteImpact = comparisonId =>
  useRecordQueryById('comparisons', 'getDeleteImpact', comparisonId);
export const useDeleteComparison = () => useDeleteMutation('comparisons');
