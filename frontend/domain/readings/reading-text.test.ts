import { getReadings } from '../../content/readings';
import { listReadings } from './reading-set';
import { describeMissingServices, describeOccasion, getReadingTitle } from './reading-text';

test.each([
  ['2026-11-22', 'Second Sunday of Hathor'],
  ['2027-01-30', 'Readings of 22 Tobe'],
  ['2027-02-22', 'Monday of Jonah’s Fast'],
])('the occasion of %s is %s', (date, expected) => {
  expect(describeOccasion(getReadings(date))).toBe(expected);
});

test.each([
  ['an ordinary day', '2027-01-30', null],
  ['a weekday of Lent', '2027-03-08', 'This day has no Vespers.'],
  ['Covenant Thursday', '2027-04-29', expect.stringContaining('in place of Vespers and Matins')],
  ['Good Friday', '2027-04-30', expect.stringContaining('no Vespers, Matins or Liturgy')],
])('the missing services of %s', (_description, date, expected) => {
  expect(describeMissingServices(getReadings(date))).toEqual(expected);
});

test('the title of a reading follows the numbering of the translation', () => {
  const pauline = listReadings(getReadings('2027-03-18').services).find(
    ({ type }) => type === 'pauline',
  );
  expect(getReadingTitle(pauline, 'kjv')).toBe('Romans 16:17–27');
  expect(getReadingTitle(pauline, 'web')).toBe('Romans 16:17–24; 14:24–26');
});
