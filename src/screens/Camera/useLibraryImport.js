import { useNavigation } from '@react-navigation/native';
import { usePickPhoto } from '../../data/hooks/photos';

/** Imports a library photo in place of a capture. A photo of a measurement opens for tracing. */
export function useLibraryImport(target) {
  const navigation = useNavigation();
  const pickPhoto = usePickPhoto();

  function leaveWithPhoto(photo) {
    if (photo && target.measurementId) {
      navigation.replace('Workbench', { photoId: photo.id, measurementId: target.measurementId });
    } else if (photo) {
      navigation.goBack();
    }
  }

  return {
    importPhoto: () => pickPhoto.mutate(target, { onSuccess: leaveWithPhoto }),
    isImporting: pickPhoto.isPending,
    error: pickPhoto.error,
    clearError: pickPhoto.reset,
  };
}
