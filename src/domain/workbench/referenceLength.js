import { MAX_SCALE_LENGTH_MM, MIN_SCALE_LENGTH_MM } from '../geometry';
import { formatNumberInput, parseNumber } from '../validation/parseNumber';

const MM_PER_UNIT = { mm: 1, cm: 10, in: 25.4 };
export const LENGTH_UNITS = Object.keys(MM_PER_UNIT);
/** Below this distance between the scale points, one px of error exceeds 0.5%. */
export const ADVISED_REFERENCE_PX = 200;

const roundTo = (value, decimalCount) => Number(value.toFixed(decimalCount));

/** Returns `{lengthMm}`, or `{errorKey}` with a key of the string catalogue. */
export function parseReferenceLength({ text, unit }) {
  const { value, errorKey } = parseNumber(text);
  if (errorKey) {
    return { errorKey };
  }
  // Rounding removes the binary error of the conversion, as in 12 * 25.4.
  const lengthMm = roundTo(value * MM_PER_UNIT[unit], 6);
  return lengthMm >= MIN_SCALE_LENGTH_MM && lengthMm <= MAX_SCALE_LENGTH_MM
    ? { lengthMm }
    : { errorKey: `workbench.scale.lengthRange.${unit}` };
}

/** Returns `lengthMm` as `{text, unit}`: in `preferredUnit` if that is exact, else in mm. */
export function formatReferenceLength(lengthMm, preferredUnit) {
  const text = formatNumberInput(roundTo(lengthMm / MM_PER_UNIT[preferredUnit], 3));
  const input = { text, unit: preferredUnit };
  return parseReferenceLength(input).lengthMm === lengthMm
    ? input
    : { text: formatNumberInput(lengthMm), unit: 'mm' };
}
