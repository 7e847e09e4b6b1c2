import { buildEvent } from '@nofri/dev/sample-data/builders';
import { readTsv } from '@nofri/dev/testing/read-tsv';

import { expandOccurrences, getLastCoveredDate, groupOccurrencesByDate } from './occurrences';

const NEW_YORK = 'America/New_York';
const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31', timeZone: NEW_YORK };

function buildTimedEvent(start, overrides = {}) {
  return buildEvent({ start, end: start, ...overrides });
}

function buildAllDayEvent(start, overrides = {}) {
  return buildEvent({ allDay: true, start, end: start, tz: null, ...overrides });
}

function expandEvent(event, query = {}) {
  return expandOccurrences([event], { ...YEAR_2027, ...query });
}

function listStarts(event, query = {}) {
  return expandEvent(event, query).map(({ start }) => start);
}

test.each(readTsv(__dirname, 'fixtures/rfc5545-recurrence.tsv'))(
  'RFC 5545 section 3.8.5.3, example $id: $rrule',
  (row) => {
    const expected = row.expected_occurrences.split(',');
    const event = buildTimedEvent(row.dtstart.slice(0, 16), { tz: row.tz, rrule: row.rrule });
    const endDate = row.is_complete_list === 'true' ? '2099-12-31' : expected.at(-1).slice(0, 10);

    expect(listStarts(event, { startDate: '1990-01-01', endDate, timeZone: 'UTC' })).toEqual(
      expected.map((instant) => new Date(instant).toISOString().slice(0, 16)),
    );
  },
);

describe('time zones', () => {
  test('dst_weekly_wall_clock: a series keeps its wall time across DST', () => {
    const event = buildTimedEvent('2027-03-07T08:00', { rrule: 'FREQ=WEEKLY;COUNT=2' });
    expect(listStarts(event)).toEqual(['2027-03-07T08:00', '2027-03-14T08:00']);
    expect(listStarts(event, { timeZone: 'UTC' })).toEqual([
      '2027-03-07T13:00',
      '2027-03-14T12:00',
    ]);
  });

  test('weekday_in_event_zone: an occurrence falls on its date in the display zone', () => {
    const event = buildTimedEvent('2027-02-07T08:00', {
      tz: 'Australia/Sydney',
      rrule: 'FREQ=WEEKLY;BYDAY=SU',
    });
    expect(expandEvent(event, { startDate: '2027-02-06', endDate: '2027-02-06' })).toMatchObject([
      { start: '2027-02-06T16:00', occurrenceDate: '2027-02-07' },
    ]);
    expect(listStarts(event, { startDate: '2027-02-07', endDate: '2027-02-07' })).toEqual([]);
  });

  test.each(['Africa/Cairo', 'America/Los_Angeles', 'Australia/Sydney'])(
    'all_day_zone_change: an all-day event covers one date in %s',
    (timeZone) => {
      const occurrences = expandEvent(buildAllDayEvent('2027-03-03'), { timeZone });
      expect([...groupOccurrencesByDate(occurrences, YEAR_2027).keys()]).toEqual(['2027-03-03']);
    },
  );

  test.each([null, 'FREQ=YEARLY'])('device_zone_cached: rule %s follows a zone change', (rrule) => {
    const event = buildTimedEvent('2027-02-01T15:00', { tz: 'UTC', rrule });
    expect(listStarts(event)).toEqual(['2027-02-01T10:00']);
    expect(listStarts(event, { timeZone: 'Africa/Cairo' })).toEqual(['2027-02-01T17:00']);
  });

  test('cairo_nonexistent_time: a start in the DST gap moves forward and keeps its duration', () => {
    const event = buildTimedEvent('2027-04-29T00:30', {
      end: '2027-04-29T01:00',
      tz: 'Africa/Cairo',
      rrule: 'FREQ=DAILY;COUNT=3',
    });
    expect(expandEvent(event, { timeZone: 'Africa/Cairo' })).toMatchObject([
      { start: '2027-04-29T00:30', end: '2027-04-29T01:00' },
      { start: '2027-04-30T01:30', end: '2027-04-30T02:00' },
      { start: '2027-05-01T00:30', end: '2027-05-01T01:00' },
    ]);
  });

  test.each([null, 'FREQ=YEARLY'])('rule %s is found two dates from its own date', (rrule) => {
    const event = buildTimedEvent('2027-03-03T00:30', { tz: 'Pacific/Kiritimati', rrule });
    const query = { startDate: '2027-03-01', endDate: '2027-03-01', timeZone: 'Pacific/Pago_Pago' };
    expect(listStarts(event, query)).toEqual(['2027-03-01T23:30']);
  });

  test('an unknown zone is read as the display zone', () => {
    const event = buildTimedEvent('2027-03-03T10:00', {
      tz: 'Mars/Olympus',
      rrule: 'FREQ=WEEKLY;UNTIL=20270313T000000Z',
    });
    expect(listStarts(event)).toEqual(['2027-03-03T10:00', '2027-03-10T10:00']);
  });
});

