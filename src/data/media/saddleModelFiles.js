import { AppError } from '../../domain/AppError';
import { createId } from '../../domain/createId';
import { getModelName, getUsdzFileName, USDZ_MIME_TYPE } from '../../domain/usdz/usdzFileNames';
import { MAX_MODEL_BYTE_SIZE, validateUsdz } from '../../domain/usdz/validateUsdz';
import { addSaddleModel } from './addSaddleModel';
import { getAbsolutePath } from './mediaPaths';
import { createSharedDirectoryPath } from './temporaryFiles';

/** Returns the `file` argument of the functions in `domain/usdz`. */
export function createFileReader(fileSystem, { path, byteSize }) {
  return {
    byteSize,
    readBytes: async (position, length) =>
      fileSystem.decodeBase64(await fileSystem.readBase64(path, position, length)),
  };
}

/** Resolves to the absolute path of the file of `model`, which must exist. */
export async function getModelPath(fileSystem, model) {
  const path = getAbsolutePath(fileSystem, model.filePath);
  if (!(await fileSystem.exists(path))) {
    throw new AppError('modelMissing');
  }
  return path;
}

async function importPickedFile(services, pickedFile) {
  const { path, name } = pickedFile;
  try {
    await validateUsdz(createFileReader(services.fileSystem, pickedFile));
    return await addSaddleModel(services, { path, name: getModelName(name), source: 'imported' });
  } finally {
    // The picker makes no copy of a file above `maxByteSize`.
    if (path) {
      await services.fileSystem.deletePath(path);
    }
  }
}

/** Imports each file that the fitter picks. Resolves to `{models, failures: [{fileName, error}]}`. */
export async function importSaddleModels(services) {
  const pickedFiles = await services.documentPicker.pickFiles({
    kind: 'usdz',
    allowMultiple: true,
    maxByteSize: MAX_MODEL_BYTE_SIZE,
  });
  const models = [];
  const failures = [];
  for (const pickedFile of pickedFiles) {
    try {
      models.push(await importPickedFile(services, pickedFile));
    } catch (error) {
      failures.push({ fileName: pickedFile.name, error });
    }
  }
  return { models, failures };
}

/** Copies `model` under its own name, which the system dialogs take from the file. */
async function createNamedCopy(fileSystem, model) {
  const sourcePath = await getModelPath(fileSystem, model);
  const directory = createSharedDirectoryPath(fileSystem);
  const fileName = getUsdzFileName(model.name);
  const path = `${directory}/${fileName}`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.copyFile(sourcePath, path);
  return { path, fileName };
}

/** Saves `model` where the fitter chooses. Resolves to false if they cancel. */
export async function exportSaddleModel({ fileSystem, documentPicker }, model) {
  const { path, fileName } = await createNamedCopy(fileSystem, model);
  try {
    return await documentPicker.saveFile({ path, fileName, mimeType: USDZ_MIME_TYPE });
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** The copy stays until the next launch, because the receiving app reads it later. */
export async function shareSaddleModel({ fileSystem, sharing }, model) {
  const { path } = await createNamedCopy(fileSystem, model);
  return sharing.shareFile({ path, mimeType: USDZ_MIME_TYPE, title: model.name });
}

/** Runs a guided capture. Resolves to the saved model, or to null if `signal` aborts. */
export async function captureSaddleModel(services, { name, onStatus, signal }) {
  const { fileSystem, usdzViewer } = services;
  const outputPath = `${fileSystem.cacheDirectory}/${createId()}.usdz`;
  try {
    const isCaptured = await usdzViewer.captureModel({ outputPath, onStatus, signal });
    return isCaptured && !signal.aborted
      ? await addSaddleModel(services, { path: outputPath, name, source: 'captured' })
      : null;
  } finally {
    await fileSystem.deletePath(outputPath);
  }
}
