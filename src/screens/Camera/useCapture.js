import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useImportPhoto } from '../../data/hooks/photos';
import { createId } from '../../domain/createId';
import { useServices } from '../../services';

/**
 * Takes a photo with the preview and holds it as `photo` (`{path, uri}` of a temporary file) until
 * `savePhoto({isTracedNow})` stores it for `target`, or `retake` or leaving the screen deletes it.
 */
export function useCapture(previewRef, target) {
  const { fileSystem, haptics } = useServices();
  const navigation = useNavigation();
  const importPhoto = useImportPhoto();

  const capture = useMutation({
    mutationFn: async () => {
      const { path } = await previewRef.current.capturePhoto();
      return { path, uri: await fileSystem.getUri(path) };
    },
    onSuccess: () => haptics.triggerSelection(),
  });
  const photo = capture.data;
  const allowLeaving = useDiscardGuard(Boolean(photo));

  // An import consumes its file even if it fails, so it gets a copy and a failed save loses nothing.
  const save = useMutation({
    mutationFn: async () => {
      const copyPath = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
      await fileSystem.copyFile(photo.path, copyPath);
      return importPhoto.mutateAsync({ ...target, path: copyPath, source: 'camera' });
    },
  });

  useEffect(() => {
    return () => {
      if (photo) {
        fileSystem.deletePath(photo.path);
      }
    };
  }, [fileSystem, photo]);

  function leaveWithPhoto(savedPhoto, { isTracedNow }) {
    haptics.triggerSuccess();
    allowLeaving();
    if (isTracedNow) {
      const { measurementId } = target;
      navigation.replace('Workbench', { photoId: savedPhoto.id, measurementId });
    } else {
      navigation.goBack();
    }
  }

  return {
    photo,
    error: capture.error ?? save.error,
    isCapturing: capture.isPending,
    /** The argument of the `savePhoto` call in progress, or null. */
    pendingSave: save.isPending || save.isSuccess ? save.variables : null,
    takePhoto: () => capture.mutate(),
    savePhoto: options => save.mutate(options, { onSuccess: leaveWithPhoto }),
    retake() {
      capture.reset();
      save.reset();
    },
  };
}
