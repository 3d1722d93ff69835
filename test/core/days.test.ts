import {
  datedOn,
  dayOf,
  daysBetween,
  instantAt,
  latestAllowedDay,
  periodAround,
  shiftDay,
  shiftPeriod,
  weekdayOf,
} from '@bakinama/core/days';

test('the day is the one on the phone’s calendar, not the one in UTC', () => {
  const dawn = Date.parse('2027-01-31T23:30:00Z');
  expect(dayOf(dawn)).toBe('2027-02-01');
  expect(instantAt('2027-02-01', '05:30')).toBe(dawn);
});

test('days are counted across months, years and a leap day', () => {
  expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
  expect(daysBetween('2027-01-05', '2026-12-20')).toBe(-16);
  expect(latestAllowedDay('2028-02-29')).toBe('2029-02-28');
});

test('the week starts on Saturday', () => {
  expect(['2027-01-02', '2027-01-03', '2027-01-08'].map(weekdayOf)).toEqual([0, 1, 6]);
});

test('a back-dated row keeps the time of day', () => {
  expect(datedOn('2026-12-20', instantAt('2027-01-05', '23:59'))).toEqual({
    day: '2026-12-20',
    date: instantAt('2026-12-20', '23:59'),
  });
});

test.each([
  ['day', '2027-12-31', 1, '2028-01-01', '2028-01-01'],
  ['month', '2028-01-31', 1, '2028-02-01', '2028-02-29'],
  ['month', '2027-01-15', -1, '2026-12-01', '2026-12-31'],
  ['year', '2028-02-29', -1, '2027-01-01', '2027-12-31'],
])('the %s of %s, moved by %i, runs from %s to %s', (kind, day, steps, from, to) => {
  expect(shiftPeriod(periodAround(kind, day), steps)).toEqual({ kind, from, to });
});
