// Advances are measured at one large size and scaled, which avoids rounding to whole pixels.
const REFERENCE_SIZE = 1000;
// Symbols, CJK and emoji come from a system font, which Skia and the web view may pick differently.
const MIN_ADVANCES = [
  { firstCodePoint: 0x1f000, advanceEm: 1.4 },
  { firstCodePoint: 0x2300, advanceEm: 1.05 },
];

function getMinAdvanceEm(character) {
  const codePoint = character.codePointAt(0);
  return MIN_ADVANCES.find(range => codePoint >= range.firstCodePoint)?.advanceEm ?? 0;
}

/**
 * Returns `measureText(text, style)` for `fonts` (family to TrueType bytes). A width is the sum of
 * the characters' advances, each laid out once by Skia. Kerning and joining, which it ignores,
 * almost always make a line narrower.
 */
export function createTextMeasurer(skia, fonts) {
  const fontProvider = skia.TypefaceFontProvider.Make();
  const advancesByFont = {};
  for (const [family, bytes] of Object.entries(fonts)) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    fontProvider.registerFont(typeface, family);
    advancesByFont[family] = new Map();
  }

  const builder = skia.ParagraphBuilder.Make({}, fontProvider);

  function measureAdvanceEm(character, family) {
    builder.reset();
    const paragraph = builder
      .pushStyle({ fontFamilies: [family], fontSize: REFERENCE_SIZE })
      .addText(character)
      .build();
    paragraph.layout(10 * REFERENCE_SIZE);
    const advanceEm = paragraph.getMaxIntrinsicWidth() / REFERENCE_SIZE;
    return Math.max(advanceEm, getMinAdvanceEm(character));
  }

  return function measureText(text, { font, size, letterSpacing }) {
    const advances = advancesByFont[font];
    let width = 0;
    for (const character of text) {
      if (!advances.has(character)) {
        advances.set(character, measureAdvanceEm(character, font));
      }
      width += advances.get(character) * size + Math.max(letterSpacing, 0);
    }
    return width;
  };
}
