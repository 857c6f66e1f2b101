import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AppError } from '../domain/AppError';
import { createId } from '../domain/createId';
import { toFileUri, toPlainPath } from './fileUris';
import { rethrowWriteError } from './storageErrors';

const KINDS = {
  backup: { iosType: 'public.json', copyName: 'backup.json' },
  usdz: { iosType: 'com.pixar.universal-scene-description-mobile', copyName: 'model.usdz' },
};

/** Android providers report unreliable MIME types for both kinds, so callers check the content. */
const ANDROID_TYPE = '*/*';

const isCancellation = error => error.code === errorCodes.OPERATION_CANCELED;

/** Each call of `keepLocalCopy` creates a directory of its own, so `copyName` cannot collide. */
async function createTemporaryCopy(fileSystem, { uri, name }, copyName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: copyName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    await rethrowWriteError(new AppError('fileUnavailable', { name, reason: copy.copyError }));
  }
  // `shared` is emptied at launch, so a copy that is still in use when the app is killed is freed.
  const directory = `${fileSystem.cacheDirectory}/shared`;
  const path = `${directory}/${createId()}-${copyName}`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.moveFile(toPlainPath(copy.localUri), path);
  return { path, name, byteSize: await fileSystem.getByteSize(path) };
}

/** On iOS the dialog suggests the name of the file at `path`, and only Android uses `fileName`. */
async function saveFile({ path, fileName, mimeType }) {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName,
      mimeType,
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
    return true;
  } catch (error) {
    if (isCancellation(error)) {
      return false;
    }
    throw new AppError('fileNotSaved', {}, error);
  }
}

export function createDocumentPicker(fileSystem) {
  /** A file larger than `maxByteSize` is not copied, and its `path` is null. */
  async function pickFiles({ kind, allowMultiple = false, maxByteSize = Infinity }) {
    const { iosType, copyName } = KINDS[kind];
    const type = Platform.OS === 'ios' ? iosType : ANDROID_TYPE;
    const documents = await pick({ type, allowMultiSelection: allowMultiple }).catch(error => {
      if (isCancellation(error)) {
        return [];
      }
      throw error;
    });
    return Promise.all(
      documents.map(document => {
        const name = document.name ?? copyName;
        return document.size > maxByteSize
          ? { path: null, name, byteSize: document.size }
          : createTemporaryCopy(fileSystem, { uri: document.uri, name }, copyName);
      }),
    );
  }

  return { pickFiles, saveFile };
}
