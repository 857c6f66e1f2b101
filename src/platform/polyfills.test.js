import { TextDecoder as PolyfillTextDecoder } from '@bacons/text-decoder';
import './polyfills';

const TEXT = 'Éclair 🐴';

test('the installed TextDecoder is the polyfill', () => {
  expect(TextDecoder).toBe(PolyfillTextDecoder);
});

test('TextDecoder decodes only the bytes of a view', () => {
  const bytes = Uint8Array.from(Buffer.from(`[${TEXT}]`));
  expect(new TextDecoder().decode(bytes.subarray(1, -1))).toBe(TEXT);
});

test('TextDecoder joins a character that is split between chunks', () => {
  const bytes = Uint8Array.from(Buffer.from(TEXT));
  const decoder = new TextDecoder();
  const firstText = decoder.decode(bytes.subarray(0, -2), { stream: true });
  expect(firstText + decoder.decode(bytes.subarray(-2))).toBe(TEXT);
});
