import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync, mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { AppError } from '../../src/domain/AppError';

const HASH_CHUNK_BYTE_COUNT = 1024 * 1024;

/** Like Android, rejects a read that starts at or past the end of the file. */
async function readBase64(filePath, position, length) {
  const handle = await fs.open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(
      Buffer.allocUnsafe(length),
      0,
      length,
      position,
    );
    if (bytesRead === 0) {
      throw new RangeError(`No bytes at position ${position}, length ${length} of ${filePath}`);
    }
    return buffer.toString('base64', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Like iOS, rejects when `destinationPath` exists. */
async function moveFile(sourcePath, destinationPath) {
  if (existsSync(destinationPath)) {
    throw new Error(`EEXIST: destinationPath ${destinationPath} exists`);
  }
  await fs.rename(sourcePath, destinationPath);
}

async function listDirectory(directoryPath) {
  const names = await fs.readdir(directoryPath);
  return Promise.all(
    names.map(async name => {
      const entryPath = path.join(directoryPath, name);
      const stats = await fs.stat(entryPath);
      return { name, path: entryPath, byteSize: stats.size, isDirectory: stats.isDirectory() };
    }),
  );
}

async function computeSha256(filePath) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: HASH_CHUNK_BYTE_COUNT }), hash);
  return hash.digest('hex');
}

function decodeBase64(base64) {
  const buffer = Buffer.from(base64, 'base64');
  // Node skips invalid characters, where the phone throws.
  if (buffer.length !== Buffer.byteLength(base64, 'base64')) {
    throw new Error('Input is not valid base64-encoded data');
  }
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

const encodeBase64 = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64');

/**
 * The `fileSystem` service over `rootDirectory`. `setFreeBytes(byteCount)` simulates a small disk:
 * later writes consume that space and reject with `storageFull` once it is used up.
 */
export function createFileSystem(rootDirectory) {
  const documentDirectory = path.join(rootDirectory, 'documents');
  const cacheDirectory = path.join(rootDirectory, 'cache');
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  let freeBytes = 64 * 1024 ** 3;

  function allocateBytes(byteCount) {
    if (byteCount > freeBytes) {
      throw new AppError('storageFull');
    }
    freeBytes -= byteCount;
  }

  async function appendBuffer(filePath, buffer) {
    allocateBytes(buffer.length);
    await fs.appendFile(filePath, buffer);
  }

  const getByteSize = async filePath => (await fs.stat(filePath)).size;

  return {
    documentDirectory,
    cacheDirectory,
    exists: async filePath => existsSync(filePath),
    getByteSize,
    readBase64,
    appendBase64: (filePath, base64) => appendBuffer(filePath, Buffer.from(base64, 'base64')),
    appendText: (filePath, text) => appendBuffer(filePath, Buffer.from(text)),
    decodeBase64,
    encodeBase64,
    async copyFile(sourcePath, destinationPath) {
      allocateBytes(await getByteSize(sourcePath));
      await fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL);
    },
    moveFile,
    deletePath: targetPath => fs.rm(targetPath, { recursive: true, force: true }),
    async makeDirectory(directoryPath) {
      await fs.mkdir(directoryPath, { recursive: true });
    },
    listDirectory,
    getFreeBytes: async () => freeBytes,
    computeSha256,
    getUri: async filePath => pathToFileURL(filePath).href,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
