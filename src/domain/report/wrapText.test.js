import { truncateText, wrapText } from './wrapText';

// Each code point is one unit wide, and a width of 11 holds 10 after the safety margin.
const measureText = text => [...text].length;
const wrapLines = text => wrapText(text, {}, 11, measureText);

test('breaks at spaces', () => {
  expect(wrapLines('left panel is low')).toEqual(['left panel', 'is low']);
});

test('leaves a safety margin', () => {
  expect(wrapLines('right panel')).toEqual(['right', 'panel']);
});

test('breaks inside a word that is wider than a line', () => {
  expect(wrapLines('a'.repeat(25))).toEqual(['a'.repeat(10), 'a'.repeat(10), 'a'.repeat(5)]);
});

test.each([
  ['a combining mark', 'e\u0301'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👩\u200d🌾'],
])('does not break inside %s', (_, cluster) => {
  expect(wrapLines(`123456789${cluster}`)).toEqual(['123456789', cluster]);
});

test.each(['\n', '\r\n', '\r', '\u2028'])('keeps the line break %j', lineBreak => {
  expect(wrapLines(`one${lineBreak}two`)).toEqual(['one', 'two']);
});

test('reduces blank lines to one between paragraphs', () => {
  expect(wrapLines('\n\none\n \n\n\ntwo\n\n\n')).toEqual(['one', '', 'two']);
});

test('treats tabs and control characters as spaces', () => {
  expect(wrapLines('a\tb\u0000c')).toEqual(['a b c']);
});

test('gives blank text no lines', () => {
  expect(wrapLines(' \n ')).toEqual([]);
});

test.each([
  ['Bramble', 'Bramble'],
  ['Bramble the Second', 'Bramble…'],
])('truncateText turns %j into %j', (text, expected) => {
  expect(truncateText(text, {}, 11, measureText)).toBe(expected);
});
