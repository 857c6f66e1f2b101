import {
  useDeleteMutation,
  useRecordMutation,
  useRecordQuery,
  useRecordQueryById,
} from './recordQueries';

export const useSaddleModels = () =>
  useRecordQuery(['saddleModels', 'list'], ({ saddleModels }) => saddleModels.list());
export const useSaddleModel = modelId => useRecordQueryById('saddleModels', 'get', modelId);
export const useRenameSaddleModel = () =>
  useRecordMutation((options, { repositories }) => repositories.saddleModels.rename(options));
export const useDeleteSaddleModel = () => useDeleteMutation('saddleModels');
