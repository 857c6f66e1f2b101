/** Characters that Unicode normalisation does not decompose, with what people type for them. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` without case, accents or repeated spaces. SQLite folds only ASCII. */
export function foldSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character])
    .replace(/\s+/g, ' ')
    .trim();
}
