// Leaves room for differences between `measureText` and the web view that prints the text.
const SAFETY_FACTOR = 0.98;
const ELLIPSIS = '…';
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// No-break spaces are not separators.
const WORD_SEPARATOR = /[ \p{Cc}]+/u;
// A character with its combining marks, skin tone and zero-width joins. No break may split it.
const CLUSTER = /[^](?:[\p{M}\p{Emoji_Modifier}]|\u200d[^])*/gu;

function wrapParagraph(paragraph, maxWidth, getWidth) {
  const spaceWidth = getWidth(' ');
  const lines = [];
  let line = '';
  let lineWidth = 0;

  function appendPiece(piece, pieceWidth, isWordStart) {
    const hasSpace = isWordStart && line !== '';
    const extendedWidth = lineWidth + pieceWidth + (hasSpace ? spaceWidth : 0);
    if (extendedWidth <= maxWidth || line === '') {
      line += hasSpace ? ` ${piece}` : piece;
      lineWidth = extendedWidth;
    } else {
      lines.push(line);
      line = piece;
      lineWidth = pieceWidth;
    }
  }

  for (const word of paragraph.split(WORD_SEPARATOR).filter(Boolean)) {
    const wordWidth = getWidth(word);
    if (wordWidth <= maxWidth) {
      appendPiece(word, wordWidth, true);
    } else {
      word
        .match(CLUSTER)
        .forEach((cluster, index) => appendPiece(cluster, getWidth(cluster), index === 0));
    }
  }
  return [...lines, line];
}

/**
 * Breaks `text` into lines no wider than `width`: at its own line breaks, at spaces, and inside a
 * word that is wider than a line. A run of blank lines becomes one, and blank text has no lines.
 */
export function wrapText(text, style, width, measureText) {
  const getWidth = piece => measureText(piece, style);
  const lines = text
    .split(LINE_BREAK)
    .flatMap(paragraph => wrapParagraph(paragraph.trim(), width * SAFETY_FACTOR, getWidth))
    .filter((line, index, allLines) => line !== '' || Boolean(allLines[index - 1]));
  return lines[lines.length - 1] === '' ? lines.slice(0, -1) : lines;
}

/** Returns the start of `text` that fits on one line. Only for text printed in full elsewhere. */
export function truncateText(text, style, width, measureText) {
  const lines = wrapText(text, style, width - measureText(ELLIPSIS, style), measureText);
  return lines.length > 1 ? `${lines[0]}${ELLIPSIS}` : lines.join('');
}
