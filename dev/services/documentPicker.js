import { downloadFile, pickTemporaryCopies } from './browserFiles';

/**
 * The `documentPicker` service over the browser's file chooser and downloads. Like Android, it
 * offers every type of file. `?save=cancel` dismisses the save dialog.
 */
export function createDocumentPicker(fileSystem, searchParams) {
  return {
    pickFiles: ({ allowMultiple, maxByteSize }) =>
      pickTemporaryCopies(fileSystem, { multiple: allowMultiple, maxByteSize }),
    async saveFile(options) {
      if (searchParams.get('save') === 'cancel') {
        return false;
      }
      downloadFile(fileSystem, options);
      return true;
    },
  };
}
