const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const MAX_TEXT_LENGTH = 40;

/**
 * Parses a typed number with either decimal separator. Returns `{value}`, where a blank `text`
 * gives null, or `{errorKey}` with a key of the string catalogue.
 */
export function parseNumber(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { value: null };
  }
  if (trimmedText.length > MAX_TEXT_LENGTH || !DECIMAL_PATTERN.test(trimmedText)) {
    return { errorKey: 'validation.numberInvalid' };
  }
  if (THOUSANDS_OR_DECIMAL_PATTERN.test(trimmedText)) {
    return { errorKey: 'validation.numberAmbiguous' };
  }
  return { value: Number(trimmedText.replace(',', '.')) };
}

/** Returns the text of a number field that `parseNumber` reads back as `value`. */
export function formatNumberInput(value) {
  return value === null ? '' : String(value);
}
