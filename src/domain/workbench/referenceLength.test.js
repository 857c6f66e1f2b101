import { formatReferenceLength, parseReferenceLength } from './referenceLength';

test.each([
  ['300', 'mm', 300],
  [' 12,5 ', 'cm', 125],
  ['12', 'in', 304.8],
  ['200', 'cm', 2000],
])('%j %s is %d mm', (text, unit, lengthMm) => {
  expect(parseReferenceLength({ text, unit })).toEqual({ lengthMm });
});

test.each(['', '0', '-5', '0.9', '2001'])('%j mm is out of range', text => {
  expect(parseReferenceLength({ text, unit: 'mm' }).errorKey).toBe(
    'workbench.scale.lengthRange.mm',
  );
});

test('an ambiguous comma is refused', () => {
  const { errorKey } = parseReferenceLength({ text: '1,250', unit: 'mm' });
  expect(errorKey).toBe('validation.numberAmbiguous');
});

test('a length is shown in the preferred unit', () => {
  expect(formatReferenceLength(304.8, 'in')).toEqual({ text: '12', unit: 'in' });
});

test('a length that the preferred unit would round is shown in mm', () => {
  expect(formatReferenceLength(300, 'in')).toEqual({ text: '300', unit: 'mm' });
});
