import { buildEvent } from '@nofri/dev/sample-data/builders';
import fc from 'fast-check';

import { addDays } from '../dates/iso-date';
import { addMinutes } from '../dates/wall-time';
import { deleteEvent, saveEvent } from './event-edits';
import { getOccurrenceContent } from './occurrence-content';
import { expandOccurrences } from './occurrences';
import { adjustRrule } from './repeat-rule';
import { moveSchedule } from './schedule';

const PARAMETERS = { seed: 1743, numRuns: 100 };
const CONTEXT = { now: '2027-02-01T12:00:00.000Z', newId: 'new' };
const QUERY = { startDate: '2026-11-01', endDate: '2032-12-31', timeZone: 'Africa/Cairo' };

const UNIFORM_PATTERNS = ['FREQ=DAILY;INTERVAL=9', 'FREQ=WEEKLY', 'FREQ=WEEKLY;INTERVAL=3'];
const PATTERNS = [
  ...UNIFORM_PATTERNS,
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,WE;WKST=SU',
  'FREQ=WEEKLY;INTERVAL=3;BYDAY=SU,MO,FR',
  'FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2',
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;INTERVAL=2;BYDAY=-1FR',
  'FREQ=MONTHLY;BYDAY=TU,WE,TH;BYSETPOS=3',
  'FREQ=YEARLY',
  'FREQ=YEARLY;BYMONTH=6,7',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1',
  'RSCALE=GREGORIAN;FREQ=MONTHLY;SKIP=BACKWARD',
  'RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD',
];

const zoneArbitrary = fc.constantFrom(
  'Africa/Cairo',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Pacific/Kiritimati',
);
const dateArbitrary = fc.oneof(
  fc.nat(500).map((dayCount) => addDays('2027-01-01', dayCount)),
  fc.constantFrom('2027-01-31', '2027-04-30', '2027-09-11', '2028-02-29'),
);
const finiteEndingArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 30 }).map((count) => `;COUNT=${count}`),
  fc.constantFrom(';UNTIL=20300605', ';UNTIL=20290301T120000Z'),
);

function buildSchedule({ date, time, tz, durationMinutes }) {
  const start = `${date}T${time}`;
  const end = addMinutes(start, durationMinutes);
  return tz ? { start, end, tz } : { allDay: true, start: date, end: end.slice(0, 10), tz };
}

/** Generates a series with deleted occurrences, and the date of one that remains. */
function createSeriesArbitrary(patterns, endingArbitrary) {
  return fc
    .record({
      date: dateArbitrary,
      time: fc.constantFrom('00:00', '00:30', '02:30', '23:30'),
      tz: fc.option(zoneArbitrary),
      durationMinutes: fc.constantFrom(0, 30, 600, 4320),
      pattern: fc.constantFrom(...patterns),
      ending: endingArbitrary,
      indexes: fc.array(fc.nat(), { minLength: 2, maxLength: 6 }),
    })
    .map(({ pattern, ending, indexes, ...schedule }) => {
      const event = buildEvent({ id: 'old', ...buildSchedule(schedule), rrule: pattern + ending });
      const dates = listOccurrenceDates([event]);
      const [date, cutoffDate, ...exdates] = indexes.map((index) => dates[index % dates.length]);
      const exceptions = {
        exdates: exdates.filter((exdate) => exdate !== date),
        cutoffDate: cutoffDate > date ? cutoffDate : null,
      };
      return { event: { ...event, ...exceptions }, date };
    });
}

const seriesArbitrary = createSeriesArbitrary(
  PATTERNS,
  fc.oneof(fc.constant(''), finiteEndingArbitrary),
);

function listOccurrenceDates(events) {
  return expandOccurrences(events, QUERY).map(({ occurrenceDate }) => occurrenceDate);
}

function listIntervals(events, query = QUERY) {
  return expandOccurrences(events, query).map(({ start, end }) => `${start}/${end}`);
}

test.each(['this', 'following', 'all'])('renaming %s preserves the set of occurrences', (scope) => {
  const property = fc.property(seriesArbitrary, ({ event, date }) => {
    const edited = { ...getOccurrenceContent(event, date), title: 'New' };
    const { upserts } = saveEvent(event, date, edited, scope, CONTEXT);
    expect(listIntervals(upserts)).toEqual(listIntervals([event]));
  });
  fc.assert(property, PARAMETERS);
});

test.each([
  ['this', (other, date) => other !== date],
  ['following', (other, date) => other < date],
])('deleting %s removes exactly those occurrences', (scope, isKept) => {
  const property = fc.property(seriesArbitrary, ({ event, date }) => {
    const { upserts } = deleteEvent(event, date, scope, CONTEXT);
    const expected = listOccurrenceDates([event]).filter((other) => isKept(other, date));
    expect(listOccurrenceDates(upserts)).toEqual(expected);
  });
  fc.assert(property, PARAMETERS);
});

test('moving the following occurrences of a daily or weekly series shifts each equally', () => {
  const property = fc.property(
    createSeriesArbitrary(UNIFORM_PATTERNS, finiteEndingArbitrary),
    fc.integer({ min: -30, max: 30 }),
    ({ event, date }, shiftDays) => {
      const initial = getOccurrenceContent(event, date);
      const schedule = moveSchedule(initial, addDays(date, shiftDays));
      const rrule = adjustRrule(initial.rrule, initial, schedule);
      const { upserts } = saveEvent(
        event,
        date,
        { ...initial, ...schedule, rrule },
        'following',
        CONTEXT,
      );
      expect(listOccurrenceDates([upserts[0]])).toEqual(
        listOccurrenceDates([event])
          .filter((other) => other >= date)
          .map((other) => addDays(other, shiftDays)),
      );
    },
  );
  fc.assert(property, PARAMETERS);
});

test('two adjacent ranges equal their union', () => {
  const property = fc.property(
    seriesArbitrary,
    zoneArbitrary,
    fc.integer({ min: -3, max: 4 }),
    fc.integer({ min: 1, max: 90 }),
    ({ event, date }, timeZone, offsetDays, dayCount) => {
      const middleDate = addDays(date, offsetDays);
      const union = {
        startDate: addDays(middleDate, -dayCount),
        endDate: addDays(middleDate, dayCount),
        timeZone,
      };
      // Each copy of `event` starts with an empty cache.
      const first = listIntervals([{ ...event }], { ...union, endDate: middleDate });
      const second = listIntervals([{ ...event }], { ...union, startDate: addDays(middleDate, 1) });
      expect([...new Set([...first, ...second])]).toEqual(listIntervals([event], union));
    },
  );
  fc.assert(property, PARAMETERS);
});

test('a warm cache gives the result of a cold one for any sequence of ranges', () => {
  const rangesArbitrary = fc.array(fc.tuple(fc.nat(120), fc.nat(60)), { minLength: 4 });
  const property = fc.property(seriesArbitrary, rangesArbitrary, ({ event, date }, ranges) => {
    for (const [offsetDays, dayCount] of ranges) {
      const startDate = addDays(date, offsetDays - 90);
      const query = { ...QUERY, startDate, endDate: addDays(startDate, dayCount) };
      expect(listIntervals([event], query)).toEqual(listIntervals([{ ...event }], query));
    }
  });
  fc.assert(property, PARAMETERS);
});
