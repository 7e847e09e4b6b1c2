import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  buildIcsEvent,
  buildIcsFile,
  generateIcsFile,
} from '@nofri/dev/sample-data/calendar-files';
import { listOccurrences, parseEvents, parseText } from '@nofri/dev/testing/ics';
import fc from 'fast-check';

const START = 'DTSTART:20270303T100000';

function readFixture(name) {
  return readFileSync(join(__dirname, 'fixtures', `${name}.ics`), 'utf8');
}

function describeFile(text) {
  const { events, skippedEvents, adjustedEvents } = parseText(text);
  expect([...skippedEvents, ...adjustedEvents]).toEqual([]);
  return listOccurrences(events).map(({ start, end, event }) => `${start} ${end} ${event.title}`);
}

const EXPECTED_OCCURRENCES = {
  google: [
    '2027-03-03T10:00 2027-03-03T11:00 Dentist',
    '2027-03-05T19:00 2027-03-05T20:30 Youth meeting',
    '2027-03-13T17:00 2027-03-13T18:30 Youth meeting (Saturday)',
    '2027-03-26T19:00 2027-03-26T20:30 Youth meeting',
  ],
  apple: ['2027-03-07T01:00 2027-03-07T04:00 قداس', '2027-03-09 2027-03-09 Teta’s birthday'],
  outlook: [
    '2027-03-01 2027-03-01 Bins',
    '2027-03-08 2027-03-08 Bins',
    '2027-03-17T15:00 2027-03-17T16:00 Servants’ call',
    '2027-03-25T09:00 2027-03-25T10:00 Servants’ call',
    '2027-03-31T14:00 2027-03-31T15:00 Servants’ call',
  ],
  thunderbird: [
    '2027-03-01T22:00 2027-03-01T23:00 Praises',
    '2027-03-02T20:00 2027-03-02T21:00 Praises',
    '2027-03-03T22:00 2027-03-03T23:00 Praises',
  ],
  nextcloud: [
    '2027-03-02T20:00 2027-03-02T21:30 Bible study',
    '2027-03-05 2027-03-07 Retreat',
    '2027-03-23T20:00 2027-03-23T21:30 Bible study',
  ],
};

describe.each(Object.keys(EXPECTED_OCCURRENCES))('a file from %s', (name) => {
  test.each([
    ['LF line ends', (text) => text],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['blank lines', (text) => `\r\n${text.replaceAll('\n', '\r\n\r\n')}`],
    ['no final line end', (text) => text.trimEnd()],
    ['lower-case names', (text) => text.replace(/^[A-Z-]+/gm, (match) => match.toLowerCase())],
  ])('gives its occurrences with %s', (_variant, transformText) => {
    expect(describeFile(transformText(readFixture(name)))).toEqual(EXPECTED_OCCURRENCES[name]);
  });
});

test('reads the name of the calendar', () => {
  expect(parseText(readFixture('google')).calendarName).toBe('St Mark, youth');
});

test('reads every calendar of a concatenated file', () => {
  const { google, apple } = EXPECTED_OCCURRENCES;
  expect(describeFile(readFixture('google') + readFixture('apple'))).toEqual(
    [...google, ...apple].sort(),
  );
});

test('unfolds lines throughout a long file', () => {
  const notes = new Set(parseText(generateIcsFile(1500)).events.map((event) => event.notes));
  expect([...notes]).toEqual([
    'Park behind the hall.\nBring bread, dates and lentil soup for twelve people.',
    null,
  ]);
});

test.each([
  ['zipArchive', 'PK\x03\x04\x14\x00BEGIN:VCALENDAR\r\nVERSION:2.0'],
  ['notCalendar', ''],
  ['notCalendar', 'Subject,Start Date\nDentist,03/03/2027'],
  ['notCalendar', 'BEGIN:VCARD\nFN:Mina\nEND:VCARD'],
  ['notCalendar', 'BEGIN:VCALENDAR\nVERSION:1.0\nEND:VCALENDAR'],
])('refuses as %s the text %j', (reason, text) => {
  expect(() => parseText(text)).toThrow(reason);
});

test('refuses a file over 20 MB', () => {
  expect(() => parseText(buildIcsFile([`X-DATA:${'a'.repeat(20 * 1024 * 1024)}`]))).toThrow(
    'tooLarge',
  );
});

