const MISSING_VALUE = '–';
const MINUS_SIGN = '−';

/** Rounds to 0.1 mm, halves away from zero. */
export function roundMm(valueMm) {
  return (Math.sign(valueMm) * Math.round(Math.abs(valueMm) * 10)) / 10;
}

/** Formats to 0.1 mm without the unit. Null gives a dash. */
export function formatMm(valueMm) {
  if (valueMm === null) {
    return MISSING_VALUE;
  }
  const roundedMm = roundMm(valueMm);
  return `${roundedMm < 0 ? MINUS_SIGN : ''}${Math.abs(roundedMm).toFixed(1)}`;
}

/** Like `formatMm`, with a plus sign on an increase. */
export function formatChangeMm(changeMm) {
  return `${changeMm !== null && roundMm(changeMm) > 0 ? '+' : ''}${formatMm(changeMm)}`;
}
