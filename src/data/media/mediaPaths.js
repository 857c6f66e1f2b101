// Records hold paths relative to the document directory, which moves on iOS between app updates.
import { createId } from '../../domain/createId';

export const PHOTO_DIRECTORY = 'media/photos';
export const MODEL_DIRECTORY = 'media/models';

export function createPhotoPath(extension) {
  return `${PHOTO_DIRECTORY}/${createId()}.${extension}`;
}

export function createModelPath() {
  return `${MODEL_DIRECTORY}/${createId()}.usdz`;
}

export function getAbsolutePath(fileSystem, filePath) {
  return `${fileSystem.documentDirectory}/${filePath}`;
}
