import { downloadFile } from './browserFiles';

/**
 * The `sharing` service as a download. Like Android, it shares only from the cache directory.
 * `?share=cancel` dismisses the share sheet and `?share=error` fails to open it.
 */
export function createSharing(fileSystem, searchParams) {
  return {
    async shareFile({ path, mimeType }) {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path ${path} is outside cacheDirectory`);
      }
      if (searchParams.get('share') === 'error') {
        throw new Error('The share sheet failed to open');
      }
      if (searchParams.get('share') === 'cancel') {
        return false;
      }
      downloadFile(fileSystem, { path, mimeType, fileName: path.split('/').pop() });
      return true;
    },
  };
}
