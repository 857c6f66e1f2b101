import { createCamera } from './camera';
import { createDatabase } from './database';
import { createDatePicker } from './datePicker';
import { createDeviceLocale } from './deviceLocale';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createGravitySensor } from './gravitySensor';
import { createImageResizer } from './imageResizer';
import { createPdf } from './pdf';
import { createPhotoLibrary } from './photoLibrary';
import { createSharing } from './sharing';
import { createUsdzViewer } from './usdzViewer';

/**
 * Creates the preview's stand-ins in the states that `searchParams` selects. Browser flows reach
 * them as `window.previewServices`.
 */
export async function createPreviewServices(searchParams) {
  const fileSystem = await createFileSystem(searchParams);
  window.previewServices = {
    database: createDatabase({
      isStorageFull: fileSystem.isStorageFull,
      isUnreadable: searchParams.get('database') === 'unreadable',
    }),
    fileSystem,
    imageResizer: createImageResizer(fileSystem),
    photoLibrary: createPhotoLibrary(fileSystem),
    documentPicker: createDocumentPicker(fileSystem, searchParams),
    pdf: createPdf(fileSystem, searchParams),
    sharing: createSharing(fileSystem, searchParams),
    camera: createCamera(fileSystem, searchParams),
    gravitySensor: createGravitySensor(searchParams),
    usdzViewer: createUsdzViewer(fileSystem, searchParams),
    datePicker: createDatePicker(),
    haptics: { triggerSelection() {}, triggerSuccess() {} },
    deviceLocale: createDeviceLocale(searchParams),
  };
  return window.previewServices;
}
