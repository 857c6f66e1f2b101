import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import semiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import extraBoldUrl from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf?url';
import { lazy, Suspense } from 'react';
import { createId } from '../../src/domain/createId';
import { downloadFile } from './browserFiles';

const FONT_URLS = {
  'Inter-Regular': regularUrl,
  'Inter-SemiBold': semiBoldUrl,
  'Inter-ExtraBold': extraBoldUrl,
};

const LazyPdfView = lazy(async () => ({ default: (await import('../pdf/PdfView')).PdfView }));

/**
 * Prints through the dev server's Chromium. `?pdf=error` fails the conversion, `?pdf=pending` never
 * finishes it and `?print=error` fails printing. A print job downloads the file.
 */
export function createPdf(fileSystem, searchParams) {
  async function convertHtml(options) {
    if (searchParams.get('pdf') === 'error') {
      throw new Error('PDF conversion timed out');
    }
    if (searchParams.get('pdf') === 'pending') {
      return new Promise(() => {});
    }
    const response = await fetch('/print-pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(options),
    });
    if (!response.ok) {
      throw new Error(`POST /print-pdf returned status ${response.status}`);
    }
    const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
    await fileSystem.appendBlob(path, await response.blob());
    return { path, pageCount: Number(response.headers.get('Page-Count')) };
  }

  async function readFontBase64(family) {
    const response = await fetch(FONT_URLS[family]);
    return fileSystem.encodeBase64(new Uint8Array(await response.arrayBuffer()));
  }

  async function printFile({ path, jobName }) {
    if (searchParams.get('print') === 'error') {
      throw new Error('Unable to print this filePath');
    }
    downloadFile(fileSystem, { path, fileName: jobName, mimeType: 'application/pdf' });
  }

  function PdfView({ path, ...props }) {
    return (
      <Suspense>
        <LazyPdfView blob={fileSystem.readBlob(path)} {...props} />
      </Suspense>
    );
  }

  return { convertHtml, readFontBase64, printFile, PdfView };
}
