import { toFileUri } from './fileUris';

/**
 * Opens the share sheet, and resolves to false if it is dismissed. `path` must be in the cache
 * directory and must outlive the call: the receiving app reads it later.
 */
async function shareFile({ path, mimeType, title }) {
  const { default: Share } = await import('react-native-share');
  const { success } = await Share.open({
    url: toFileUri(path),
    type: mimeType,
    title,
    subject: title,
    failOnCancel: false,
  });
  return success;
}

export const createSharing = () => ({ shareFile });
