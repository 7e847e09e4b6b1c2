import { eventRecordSchema } from '@nofri/contracts/event';
import { buildEvent } from '@nofri/dev/sample-data/builders';

import { createEvent, deleteEvent, saveEvent } from './event-edits';
import { getOccurrenceContent } from './occurrence-content';
import { expandOccurrences } from './occurrences';
import { adjustRrule, parseRepeat } from './repeat-rule';

const CONTEXT = { now: '2027-02-01T12:00:00.000Z', newId: 'new' };

function buildSeries(rrule, { start = '2027-02-03T10:00', ...overrides } = {}) {
  return buildEvent({ id: 'old', title: 'Old', start, end: start, rrule, ...overrides });
}

/** Applies `changes` as the editor does, and saves. */
function editEvent(event, occurrenceDate, scope, changes) {
  const initial = getOccurrenceContent(event, occurrenceDate);
  const scheduled = { ...initial, end: changes.start ?? initial.end, ...changes };
  const edited = {
    ...scheduled,
    rrule: adjustRrule(initial.rrule, initial, scheduled),
    ...changes,
  };
  return saveEvent(event, occurrenceDate, edited, scope, CONTEXT);
}

/** Validates each upsert and lists its dates as "MM-DD MM-DD …". */
function formatDates({ upserts }, endDate = '2027-12-31') {
  const query = { startDate: '2027-01-01', endDate, timeZone: 'America/New_York' };
  return upserts.map((record) =>
    expandOccurrences([eventRecordSchema.parse(record)], query)
      .map(({ start }) => start.slice(5, 10))
      .join(' '),
  );
}

describe('creating', () => {
  test('createEvent completes the content to a record', () => {
    const expected = buildEvent({ id: 'new', updatedAt: CONTEXT.now });
    expect(createEvent(getOccurrenceContent(expected, '2027-03-03'), CONTEXT)).toEqual({
      upserts: [expected],
      removedIds: [],
    });
  });

  test('a move to another calendar replaces the id', () => {
    const event = buildSeries(null);
    const edited = { ...getOccurrenceContent(event, '2027-02-03'), calendarId: 'work' };
    expect(saveEvent(event, '2027-02-03', edited, 'all', CONTEXT)).toMatchObject({
      upserts: [{ id: 'new', calendarId: 'work' }],
      removedIds: ['old'],
    });
  });
});

