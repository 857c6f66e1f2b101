import * as nativeFs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { toByteArray } from 'react-native-quick-base64';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { appendFile: jest.fn() } }));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: jest.fn(),
}));

const fileSystem = createFileSystem();

const WRITES = [
  ['appendBase64', ['/a', 'QQ=='], nativeFs.appendFile, ['/a', 'QQ==', 'base64']],
  ['appendText', ['/a', 'é'], BlobUtil.fs.appendFile, ['/a', 'é', 'utf8']],
  ['copyFile', ['/a', '/b'], nativeFs.copyFile, ['/a', '/b']],
  ['moveFile', ['/a', '/b'], nativeFs.moveFile, ['/a', '/b']],
  ['makeDirectory', ['/a'], nativeFs.mkdir, ['/a']],
];

beforeEach(() => {
  jest.resetAllMocks();
  nativeFs.getFSInfo.mockResolvedValue({ freeSpace: 5e9, totalSpace: 64e9 });
});

test.each([
  ...WRITES,
  ['exists', ['/a'], nativeFs.exists, ['/a']],
  ['readBase64', ['/a', 10, 3], nativeFs.read, ['/a', 3, 10, 'base64']],
  ['computeSha256', ['/a'], nativeFs.hash, ['/a', 'sha256']],
  ['decodeBase64', ['QQ=='], toByteArray, ['QQ==']],
])('%s passes the arguments of its native call', async (name, args, nativeCall, expectedArgs) => {
  nativeCall.mockResolvedValue('result');
  expect(await fileSystem[name](...args)).toBe('result');
  expect(nativeCall.mock.calls).toEqual([expectedArgs]);
});

test.each(WRITES)('%s reports a full disk as storageFull', async (name, args, nativeCall) => {
  nativeCall.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));
  await expect(fileSystem[name](...args)).rejects.toMatchObject({ code: 'storageFull' });
});

test('recognises the iOS error code of a full disk', async () => {
  nativeFs.copyFile.mockRejectedValue({ code: 'NSCocoaErrorDomain:640', message: 'Volume plein' });
  await expect(fileSystem.copyFile('/a', '/b')).rejects.toMatchObject({ code: 'storageFull' });
});

test('reports a write error without a cause as storageFull when little space is free', async () => {
  nativeFs.getFSInfo.mockResolvedValue({ freeSpace: 30e6 });
  nativeFs.appendFile.mockRejectedValue({ code: 'RNFS:0' });
  await expect(fileSystem.appendBase64('/a', '')).rejects.toMatchObject({ code: 'storageFull' });
});

test('rethrows any other write error', async () => {
  const error = new Error('ENOENT: no such file or directory');
  nativeFs.moveFile.mockRejectedValue(error);
  await expect(fileSystem.moveFile('/a', '/b')).rejects.toBe(error);
});

test.each([
  [true, [['/a']]],
  [false, []],
])('deletePath unlinks only a path that exists (%s)', async (isPresent, expectedCalls) => {
  nativeFs.exists.mockResolvedValue(isPresent);
  await fileSystem.deletePath('/a');
  expect(nativeFs.unlink.mock.calls).toEqual(expectedCalls);
});

test('listDirectory keeps the given prefix where iOS resolves it to /private', async () => {
  nativeFs.readDir.mockResolvedValue([
    { name: 'a.jpg', path: '/private/var/a.jpg', size: 7, isDirectory: () => false },
  ]);
  expect(await fileSystem.listDirectory('/var')).toEqual([
    { name: 'a.jpg', path: '/var/a.jpg', byteSize: 7, isDirectory: false },
  ]);
});

test('getByteSize returns the size from stat', async () => {
  nativeFs.stat.mockResolvedValue({ size: 12 });
  expect(await fileSystem.getByteSize('/a')).toBe(12);
});

test('getFreeBytes returns the free internal storage', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(5e9);
});

test('getUri percent-encodes reserved characters', async () => {
  expect(await fileSystem.getUri('/cache/No #1 50%.jpg')).toBe(
    'file:///cache/No%20%231%2050%25.jpg',
  );
});
