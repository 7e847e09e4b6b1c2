import { getWeekStart, isSupportedDate, listDates, toJulianDay } from './iso-date';

test('1 January 2000 is Julian Day 2451545', () => {
  expect(toJulianDay('2000-01-01')).toBe(2451545);
});

test.each([
  [6, '2027-01-30'],
  [0, '2027-01-24'],
  [1, '2027-01-25'],
])(
  'with first weekday %i, the week of Saturday 30 January starts on %s',
  (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-30', firstWeekday)).toBe(expected);
  },
);

test('a range includes both ends and the leap day', () => {
  expect(listDates({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test.each(['2027-02-29', '2027-13-01', '1899-12-31', '2100-01-01', '2027-1-1', ''])(
  '"%s" is not a supported date',
  (text) => {
    expect(isSupportedDate(text)).toBe(false);
  },
);