describe('endings', () => {
  test.each([
    ['20270203', 3],
    ['20270203T210000', 3],
    ['20270203T205959', 2],
    ['20270204T050000Z', 3],
    ['20270204T045959Z', 2],
    ['20260101', 1],
    ['99991231T235959Z', 334],
  ])('until_is_inclusive: UNTIL=%s gives %i occurrences', (until, expectedCount) => {
    const tz = 'America/Los_Angeles';
    const event = buildTimedEvent('2027-02-01T21:00', { tz, rrule: `FREQ=DAILY;UNTIL=${until}` });
    expect(listStarts(event, { timeZone: tz })).toHaveLength(expectedCount);
  });

  test('count_with_exdate: a deleted occurrence is not replaced', () => {
    const event = buildAllDayEvent('2027-02-01', {
      rrule: 'FREQ=DAILY;COUNT=4',
      exdates: ['2027-02-02'],
    });
    expect(listStarts(event)).toEqual(['2027-02-01', '2027-02-03', '2027-02-04']);
  });

  test('cutoffDate is the first date without an occurrence', () => {
    const event = buildAllDayEvent('2027-02-01', { rrule: 'FREQ=DAILY', cutoffDate: '2027-02-03' });
    expect(listStarts(event)).toEqual(['2027-02-01', '2027-02-02']);
  });

  test.each([
    [1, ['2027-02-03']],
    [3, ['2027-02-03', '2027-02-05', '2027-02-12']],
  ])('an unmatched start date occurs and counts towards COUNT=%i', (count, expected) => {
    const event = buildAllDayEvent('2027-02-03', { rrule: `FREQ=WEEKLY;BYDAY=FR;COUNT=${count}` });
    expect(listStarts(event)).toEqual(expected);
  });

  test('a sparse daily rule with COUNT still occurs after decades', () => {
    const rrule = 'FREQ=DAILY;BYMONTH=1;BYMONTHDAY=7;COUNT=99';
    expect(listStarts(buildAllDayEvent('1970-01-07', { rrule }))).toEqual(['2027-01-07']);
  });
});

describe('missing dates', () => {
  test('a monthly rule on the 31st skips shorter months', () => {
    const event = buildAllDayEvent('2027-01-31', { rrule: 'FREQ=MONTHLY;COUNT=3' });
    expect(listStarts(event)).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
  });

  test('yearly_leap_day: an imported plain yearly rule occurs in leap years only', () => {
    const event = buildAllDayEvent('2028-02-29', { rrule: 'FREQ=YEARLY' });
    expect(listStarts(event, { endDate: '2032-12-31' })).toEqual(['2028-02-29', '2032-02-29']);
  });
});

