import { AppError } from '../../src/domain/AppError';
import { decodeBase64, encodeBase64 } from './base64';
import { DIRECTORY, openBlobStore } from './blobStore';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const BYTES_PER_MB = 1e6;
const DEFAULT_FREE_MB = 64000;
const EMPTY_BLOB = new Blob();

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

function getInitialFreeBytes(searchParams) {
  if (searchParams.get('storage') === 'full') {
    return 0;
  }
  return Number(searchParams.get('freeMb') ?? DEFAULT_FREE_MB) * BYTES_PER_MB;
}

/**
 * The `fileSystem` service in browser storage. `?storage=full` and `?freeMb=N` limit free space;
 * `?fileDelayMs=N` delays each read and write. The other stand-ins use `readBlob` and `appendBlob`.
 */
export async function createFileSystem(searchParams) {
  const store = await openBlobStore();
  const urisByBlob = new WeakMap();
  const delayMs = Number(searchParams.get('fileDelayMs'));
  let capacityBytes = store.getTotalBytes() + getInitialFreeBytes(searchParams);

  async function waitForDelay() {
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }

  function assertDirectory(path) {
    if (store.getValue(path) !== DIRECTORY) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }

  /** Like iOS, a copy or a move never replaces its destination. */
  function assertNewPath(path) {
    assertDirectory(getParentPath(path));
    if (store.getValue(path)) {
      throw new Error(`EEXIST: destinationPath ${path} exists`);
    }
  }

  function readBlob(path) {
    const value = store.getValue(path);
    if (!(value instanceof Blob)) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return value;
  }

  async function appendBlob(path, blob) {
    await waitForDelay();
    assertDirectory(getParentPath(path));
    if (store.getTotalBytes() + blob.size > capacityBytes) {
      throw new AppError('storageFull');
    }
    await store.appendValue(path, blob);
  }

  async function makeDirectory(path) {
    if (path !== '' && !store.getValue(path)) {
      await Promise.all([store.appendValue(path, DIRECTORY), makeDirectory(getParentPath(path))]);
    }
  }

  const getSubtreePaths = rootPath =>
    store.getPaths().filter(path => path === rootPath || path.startsWith(`${rootPath}/`));

  async function deletePath(path) {
    await Promise.all(getSubtreePaths(path).map(store.deleteValue));
  }

  await makeDirectory(DOCUMENT_DIRECTORY);
  await makeDirectory(CACHE_DIRECTORY);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    readBlob,
    appendBlob,
    decodeBase64,
    encodeBase64,
    makeDirectory,
    deletePath,
    exists: async path => store.getValue(path) !== undefined,
    getByteSize: async path => readBlob(path).size,
    async readBase64(path, position, length) {
      await waitForDelay();
      const slice = readBlob(path).slice(position, position + length);
      // Android rejects a read that starts at or past the end of the file.
      if (slice.size === 0) {
        throw new RangeError(`No bytes at position ${position}, length ${length} of ${path}`);
      }
      return encodeBase64(new Uint8Array(await slice.arrayBuffer()));
    },
    appendBase64: async (path, base64) => appendBlob(path, new Blob([decodeBase64(base64)])),
    appendText: (path, text) => appendBlob(path, new Blob([text])),
    async copyFile(sourcePath, destinationPath) {
      assertNewPath(destinationPath);
      await appendBlob(destinationPath, readBlob(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      assertNewPath(destinationPath);
      await store.appendValue(destinationPath, readBlob(sourcePath));
      await deletePath(sourcePath);
    },
    async listDirectory(directoryPath) {
      assertDirectory(directoryPath);
      const childPaths = store.getPaths().filter(path => getParentPath(path) === directoryPath);
      return childPaths.map(path => ({
        name: path.slice(directoryPath.length + 1),
        path,
        byteSize: store.getValue(path).size ?? 0,
        isDirectory: store.getValue(path) === DIRECTORY,
      }));
    },
    getFreeBytes: async () => capacityBytes - store.getTotalBytes(),
    isStorageFull: () => store.getTotalBytes() >= capacityBytes,
    setFreeBytes(byteCount) {
      capacityBytes = store.getTotalBytes() + byteCount;
    },
    async computeSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await readBlob(path).arrayBuffer());
      return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
    },
    /** As on the phone, a missing file still has a URI, which then fails to decode. */
    async getUri(path) {
      const blob = store.getValue(path) ?? EMPTY_BLOB;
      if (!urisByBlob.has(blob)) {
        urisByBlob.set(blob, URL.createObjectURL(blob));
      }
      return urisByBlob.get(blob);
    },
  };
}
