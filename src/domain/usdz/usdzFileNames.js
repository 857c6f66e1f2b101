import { toSafeFileName } from '../toSafeFileName';
import { MAX_NAME_LENGTH } from '../validation/limits';

export const USDZ_MIME_TYPE = 'model/vnd.usdz+zip';

const FALLBACK_BASE_NAME = 'model';

export function getUsdzFileName(modelName) {
  return `${toSafeFileName(modelName) || FALLBACK_BASE_NAME}.usdz`;
}

/** Returns the initial name of a model imported from `fileName`. */
export function getModelName(fileName) {
  const baseName = fileName.replace(/\.usdz$/i, '').trim();
  // The second pattern drops half of a surrogate pair left by the cut.
  return (baseName || FALLBACK_BASE_NAME).slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
