import { buildEvent } from '@nofri/dev/sample-data/builders';
import { listOccurrences, listStarts, NOW, parseEvents, parseText } from '@nofri/dev/testing/ics';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { addDays, listDates } from '../dates/iso-date';
import { toInstant } from '../dates/time-zone';
import { addMinutes } from '../dates/wall-time';
import {
  createRepeatOptions,
  listMonthlyModes,
  REPEAT_FREQUENCIES,
} from '../events/repeat-options';
import { buildRrule } from '../events/repeat-rule';
import { listOccurrenceDates } from '../events/series-dates';
import { runSteps } from '../steps';
import { buildIcsFileName } from './file-names';
import { formatIcs } from './format-ics';
import { listYearEvents } from './year-events';

function exportEvents(...events) {
  return runSteps(formatIcs('Personal', events, NOW));
}

function buildAllDaySeries(frequency, start, overrides = {}) {
  const schedule = { allDay: true, start, end: start, tz: null };
  return buildEvent({
    ...schedule,
    rrule: buildRrule(createRepeatOptions(frequency, start, 0), schedule),
    ...overrides,
  });
}

/** Expands `text` with ical.js, which like other calendar apps ignores RSCALE and X- properties. */
function listForeignDates(text, endDate) {
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  const dates = [];
  for (const component of components) {
    const iterator = new ICAL.Event(component).iterator();
    for (let time = iterator.next(); time && time.toString() <= endDate; time = iterator.next()) {
      dates.push(time.toString().slice(0, 10));
    }
  }
  return dates.sort();
}

const WEEKLY_EVENT = buildEvent({
  start: '2027-02-03T18:00',
  end: '2027-02-03T19:00',
  rrule: 'FREQ=WEEKLY;BYDAY=WE',
});

test('export_exdate_type: an EXDATE has the type and zone of DTSTART', () => {
  expect(exportEvents({ ...WEEKLY_EVENT, exdates: ['2027-02-10'] })).toContain(
    '\r\nEXDATE;TZID=America/New_York:20270210T180000\r\n',
  );
  expect(
    exportEvents(buildAllDaySeries('weekly', '2027-02-03', { exdates: ['2027-02-10'] })),
  ).toContain('\r\nEXDATE;VALUE=DATE:20270210\r\n');
});

test.each(['\u0645', 'a', '🙏'])(
  'export_text_escaping: notes with 100 copies of %s are escaped and folded',
  (character) => {
    const notes = `Bread, oil; dates\n${character.repeat(100)}`;
    const text = exportEvents(buildEvent({ notes, location: 'a'.repeat(200) }));
    expect(text).toContain('DESCRIPTION:Bread\\, oil\\; dates\\n');
    expect(
      Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line))),
    ).toBeLessThanOrEqual(75);
    expect(parseText(Buffer.from(text).toString()).events[0].notes).toBe(notes);
  },
);

test('text cannot add a property or a component', () => {
  const event = buildEvent({ notes: 'C:\\new\r\nEND:VEVENT\rSTATUS:CANCELLED\u0000' });
  const result = parseText(runSteps(formatIcs('A\nEND:VCALENDAR', [event], NOW)));
  expect(result).toMatchObject({
    calendarName: 'A\nEND:VCALENDAR',
    events: [{ notes: 'C:\\new\nEND:VEVENT\nSTATUS:CANCELLED' }],
  });
});

describe('in an app that ignores RSCALE', () => {
  test('a series ends at its cutoff date', () => {
    const text = exportEvents({
      ...WEEKLY_EVENT,
      rrule: 'FREQ=WEEKLY;COUNT=9',
      cutoffDate: '2027-02-17',
    });
    expect(listForeignDates(text, '2030')).toEqual(['2027-02-03', '2027-02-10']);
  });

  test.each([
    [
      '1 Thoout',
      ['2026-09-11', '2027-09-12', '2028-09-11', '2029-09-11', '2030-09-11', '2031-09-12'],
    ],
    ['6 Nasie', ['2027-09-11', '2028-09-10', '2029-09-10', '2030-09-10', '2031-09-11']],
    ['16 Mesore', ['2029-08-22', '2030-08-22', '2031-08-22']],
  ])('a Coptic-yearly series on %s has its right dates', (_name, expectedDates) => {
    const text = exportEvents(buildAllDaySeries('copticYearly', expectedDates[0]));
    expect(text).not.toMatch(/^RRULE.*RSCALE/m);
    expect(listForeignDates(text, '2032')).toEqual(expectedDates);
  });

  test('a Coptic-yearly series keeps its deleted occurrences and its cutoff date', () => {
    const event = buildAllDaySeries('copticYearly', '2026-09-11', {
      exdates: ['2027-09-12'],
      cutoffDate: '2029-09-11',
    });
    expect(listForeignDates(exportEvents(event), '2099')).toEqual(['2026-09-11', '2028-09-11']);
  });

  test('a Coptic-monthly series has its right dates', () => {
    const event = buildAllDaySeries('monthly', '2027-01-29', {
      rrule: 'RSCALE=COPTIC;FREQ=MONTHLY;COUNT=5',
    });
    expect(listForeignDates(exportEvents(event), '2099')).toEqual([
      '2027-01-29',
      '2027-02-28',
      '2027-03-30',
      '2027-04-29',
      '2027-05-29',
    ]);
  });

  test('yearly_leap_day: a series created on 29 February falls on the 28th in common years', () => {
    expect(
      listForeignDates(exportEvents(buildAllDaySeries('yearly', '2028-02-29')), '2030'),
    ).toEqual(['2028-02-29', '2029-02-28']);
  });
});

