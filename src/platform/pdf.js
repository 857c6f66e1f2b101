import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createTaskQueue } from '../domain/createTaskQueue';
import { printColors } from '../theme/printColors';
import { Pdf } from './pdfComponent';

// iOS never settles if its web view fails to load. Android rejects by itself after 30 s.
const CONVERSION_TIMEOUT_MS = 60000;

const IOS_FONT_FILES = {
  'Inter-Regular': 'Inter_400Regular.ttf',
  'Inter-SemiBold': 'Inter_600SemiBold.ttf',
  'Inter-ExtraBold': 'Inter_800ExtraBold.ttf',
};

function readFontBase64(family) {
  return Platform.OS === 'ios'
    ? readFile(`${MainBundlePath}/${IOS_FONT_FILES[family]}`, 'base64')
    : readFileAssets(`fonts/${family}.ttf`, 'base64');
}

async function runConversion({ html, width, height }) {
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    const message = `generatePDF did not settle within ${CONVERSION_TIMEOUT_MS} ms`;
    timeoutId = setTimeout(() => reject(new Error(message)), CONVERSION_TIMEOUT_MS);
  });
  try {
    const { filePath, numberOfPages } = await Promise.race([
      generatePDF({ html, width, height, padding: 0, bgColor: printColors.paper }),
      timeout,
    ]);
    // Both platforms return the page count as a string.
    return { path: filePath, pageCount: Number(numberOfPages) };
  } finally {
    clearTimeout(timeoutId);
  }
}

async function printFile({ path, jobName }) {
  const { default: RNPrint } = await import('react-native-print');
  return RNPrint.print({ filePath: path, jobName });
}

function PdfView({ path, zoom, maxZoom, style, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri: path }}
      fitPolicy={0}
      scale={zoom}
      maxScale={maxZoom}
      renderActivityIndicator={() => null}
      style={style}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
    />
  );
}

export function createPdf() {
  // During a conversion, which cannot be cancelled, Android rejects another and iOS loses the first.
  const enqueueConversion = createTaskQueue();
  return {
    convertHtml: options => enqueueConversion(() => runConversion(options)),
    readFontBase64,
    printFile,
    PdfView,
  };
}
