import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import { HORSE_PAGE_SIZE } from '../repositories/horses';
import {
  getRecordQueryKey,
  useDeleteMutation,
  useRecordQuery,
  useRecordQueryById,
  useSaveMutation,
} from './recordQueries';

function getNextOffset(lastPage, pages) {
  const offset = pages.length * HORSE_PAGE_SIZE;
  return offset < lastPage.totalCount ? offset : null;
}

function flattenPages({ pages }) {
  return { horses: pages.flatMap(page => page.horses), totalCount: pages[0].totalCount };
}

/** An infinite query whose `data` is `{horses, totalCount}`. Keeps its rows while a search runs. */
export function useHorseList(searchText = '') {
  const { repositories } = useServices();
  return useInfiniteQuery({
    queryKey: getRecordQueryKey(['horses', 'listPage', searchText]),
    queryFn: ({ pageParam }) =>
      repositories.horses.listPage({ searchText, offset: pageParam, limit: HORSE_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export const usePracticeCounts = () =>
  useRecordQuery(['horses', 'getPracticeCounts'], ({ horses }) => horses.getPracticeCounts());
export const useHorse = horseId => useRecordQueryById('horses', 'get', horseId);
export const useSaveHorse = () => useSaveMutation('horses');
export const useHorseDeleteImpact = horseId =>
  useRecordQueryById('horses', 'getDeleteImpact', horseId);
export const useDeleteHorse = () => useDeleteMutation('horses');
