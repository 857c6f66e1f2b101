import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'warning', 'danger'].flatMap(textToken =>
    ['background', 'surface', 'fill'].map(fillToken => [textToken, fillToken]),
  ),
  ['onAccent', 'accent'],
  ['accent', 'accentFill'],
  ['warning', 'warningFill'],
  ['danger', 'dangerFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textToken, fillToken) => {
    expect(getContrastRatio(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(4.5);
  });
});
