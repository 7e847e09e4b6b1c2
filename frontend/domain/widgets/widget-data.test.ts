import { LIMITS } from '@nofri/contracts/limits';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { FAMILY_SEED } from '@nofri/dev/sample-data/family';

import { toInstant } from '../dates/time-zone';
import { buildWidgetData } from './widget-data';
import { findWidgetEntry } from './widget-entry';

const ZONE = 'America/New_York';

function buildData(events, { now = '2027-01-30T09:41', ...overrides } = {}) {
  return buildWidgetData({
    events,
    calendars: FAMILY_SEED.calendars,
    now: toInstant(now, ZONE),
    timeZone: ZONE,
    uses24HourClock: false,
    ...overrides,
  });
}

const readEntry = (data, wallTime, zone = ZONE) =>
  findWidgetEntry(data, toInstant(wallTime, zone), zone);
const readTitles = (data, wallTime) => readEntry(data, wallTime).events.map(({ title }) => title);
const buildAllDayEvent = (start, end) => buildEvent({ allDay: true, tz: null, start, end });

describe('the day', () => {
  test('widget_day_rollover: advances at midnight without the app', () => {
    const data = buildData([], { now: '2027-09-10T12:00' });
    const readCopticDate = (wallTime) => {
      const { copticDay, copticMonth, copticYear } = readEntry(data, wallTime).day;
      return [copticDay, copticMonth, copticYear];
    };
    expect(readCopticDate('2027-09-11T00:01')).toEqual(['6', 'Nasie', '1743']);
    expect(readCopticDate('2027-09-12T00:01')).toEqual(['1', 'Thoout', '1744']);
  });

  test.each(['2027-01-29T23:59', '2028-01-31T00:00'])(
    'is unknown at %s, outside the data',
    (now) => {
      expect(readEntry(buildData([]), now)).toBeNull();
    },
  );

  test('follows the zone of the device, not that of the data', () => {
    expect(readEntry(buildData([]), '2027-01-31T01:00', 'Africa/Cairo').day.date).toBe(
      '2027-01-31',
    );
  });
});

describe('the events', () => {
  test('are the next three, with colours and links', () => {
    expect(readEntry(buildData(FAMILY_SEED.events), '2027-01-30T09:41').events).toMatchObject([
      {
        title: 'Dentist',
        time: '10:00 am',
        color: '#2F6FB3',
        link: 'nofri://event/dentist/2027-01-30',
      },
      { title: 'Hymns class', time: '4:00 pm', color: '#C4503F' },
      { title: 'Liturgy', time: 'Sun 8:00 am', color: '#2F7D57' },
    ]);
  });

  test('include an event until it ends', () => {
    const data = buildData(FAMILY_SEED.events, { now: '2027-01-30T10:30' });
    expect(readTitles(data, '2027-01-30T10:59')).toEqual(['Dentist', 'Hymns class', 'Liturgy']);
    expect(readTitles(data, '2027-01-30T11:00')).toEqual(['Hymns class', 'Liturgy', 'Swim']);
  });

  test('include an all-day event until midnight, on a 25-hour day too', () => {
    const data = buildData([buildAllDayEvent('2027-11-07', '2027-11-07')]);
    expect(readTitles(data, '2027-11-07T23:59')).toHaveLength(1);
    expect(readTitles(data, '2027-11-08T00:00')).toEqual([]);
  });

  test('exclude hidden calendars', () => {
    const calendars = [buildCalendar({ hidden: true })];
    expect(buildData([buildEvent()], { calendars }).events).toEqual([]);
  });

  test('omit locations and notes', () => {
    const data = buildData([buildEvent({ location: 'Confidential', notes: 'Confidential' })]);
    expect(JSON.stringify(data)).not.toContain('Confidential');
  });

  test('are unknown once fewer than three of 100 published occurrences remain', () => {
    const data = buildData([buildEvent({ rrule: 'FREQ=DAILY' })]);
    expect(data.events).toHaveLength(100);
    expect(readTitles(data, '2027-06-08T10:00')).toHaveLength(3);
    expect(readEntry(data, '2027-06-08T11:00').events).toBeNull();
  });

  test('are empty, not unknown, after the last of exactly 100 occurrences', () => {
    const data = buildData([buildEvent({ rrule: 'FREQ=DAILY;COUNT=100' })]);
    expect(readTitles(data, '2027-07-01T00:00')).toEqual([]);
  });

  test('are unknown in a zone with another UTC offset', () => {
    const data = buildData([buildEvent()]);
    expect(readEntry(data, '2027-02-01T12:00', 'Africa/Cairo').events).toBeNull();
    expect(readEntry(data, '2027-02-01T12:00', 'America/Toronto').events).toHaveLength(1);
  });

  test('link to the occurrence date in the event’s own zone', () => {
    const event = buildEvent({
      id: 'call',
      start: '2027-03-03T02:00',
      end: '2027-03-03T03:00',
      tz: 'Africa/Cairo',
    });
    expect(readEntry(buildData([event]), '2027-03-02T12:00').events).toMatchObject([
      { time: '7:00 pm', link: 'nofri://event/call/2027-03-03' },
    ]);
  });
});

describe('the time label', () => {
  const EVENTS = {
    timed: buildEvent(),
    'three-day timed': buildEvent({ end: '2027-03-05T14:00' }),
    'midnight-ending': buildEvent({ end: '2027-03-05T00:00' }),
    'all-day': buildAllDayEvent('2027-03-03', '2027-03-05'),
    distant: buildAllDayEvent('2029-03-03', '2029-03-03'),
  };

  test.each([
    ['timed', '2027-02-24', '3 Mar, 10:00 am'],
    ['timed', '2027-02-25', 'Wed 10:00 am'],
    ['timed', '2027-03-03', '10:00 am'],
    ['three-day timed', '2027-03-04', 'Until 5 Mar'],
    ['three-day timed', '2027-03-05', 'Until 2:00 pm'],
    ['midnight-ending', '2027-03-04', 'Until 4 Mar'],
    ['all-day', '2027-02-24', '3 Mar'],
    ['all-day', '2027-03-02', 'Wednesday'],
    ['all-day', '2027-03-03', 'All day'],
    ['all-day', '2027-03-04', 'Until 5 Mar'],
    ['all-day', '2027-03-05', 'All day'],
    ['distant', '2027-03-03', '3 Mar 2029'],
  ])('of the %s event on %s is "%s"', (name, date, expectedTime) => {
    const now = `${date}T00:01`;
    expect(readEntry(buildData([EVENTS[name]]), now).events[0].time).toBe(expectedTime);
    expect(readEntry(buildData([EVENTS[name]], { now }), now).events[0].time).toBe(expectedTime);
  });

  test('follows the 24-hour clock', () => {
    const data = buildData(FAMILY_SEED.events, { uses24HourClock: true });
    expect(readEntry(data, '2027-01-30T12:00').events[0].time).toBe('16:00');
  });
});

test('the JSON is under 200 KB with 100 multi-day events of the longest three-byte title', () => {
  const title = 'ⲁ'.repeat(LIMITS.eventTitleLength);
  const data = buildData([buildEvent({ title, end: '2027-03-05T22:00', rrule: 'FREQ=WEEKLY' })]);
  expect(Buffer.byteLength(JSON.stringify(data))).toBeLessThan(200_000);
});
