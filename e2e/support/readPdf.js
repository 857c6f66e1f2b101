import { readFileSync } from 'node:fs';

const loadPdfJs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

/** Returns the page's image count and the size in points of each rectangle that it fills. */
async function readGraphics(page) {
  const { OPS, Util } = await loadPdfJs();
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const rectangles = [];
  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    if (operator === OPS.save) {
      matrices.push(matrices.at(-1));
    } else if (operator === OPS.restore) {
      matrices.pop();
    } else if (operator === OPS.transform) {
      matrices.push(Util.transform(matrices.pop(), operands));
    } else if (operator === OPS.constructPath && operands[0][0] === OPS.rectangle) {
      const [, , width, height] = operands[1];
      const [scaleX, , , scaleY] = matrices.at(-1);
      rectangles.push({ width: Math.abs(width * scaleX), height: Math.abs(height * scaleY) });
    }
  });
  const imageCount = fnArray.filter(operator => operator === OPS.paintImageXObject).length;
  return { rectangles, imageCount };
}

async function readPage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  const runs = items
    .filter(item => item.str.trim())
    .map(({ str, transform, width: runWidth }) => ({
      text: str,
      right: transform[4] + runWidth,
      baselineY: height - transform[5],
    }));
  const text = items.map(item => (item.hasEOL ? `${item.str} ` : item.str)).join('');
  return { width, height, text, runs, ...(await readGraphics(page)) };
}

/** Resolves to `{width, height, text, runs, rectangles, imageCount}` per page. Lengths are in points. */
export async function readPdf(path) {
  const { getDocument } = await loadPdfJs();
  const pdfDocument = await getDocument({ data: new Uint8Array(readFileSync(path)) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    pages.push(await readPage(await pdfDocument.getPage(pageNumber)));
  }
  await pdfDocument.destroy();
  return pages;
}
