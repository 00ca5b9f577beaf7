import { runInThisContext } from 'node:vm';

import {
  addCalendarDays,
  addCalendarWeeks,
  getWeekStart,
  listWeekDates,
  toCalendarDate,
} from './calendarDates';
import { formatCalendarDate, formatWeekRange } from './formatCalendarDate';

// Jest gives tests a copy of `process.env`, and only the original sets the time zone.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** UTC+14, UTC−11, two whole-hour clock changes, one that skips midnight, one of half an hour. */
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
];

afterAll(() => {
  hostEnvironment.TZ = originalTimeZone;
});

test.each([
  ['Pacific/Kiritimati', '2027-01-02'],
  ['Europe/London', '2027-01-01'],
  ['Pacific/Pago_Pago', '2026-12-31'],
])('10:30 UTC on 1 January 2027 is in %s on %s', (timeZone, expectedDate) => {
  hostEnvironment.TZ = timeZone;

  expect(toCalendarDate(Date.parse('2027-01-01T10:30:00Z'))).toBe(expectedDate);
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeAll(() => {
    hostEnvironment.TZ = timeZone;
  });

  test('a date keeps its weekday and day of the month', () => {
    expect(formatCalendarDate('2027-01-11', 'long')).toBe('Monday 11 January');
  });

  test('adding a day skips and repeats no date in two years', () => {
    const expectedDates = Array.from({ length: 732 }, (_, index) =>
      new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
    );

    const nextDates = expectedDates.slice(0, -1).map(date => addCalendarDays(date, 1));

    expect(nextDates).toEqual(expectedDates.slice(1));
  });

  test.each([
    ['2027-03-14', '2027-03-08'],
    ['2027-03-28', '2027-03-22'],
    ['2027-04-04', '2027-03-29'],
    ['2027-09-05', '2027-08-30'],
    ['2027-10-31', '2027-10-25'],
  ])('%s, a day on which clocks change, is in the week of %s', (date, expectedStart) => {
    expect(getWeekStart(date)).toBe(expectedStart);
  });

  test('a week runs from Monday to Sunday across a year change', () => {
    expect(listWeekDates(getWeekStart('2027-01-01'))).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  test('subtracting weeks across a clock change keeps the weekday', () => {
    expect(addCalendarWeeks('2027-04-05', -5)).toBe('2027-03-01');
  });

  test.each([
    ['2027-01-11', '11–17 Jan'],
    ['2027-03-29', '29 Mar–4 Apr'],
    ['2026-12-28', '28 Dec–3 Jan'],
    ['2028-01-03', '3–9 Jan 2028'],
  ])('in 2027 the week of %s is labelled %s', (weekStart, expectedLabel) => {
    expect(formatWeekRange(weekStart, '2027-01-10')).toBe(expectedLabel);
  });
});
