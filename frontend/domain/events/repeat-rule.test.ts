import { buildEvent } from '@nofri/dev/sample-data/builders';

import { fromCopticDate } from '../church/coptic-date';
import { expandOccurrences } from './occurrences';
import { createRepeatOptions, listMonthlyModes } from './repeat-options';
import { adjustRrule, buildRrule, parseRepeat } from './repeat-rule';

function buildSchedule(start, tz = null) {
  return { allDay: tz === null, start, end: start, tz };
}

function buildOptions(frequency, schedule, overrides = {}) {
  return { ...createRepeatOptions(frequency, schedule.start.slice(0, 10), 1), ...overrides };
}

function listRepeatDates(frequency, schedule, overrides = {}) {
  const options = buildOptions(frequency, schedule, {
    ending: { type: 'count', count: 3 },
    ...overrides,
  });
  const event = buildEvent({ ...schedule, rrule: buildRrule(options, schedule) });
  const query = { startDate: '2027-01-01', endDate: '2040-12-31', timeZone: 'UTC' };
  return expandOccurrences([event], query).map(({ occurrenceDate }) => occurrenceDate);
}

const FRIDAY = buildSchedule('2027-02-26');

describe('buildRrule', () => {
  test.each([
    ['daily', { interval: 2 }, ['2027-02-28', '2027-03-02']],
    ['weekly', { interval: 2 }, ['2027-03-12', '2027-03-26']],
    ['weekly', { weekdays: [5, 1] }, ['2027-03-01', '2027-03-05']],
    ['weekly', { weekdays: [0, 5], interval: 2, firstWeekday: 1 }, ['2027-02-28', '2027-03-12']],
    ['weekly', { weekdays: [0, 5], interval: 2, firstWeekday: 0 }, ['2027-03-07', '2027-03-12']],
    ['monthly', {}, ['2027-03-26', '2027-04-26']],
    ['yearly', {}, ['2028-02-26', '2029-02-26']],
  ])('%s with %j', (frequency, overrides, expected) => {
    expect(listRepeatDates(frequency, FRIDAY, overrides)).toEqual(['2027-02-26', ...expected]);
  });

  test('a Coptic-yearly repeat keeps its Coptic date across a leap year', () => {
    const expected = [1743, 1744, 1745].map((year) => fromCopticDate({ year, month: 5, day: 22 }));
    expect(listRepeatDates('copticYearly', buildSchedule('2027-01-30'))).toEqual(expected);
  });

  test('fourth_weekday: fourth and last are separate choices', () => {
    expect(listMonthlyModes('2027-02-26')).toEqual(['date', 'nthWeekday', 'lastWeekday']);
    expect(listRepeatDates('monthly', FRIDAY, { monthlyMode: 'nthWeekday' })).toEqual([
      '2027-02-26',
      '2027-03-26',
      '2027-04-23',
    ]);
    expect(listRepeatDates('monthly', FRIDAY, { monthlyMode: 'lastWeekday' })).toEqual([
      '2027-02-26',
      '2027-03-26',
      '2027-04-30',
    ]);
  });

  test.each([
    ['2027-04-23', ['date', 'nthWeekday']],
    ['2027-04-30', ['date', 'lastWeekday']],
  ])('%s has the monthly modes %j', (date, expected) => {
    expect(listMonthlyModes(date)).toEqual(expected);
  });

  test.each([
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['copticYearly', ['2027-09-11', '2028-09-10', '2029-09-10', '2030-09-10', '2031-09-11']],
  ])('yearly_leap_day: %s falls on the last day of the month', (frequency, expected) => {
    const ending = { type: 'count', count: 5 };
    expect(listRepeatDates(frequency, buildSchedule(expected[0]), { ending })).toEqual(expected);
  });

  test('a yearly repeat on 28 February stays there in a leap year', () => {
    expect(listRepeatDates('yearly', buildSchedule('2027-02-28'))).toContain('2028-02-28');
  });

  test('until_is_inclusive: the end date is a date in the zone of the event', () => {
    const schedule = buildSchedule('2027-02-01T21:00', 'America/Los_Angeles');
    const ending = { type: 'date', date: '2027-02-03' };
    expect(listRepeatDates('daily', schedule, { ending })).toEqual([
      '2027-02-01',
      '2027-02-02',
      '2027-02-03',
    ]);
    expect(buildRrule(buildOptions('daily', schedule, { ending }), schedule)).toBe(
      'FREQ=DAILY;UNTIL=20270204T075959Z',
    );
  });
});

