import Share from 'react-native-share';
import { createSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { shareFile } = createSharing();
const OPTIONS = {
  path: '/cache/shared/Éclair #2.pdf',
  mimeType: 'application/pdf',
  title: 'Report',
};

test('shares the file by its encoded URI', async () => {
  Share.open.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.Mail' });
  expect(await shareFile(OPTIONS)).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/%C3%89clair%20%232.pdf',
    type: 'application/pdf',
    title: 'Report',
    subject: 'Report',
    failOnCancel: false,
  });
});

test('returns false when the sheet is dismissed', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });
  expect(await shareFile(OPTIONS)).toBe(false);
});

test('rejects when the sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(shareFile(OPTIONS)).rejects.toThrow('not_available');
});
