import { listDates } from '../dates/iso-date';
import { fromCopticDate, getCopticMonthLength, toCopticDate } from './coptic-date';

const supportedDates = listDates({ startDate: '1900-01-01', endDate: '2099-12-31' });

test('the Coptic date equals the Coptic calendar of Intl on all 73,049 days', () => {
  const formatter = new Intl.DateTimeFormat('en-US-u-ca-coptic', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const matchingDates = supportedDates.filter((date) => {
    const { year, month, day } = toCopticDate(date);
    return formatter.format(new Date(date)).split(/\s/)[0] === `${month}/${day}/${year}`;
  });
  expect(matchingDates.length).toBe(73_049);
});

test('every supported date survives a round trip', () => {
  expect(supportedDates.filter((date) => fromCopticDate(toCopticDate(date)) !== date)).toEqual([]);
});

test.each([
  ['2026-09-11', { year: 1743, month: 1, day: 1 }],
  ['2027-09-11', { year: 1743, month: 13, day: 6 }],
  ['2027-09-12', { year: 1744, month: 1, day: 1 }],
  ['2028-09-11', { year: 1745, month: 1, day: 1 }],
])('coptic_new_year_boundary: %s', (date, expected) => {
  expect(toCopticDate(date)).toEqual(expected);
});

test.each([
  [1742, 5],
  [1743, 6],
])('the thirteenth month of %i has %i days', (year, expected) => {
  expect(getCopticMonthLength(year, 13)).toBe(expected);
});
