import { pickTemporaryCopies } from './browserFiles';

/** The `photoLibrary` service over the browser's file chooser. */
export function createPhotoLibrary(fileSystem) {
  return {
    async pickPhoto() {
      const [copy] = await pickTemporaryCopies(fileSystem, { accept: 'image/*,.heic' });
      return copy ? { path: copy.path } : null;
    },
  };
}
