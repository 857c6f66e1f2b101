import { formatNumberInput, parseNumber } from './parseNumber';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['  12.5\u00a0', 12.5],
  ['.5', 0.5],
  ['12.', 12],
  ['0,250', 0.25],
  ['1250,125', 1250.125],
  ['-3', -3],
  [' ', null],
])('%p reads as %p', (text, expectedValue) => {
  expect(parseNumber(text)).toEqual({ value: expectedValue });
});

test.each(['1,250', '125,000'])('%p is ambiguous', text => {
  expect(parseNumber(text)).toEqual({ errorKey: 'validation.numberAmbiguous' });
});

test.each(['twelve', '1.2.3', '1,250.5', '1 2', '1e3', '0x10', 'Infinity', ',', '9'.repeat(400)])(
  'invalid text %# is not a number',
  text => {
    expect(parseNumber(text)).toEqual({ errorKey: 'validation.numberInvalid' });
  },
);

test.each([0, 1.125, 306, null])('the field text of %p reads back', value => {
  expect(parseNumber(formatNumberInput(value))).toEqual({ value });
});