test('yearly_leap_day: an imported plain yearly rule skips common years', () => {
  const { events } = parseEvents(['DTSTART;VALUE=DATE:20280229', 'RRULE:FREQ=YEARLY']);
  expect(listStarts(events, '2032-12-31')).toEqual(['2028-02-29', '2032-02-29']);
});

test('a Coptic-yearly series is one Coptic-yearly series after import', () => {
  const event = buildAllDaySeries('copticYearly', '2027-09-11');
  expect(parseText(exportEvents(event))).toMatchObject({
    events: [{ rrule: event.rrule }],
    skippedEvents: [],
  });
});

test.each([
  ['America/New_York', '2060-12-31'],
  ['Australia/Adelaide', '2060-12-31'],
  ['Asia/Kolkata', '2060-12-31'],
  ['Africa/Cairo', '2037-12-31'],
  ['Asia/Jerusalem', '2037-12-31'],
])('the VTIMEZONE of %s gives the right offsets from 2005 to %s', (tz, endDate) => {
  const text = exportEvents(
    buildEvent({ tz, start: '2005-01-01T12:00', end: '2005-01-01T13:00', rrule: 'FREQ=DAILY' }),
  );
  const zone = new ICAL.Timezone(ICAL.Component.fromString(text).getFirstSubcomponent('vtimezone'));
  const wrongDates = listDates({ startDate: '2005-01-01', endDate }).filter((date) => {
    const offset = zone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T12:00:00`)) * 1000;
    return Date.parse(`${date}T12:00Z`) - offset !== toInstant(`${date}T12:00`, tz);
  });
  expect(wrongDates).toEqual([]);
});

test('importing an export gives the same occurrences', () => {
  const date = fc.oneof(
    fc.nat(730).map((dayCount) => addDays('2027-01-01', dayCount)),
    fc.constantFrom(
      '2028-02-29',
      '2027-09-11',
      '2027-01-31',
      '2027-03-14',
      '2027-04-30',
      '2027-11-07',
    ),
  );
  const text = fc
    .string({ unit: fc.constantFrom(...'an ,;:\\"<>&مé🙏'), maxLength: 50 })
    .map((value) => `x${value}x`);
  const input = fc.record({
    date,
    time: fc.constantFrom('00:00', '00:30', '01:30', '02:30', '06:30', '18:00', '23:45'),
    minuteCount: fc.constantFrom(0, 30, 90, 1440, 4000),
    tz: fc.constantFrom(null, 'UTC', 'America/New_York', 'Africa/Cairo', 'Australia/Sydney'),
    frequency: fc.constantFrom(null, ...REPEAT_FREQUENCIES),
    interval: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    endingType: fc.constantFrom('never', 'count', 'date'),
    count: fc.integer({ min: 1, max: 30 }),
    deletedIndexes: fc.subarray([0, 1, 2, 3, 4, 5]),
    cutoffIndex: fc.option(fc.nat(8), { freq: 2 }),
    title: text,
    location: fc.option(text),
    notes: fc.option(fc.array(text, { minLength: 1 }).map((lines) => lines.join('\n'))),
    reminders: fc.subarray([0, 10, 60, 1440, 40_320]),
  });

  function buildInputEvent({
    date,
    time,
    minuteCount,
    tz,
    frequency,
    interval,
    weekdays,
    endingType,
    count,
    deletedIndexes,
    cutoffIndex,
    ...content
  }) {
    const start = tz ? `${date}T${time}` : date;
    const end = tz ? addMinutes(start, minuteCount) : addDays(date, Math.floor(minuteCount / 1440));
    const event = buildEvent({ ...content, allDay: !tz, start, end, tz });
    if (!frequency) return event;
    const modes = listMonthlyModes(date);
    const ending = { type: endingType, count, date: addDays(date, count * 60) };
    const options = {
      ...createRepeatOptions(frequency, date, 0),
      interval,
      weekdays,
      ending,
      monthlyMode: modes[count % modes.length],
    };
    const series = { ...event, rrule: buildRrule(options, event) };
    const dates = listOccurrenceDates(series, { startDate: date, endDate: '2034-12-31' });
    return {
      ...series,
      exdates: deletedIndexes.flatMap((index) => dates[index] ?? []),
      cutoffDate: dates[cutoffIndex] ?? null,
    };
  }

  const describeOccurrences = (events) =>
    listOccurrences(events, '2034-12-31').map(({ start, end, event }) =>
      [start, end, event.title, event.location, event.notes, event.reminders].join('|'),
    );

  fc.assert(
    fc.property(input.map(buildInputEvent), (event) => {
      expect(describeOccurrences(parseText(exportEvents(event)).events)).toEqual(
        describeOccurrences([event]),
      );
    }),
    { seed: 1743, numRuns: 300 },
  );
});

test('the year file holds the feasts and fasts of 2026', () => {
  const { events } = parseText(exportEvents(...listYearEvents(2026, NOW)));
  const findEvent = (pattern) => events.find(({ title }) => pattern.test(title));
  expect(findEvent(/Resurrection/)).toMatchObject({
    allDay: true,
    start: '2026-04-12',
    end: '2026-04-12',
  });
  expect(findEvent(/^Great Lent$/)).toMatchObject({ start: '2026-02-16', end: '2026-04-04' });
});

test.each([
  ['Sunday school', 'Sunday school.ics'],
  ['العائلة', 'العائلة.ics'],
  ['../../snapshot/calendar', 'snapshot calendar.ics'],
  ['Mum\\Dad: 100%?\n#1', 'Mum Dad 100 1.ics'],
  ['...', 'Calendar.ics'],
  ['NUL', 'Calendar.ics'],
])('the calendar %j is exported as %j', (name, fileName) => {
  expect(buildIcsFileName(name)).toBe(fileName);
});