describe('parseRepeat', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=3;COUNT=999', { interval: 3, ending: { type: 'count', count: 999 } }],
    ['FREQ=WEEKLY', { frequency: 'weekly', weekdays: [5], ending: { type: 'never' } }],
    ['freq=weekly;interval=1;wkst=su;byday=fr,mo', { frequency: 'weekly', weekdays: [1, 5] }],
    ['FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,FR', { weekdays: [0, 5], firstWeekday: 0 }],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', { frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
    ['FREQ=MONTHLY;BYMONTHDAY=26', { frequency: 'monthly', monthlyMode: 'date' }],
    ['FREQ=MONTHLY;BYDAY=+4FR', { monthlyMode: 'nthWeekday' }],
    ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1', { monthlyMode: 'lastWeekday' }],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=26', { frequency: 'yearly' }],
    ['FREQ=YEARLY;UNTIL=20300226', { ending: { type: 'date', date: '2030-02-26' } }],
    ['RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD', { frequency: 'copticYearly' }],
  ])('reads %s', (rrule, expected) => {
    expect(parseRepeat(rrule, FRIDAY)).toMatchObject(expected);
  });

  test.each([
    'FREQ=MONTHLY;BYMONTHDAY=1,26',
    'FREQ=MONTHLY;BYDAY=FR',
    'FREQ=MONTHLY;BYDAY=2FR',
    'FREQ=MONTHLY;BYDAY=MO,FR;BYSETPOS=-1',
    'FREQ=YEARLY;BYMONTH=2;BYDAY=4FR',
    'FREQ=WEEKLY;BYMONTH=2',
    'FREQ=DAILY;COUNT=1000',
    'FREQ=DAILY;INTERVAL=100',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=HOURLY',
    'nonsense',
  ])('%s is custom and survives a move verbatim', (rrule) => {
    expect(parseRepeat(rrule, FRIDAY).frequency).toBe('custom');
    expect(adjustRrule(rrule, FRIDAY, buildSchedule('2027-03-01T09:00', 'UTC'))).toBe(rrule);
  });

  test('an imported rule for leap years only is custom', () => {
    expect(parseRepeat('FREQ=YEARLY', buildSchedule('2028-02-29')).frequency).toBe('custom');
  });
});

describe('adjustRrule', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=FR;COUNT=5', '2027-02-27', 'FREQ=WEEKLY;BYDAY=SA;COUNT=5'],
    ['FREQ=WEEKLY;BYDAY=MO,FR', '2027-02-27', 'FREQ=WEEKLY;BYDAY=MO,FR'],
    ['FREQ=MONTHLY;BYDAY=4FR', '2027-03-30', 'FREQ=MONTHLY;BYDAY=-1TU'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-02-25', 'FREQ=MONTHLY;BYDAY=-1TH'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-03-09', 'FREQ=MONTHLY;BYDAY=2TU'],
    ['FREQ=YEARLY', '2028-02-29', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1'],
    ['FREQ=DAILY;UNTIL=20270301', '2027-03-05', 'FREQ=DAILY;UNTIL=20270305'],
  ])('%s follows a start moved to %s', (rrule, start, expected) => {
    expect(adjustRrule(rrule, FRIDAY, buildSchedule(start))).toBe(expected);
  });

  test('toggling all-day changes the value type of UNTIL and keeps its date', () => {
    const timed = buildSchedule('2027-02-26T21:00', 'America/New_York');
    const timedRrule = adjustRrule('FREQ=DAILY;UNTIL=20270301', FRIDAY, timed);
    expect(timedRrule).toBe('FREQ=DAILY;UNTIL=20270302T045959Z');
    expect(adjustRrule(timedRrule, timed, FRIDAY)).toBe('FREQ=DAILY;UNTIL=20270301');
  });

  test('a later time keeps the last occurrence when UNTIL was its exact start', () => {
    const previous = buildSchedule('2027-02-26T09:00', 'UTC');
    const next = buildSchedule('2027-02-26T10:00', 'UTC');
    expect(adjustRrule('FREQ=MONTHLY;BYDAY=FR;UNTIL=20270305T090000Z', previous, next)).toBe(
      'FREQ=MONTHLY;BYDAY=FR;UNTIL=20270305T235959Z',
    );
  });
});
