// A calendar date is a `YYYY-MM-DD` string. `new Date(string)` reads one as UTC midnight, which is
// the previous day west of Greenwich, so every conversion goes through this module.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the day that `date` falls on in the device's time zone. */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function getToday() {
  return toCalendarDate(new Date());
}