describe('irregular records', () => {
  test.each([
    'nonsense',
    'FREQ=SECONDLY',
    'FREQ=HOURLY;COUNT=5',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;COUNT=0',
    'FREQ=DAILY;COUNT=-2',
    'FREQ=DAILY;COUNT=many',
    'FREQ=DAILY;UNTIL=soon',
    'FREQ=DAILY;UNTIL=20271399',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
    'RSCALE=UNKNOWN;FREQ=DAILY',
  ])('rule %s leaves the first occurrence only', (rrule) => {
    expect(listStarts(buildEvent({ rrule }))).toEqual(['2027-03-03T10:00']);
  });

  test.each(['freq=daily; count=2;', 'FREQ=DAILY;COUNT=2;BYHOUR=10;BYMINUTE=0'])(
    'rule %s equals its plain form',
    (rrule) => {
      expect(listStarts(buildEvent({ rrule }))).toEqual(['2027-03-03T10:00', '2027-03-04T10:00']);
    },
  );

  test('optional fields can be absent', () => {
    const event = { allDay: true, start: '1604-03-03', end: '1604-03-03', rrule: 'FREQ=YEARLY' };
    expect(listStarts(event)).toEqual(['2027-03-03']);
  });

  test('a deleted event has no occurrence', () => {
    expect(listStarts(buildEvent({ deleted: true }))).toEqual([]);
  });

  test('a single event ignores the exdates and cutoffDate of its former series', () => {
    const event = buildEvent({ exdates: ['2027-03-03'], cutoffDate: '2027-03-01' });
    expect(listStarts(event)).toEqual(['2027-03-03T10:00']);
  });
});

describe('covered dates', () => {
  test.each([
    ['2027-03-03T22:00', '2027-03-04T00:00', '2027-03-03'],
    ['2027-03-03T22:00', '2027-03-04T00:01', '2027-03-04'],
    ['2027-03-03T00:00', '2027-03-03T00:00', '2027-03-03'],
    ['2027-03-03', '2027-03-05', '2027-03-05'],
  ])('%s to %s last covers %s', (start, end, expected) => {
    expect(getLastCoveredDate({ start, end })).toBe(expected);
  });

  test('an occurrence that ends at 00:00 is outside a range that starts on that date', () => {
    const event = buildTimedEvent('2027-03-03T22:00', { end: '2027-03-04T00:00' });
    expect(listStarts(event, { startDate: '2027-03-04' })).toEqual([]);
  });

  test('a long occurrence that started before the range is included', () => {
    const event = buildAllDayEvent('2025-06-01', { end: '2025-08-31', rrule: 'FREQ=YEARLY' });
    expect(listStarts(event, { startDate: '2027-08-31' })).toEqual(['2027-06-01']);
  });

  test('occurrences sort by start, all-day first within a date', () => {
    const events = [
      buildTimedEvent('2027-03-03T00:00'),
      buildAllDayEvent('2027-03-03'),
      buildTimedEvent('2027-03-02T23:00'),
    ];
    expect(expandOccurrences(events, YEAR_2027).map(({ start }) => start)).toEqual([
      '2027-03-02T23:00',
      '2027-03-03',
      '2027-03-03T00:00',
    ]);
  });

  test('grouping lists an occurrence on each covered date of the range, all-day first', () => {
    const range = { startDate: '2027-03-03', endDate: '2027-03-05', timeZone: NEW_YORK };
    const events = [
      buildTimedEvent('2027-03-03T22:00', { title: 'Vigil', end: '2027-03-04T04:00' }),
      buildAllDayEvent('2027-03-04', { title: 'Retreat', end: '2027-03-09' }),
    ];
    const groups = groupOccurrencesByDate(expandOccurrences(events, range), range);
    expect(
      [...groups].map(([date, group]) => [date, group.map(({ event }) => event.title)]),
    ).toEqual([
      ['2027-03-03', ['Vigil']],
      ['2027-03-04', ['Retreat', 'Vigil']],
      ['2027-03-05', ['Retreat']],
    ]);
  });
});
