import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const { parseCalendarDate, toCalendarDate } = require('./src/domain/validation/calendarDate');
  const { formatDate } = require('./src/i18n/format');
  const dates = ['2026-12-31', '2027-01-01', '2026-09-27', '2028-02-29'];
  console.log(JSON.stringify({
    offsetHours: -parseCalendarDate('2027-01-08').getTimezoneOffset() / 60,
    shiftedDates: dates.filter(date => toCalendarDate(parseCalendarDate(date)) !== date),
    displayedDate: formatDate('2027-01-08'),
    dayOfInstant: toCalendarDate(new Date(process.argv[1])),
  }));
`;

// A process reads its time zone once, and Jest's `process.env` is a copy, so each zone needs its own.
describe.each([
  { timeZone: 'Pacific/Honolulu', offsetHours: -10, instant: '2027-01-09T09:59:00Z' },
  { timeZone: 'Pacific/Auckland', offsetHours: 13, instant: '2027-01-07T11:00:00Z' },
])('in $timeZone', ({ timeZone, offsetHours, instant }) => {
  let results;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['-r', './dev/node/register.js', '-e', SCRIPT, instant],
      {
        env: { ...process.env, TZ: timeZone },
      },
    );
    results = JSON.parse(output.toString().trim().split('\n').pop());
  });

  test(`a calendar date starts at local midnight, ${offsetHours} hours from UTC`, () => {
    expect(results.offsetHours).toBe(offsetHours);
  });

  test('a date returns unchanged from the date picker', () => {
    expect(results.shiftedDates).toEqual([]);
  });

  test('a date is displayed as stored', () => {
    expect(results.displayedDate).toBe('8 Jan 2027');
  });

  test('today is the local day when UTC is on another', () => {
    expect(results.dayOfInstant).toBe('2027-01-08');
  });
});
