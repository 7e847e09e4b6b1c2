import { listStarts, NOW, parseEvents } from '@nofri/dev/testing/ics';

import { saveEvent } from '../events/event-edits';
import { getOccurrenceContent } from '../events/occurrence-content';
import { parseRepeat } from '../events/repeat-rule';

const EVENING = [
  'UID:a',
  'SUMMARY:Praises',
  'DTSTART;TZID=America/New_York:20270201T210000',
  'DURATION:PT1H',
];
const DAILY = [...EVENING, 'RRULE:FREQ=DAILY;COUNT=4'];

function listDays(...lineLists) {
  return listStarts(parseEvents(...lineLists).events).map((start) => Number(start.slice(8, 10)));
}

test('import_moved_occurrence: a moved occurrence appears on its new date only', () => {
  const { events } = parseEvents(
    ['UID:a', 'DTSTART;VALUE=DATE:20270203', 'RRULE:FREQ=WEEKLY;COUNT=3'],
    ['UID:a', 'RECURRENCE-ID;VALUE=DATE:20270210', 'DTSTART;VALUE=DATE:20270211'],
  );
  expect(listStarts(events)).toEqual(['2027-02-03', '2027-02-11', '2027-02-17']);
});

test.each([
  ['EXDATE;TZID=America/New_York:20270202T210000', [1, 3, 4]],
  ['EXDATE;TZID=Africa/Cairo:20270203T040000', [1, 3, 4]],
  ['EXDATE:20270203T020000Z', [1, 3, 4]],
  ['EXDATE:20270202T210000', [1, 3, 4]],
  ['EXDATE;VALUE=DATE:20270202', [1, 3, 4]],
  ['EXDATE:20270202', [1, 3, 4]],
  ['EXDATE:20270202T000000Z', [1, 3, 4]],
  ['EXDATE:20270202T020000Z,20270204T020000Z,', [2, 4]],
  ['EXDATE:20270202\r\nEXDATE:20270204', [1, 3]],
  ['EXDATE:', [1, 2, 3, 4]],
])('%j leaves the days %j', (line, expectedDays) => {
  expect(listDays([...DAILY, line])).toEqual(expectedDays);
});

test.each([
  ['20270203', [1, 2, 3]],
  ['20270203T210000', [1, 2, 3]],
  ['20270204T020000Z', [1, 2, 3]],
  ['20270204T015959Z', [1, 2]],
])('UNTIL=%s gives a timed series the days %j', (until, expectedDays) => {
  expect(listDays([...EVENING, `RRULE:FREQ=DAILY;UNTIL=${until}`])).toEqual(expectedDays);
});

test.each([
  '20270203',
  '20270203T000000Z',
  '20270203T235959Z',
  '20270203T050000Z',
  '20270204T045959Z',
])('UNTIL=%s ends an all-day series on 3 February', (until) => {
  expect(listDays(['DTSTART;VALUE=DATE:20270201', `RRULE:FREQ=DAILY;UNTIL=${until}`])).toEqual([
    1, 2, 3,
  ]);
});

describe('RDATE', () => {
  test('makes a separate event of each value type', () => {
    const { events } = parseEvents([
      ...EVENING,
      'RDATE:20270205T150000Z',
      'RDATE;VALUE=DATE:20270206',
      'RDATE;VALUE=PERIOD:20270207T150000Z/PT3H,20270208T150000Z/20270208T153000Z',
    ]);
    expect(events.map(({ start, end, rrule }) => [start, end, rrule])).toEqual([
      ['2027-02-01T21:00', '2027-02-01T22:00', null],
      ['2027-02-05T10:00', '2027-02-05T11:00', null],
      ['2027-02-06T21:00', '2027-02-06T22:00', null],
      ['2027-02-07T10:00', '2027-02-07T13:00', null],
      ['2027-02-08T10:00', '2027-02-08T10:30', null],
    ]);
    expect(new Set(events.map(({ sourceUid }) => sourceUid)).size).toBe(5);
  });

  test('does not repeat an occurrence of the rule', () => {
    expect(listDays([...DAILY, 'RDATE:20270201T210000,20270202T210000,20270209T210000'])).toEqual([
      1, 2, 3, 4, 9,
    ]);
  });

  test('can be excluded without the occurrence of the rule on that date', () => {
    expect(listDays([...DAILY, 'RDATE:20270202T080000', 'EXDATE:20270202T080000'])).toEqual([
      1, 2, 3, 4,
    ]);
  });

  test('can be moved', () => {
    const override = ['UID:a', 'RECURRENCE-ID:20270209T210000', 'DTSTART:20270210T210000'];
    expect(listDays([...EVENING, 'RDATE:20270209T210000'], override)).toEqual([1, 10]);
  });
});

