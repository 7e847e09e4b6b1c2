import { selectPaletteName } from './theme';

test.each([
  ['Pascha', '2027-05-02', 'white'],
  ['Great Lent', '2027-03-19', 'violet'],
  ['Holy Week', '2027-04-27', 'violet'],
  ['Palm Sunday', '2027-04-25', 'white'],
  ['the Annunciation inside Lent', '2027-04-07', 'white'],
  ['an omitted Annunciation', '2026-04-07', 'violet'],
  ['an ordinary day', '2027-01-30', null],
])('the Feast theme on %s (%s) is %s', (_name, date, expected) => {
  expect(selectPaletteName('feast', date)).toBe(expected);
});

test('the Dark theme ignores a feast', () => {
  expect(selectPaletteName('dark', '2027-05-02')).toBe('dark');
});
