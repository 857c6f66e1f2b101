import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 5e9 }) }));

jest.mock('../domain/createId', () => ({ createId: () => 'id' }));

const fileSystem = {
  cacheDirectory: '/cache',
  getByteSize: async () => 42,
  makeDirectory: jest.fn(),
  moveFile: jest.fn(),
};
const { pickFiles, saveFile } = createDocumentPicker(fileSystem);
const SAVE_OPTIONS = {
  path: '/cache/a b.json',
  fileName: 'a b.json',
  mimeType: 'application/json',
};

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://1', name: '../Yard 1.json', size: null }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///my%20cache/backup.json' },
  ]);
  saveDocuments.mockResolvedValue([{ uri: 'content://2', name: 'a b.json', error: null }]);
});

describe('pickFiles', () => {
  test.each([
    ['ios', 'backup', 'public.json'],
    ['ios', 'usdz', 'com.pixar.universal-scene-description-mobile'],
    ['android', 'backup', '*/*'],
    ['android', 'usdz', '*/*'],
  ])('on %s offers a %s as %s', async (platform, kind, type) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await pickFiles({ kind, allowMultiple: true });
    expect(pick).toHaveBeenCalledWith({ type, allowMultiSelection: true });
  });

  test('copies to the cache under a fixed name', async () => {
    await pickFiles({ kind: 'backup' });
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://1', fileName: 'backup.json' }],
      destination: 'cachesDirectory',
    });
  });

  test('returns the plain path and size of the copy with the original name', async () => {
    expect(await pickFiles({ kind: 'backup' })).toEqual([
      { path: '/cache/shared/id-backup.json', name: '../Yard 1.json', byteSize: 42 },
    ]);
  });

  test('moves the copy to the directory that is emptied at launch', async () => {
    await pickFiles({ kind: 'backup' });
    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/my cache/backup.json',
      '/cache/shared/id-backup.json',
    );
  });

  test('names a file whose provider gives no name', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, size: null }]);
    expect(await pickFiles({ kind: 'usdz' })).toMatchObject([{ name: 'model.usdz' }]);
  });

  test('does not copy a file larger than maxByteSize', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'video.mp4', size: 101 }]);
    expect(await pickFiles({ kind: 'backup', maxByteSize: 100 })).toEqual([
      { path: null, name: 'video.mp4', byteSize: 101 },
    ]);
  });

  test('returns no files on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickFiles({ kind: 'backup' })).toEqual([]);
  });

  test('rethrows any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(pickFiles({ kind: 'backup' })).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test.each([
    ['No data was copied to the destination file', 'fileUnavailable'],
    ['write failed: ENOSPC (No space left on device)', 'storageFull'],
  ])('rejects the copy error "%s" as %s', async (copyError, code) => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
    await expect(pickFiles({ kind: 'backup' })).rejects.toMatchObject({ code });
  });
});

describe('saveFile', () => {
  test('exports a copy of the file', async () => {
    expect(await saveFile(SAVE_OPTIONS)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/a%20b.json'],
      fileName: 'a b.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('returns false on cancel', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await saveFile(SAVE_OPTIONS)).toBe(false);
  });

  test('rejects when the result holds an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);
    await expect(saveFile(SAVE_OPTIONS)).rejects.toMatchObject({ code: 'fileNotSaved' });
  });

  test('rejects when the write fails', async () => {
    saveDocuments.mockRejectedValue(new Error('ENOSPC'));
    await expect(saveFile(SAVE_OPTIONS)).rejects.toMatchObject({ code: 'fileNotSaved' });
  });
});
