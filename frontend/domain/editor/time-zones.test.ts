import { isKnownTimeZone } from '../dates/time-zone';
import { filterTimeZones, formatZoneOffset, listTimeZones } from './time-zones';

const listNames = (entries) => entries.map(({ name }) => name);

test('Intl accepts every bundled name', () => {
  expect(listNames(listTimeZones([])).filter((name) => !isKnownTimeZone(name))).toEqual([]);
});

test.each([
  ['egypt', 'Africa/Cairo'],
  [' NEW  york', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['usa pacific time los', 'America/Los_Angeles'],
  ['england', 'Europe/London'],
  ['kyiv', 'Europe/Kyiv'],
  ['kolk', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the query %j finds only %s', (query, expected) => {
  expect(listNames(filterTimeZones(listTimeZones([]), query))).toEqual([expected]);
});

test('pinned zones come first and once, including one outside the table', () => {
  const names = listNames(listTimeZones(['US/Eastern', 'Africa/Cairo', 'Africa/Cairo']));
  expect(names.slice(0, 3)).toEqual(['US/Eastern', 'Africa/Cairo', 'Africa/Abidjan']);
  expect(new Set(names).size).toBe(names.length);
});

test.each([
  ['America/New_York', '2027-01-30T10:00', 'GMT−5'],
  ['America/New_York', '2027-07-01T10:00', 'GMT−4'],
  ['America/St_Johns', '2027-01-30T10:00', 'GMT−3:30'],
  ['Asia/Kathmandu', '2027-01-30T10:00', 'GMT+5:45'],
  ['Europe/London', '2027-01-30T10:00', 'GMT'],
])('the offset of %s at %s is %s', (timeZone, wallTime, expected) => {
  expect(formatZoneOffset(timeZone, wallTime)).toBe(expected);
});
