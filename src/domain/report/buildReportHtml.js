import { drawElement, escapeHtml } from './svg';
import { textStyles } from './textStyles';

// The web views run scripts and can read files, so the document may load nothing but its own data.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

// Pages are sized relative to the paper's width, because WebKit rescales absolute units in print.
// Contextual alternates would turn a typed "->" or "3x9" into other symbols.
const PAGE_CSS = `
@page { margin: 0 }
body { margin: 0; -webkit-text-size-adjust: none; font-feature-settings: 'calt' 0 }
section { break-inside: avoid }
section + section { break-before: page }
section > svg { display: block; width: 100%; height: auto; text-rendering: geometricPrecision }`;

function getFontCss([family, base64]) {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: '${family}'; font-display: swap; src: ${source} }`;
}

function getTextCss({ name, font, size, color, letterSpacing }) {
  const typeface = `font-family: '${font}', sans-serif; font-size: ${size}px`;
  return `.${name} { ${typeface}; letter-spacing: ${letterSpacing}px; fill: ${color} }`;
}

/** Returns a self-contained document for a `planReport` result. `fonts` maps family to base64. */
export function buildReportHtml({ title, page, pageSvgs }, fonts) {
  const viewBox = `0 0 ${page.width} ${page.boxHeight}`;
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${escapeHtml(title)}</title><style>`,
    PAGE_CSS,
    ...Object.entries(fonts).map(getFontCss),
    ...Object.values(textStyles).map(getTextCss),
    '</style></head><body>',
    ...pageSvgs.map(svg => `<section>${drawElement('svg', { viewBox }, svg)}</section>`),
    '</body></html>',
  ].join('\n');
}
