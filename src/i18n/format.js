import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '.';

const BYTE_UNITS = [
  { name: 'gigabytes', byteCount: 1e9 },
  { name: 'megabytes', byteCount: 1e6 },
];

/** Formats a calendar date or an ISO datetime, by default as "8 Jan 2027". */
export function formatDate(isoDate, pattern = 'd MMM yyyy') {
  return format(parseISO(isoDate), pattern);
}

/** Formats a date as "8 Jan" within the last 12 months, and otherwise as "Jul 2025". */
export function formatShortDate(isoDate) {
  const ageMonths = differenceInCalendarMonths(new Date(), parseISO(isoDate));
  return formatDate(isoDate, ageMonths >= 0 && ageMonths < 12 ? 'd MMM' : 'MMM yyyy');
}

/** Formats a size in decimal units, as "12.5 MB". */
export function formatByteSize(byteSize) {
  const unit = BYTE_UNITS.find(({ byteCount }) => byteSize >= byteCount);
  return unit
    ? i18n.t(`units.${unit.name}`, { value: Number((byteSize / unit.byteCount).toFixed(1)) })
    : i18n.t('units.kilobytes', { value: Math.ceil(byteSize / 1e3) });
}

/** Returns the name of a Measurement's or Tracing's location: its label where it is `other`. */
export function formatLocation({ location, locationLabel }) {
  return location === 'other' && locationLabel ? locationLabel : i18n.t(`locations.${location}`);
}

/** Joins the non-empty parts of a summary line with middle dots. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a Visit's saddle as "Albion K2 · 17.5 in · MW", or '' if none is recorded. */
export function formatSaddle({ saddleMake, saddleModel, saddleSize, treeWidth }) {
  return joinDetails([`${saddleMake} ${saddleModel}`.trim(), saddleSize, treeWidth]);
}

/** Returns a Measurement's method and value as "Flexicurve · 306 mm". */
export function formatMeasurement({ method, valueMm }) {
  const value = valueMm === null ? null : i18n.t('units.millimetres', { value: valueMm });
  return joinDetails([i18n.t(`methods.${method}`), value]);
}
