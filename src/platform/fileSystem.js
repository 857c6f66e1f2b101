import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';
import { toFileUri } from './fileUris';
import { getFreeBytes, rethrowWriteError } from './storageErrors';

/** react-native-fs would transcode UTF-8 in JavaScript; blob-util does it natively. */
async function appendText(path, text) {
  const { default: BlobUtil } = await import('react-native-blob-util');
  return BlobUtil.fs.appendFile(path, text, 'utf8').catch(rethrowWriteError);
}

async function deletePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function listDirectory(path) {
  const entries = await readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    path: `${path}/${entry.name}`,
    byteSize: entry.size,
    isDirectory: entry.isDirectory(),
  }));
}

/** Paths are absolute and have no `file://` prefix. A write needs its directory to exist. */
export function createFileSystem() {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    exists,
    getByteSize: async path => (await stat(path)).size,
    readBase64: (path, position, length) => read(path, length, position, 'base64'),
    appendBase64: (path, base64) => appendFile(path, base64, 'base64').catch(rethrowWriteError),
    appendText,
    decodeBase64: base64 => toByteArray(base64),
    copyFile: (sourcePath, destinationPath) =>
      copyFile(sourcePath, destinationPath).catch(rethrowWriteError),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(sourcePath, destinationPath).catch(rethrowWriteError),
    deletePath,
    makeDirectory: path => mkdir(path).catch(rethrowWriteError),
    listDirectory,
    getFreeBytes,
    computeSha256: path => hash(path, 'sha256'),
    getUri: async path => toFileUri(path),
  };
}
