import { readFile, writeFile } from 'node:fs/promises';
import { createId } from '../../src/domain/createId';

const FONT_WEIGHTS = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-ExtraBold': '800ExtraBold',
};

function readFontBase64(family) {
  const weight = FONT_WEIGHTS[family];
  return readFile(
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
    'base64',
  );
}

/** Converts with Chromium. Print jobs are recorded in `printedFiles`. */
export function createPdf(fileSystem) {
  const printedFiles = [];

  async function convertHtml(options) {
    // Loaded on first use: most users of the Node services never need Playwright.
    const { bytes, pageCount } = await require('../pdf/printHtml').printHtml(options);
    const path = `${fileSystem.cacheDirectory}/${createId()}.pdf`;
    await writeFile(path, bytes);
    return { path, pageCount };
  }

  async function printFile(file) {
    printedFiles.push(file);
  }

  return { convertHtml, readFontBase64, printFile, printedFiles, PdfView: () => null };
}
