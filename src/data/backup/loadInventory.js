import { MEDIA_ARRAY_NAMES } from '../../domain/backup/backupFormat';
import { createInventory } from '../../domain/backup/inventory';
import { getAbsolutePath } from '../media/mediaPaths';
import { selectSnapshot } from '../repositories/backup';

const getDirectory = path => path.slice(0, path.lastIndexOf('/'));

/** Returns a Map from absolute path to size, with one listing per directory. */
async function listFileSizes(fileSystem, paths) {
  const byteSizesByPath = new Map();
  for (const directory of new Set(paths.map(getDirectory))) {
    for (const { name, byteSize } of await fileSystem.listDirectory(directory)) {
      byteSizesByPath.set(`${directory}/${name}`, byteSize);
    }
  }
  return byteSizesByPath;
}

/**
 * Reads every record and measures it (see `createInventory`). Media sizes come from the file
 * system, and a record whose file is missing or empty gets `filePath: null`.
 */
export async function loadInventory({ database, fileSystem }) {
  const { records, fitterProfile } = await selectSnapshot(database);
  const getPath = record => getAbsolutePath(fileSystem, record.filePath);
  for (const arrayName of MEDIA_ARRAY_NAMES) {
    const byteSizesByPath = await listFileSizes(fileSystem, records[arrayName].map(getPath));
    records[arrayName] = records[arrayName].map(record => {
      const byteSize = byteSizesByPath.get(getPath(record));
      return byteSize ? { ...record, byteSize } : { ...record, filePath: null };
    });
  }
  return createInventory({ records, fitterProfile });
}
