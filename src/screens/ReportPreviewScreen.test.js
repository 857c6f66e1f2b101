import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addReport } from '../../test/addRecords';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton } from '../../test/userActions';
import { generateReportPdf } from '../data/report/generateReportPdf';
import { AppError } from '../domain/AppError';

jest.mock('../data/report/generateReportPdf');

const FILE = { path: '/cache/shared/a.pdf', fileName: 'a.pdf', pageCount: 3, skippedPhotoCount: 0 };

const store = setUpTestStore();

beforeEach(() => {
  generateReportPdf.mockReset().mockResolvedValue(FILE);
});

async function renderPreview() {
  const report = await addReport(store.repositories);
  await renderScreen('ReportPreview', { reportId: report.id }, store);
  return report;
}

test('Cancel aborts the generation', async () => {
  generateReportPdf.mockReturnValue(new Promise(() => {}));
  await renderPreview();
  await pressButton('Cancel');
  await waitFor(() => expect(generateReportPdf.mock.lastCall[2].signal.aborted).toBe(true));
});

test('low storage is explained', async () => {
  generateReportPdf.mockRejectedValue(new AppError('reportStorageFull'));
  await renderPreview();
  expect(await screen.findByText(/does not have enough storage/)).toBeOnTheScreen();
});

test('a failed conversion can be retried', async () => {
  generateReportPdf.mockRejectedValueOnce(new AppError('reportConversionFailed'));
  await renderPreview();
  await pressButton('Try again');
  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

test('a failed print job is explained', async () => {
  store.pdf.printFile = () => Promise.reject(new Error('Unable to print this filePath'));
  await renderPreview();
  await pressButton('Print');
  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});

test('a confirmed delete removes the report', async () => {
  const report = await renderPreview();
  // `pressButton` would await the handler, which waits for the confirmation.
  fireEvent.press(await screen.findByRole('button', { name: 'Delete report' }));
  await pressButton('Delete');
  await waitFor(async () => expect(await store.repositories.reports.get(report.id)).toBeNull());
});
