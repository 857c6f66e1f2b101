import { useDeleteMutation, useRecordQueryById, useSaveMutation } from './recordQueries';

export const useHorseReports = horseId => useRecordQueryById('reports', 'listByHorse', horseId);
export const useReport = reportId => useRecordQueryById('reports', 'get', reportId);
export const useSaveReport = () => useSaveMutation('reports');
export const useDeleteReport = () => useDeleteMutation('reports');
