import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import RNPrint from 'react-native-print';
import { createPdf } from './pdf';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-print', () => ({ print: jest.fn() }));

const OPTIONS = { html: '<p>', width: 595, height: 842 };
const NATIVE_RESULT = { filePath: '/tmp/a.pdf', numberOfPages: '3', base64: '' };

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue(NATIVE_RESULT);
});

afterEach(() => jest.restoreAllMocks());

describe('convertHtml', () => {
  test('asks for white paper of the given size without padding', async () => {
    await createPdf().convertHtml(OPTIONS);
    expect(generatePDF).toHaveBeenCalledWith({ ...OPTIONS, padding: 0, bgColor: '#FFFFFF' });
  });

  test('returns the page count as a number', async () => {
    expect(await createPdf().convertHtml(OPTIONS)).toEqual({ path: '/tmp/a.pdf', pageCount: 3 });
  });

  test('rejects when the library never settles', async () => {
    generatePDF.mockReturnValue(new Promise(() => {}));
    const conversion = createPdf().convertHtml(OPTIONS);
    jest.advanceTimersByTimeAsync(60000);
    await expect(conversion).rejects.toThrow('did not settle');
  });

  test('starts no conversion while another runs', async () => {
    generatePDF.mockReturnValue(new Promise(() => {}));
    const pdf = createPdf();
    pdf.convertHtml(OPTIONS);
    pdf.convertHtml(OPTIONS);
    await jest.advanceTimersByTimeAsync(1000);
    expect(generatePDF).toHaveBeenCalledTimes(1);
    jest.clearAllTimers();
  });

  test('runs the next conversion after a failure', async () => {
    generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
    const pdf = createPdf();
    const results = await Promise.allSettled([pdf.convertHtml(OPTIONS), pdf.convertHtml(OPTIONS)]);
    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

test.each([
  ['ios', readFile, '/bundle/Inter_600SemiBold.ttf'],
  ['android', readFileAssets, 'fonts/Inter-SemiBold.ttf'],
])('reads a bundled font on %s', async (platformName, read, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  await createPdf().readFontBase64('Inter-SemiBold');
  expect(read).toHaveBeenCalledWith(expectedPath, 'base64');
});

test('prints from a plain path', async () => {
  await createPdf().printFile({ path: '/cache/a b.pdf', jobName: 'a b.pdf' });
  expect(RNPrint.print).toHaveBeenCalledWith({ filePath: '/cache/a b.pdf', jobName: 'a b.pdf' });
});

test('the viewer fits the page width at the given zoom', () => {
  const element = createPdf().PdfView({ path: '/cache/a.pdf', zoom: 2, maxZoom: 4 });
  expect(element.props).toMatchObject({
    source: { uri: '/cache/a.pdf' },
    fitPolicy: 0,
    scale: 2,
    maxScale: 4,
  });
});
