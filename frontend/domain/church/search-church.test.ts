import { getChurchSearchIndex } from '../../content/church-search-index';
import { getSynaxariumDate, respellQuery, searchChurch } from './search-church';

function findHits(query, today = '2026-10-01') {
  return searchChurch(getChurchSearchIndex(), query, today);
}

function findNames(query) {
  return findHits(query).map(({ entry }) => entry.name);
}

test.each([
  ['Antony', 'St Antony the Great', '2027-01-30'],
  ['  SAINT anthony ', 'St Antony the Great', '2027-01-30'],
  ['antho', 'St Antony the Great', '2027-01-30'],
  ['الانبا انطونيوس', 'St Antony the Great', '2027-01-30'],
  ['Anba Bishoy', 'St Pishoy', '2027-07-15'],
  ['Pope Cyril the 6th', 'Pope Kyrillos VI', '2027-03-09'],
  ['مارجرجس', 'St George, Prince of Martyrs', '2027-05-01'],
  ["St. Mark's", 'St Mark the Evangelist', '2027-05-08'],
  ['Moses the Black', 'St Moses the Strong', '2027-07-01'],
  ['Christmas', 'Feast of the Nativity', '2027-01-07'],
  ['Epiphany', 'Feast of Theophany', '2027-01-19'],
  ['Easter', 'Pascha, Feast of the Resurrection', '2027-05-02'],
  ['lent', 'Great Lent', '2027-03-08'],
  ['Jonahs fast', 'Jonah’s Fast', '2027-02-22'],
])('“%s” finds %s first, on %s', (query, name, startDate) => {
  expect(findHits(query)[0]).toMatchObject({ entry: { name }, startDate });
});

test.each([
  ['Anthony', 'Antony'],
  ['Bishoy', 'Pishoy'],
  ['Cyril', 'Kyrillos'],
])('%s and %s give the same results', (spelling, otherSpelling) => {
  expect(findNames(spelling).length).toBeGreaterThan(1);
  expect(findNames(spelling)).toEqual(findNames(otherSpelling));
});

test('every entry is found by its own name', () => {
  const names = new Set(getChurchSearchIndex().map(({ name }) => name));
  expect([...names].filter((name) => !findNames(name).includes(name))).toEqual([]);
});

test.each([
  '29 Kiahk',
  '29 koiahk',
  'Kiahk 29',
  'the 29th of Kiahk',
  '29kiahk',
  '29 ki',
  '29 Kiahk, 1743 A.M.',
  '29 Kiahk 2027',
  '٢٩ كيهك',
])('“%s” lists the commemorations of 29 Koiahk', (query) => {
  expect(findHits(query)).toMatchObject([
    { entry: { name: 'Feast of the Nativity' }, startDate: '2027-01-07' },
    { entry: { name: 'The Martyrs of Akhmeem' }, startDate: '2027-01-07' },
  ]);
});

test('a date with a year can be in the past', () => {
  expect(findHits('8 Paone 1742')[0].startDate).toBe('2026-06-15');
});

test('a month alone lists each of its days', () => {
  const days = findHits('Nasie').map(({ entry }) => entry.synaxariumDay.day);
  expect([...new Set(days)]).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a saint who shares a month’s name precedes that month', () => {
  expect(findNames('Abib')[0]).toContain('St Abib');
});

test.each([
  '',
  '  ',
  '.*',
  'xylophone',
  '31 Tobe',
  '0 Tobe',
  '7 Nasie',
  '6 Nasie 1742',
  '1 Tobe 1000',
  '1 Tobe 9999',
])('“%s” finds nothing', (query) => {
  expect(findHits(query)).toEqual([]);
});

test.each([
  ['today counts', 'Antony', '2027-01-30', '2027-01-30', '2027-01-30'],
  ['a past day moves to next year', 'Antony', '2027-01-31', '2028-01-31', '2028-01-31'],
  ['a fast under way counts', 'Great Lent', '2027-04-01', '2027-03-08', '2027-04-24'],
  ['omitted Annunciations are skipped', 'Annunciation', '2027-04-08', '2030-04-07', '2030-04-07'],
  ['6 Nasie is in the next leap year', '6 Nasie', '2027-09-12', '2031-09-11', '2031-09-11'],
  ['the Nativity can have two days', 'Christmas', '2027-12-01', '2028-01-07', '2028-01-08'],
  ['its Paramoun is then a day earlier', 'Christmas Eve', '2027-12-01', '2028-01-06', '2028-01-06'],
])('next date: %s', (_description, query, today, startDate, endDate) => {
  expect(findHits(query, today)[0]).toMatchObject({ startDate, endDate });
});

test('a Nativity of two days opens the entry of 29 Koiahk', () => {
  expect(getSynaxariumDate(findHits('Christmas', '2027-12-01')[0])).toBe('2028-01-08');
});

test('a monthly commemoration is listed once, with its next date', () => {
  const monthlyHits = findHits('Michael').filter(({ entry }) => entry.kind === 'monthly');
  expect(monthlyHits).toMatchObject([{ startDate: '2026-10-22' }]);
});

test('the highlight follows the spelling of the name', () => {
  expect(respellQuery('St Anthony', 'St Antony the Great')).toBe('antony');
});
