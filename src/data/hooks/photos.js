import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import { getDerivedImagePath } from '../media/derivedImages';
import { importPhoto } from '../media/importPhoto';
import {
  useDeleteMutation,
  useRecordMutation,
  useRecordQuery,
  useRecordQueryById,
} from './recordQueries';

export const usePhoto = photoId => useRecordQueryById('photos', 'get', photoId);

/** Resolves to `{path, uri}` of the photo's 'thumbnail', 'display' or 'report' image. */
export function usePhotoImage(photo, variant) {
  const services = useServices();
  return useQuery({
    queryKey: ['photoImage', photo?.filePath, variant],
    queryFn: async () => {
      const path = await getDerivedImagePath(services, photo, variant);
      return { path, uri: await services.fileSystem.getUri(path) };
    },
    enabled: Boolean(photo),
    // The system can empty the cache directory, so each mount checks for the file again.
    gcTime: 0,
  });
}

export const usePreviousPhoto = ({ visitId, measurementId }) =>
  useRecordQuery(['photos', 'findPrevious', visitId, measurementId], ({ photos }) =>
    photos.findPrevious({ visitId, measurementId }),
  );

export const useImportPhoto = () =>
  useRecordMutation((options, services) => importPhoto(services, options));

/** Opens the photo library and imports the choice. Resolves to null if the fitter cancels. */
export const usePickPhoto = () =>
  useRecordMutation(async ({ visitId, measurementId }, services) => {
    const file = await services.photoLibrary.pickPhoto();
    return (
      file && importPhoto(services, { path: file.path, source: 'library', visitId, measurementId })
    );
  });

export const usePhotoDeleteImpact = photoId =>
  useRecordQueryById('photos', 'getDeleteImpact', photoId);
export const useDeletePhoto = () => useDeleteMutation('photos');
