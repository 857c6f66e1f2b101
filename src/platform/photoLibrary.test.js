import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 5e9 }) }));

const { pickPhoto } = createPhotoLibrary();

test('asks for one photo without re-encoding it', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await pickPhoto();
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    quality: 1,
    assetRepresentationMode: 'compatible',
  });
});

test('returns the plain path of the copy', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a%20b.jpg', fileSize: 9 }] });
  expect(await pickPhoto()).toEqual({ path: '/tmp/a b.jpg' });
});

test('returns null on cancel', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickPhoto()).toBeNull();
});

test.each([
  ['an error code', { errorCode: 'others', errorMessage: 'Activity error' }],
  ['an iOS asset that was not written', { assets: [{ uri: 'file:///tmp/a.jpg' }] }],
  ['an empty Android copy', { assets: [{ uri: 'file:///cache/a.jpg', fileSize: 0 }] }],
])('rejects with photoUnavailable for %s', async (description, response) => {
  launchImageLibrary.mockResolvedValue(response);
  await expect(pickPhoto()).rejects.toMatchObject({ code: 'photoUnavailable' });
});
