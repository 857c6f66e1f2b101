import { AppError } from '../domain/AppError';
import { formatDate } from './format';
import { formatByteSizeRoundedUp } from './formatByteSizeRoundedUp';
import { getErrorMessage, i18n } from '.';

const DETAIL_FORMATTERS = {
  arrayName: arrayName => i18n.t(`backup.recordNames.${arrayName}`),
  ownerArrayName: arrayName => i18n.t(`backup.recordNames.${arrayName}`),
  byteSize: formatByteSizeRoundedUp,
  requiredByteSize: formatByteSizeRoundedUp,
  shortfallByteSize: formatByteSizeRoundedUp,
  visitDate: formatDate,
};

/** `getErrorMessage` for backup errors, whose details hold raw sizes, dates and array names. */
export function getBackupErrorMessage(error) {
  if (!(error instanceof AppError)) {
    return getErrorMessage(error);
  }
  const details = Object.entries(error.details).map(([key, value]) => [
    key,
    DETAIL_FORMATTERS[key]?.(value) ?? value,
  ]);
  return getErrorMessage(new AppError(error.code, Object.fromEntries(details)));
}
