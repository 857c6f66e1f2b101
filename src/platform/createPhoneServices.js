import { createCamera } from './camera';
import { createDatabase } from './database';
import { createDatePicker } from './datePicker';
import { createDeviceLocale } from './deviceLocale';
import { createDocumentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { createGravitySensor } from './gravitySensor';
import { createHaptics } from './haptics';
import { createImageResizer } from './imageResizer';
import { createPdf } from './pdf';
import { createPhotoLibrary } from './photoLibrary';
import { createSharing } from './sharing';
import { createUsdzViewer } from './usdzViewer';

/**
 * Metro evaluates an import at its first use, and the adapters use their libraries only inside
 * methods, so the camera, image and picker libraries cost nothing at start-up.
 */
export function createPhoneServices() {
  const fileSystem = createFileSystem();
  return {
    database: createDatabase(),
    fileSystem,
    imageResizer: createImageResizer(fileSystem),
    photoLibrary: createPhotoLibrary(),
    documentPicker: createDocumentPicker(fileSystem),
    pdf: createPdf(),
    sharing: createSharing(),
    camera: createCamera(),
    gravitySensor: createGravitySensor(),
    usdzViewer: createUsdzViewer(),
    datePicker: createDatePicker(),
    haptics: createHaptics(),
    deviceLocale: createDeviceLocale(),
  };
}
