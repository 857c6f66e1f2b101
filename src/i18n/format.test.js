import { formatByteSize, formatDate, formatLocation, formatSaddle } from './format';

test('a calendar date keeps its day', () => {
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

test.each([
  [1, '1 kB'],
  [12540000, '12.5 MB'],
  [500000000, '500 MB'],
  [2300000000, '2.3 GB'],
])('%d bytes read as %s', (byteSize, expected) => {
  expect(formatByteSize(byteSize)).toBe(expected);
});

test('an other location is named by its label', () => {
  expect(formatLocation({ location: 'other', locationLabel: 'Topline' })).toBe('Topline');
});

test('a saddle leaves out its empty fields', () => {
  const visit = { saddleMake: '', saddleModel: 'K2', saddleSize: '', treeWidth: 'MW' };
  expect(formatSaddle(visit)).toBe('K2 · MW');
});
