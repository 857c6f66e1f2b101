// CommonJS, because both the Vite configuration and Babel-compiled scripts load it.
const { chromium } = require('@playwright/test');
const { getChromiumOptions } = require('../node/chromium');

const POINTS_PER_INCH = 72;

/** Prints `html` on `width` by `height` point paper and resolves to `{bytes, pageCount}`. */
async function printHtml({ html, width, height }) {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html, { timeout: 0 });
    const bytes = await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
    // Chromium writes each page's dictionary uncompressed.
    return { bytes, pageCount: bytes.toString('latin1').match(/<<\/Type \/Page\n/g).length };
  } finally {
    await browser.close();
  }
}

module.exports = { printHtml };
