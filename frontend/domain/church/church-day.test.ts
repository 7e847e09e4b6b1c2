import { execFileSync } from 'node:child_process';
import { env, execPath } from 'node:process';

import { listDates } from '../dates/iso-date';
import { findPrincipalFeast, getChurchDay, getSeasonDayNumber, isFishAllowed } from './church-day';
import { fromCopticDate } from './coptic-date';

test.each([
  ['2027-12-14', { seasonId: 'nativity_fast', fast: 'fast' }],
  ['2028-01-07', { feastIds: ['nativity'], fast: 'none' }],
])('nativity_fast_year_boundary: %s', (date, expected) => {
  expect(getChurchDay(date)).toMatchObject(expected);
});

test.each([
  ['an ordinary Wednesday', '2027-01-27', 'fast'],
  ['an ordinary Thursday', '2027-01-28', 'none'],
  ['a Friday in the Holy Fifty', '2026-04-17', 'none'],
  ['a Wednesday between the Nativity and Theophany', '2027-01-13', 'none'],
  ['the Paramoun of Theophany', '2027-01-18', 'strict'],
  ['the Apostles’ Feast on a Wednesday', '2028-07-12', 'fast'],
  ['the Annunciation inside Lent', '2027-04-07', 'strict'],
])('the fast level of %s (%s) is %s', (_name, date, expected) => {
  expect(getChurchDay(date).fast).toBe(expected);
});

test.each([
  ['a Tuesday of the Nativity Fast', '2027-12-14', true],
  ['a Wednesday of the Nativity Fast', '2027-12-15', false],
  ['a Sunday of Great Lent', '2027-03-14', false],
])('fish on %s (%s) is allowed: %s', (_name, date, expected) => {
  expect(isFishAllowed(getChurchDay(date))).toBe(expected);
});

test('the Annunciation is omitted 32 times in 2000–2099', () => {
  const dates = Array.from({ length: 100 }, (_, index) =>
    fromCopticDate({ year: 1716 + index, month: 7, day: 29 }),
  );
  expect(
    dates.filter((date) => !getChurchDay(date).feastIds.includes('annunciation')),
  ).toHaveLength(32);
});

test('a monthly commemoration is listed without becoming the principal feast', () => {
  const churchDay = getChurchDay('2027-01-20');
  expect(churchDay.feastIds).toEqual(['theophany_day_2', 'monthly_michael_05']);
  expect(findPrincipalFeast(churchDay)).toBeUndefined();
});

test('19 March 2027 is day 12 of Great Lent', () => {
  expect(getSeasonDayNumber(getChurchDay('2027-03-19'))).toBe(12);
});

test.each(['Africa/Cairo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'results are the same in a process running in %s',
  (timeZone) => {
    // The range contains the day that Kiritimati skipped and Cairo's midnight transitions.
    const range = { startDate: '1994-01-01', endDate: '2028-12-31' };
    const script = `
    const { listDates } = require('../dates/iso-date');
    const { getChurchDay } = require('./church-day');
    console.log(JSON.stringify(listDates(${JSON.stringify(range)}).map(getChurchDay)));`;
    const output = execFileSync(execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...env, TZ: timeZone },
      encoding: 'utf8',
      maxBuffer: 10_000_000,
    });
    expect(JSON.parse(output)).toEqual(listDates(range).map(getChurchDay));
  },
);
