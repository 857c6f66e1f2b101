import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import {
  captureSaddleModel,
  exportSaddleModel,
  getModelPath,
  importSaddleModels,
  shareSaddleModel,
} from '../media/saddleModelFiles';
import { useRecordMutation } from './recordQueries';

async function showModelInAr({ fileSystem, usdzViewer }, model) {
  const path = await getModelPath(fileSystem, model);
  await usdzViewer.showModelInAr({ path, title: model.name });
}

/** Runs `runAction(services, model)` for the model that is passed to `mutate`. */
function useModelAction(runAction) {
  const services = useServices();
  return useMutation({ mutationFn: model => runAction(services, model) });
}

export const useExportSaddleModel = () => useModelAction(exportSaddleModel);
export const useShareSaddleModel = () => useModelAction(shareSaddleModel);
export const useShowModelInAr = () => useModelAction(showModelInAr);

export const useImportSaddleModels = () =>
  useRecordMutation((variables, services) => importSaddleModels(services));

export const useCaptureSaddleModel = () =>
  useRecordMutation((options, services) => captureSaddleModel(services, options));

export function useSaddleModelPath(model) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: ['saddleModelPath', model.filePath],
    queryFn: () => getModelPath(fileSystem, model),
  });
}
