import { getInitialHour } from './week-axis';

test.each([
  ['an empty week opens at 8:00', [], '2027-01-01T20:00', 8],
  ['a week opens at its earliest event', [{ startMinute: 390 }], '2027-01-01T20:00', 6],
  [
    'the tail of an overnight event is ignored',
    [{ startMinute: 0, continuesBefore: true }],
    '2027-01-01T20:00',
    8,
  ],
  ['the current week shows the current time', [{ startMinute: 390 }], '2027-01-30T20:00', 18],
])('%s', (_name, blocks, now, expected) => {
  expect(getInitialHour([{ date: '2027-01-30', blocks }], now)).toBe(expected);
});
