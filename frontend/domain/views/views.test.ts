import { buildMonthCell, buildMonthRows } from './month-cells';
import {
  createWeekPaging,
  getPageCount,
  getPageRange,
  getPageRangeOfDate,
  MONTH_PAGINGS,
} from './pages';
import { getMonthTitle, getWeekTitle } from './titles';

test.each([
  ['Gregorian months', MONTH_PAGINGS.gregorian],
  ['Coptic months', MONTH_PAGINGS.coptic],
  ['weeks', createWeekPaging(6)],
])('both ends of every page of %s belong to that page', (_name, paging) => {
  const mismatchedIndexes = [...Array(getPageCount(paging)).keys()].filter((index) =>
    Object.values(getPageRange(paging, index)).some((date) => paging.getPageIndex(date) !== index),
  );
  expect(mismatchedIndexes).toEqual([]);
});

test.each([
  [6, 0],
  [0, 6],
  [1, 5],
])('with first weekday %i, Saturday 1 May 2027 is in column %i', (firstWeekday, columnIndex) => {
  const [firstRow] = buildMonthRows(
    getPageRangeOfDate(MONTH_PAGINGS.gregorian, '2027-05-01'),
    firstWeekday,
  );
  expect(firstRow.indexOf('2027-05-01')).toBe(columnIndex);
});

test('a continuation day of a feast has no marker', () => {
  expect(buildMonthCell('2027-01-20', 'gregorian').hasFeast).toBe(false);
});

test.each([
  ['gregorian', '2027-01-30', { title: 'January 2027', subtitle: 'Koiahk – Tobe 1743' }],
  ['gregorian', '2027-09-30', { title: 'September 2027', subtitle: 'Mesore 1743 – Thoout 1744' }],
  ['coptic', '2027-01-30', { title: 'Tobe 1743', subtitle: '9 January – 7 February 2027' }],
])('the title of the %s month of %s', (system, date, expected) => {
  expect(getMonthTitle(getPageRangeOfDate(MONTH_PAGINGS[system], date), system)).toEqual(expected);
});

test('the title of a week gives both calendars', () => {
  expect(getWeekTitle({ startDate: '2027-01-24', endDate: '2027-01-30' }, '2027-01-30')).toEqual({
    title: '24 – 30 January',
    subtitle: '16 – 22 Tobe 1743',
  });
});

test.each([
  ['1900-01-01', '1 – 6 January'],
  ['2099-12-31', '27 – 31 December'],
])('the title of the week of %s names only supported dates', (date, expected) => {
  const week = getPageRangeOfDate(createWeekPaging(0), date);
  expect(getWeekTitle(week, '2027-01-30').title).toBe(expected);
});

test('the subtitle of the last Coptic month ends on the last supported date', () => {
  const month = getPageRangeOfDate(MONTH_PAGINGS.coptic, '2099-12-31');
  expect(getMonthTitle(month, 'coptic').subtitle).toMatch(/ – 31 December 2099$/);
});
