import { buildIcsEvent, buildIcsFile } from '@nofri/dev/sample-data/calendar-files';
import { parseEvents, parseText } from '@nofri/dev/testing/ics';

const START = 'DTSTART:20270303T100000';
const ALL_DAY_START = 'DTSTART;VALUE=DATE:20270303';

function parseEvent(...lines) {
  const { events, adjustedEvents } = parseEvents(lines);
  return { ...events[0], adjustments: adjustedEvents.map(({ reason }) => reason) };
}

describe('schedules', () => {
  test.each([
    ['a missing all-day end', [ALL_DAY_START], '2027-03-03 2027-03-03 null'],
    [
      'an exclusive end',
      [ALL_DAY_START, 'DTEND;VALUE=DATE:20270305'],
      '2027-03-03 2027-03-04 null',
    ],
    [
      'an all-day end equal to the start',
      [ALL_DAY_START, 'DTEND;VALUE=DATE:20270303'],
      '2027-03-03 2027-03-03 null',
    ],
    [
      'dates without VALUE=DATE',
      ['DTSTART:20270303', 'DTEND:20270304'],
      '2027-03-03 2027-03-03 null',
    ],
    [
      'VALUE=DATE with a time',
      ['DTSTART;VALUE=DATE:20270303T000000', 'DTEND;VALUE=DATE:20270305T000000'],
      '2027-03-03 2027-03-04 null',
    ],
    [
      'VALUE=DATE with a UTC time',
      ['DTSTART;VALUE=DATE:20270303T000000Z'],
      '2027-03-03 2027-03-03 null',
    ],
    [
      'Outlook’s name for UTC',
      ['DTSTART;TZID="tzone://Microsoft/Utc":20270303T150000'],
      '2027-03-03T10:00 2027-03-03T10:00 America/New_York',
    ],
    ['an all-day DURATION', [ALL_DAY_START, 'DURATION:P1W'], '2027-03-03 2027-03-09 null'],
    [
      'a floating time without an end',
      [START],
      '2027-03-03T10:00 2027-03-03T10:00 America/New_York',
    ],
    [
      'a DURATION in days across DST',
      ['DTSTART:20270313T100000', 'DURATION:P1D'],
      '2027-03-13T10:00 2027-03-14T10:00 America/New_York',
    ],
    [
      'a DURATION in hours across DST',
      ['DTSTART:20270313T100000', 'DURATION:PT24H'],
      '2027-03-13T10:00 2027-03-14T11:00 America/New_York',
    ],
    [
      'an end in another zone',
      ['DTSTART;TZID=Africa/Cairo:20270303T100000', 'DTEND;TZID=Europe/London:20270303T130000'],
      '2027-03-03T10:00 2027-03-03T15:00 Africa/Cairo',
    ],
    [
      'a UTC time in the device zone',
      ['DTSTART:20270303T150000Z'],
      '2027-03-03T10:00 2027-03-03T10:00 America/New_York',
    ],
    [
      'a UTC time in a repeated hour as UTC',
      ['DTSTART:20271107T063000Z'],
      '2027-11-07T06:30 2027-11-07T06:30 UTC',
    ],
    [
      'a UTC series as UTC',
      ['DTSTART:20270303T150000Z', 'RRULE:FREQ=WEEKLY'],
      '2027-03-03T15:00 2027-03-03T15:00 UTC',
    ],
  ])('reads %s', (_name, lines, expected) => {
    const { start, end, tz, adjustments } = parseEvent(...lines);
    expect(`${start} ${end} ${tz}`).toBe(expected);
    expect(adjustments).toEqual([]);
  });

  test('reports an end before the start', () => {
    expect(parseEvent(START, 'DTEND:20270303T090000')).toMatchObject({
      end: '2027-03-03T10:00',
      adjustments: ['endBeforeStart'],
    });
  });
});

describe('zones', () => {
  test.each([
    ['Egypt Standard Time', 'Africa/Cairo'],
    ['"GMT Standard Time"', 'Europe/London'],
    ['Central Standard Time (Mexico)', 'America/Mexico_City'],
    ['"(UTC-08:00) Pacific Time (US & Canada)"', 'America/Los_Angeles'],
    ['"(UTC+10:00) Canberra, Melbourne, Sydney"', 'Australia/Sydney'],
    ['(UTC+02:00) Cairo', 'Africa/Cairo'],
    [
      '/freeassociation.sourceforge.net/America/Argentina/Buenos_Aires',
      'America/Argentina/Buenos_Aires',
    ],
    ['GMT+0530', 'Asia/Calcutta'],
  ])('reads TZID=%s as %s', (tzid, tz) => {
    expect(parseEvent(`DTSTART;TZID=${tzid}:20270303T100000`)).toMatchObject({
      start: '2027-03-03T10:00',
      tz,
      adjustments: [],
    });
  });

  test('reports an unknown zone and uses the device zone', () => {
    const event = parseEvent(
      'DTSTART;TZID=Atlantis:20270303T100000',
      'DTEND;TZID=Atlantis:20270303T110000',
    );
    expect(event).toMatchObject({ tz: 'America/New_York', adjustments: ['unknownZone'] });
  });

  test.each([
    ['America/Chicago', '-0600', 'BYMONTH=11;BYDAY=1SU', '-0500', 'BYMONTH=3;BYDAY=2SU'],
    ['Australia/Adelaide', '+0930', 'BYMONTH=4;BYDAY=1SU', '+1030', 'BYMONTH=10;BYDAY=1SU'],
    ['Africa/Cairo', '+0200', 'BYMONTH=10;BYDAY=-1TH', '+0300', 'BYMONTH=4;BYDAY=-1FR'],
    ['Africa/Johannesburg', '+0200', 'BYMONTH=2;BYMONTHDAY=30', '+0200', 'BYMONTH=2;BYMONTHDAY=31'],
  ])(
    'finds %s from the rules of a custom zone',
    (tz, standardOffset, standardRule, daylightOffset, daylightRule) => {
      const listObservanceLines = (name, offset, rule) => [
        `BEGIN:${name}`,
        'DTSTART:16010101T020000',
        `TZOFFSETTO:${offset}`,
        `RRULE:FREQ=YEARLY;${rule}`,
        `END:${name}`,
      ];
      const text = buildIcsFile([
        buildIcsEvent('DTSTART;TZID=Custom:20270303T100000'),
        'BEGIN:VTIMEZONE',
        'TZID:Custom',
        ...listObservanceLines('STANDARD', standardOffset, standardRule),
        ...listObservanceLines('DAYLIGHT', daylightOffset, daylightRule),
        'END:VTIMEZONE',
      ]);
      expect(parseText(text).events[0].tz).toBe(tz);
    },
  );
});

