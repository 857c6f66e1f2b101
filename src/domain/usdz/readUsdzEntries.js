// A USDZ package is an uncompressed 32-bit ZIP archive whose first entry is the root USD layer.
// Functions here take a `file` of `{byteSize, readBytes(position, length)}` and read only the parts
// that they need, because fflate requires the whole archive in memory.
import { AppError } from '../AppError';

const LOCAL_HEADER = { signature: 0x04034b50, byteSize: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteSize: 46 };
const END_RECORD = { signature: 0x06054b50, byteSize: 22 };
const MAX_COMMENT_BYTE_SIZE = 0xffff;
const MAX_DIRECTORY_BYTE_SIZE = 1_000_000;
const CHUNK_BYTE_SIZE = 512 * 1024;
const STORED_METHOD = 0;
const ENCRYPTED_FLAG = 1;

export const isUsdLayer = entry => /\.usd[ac]?$/i.test(entry.name);

async function readView(file, position, length) {
  if (length === 0 || position + length > file.byteSize) {
    throw new AppError('usdzDamaged');
  }
  const bytes = await file.readBytes(position, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasRecord(view, offset, { signature, byteSize }) {
  return offset + byteSize <= view.byteLength && view.getUint32(offset, true) === signature;
}

async function isZipArchive(file) {
  return (
    file.byteSize >= LOCAL_HEADER.byteSize &&
    hasRecord(await readView(file, 0, LOCAL_HEADER.byteSize), 0, LOCAL_HEADER)
  );
}

async function readEndRecord(file) {
  const tailByteSize = Math.min(file.byteSize, END_RECORD.byteSize + MAX_COMMENT_BYTE_SIZE);
  const tail = await readView(file, file.byteSize - tailByteSize, tailByteSize);
  for (let offset = tailByteSize - END_RECORD.byteSize; offset >= 0; offset--) {
    if (hasRecord(tail, offset, END_RECORD)) {
      return {
        entryCount: tail.getUint16(offset + 10, true),
        directoryByteSize: tail.getUint32(offset + 12, true),
        directoryPosition: tail.getUint32(offset + 16, true),
      };
    }
  }
  throw new AppError('usdzDamaged');
}

function parseDirectory(view, entryCount) {
  const textDecoder = new TextDecoder();
  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (!hasRecord(view, offset, DIRECTORY_HEADER)) {
      throw new AppError('usdzDamaged');
    }
    const nameOffset = offset + DIRECTORY_HEADER.byteSize;
    const nameByteSize = view.getUint16(offset + 28, true);
    const trailerByteSize = view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    if (nameOffset + nameByteSize > view.byteLength) {
      throw new AppError('usdzDamaged');
    }
    const isEncrypted = (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0;
    entries.push({
      name: textDecoder.decode(
        new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameByteSize),
      ),
      isStored: view.getUint16(offset + 10, true) === STORED_METHOD && !isEncrypted,
      crc32: view.getInt32(offset + 16, true),
      byteSize: view.getUint32(offset + 20, true),
      headerPosition: view.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameByteSize + trailerByteSize;
  }
  return entries;
}

/** Returns the package's entries as `{name, crc32, byteSize, headerPosition}`, root layer first. */
export async function readUsdzEntries(file) {
  if (!(await isZipArchive(file))) {
    throw new AppError('usdzWrongFormat');
  }
  const { entryCount, directoryByteSize, directoryPosition } = await readEndRecord(file);
  if (entryCount === 0 || directoryByteSize > MAX_DIRECTORY_BYTE_SIZE) {
    throw new AppError('usdzWrongFormat');
  }
  const directory = await readView(file, directoryPosition, directoryByteSize);
  const entries = parseDirectory(directory, entryCount);
  if (!isUsdLayer(entries[0])) {
    const hasPackageInside = entries.some(entry => /\.usdz$/i.test(entry.name));
    throw new AppError(hasPackageInside ? 'usdzInsideZip' : 'usdzWrongFormat');
  }
  if (!entries.every(entry => entry.isStored)) {
    throw new AppError('usdzCompressed');
  }
  return entries;
}

/** Returns the position in `file` of the first data byte of `entry`. */
export async function readDataPosition(file, entry) {
  const header = await readView(file, entry.headerPosition, LOCAL_HEADER.byteSize);
  const variableByteSize = header.getUint16(26, true) + header.getUint16(28, true);
  const dataPosition = entry.headerPosition + LOCAL_HEADER.byteSize + variableByteSize;
  if (!hasRecord(header, 0, LOCAL_HEADER) || dataPosition + entry.byteSize > file.byteSize) {
    throw new AppError('usdzDamaged');
  }
  return dataPosition;
}

/** Calls `onChunk(bytes, offset)` for each consecutive chunk of the data of `entry`. */
export async function readEntryChunks(file, entry, onChunk) {
  const dataPosition = await readDataPosition(file, entry);
  for (let offset = 0; offset < entry.byteSize; offset += CHUNK_BYTE_SIZE) {
    const length = Math.min(CHUNK_BYTE_SIZE, entry.byteSize - offset);
    onChunk(await file.readBytes(dataPosition + offset, length), offset);
  }
}