describe('deleting', () => {
  test('acceptance check 3: "following" on the third occurrence leaves the first two', () => {
    const changes = deleteEvent(
      buildSeries('FREQ=WEEKLY;BYDAY=WE'),
      '2027-02-17',
      'following',
      CONTEXT,
    );
    expect(changes.upserts).toMatchObject([
      { id: 'old', cutoffDate: '2027-02-17', updatedAt: CONTEXT.now },
    ]);
    expect(formatDates(changes)).toEqual(['02-03 02-10']);
  });

  test('count_with_exdate: "this" removes one occurrence', () => {
    const event = buildSeries('FREQ=DAILY;COUNT=4', { start: '2027-02-01T10:00' });
    expect(formatDates(deleteEvent(event, '2027-02-02', 'this', CONTEXT))).toEqual([
      '02-01 02-03 02-04',
    ]);
  });

  test.each([
    ['a single event', buildSeries(null), '2027-02-03', 'this'],
    ['all', buildSeries('FREQ=WEEKLY'), '2027-02-17', 'all'],
    ['from the first occurrence', buildSeries('FREQ=WEEKLY'), '2027-02-03', 'following'],
    [
      'the last remaining occurrence',
      buildSeries('FREQ=WEEKLY;COUNT=2', { exdates: ['2027-02-03'] }),
      '2027-02-10',
      'this',
    ],
    [
      'the start of a rule that never matches',
      buildSeries('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
      '2027-02-03',
      'this',
    ],
  ])('deleting %s removes the record', (_, event, date, scope) => {
    expect(deleteEvent(event, date, scope, CONTEXT)).toEqual({ upserts: [], removedIds: ['old'] });
  });
});

describe('saving this or following', () => {
  test('"this" adds a single event before the series with its exdate', () => {
    const event = buildSeries('FREQ=WEEKLY;COUNT=3', { sourceUid: 'uid' });
    const changes = editEvent(event, '2027-02-10', 'this', { start: '2027-02-11T09:00' });
    expect(changes.upserts).toMatchObject([
      { id: 'new', rrule: null },
      { id: 'old', sourceUid: 'uid' },
    ]);
    expect(formatDates(changes)).toEqual(['02-11', '02-03 02-17']);
  });

  test('split_keeps_count: the new series takes the remaining count', () => {
    const event = buildSeries('FREQ=WEEKLY;COUNT=6', { sourceUid: 'uid' });
    const changes = editEvent(event, '2027-02-17', 'following', { title: 'New' });
    expect(changes.upserts).toMatchObject([{ title: 'New', sourceUid: null }, { title: 'Old' }]);
    expect(formatDates(changes)).toEqual(['02-17 02-24 03-03 03-10', '02-03 02-10']);
  });

  test.each([
    [7, '03-03 03-10 03-17'],
    [5, '03-03'],
    [2, '03-03'],
  ])('COUNT=6 edited to %i on the fifth occurrence is a total', (count, expected) => {
    const changes = editEvent(buildSeries('FREQ=WEEKLY;COUNT=6'), '2027-03-03', 'following', {
      rrule: `FREQ=WEEKLY;COUNT=${count}`,
    });
    expect(formatDates(changes)).toEqual([expected, '02-03 02-10 02-17 02-24']);
  });

  test('a count added to an unbounded series starts at the split', () => {
    const changes = editEvent(buildSeries('FREQ=WEEKLY'), '2027-02-17', 'following', {
      rrule: 'FREQ=WEEKLY;COUNT=2',
    });
    expect(formatDates(changes)).toEqual(['02-17 02-24', '02-03 02-10']);
  });

  test('deleted occurrences move with the following ones', () => {
    const event = buildSeries('FREQ=WEEKLY;COUNT=5', { exdates: ['2027-02-24'] });
    const changes = editEvent(event, '2027-02-17', 'following', { start: '2027-02-18T10:00' });
    expect(formatDates(changes)).toEqual(['02-18 03-04', '02-03 02-10']);
  });

  test('"following" on the first occurrence equals "all"', () => {
    const event = buildSeries('FREQ=WEEKLY');
    expect(editEvent(event, '2027-02-03', 'following', { title: 'New' })).toEqual({
      upserts: [{ ...event, title: 'New', updatedAt: CONTEXT.now }],
      removedIds: [],
    });
  });

  test.each([
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', '2028-02-29', '2031-02-28', '02-28 02-29'],
    ['RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD', '2027-09-11', '2030-09-10', '09-10 09-11'],
  ])('%s split in a common year returns to its leap day', (rrule, firstDate, date, expected) => {
    const event = buildSeries(rrule, { start: `${firstDate}T10:00` });
    const changes = editEvent(event, date, 'following', { title: 'New' });
    const [record] = changes.upserts;
    expect(formatDates(changes, '2032-06-01')[0]).toBe(expected);
    expect(parseRepeat(record.rrule, record)).toMatchObject({ followsLeapDay: true });
  });
});

describe('saving all', () => {
  test('an edit of a later occurrence keeps the first date and the deleted occurrences', () => {
    const event = buildSeries('FREQ=WEEKLY', { exdates: ['2027-02-10'], cutoffDate: '2027-03-03' });
    const changes = editEvent(event, '2027-02-17', 'all', {
      start: '2027-02-17T23:00',
      end: '2027-02-18T01:00',
    });
    expect(changes.upserts).toEqual([
      { ...event, start: '2027-02-03T23:00', end: '2027-02-04T01:00', updatedAt: CONTEXT.now },
    ]);
  });

  test('a new pattern applies as the editor showed it, from the same first date', () => {
    const changes = editEvent(buildSeries('FREQ=WEEKLY'), '2027-02-17', 'all', {
      rrule: 'FREQ=MONTHLY;COUNT=3',
    });
    expect(formatDates(changes)).toEqual(['02-03 02-17 03-17']);
  });

  test.each([
    ['FREQ=WEEKLY;UNTIL=20270224', '2027-02-10', '2027-02-03', '2027-02-04', '02-04 02-18 02-25'],
    ['FREQ=DAILY;COUNT=4', '2027-02-04', '2027-02-03', '2027-02-04', '02-04 02-06 02-07'],
    ['FREQ=MONTHLY;COUNT=4', '2027-05-03', '2027-02-03', '2027-01-27', '01-27 02-27 03-27'],
    [
      'FREQ=MONTHLY;BYDAY=1WE;COUNT=4',
      '2027-03-03',
      '2027-02-03',
      '2027-02-04',
      '02-04 04-01 05-06',
    ],
    ['FREQ=WEEKLY;BYDAY=FR;COUNT=3', '2027-02-03', '2027-02-05', '2027-02-06', '02-06 02-13'],
  ])(
    '%s without %s moves as a whole when its first occurrence, %s, moves to %s',
    (rrule, exdate, date, newDate, expected) => {
      const event = buildSeries(rrule, { exdates: [exdate], sourceUid: 'uid' });
      const changes = editEvent(event, date, 'all', { start: `${newDate}T10:00` });
      expect(formatDates(changes)).toEqual([expected]);
      expect(changes).toMatchObject({
        upserts: [{ id: 'new', sourceUid: 'uid' }],
        removedIds: ['old'],
      });
    },
  );

  test.each([
    ['2027-02-02', '02-02 02-09'],
    ['2027-02-04', '02-04 02-11'],
  ])('a series with a cutoffDate keeps its length when it moves to %s', (newDate, expected) => {
    const event = buildSeries('FREQ=WEEKLY', { cutoffDate: '2027-02-17' });
    const changes = editEvent(event, '2027-02-03', 'all', { start: `${newDate}T10:00` });
    expect(formatDates(changes)).toEqual([expected]);
    expect(changes.removedIds).toEqual([]);
  });

  test('a cutoffDate shows as the end date, and the series can be extended past it', () => {
    const event = buildSeries('FREQ=WEEKLY;COUNT=4', { cutoffDate: '2027-02-17' });
    const content = getOccurrenceContent(event, '2027-02-10');
    expect(parseRepeat(content.rrule, content).ending).toEqual({
      type: 'date',
      date: '2027-02-10',
    });
    expect(formatDates(editEvent(event, '2027-02-10', 'all', { rrule: event.rrule }))).toEqual([
      '02-03 02-10 02-17 02-24',
    ]);
  });

  test('a custom rule survives an edit of other fields', () => {
    const rrule = 'FREQ=MONTHLY;BYMONTHDAY=3,17;X-NAME=value';
    expect(
      editEvent(buildSeries(rrule), '2027-02-17', 'all', { title: 'New' }).upserts,
    ).toMatchObject([{ title: 'New', rrule }]);
  });

  test('removing the repeat leaves the edited occurrence', () => {
    const changes = editEvent(buildSeries('FREQ=WEEKLY'), '2027-02-17', 'all', { rrule: null });
    expect(formatDates(changes)).toEqual(['02-17']);
  });

  test('a former series that repeats again does not inherit its exdates', () => {
    const event = buildSeries(null, { exdates: ['2027-02-10'] });
    const changes = editEvent(event, '2027-02-03', 'all', { rrule: 'FREQ=WEEKLY;COUNT=2' });
    expect(formatDates(changes)).toEqual(['02-03 02-10']);
    expect(changes.removedIds).toEqual(['old']);
  });

  test.each([null, 'FREQ=WEEKLY'])(
    'saving rule %s into another calendar replaces the id',
    (rrule) => {
      expect(
        editEvent(buildSeries(rrule), '2027-02-03', 'all', { calendarId: 'work' }),
      ).toMatchObject({
        upserts: [{ id: 'new', calendarId: 'work' }],
        removedIds: ['old'],
      });
    },
  );
});

test('an edited occurrence of an imported series is identified as that occurrence of the file', () => {
  const event = buildSeries('FREQ=WEEKLY', { sourceUid: 'choir' });
  const edited = { ...getOccurrenceContent(event, '2027-02-10'), title: 'Concert' };
  expect(saveEvent(event, '2027-02-10', edited, 'this', CONTEXT).upserts[0].sourceUid).toBe(
    'choir#2027-02-10',
  );
});