describe('alarms', () => {
  const listAlarmLines = (...triggers) =>
    triggers.flatMap((trigger) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `TRIGGER${trigger}`,
      'END:VALARM',
    ]);

  test.each([
    [[':-PT15M', ':-P1D', ':PT0S'], [0, 15, 1440], []],
    [[':-PT1H', ':-PT60M'], [60], []],
    [[';RELATED=END:-PT90M'], [30], []],
    [[';VALUE=DATE-TIME:20270303T140000Z'], [60], []],
    [[':-P4W', ':-P5W'], [40_320], ['remindersDropped']],
    [[':PT10M'], [], ['remindersDropped']],
    [[':soon', ':-PT5M'], [5], ['remindersDropped']],
    [[6, 5, 4, 3, 2, 1].map((minutes) => `:-PT${minutes}M`), [1, 2, 3, 4, 5], ['remindersDropped']],
  ])('reads the triggers %j as the reminders %j', (triggers, reminders, adjustments) => {
    expect(parseEvent(START, 'DURATION:PT1H', ...listAlarmLines(...triggers))).toMatchObject({
      reminders,
      adjustments,
    });
  });

  test.each([
    ['PT9H', 0],
    ['PT12H', 0],
    ['-PT15H', 1440],
    ['-PT7H', 960],
    ['-P1D', 1440],
  ])('reads the all-day trigger %s as %i minutes before 09:00', (trigger, minutes) => {
    expect(parseEvent(ALL_DAY_START, ...listAlarmLines(`:${trigger}`)).reminders).toEqual([
      minutes,
    ]);
  });
});

describe('text', () => {
  test('names an event that has no title', () => {
    expect(parseEvent(START, 'SUMMARY: ').title).toBe('(No title)');
  });

  test('keeps a long title and location whole in the notes', () => {
    const title = '🙏'.repeat(61);
    const location = 'a'.repeat(201);
    expect(
      parseEvent(START, `SUMMARY:${title}`, `LOCATION:${location}`, 'DESCRIPTION:Bread'),
    ).toMatchObject({
      title: `${'🙏'.repeat(59)}…`,
      location: `${'a'.repeat(199)}…`,
      notes: `${title}\n\n${location}\n\nBread`,
      adjustments: [],
    });
  });

  test('shortens and reports long notes', () => {
    expect(parseEvent(START, `DESCRIPTION:${'a'.repeat(5001)}`)).toMatchObject({
      notes: `${'a'.repeat(4999)}…`,
      adjustments: ['notesShortened'],
    });
  });

  test.each(['SUMMARY:Caf\uFFFD', 'a line without a name'])(
    'reports the damaged text %j',
    (line) => {
      expect(parseEvent(START, line).adjustments).toEqual(['unreadableText']);
    },
  );

  test.each([
    ['Google Inc', 'Oil & bread\nMap (https://example.com)'],
    ['Nofri', '<b>Oil</b> &amp; bread<br><a href="https://example.com">Map</a>'],
  ])('reads markup in a description from %s as %j', (product, notes) => {
    const description =
      'DESCRIPTION:<b>Oil</b> &amp\\; bread<br><a href="https://example.com">Map</a>';
    const text = buildIcsFile([`PRODID:-//${product}//EN`, buildIcsEvent(START, description)]);
    expect(parseText(text).events[0].notes).toBe(notes);
  });
});

test.each([
  ['Hall', 'https://example.com/a', 'Hall\n\nhttps://example.com/a'],
  ['', 'https://example.com/a', 'https://example.com/a'],
  ['See https://example.com/a', 'https://example.com/a', 'See https://example.com/a'],
  ['', 'message:%3C1@example.com%3E', null],
])('the description %j and the URL %j give the notes %j', (description, url, expectedNotes) => {
  const { notes } = parseEvent(START, `DESCRIPTION:${description}`, `URL;VALUE=URI:${url}`);
  expect(notes).toBe(expectedNotes);
});
