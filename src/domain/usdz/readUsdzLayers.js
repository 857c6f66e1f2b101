import { AppError } from '../AppError';
import { isUsdLayer, readEntryChunks, readUsdzEntries } from './readUsdzEntries';

/** Layers are parsed in one call on the JavaScript thread, which this limit keeps to seconds. */
export const MAX_LAYERS_BYTE_SIZE = 8_000_000;

/** Returns the bytes of each USD layer by entry name, root layer first. Textures are not read. */
export async function readUsdzLayers(file) {
  const entries = (await readUsdzEntries(file)).filter(isUsdLayer);
  if (entries.reduce((total, entry) => total + entry.byteSize, 0) > MAX_LAYERS_BYTE_SIZE) {
    throw new AppError('modelTooDetailed');
  }
  const layers = {};
  for (const entry of entries) {
    const bytes = new Uint8Array(entry.byteSize);
    await readEntryChunks(file, entry, (chunk, offset) => bytes.set(chunk, offset));
    layers[entry.name] = bytes;
  }
  return layers;
}
