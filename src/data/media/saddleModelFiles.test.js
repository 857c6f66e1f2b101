import { createTestStore } from '../../../test/createTestStore';
import { createUsdz } from '../../../test/createUsdz';
import { AppError } from '../../domain/AppError';
import { getAbsolutePath } from './mediaPaths';
import {
  captureSaddleModel,
  exportSaddleModel,
  importSaddleModels,
  shareSaddleModel,
} from './saddleModelFiles';

const PACKAGE = createUsdz();

let store;

beforeEach(async () => {
  store = await createTestStore();
});

afterEach(() => store.dispose());

const writeBytes = (path, bytes) =>
  store.fileSystem.appendBase64(path, store.fileSystem.encodeBase64(bytes));

const listCacheFiles = async () =>
  (await store.fileSystem.listDirectory(store.fileSystem.cacheDirectory)).filter(
    entry => !entry.isDirectory,
  );

async function importFiles(bytesByName) {
  const paths = [];
  for (const [fileName, bytes] of Object.entries(bytesByName)) {
    paths.push(`${store.fileSystem.documentDirectory}/${fileName}`);
    await writeBytes(paths.at(-1), bytes);
  }
  store.documentPicker.enqueueFiles(paths);
  return importSaddleModels(store);
}

const importModel = async () => (await importFiles({ 'Albion K2.usdz': PACKAGE })).models[0];

describe('import', () => {
  test('names the model after its file', async () => {
    await importModel();
    expect(await store.repositories.saddleModels.list()).toMatchObject([
      { name: 'Albion K2', source: 'imported', byteSize: PACKAGE.length },
    ]);
  });

  test('a refused file does not stop the others', async () => {
    expect(await importFiles({ 'a.usdz': PACKAGE.slice(0, 500), 'b.usdz': PACKAGE })).toMatchObject(
      {
        models: [{ name: 'b' }],
        failures: [{ fileName: 'a.usdz', error: { code: 'usdzDamaged' } }],
      },
    );
  });

  test('leaves no temporary copy', async () => {
    await importFiles({ 'a.usdz': PACKAGE.slice(0, 500), 'b.usdz': PACKAGE });
    expect(await listCacheFiles()).toEqual([]);
  });

  test('refuses a file that the picker found too large to copy', async () => {
    store.documentPicker.pickFiles = async () => [{ path: null, name: 'a.usdz', byteSize: 4e8 }];
    const { failures } = await importSaddleModels(store);
    expect(failures).toMatchObject([{ error: { code: 'usdzTooLarge' } }]);
  });
});

describe('export', () => {
  test('saves the imported bytes under the model’s name', async () => {
    await exportSaddleModel(store, await importModel());
    expect(store.documentPicker.savedFiles).toMatchObject([
      { fileName: 'Albion K2.usdz', bytes: Buffer.from(PACKAGE) },
    ]);
  });

  test('deletes its copy', async () => {
    await exportSaddleModel(store, await importModel());
    expect(await store.fileSystem.exists(store.documentPicker.savedFiles[0].path)).toBe(false);
  });

  test('reports a missing file', async () => {
    const model = await importModel();
    await store.fileSystem.deletePath(getAbsolutePath(store.fileSystem, model.filePath));
    await expect(exportSaddleModel(store, model)).rejects.toMatchObject({ code: 'modelMissing' });
  });
});

test('sharing keeps its copy for the receiving app', async () => {
  await shareSaddleModel(store, await importModel());
  expect(await store.fileSystem.getByteSize(store.sharing.sharedFiles[0].path)).toBe(
    PACKAGE.length,
  );
});

describe('capture', () => {
  function runCapture(captureModel, abortController = new AbortController()) {
    const services = { ...store, usdzViewer: { captureModel } };
    return captureSaddleModel(services, { name: 'Scan', signal: abortController.signal });
  }

  async function writeModel({ outputPath }) {
    await writeBytes(outputPath, PACKAGE);
    return true;
  }

  test('saves the reconstructed model', async () => {
    expect(await runCapture(writeModel)).toMatchObject({ name: 'Scan', source: 'captured' });
  });

  test('discards a model that completes after cancellation', async () => {
    const abortController = new AbortController();
    abortController.abort();
    await runCapture(writeModel, abortController);
    expect(await store.repositories.saddleModels.list()).toEqual([]);
    expect(await listCacheFiles()).toEqual([]);
  });

  test('passes a failure on', async () => {
    const error = new AppError('reconstructionFailed');
    await expect(runCapture(() => Promise.reject(error))).rejects.toBe(error);
  });
});
