import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { USDZ_CAPABILITIES } from '../services/usdzCapabilities';
import { createDatabase } from './database';
import { createFileSystem } from './fileSystem';
import { createImageResizer } from './imageResizer';
import { createPdf } from './pdf';
import { createDocumentPicker, createPhotoLibrary, createSharing } from './pickers';

/**
 * The services for Jest, scripts and benchmarks: an in-memory database, files in a new temporary
 * directory, which `dispose()` deletes, and pickers that the caller scripts.
 */
export function createNodeServices() {
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'witherline-'));
  const fileSystem = createFileSystem(rootDirectory);
  const database = createDatabase();
  return {
    database,
    fileSystem,
    imageResizer: createImageResizer(fileSystem),
    photoLibrary: createPhotoLibrary(fileSystem),
    documentPicker: createDocumentPicker(fileSystem),
    pdf: createPdf(fileSystem),
    sharing: createSharing(fileSystem),
    camera: { checkPermission: async () => 'unavailable' },
    usdzViewer: { getCapabilities: async () => USDZ_CAPABILITIES.none },
    datePicker: { DatePicker: () => null },
    haptics: { triggerSelection() {}, triggerSuccess() {} },
    deviceLocale: { getCountry: () => 'GB' },
    dispose() {
      database.close();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
