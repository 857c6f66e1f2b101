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
 * Metro evaluates a named import at its first use, and the adapters use their libraries only inside
 * methods, so those cost nothing at start-up. A default import is not deferred: use `import()`.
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
