import { convertWallTime, isKnownTimeZone, toInstant, toWallTime } from './time-zone';

test('a wall time that DST skips moves forward (RFC 5545, 3.3.5)', () => {
  expect(toInstant('2007-03-11T02:30', 'America/New_York')).toBe(
    Date.parse('2007-03-11T03:30-04:00'),
  );
});

test('a wall time that DST repeats is the earlier instant (RFC 5545, 3.3.5)', () => {
  expect(toInstant('2007-11-04T01:30', 'America/New_York')).toBe(
    Date.parse('2007-11-04T01:30-04:00'),
  );
});

test('a skipped time after midnight in Cairo stays on its date', () => {
  expect(convertWallTime('2027-04-30T00:30', 'Africa/Cairo', 'Africa/Cairo')).toBe(
    '2027-04-30T01:30',
  );
});

test.each([
  ['2027-03-14T06:59Z', '2027-03-14T01:59'],
  ['2027-03-14T07:00Z', '2027-03-14T03:00'],
])('the offset changes at the minute of the transition: %s', (instant, expected) => {
  expect(toWallTime(Date.parse(instant), 'America/New_York')).toBe(expected);
});

test('a conversion can change the date', () => {
  expect(convertWallTime('2027-02-07T08:00', 'Australia/Sydney', 'America/New_York')).toBe(
    '2027-02-06T16:00',
  );
});

test('a name outside the zone database is unknown', () => {
  expect(isKnownTimeZone('Mars/Olympus')).toBe(false);
});

test('a wall time in an unknown zone is unchanged', () => {
  expect(convertWallTime('2027-02-07T08:00', 'Mars/Olympus', 'Africa/Cairo')).toBe(
    '2027-02-07T08:00',
  );
});
