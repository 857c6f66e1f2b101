import { loadSkia } from '../../../dev/node/loadSkia';
import { createPdf } from '../../../dev/node/pdf';
import { createTextMeasurer } from './createTextMeasurer';

const STYLE = { font: 'Inter-Regular', size: 10, letterSpacing: 0 };

let measureText;

beforeAll(async () => {
  const bytes = Buffer.from(await createPdf().readFontBase64(STYLE.font), 'base64');
  measureText = createTextMeasurer(await loadSkia(), { [STYLE.font]: new Uint8Array(bytes) });
});

test('uses the advances of the font', () => {
  expect(measureText('W', STYLE)).toBeGreaterThan(3 * measureText('i', STYLE));
});

test('gives a space its width', () => {
  expect(measureText(' ', STYLE)).toBeCloseTo(2.8, 1);
});

test.each(['馬', '🐴'])('reserves at least 1 em for %s, which Inter lacks', character => {
  expect(measureText(character, STYLE)).toBeGreaterThanOrEqual(STYLE.size);
});
