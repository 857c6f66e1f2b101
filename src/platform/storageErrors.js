import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { AppError } from '../domain/AppError';

/** The reported free space includes blocks that the system reserves, so it never reaches 0. */
const NEARLY_FULL_FREE_BYTES = 200e6;
const OUT_OF_SPACE_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain:640/;

export async function getFreeBytes() {
  return (await getFSInfo()).freeSpace;
}

/**
 * Rethrows the `error` of a failed write, as `storageFull` if the disk is full. Several native
 * writes drop the cause (appends on iOS, JPEG encoding on Android), so free space decides for them.
 */
export async function rethrowWriteError(error) {
  const isStorageFull =
    OUT_OF_SPACE_PATTERN.test(`${error.code} ${error.message}`) ||
    (await getFreeBytes()) < NEARLY_FULL_FREE_BYTES;
  throw isStorageFull ? new AppError('storageFull', {}, error) : error;
}
