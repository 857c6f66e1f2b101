import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../domain/AppError';
import { toPlainPath } from './fileUris';
import { rethrowWriteError } from './storageErrors';

/** Resolves to `{path}` of a temporary copy of the chosen photo, or to null on cancel. */
async function pickPhoto() {
  // These options copy a JPEG, PNG or WebP unchanged and convert a HEIC to JPEG.
  const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    quality: 1,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  // A copy that failed, as for a cloud photo while offline, is still an asset but has no size.
  if (!assets?.[0]?.fileSize) {
    await rethrowWriteError(new AppError('photoUnavailable', { errorCode, errorMessage }));
  }
  return { path: toPlainPath(assets[0].uri) };
}

export const createPhotoLibrary = () => ({ pickPhoto });
