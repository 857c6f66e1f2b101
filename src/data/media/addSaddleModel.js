import { createId } from '../../domain/createId';
import { createModelPath } from './mediaPaths';
import { storeMediaFile } from './pendingFiles';

/** Moves the temporary USDZ file `path` into the store, and resolves to its record. */
export async function addSaddleModel(services, { path, name, source }) {
  const byteSize = await services.fileSystem.getByteSize(path);
  const filePath = createModelPath();
  return storeMediaFile(services, { sourcePath: path, filePath }, () =>
    services.repositories.saddleModels.add({ id: createId(), name, filePath, source, byteSize }),
  );
}
