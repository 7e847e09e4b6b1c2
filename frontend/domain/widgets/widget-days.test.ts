import { listWidgetDays } from './widget-days';

const getDay = (date) => listWidgetDays(date)[0];

test('a day has the text and links of every widget', () => {
  expect(getDay('2027-01-30')).toEqual({
    date: '2027-01-30',
    label: 'Saturday 30 Jan',
    copticDay: '22',
    copticMonth: 'Tobe',
    copticYear: '1743',
    saint: 'St Antony the Great',
    fast: 'No fast',
    fastLevel: 'none',
    fastNotes: ['Next: Wednesday', 'Jonah’s Fast in\u00A023\u00A0days'],
    dayLink: 'nofri://day/2027-01-30',
    saintLink: 'nofri://synaxarium/2027-01-30',
  });
});

test('a feast day names its feast', () => {
  expect(getDay('2026-04-12').feast).toContain('Pascha');
});

test.each([
  ['2027-02-03', 'Fast', ['Wednesday fast', 'No fish']],
  ['2027-03-19', 'Strict fast', ['Great Lent, day 12', 'No fish']],
  ['2027-06-21', 'Fast', ['Apostles’ Fast, day 1', 'Fish is allowed']],
])('the fast of %s has its reason and diet', (date, fast, fastNotes) => {
  expect(getDay(date)).toMatchObject({ fast, fastNotes });
});

test('a next fast more than six days away is named by its date', () => {
  expect(getDay('2027-06-14').fastNotes[0]).toBe('Next: 21 June');
  expect(getDay('2027-06-15').fastNotes[0]).toBe('Next: Monday');
});

test.each([
  ['2027-01-30', '2028-01-30'],
  ['2099-12-01', '2099-12-31'],
])('the days from %s end on %s', (startDate, expectedDate) => {
  expect(listWidgetDays(startDate).at(-1).date).toBe(expectedDate);
});