test('refuses 20,001 events', () => {
  expect(() => parseText(buildIcsFile(Array(20_001).fill(buildIcsEvent(START))))).toThrow(
    'tooManyEvents',
  );
});

test('accepts 20,000 events', () => {
  const { events, skippedEvents } = parseText(
    buildIcsFile(Array(20_000).fill(buildIcsEvent(START))),
  );
  expect(events.length + skippedEvents.length).toBe(20_000);
});

test('counts RDATE values towards the limit', () => {
  expect(() => parseEvents([START, `RDATE:${Array(20_001).fill('20270304').join()}`])).toThrow(
    'tooManyEvents',
  );
});

test.each([
  ['invalidDate', null, []],
  ['invalidDate', null, ['DTSTART:20270230T100000']],
  ['invalidDate', null, ['DTSTART:next Tuesday']],
  ['invalidDate', '2027-03-03', [START, 'DTEND:20270303T250000']],
  ['invalidDate', '2027-03-03', [START, 'RRULE:FREQ=DAILY', 'EXDATE:soon']],
  ['outOfRange', null, ['DTSTART:18991231']],
  ['outOfRange', '2027-03-03', [START, 'DTEND:21000101T100000']],
  ['malformed', '2027-03-03', [START, 'DURATION:an hour']],
  ['malformed', null, ['DTSTART;TZID="Cairo:20270303T100000']],
  ['cancelled', '2027-03-03', [START, 'STATUS:CANCELLED']],
  ['subDailyRule', '2027-03-03', [START, 'RRULE:FREQ=HOURLY']],
  ['subDailyRule', '2027-03-03', [START, 'RRULE:FREQ=DAILY;BYHOUR=9,17']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:FREQ=FORTNIGHTLY']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:FREQ=WEEKLY;BYDAY=XX']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:FREQ=DAILY;INTERVAL=0']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:FREQ=DAILY;UNTIL=soon']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:RSCALE=PERSIAN;FREQ=YEARLY']],
  ['unsupportedRule', '2027-03-03', [START, 'RRULE:FREQ=DAILY', 'EXRULE:FREQ=WEEKLY']],
])('skips as %s on %s the event %j, and keeps its neighbours', (reason, date, lines) => {
  const result = parseEvents(
    ['SUMMARY:Before', START],
    ['SUMMARY:Bad', ...lines],
    ['SUMMARY:After', START],
  );
  expect(result.skippedEvents).toEqual([{ title: 'Bad', date, reason }]);
  expect(result.events.map(({ title }) => title)).toEqual(['Before', 'After']);
});

test('an event without END:VEVENT does not absorb the next', () => {
  const result = parseText(
    buildIcsFile(['BEGIN:VEVENT', 'SUMMARY:Bad', buildIcsEvent('SUMMARY:Good', START)]),
  );
  expect(result).toMatchObject({
    events: [{ title: 'Good' }],
    skippedEvents: [{ title: 'Bad', reason: 'malformed' }],
  });
});

test('lists a task as skipped', () => {
  const { skippedEvents } = parseText(
    buildIcsFile(['BEGIN:VTODO', 'SUMMARY:Buy oil', 'END:VTODO']),
  );
  expect(skippedEvents).toEqual([{ title: 'Buy oil', date: null, reason: 'notEvent' }]);
});

test('reports a file whose end is missing', () => {
  const text = readFixture('google');
  expect(parseText(text).isTruncated).toBe(false);
  expect(parseText(text.slice(0, text.lastIndexOf('BEGIN:VEVENT'))).isTruncated).toBe(true);
});

test('damage anywhere in a file leaves only valid records', () => {
  const text = Object.keys(EXPECTED_OCCURRENCES).map(readFixture).join('');
  const edit = fc.record({
    index: fc.integer({ min: 100, max: text.length }),
    length: fc.nat(6),
    insertion: fc.constantFrom('', '\n', ':', ';', '"', '=', ',', '9', '-', '\\n', 'T', '99999999'),
  });
  const applyEdit = (source, { index, length, insertion }) =>
    source.slice(0, index) + insertion + source.slice(index + length);
  fc.assert(
    fc.property(fc.array(edit, { minLength: 4, maxLength: 4 }), (edits) => {
      expect(parseText(edits.reduce(applyEdit, text)).events.length).toBeGreaterThan(4);
    }),
    { seed: 1743, numRuns: 500 },
  );
});