describe('overrides', () => {
  test('the highest SEQUENCE wins', () => {
    const buildOverride = (sequence, day) => [
      'UID:a',
      `SEQUENCE:${sequence}`,
      'RECURRENCE-ID:20270202T210000',
      `DTSTART:202702${day}T210000`,
    ];
    expect(listDays(DAILY, buildOverride(1, 10), buildOverride(2, 11))).toEqual([1, 3, 4, 11]);
  });

  test('one without a series is a single event', () => {
    expect(listDays(['UID:a', 'RECURRENCE-ID:20270202T210000', 'DTSTART:20270210T210000'])).toEqual(
      [10],
    );
  });

  test('a damaged one leaves the original occurrence', () => {
    expect(listDays(DAILY, ['UID:a', 'RECURRENCE-ID:20270202T210000', 'DTSTART:soon'])).toEqual([
      1, 2, 3, 4,
    ]);
  });

  test('RANGE=THISANDFUTURE moves the later occurrences too', () => {
    const { events } = parseEvents(
      [...EVENING, 'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=4'],
      ['UID:a', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270215T210000', 'DTSTART:20270216T180000'],
    );
    expect(listStarts(events)).toEqual([
      '2027-02-01T21:00',
      '2027-02-08T21:00',
      '2027-02-16T18:00',
      '2027-02-23T18:00',
    ]);
  });

  test('RANGE=THISANDFUTURE cancels the later occurrences too', () => {
    expect(
      listDays(DAILY, [
        'UID:a',
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270203T210000',
        'STATUS:CANCELLED',
      ]),
    ).toEqual([1, 2]);
  });
});

describe('identity', () => {
  test('the latest revision of an event wins', () => {
    const result = parseEvents(
      ['UID:a', 'DTSTART:20270201'],
      ['UID:a', 'SEQUENCE:2', 'DTSTART:20270202'],
    );
    expect(result).toMatchObject({
      events: [{ start: '2027-02-02', sourceUid: 'a' }],
      skippedEvents: [{ reason: 'duplicate' }],
    });
  });

  test.each([
    ['no UID', [], []],
    ['one UID', ['UID:a'], ['UID:a']],
    ['long UIDs with one prefix', [`UID:${'a'.repeat(600)}1`], [`UID:${'a'.repeat(600)}2`]],
  ])(
    'different events with %s get distinct identifiers that do not depend on their order',
    (_name, firstUid, secondUid) => {
      const first = [...firstUid, 'DTSTART:20270201', 'SUMMARY:Liturgy'];
      const second = [...secondUid, 'DTSTART:20270201', 'SUMMARY:Vespers'];
      const listUids = (...lineLists) =>
        parseEvents(...lineLists).events.map(({ sourceUid }) => sourceUid);
      expect(new Set(listUids(first, second)).size).toBe(2);
      expect(listUids(second, first).reverse()).toEqual(listUids(first, second));
    },
  );
});

describe('rules', () => {
  test('one that the editor cannot express is custom and survives a new title', () => {
    const rrule = 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1';
    const [event] = parseEvents([...EVENING, `RRULE:${rrule}`]).events;
    expect(parseRepeat(event.rrule, event).frequency).toBe('custom');
    const edited = { ...getOccurrenceContent(event, '2027-04-01'), title: 'Renamed' };
    const { upserts } = saveEvent(event, '2027-04-01', edited, 'all', { now: NOW, newId: 'new' });
    expect(upserts).toMatchObject([{ title: 'Renamed', rrule }]);
  });

  test('one that never matches gives only the start date', () => {
    expect(listDays([...EVENING, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'])).toEqual([1]);
  });

  test('a yearly one with only BYMONTHDAY stays in the month of its start', () => {
    const { events } = parseEvents(['DTSTART:20270215', 'RRULE:FREQ=YEARLY;BYMONTHDAY=15']);
    expect(listStarts(events, '2028-12-31')).toEqual(['2027-02-15', '2028-02-15']);
  });

  test('a single BYHOUR sets the time of the series', () => {
    expect(parseEvents([...EVENING, 'RRULE:FREQ=DAILY;BYHOUR=7;BYMINUTE=30']).events).toMatchObject(
      [{ start: '2027-02-01T07:30', end: '2027-02-01T08:30', rrule: 'FREQ=DAILY' }],
    );
  });
});
