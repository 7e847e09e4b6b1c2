import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { buildPractice } from '@nofri/dev/sample-data/practices';

import { toWallTime } from '../dates/time-zone';
import { planNotifications } from './plan-notifications';

const TIME_ZONE = 'America/New_York';
const DIGEST_ON = { digestOn: true, digestTime: '07:00' };
const LAST_NOTICE = /Open Nofri to keep them coming/;

/** Plans at 09:41 on Saturday 30 January 2027. */
function buildPlan(overrides) {
  return planNotifications({
    events: [],
    calendars: [buildCalendar()],
    uid: null,
    practices: [],
    settings: { digestOn: false, digestTime: '07:00' },
    uses24HourClock: false,
    now: Date.parse('2027-01-30T14:41:00Z'),
    timeZone: TIME_ZONE,
    pendingLimit: 60,
    ...overrides,
  });
}

function buildTimedEvent(start, overrides) {
  return buildEvent({ start, end: start, reminders: [10], ...overrides });
}

function buildAllDayEvent(date, reminders) {
  return buildEvent({ allDay: true, tz: null, start: date, end: date, reminders });
}

function buildHourlyPractices(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildPractice({ id: String(index), reminderTime: `${10 + index}:00`, ...overrides }),
  );
}

function listDeliveryTimes(plan) {
  return plan
    .filter(({ trigger }) => trigger.type === 'date')
    .map(({ trigger }) => toWallTime(trigger.instant, TIME_ZONE));
}

function selectLastNotices(plan) {
  return plan.filter(({ body }) => LAST_NOTICE.test(body));
}

describe('event reminders', () => {
  test('reminder_after_first_occurrence: a series of seven has seven notifications at 07:50', () => {
    const plan = buildPlan({
      events: [buildTimedEvent('2027-02-01T08:00', { rrule: 'FREQ=DAILY;COUNT=7' })],
    });
    expect(listDeliveryTimes(plan)).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-02-0${day}T07:50`),
    );
    expect(selectLastNotices(plan)).toEqual([]);
  });

  test('all_day_reminder_time: one day before 3 March is 09:00 on 2 March', () => {
    const plan = buildPlan({ events: [buildAllDayEvent('2027-03-03', [1440])] });
    expect(listDeliveryTimes(plan)).toEqual(['2027-03-02T09:00']);
  });

  test('an all-day reminder stays at 09:00 across the start of DST', () => {
    const plan = buildPlan({ events: [buildAllDayEvent('2027-03-14', [0, 1440])] });
    expect(listDeliveryTimes(plan)).toEqual(['2027-03-13T09:00', '2027-03-14T09:00']);
  });

  test('an event of another zone keeps its instant in the hour that the device repeats', () => {
    const events = [buildTimedEvent('2027-11-07T06:30', { tz: 'Europe/London', reminders: [0] })];
    expect(buildPlan({ events })[0].trigger.instant).toBe(Date.parse('2027-11-07T06:30Z'));
  });

  test('a reminder names the start relative to its delivery and links to the occurrence', () => {
    const events = [
      buildEvent({ id: 'dentist', location: 'Park Street', reminders: [30, 1440, 40_320] }),
    ];
    const plan = buildPlan({ events });
    expect(plan.map(({ body }) => body)).toEqual([
      'Wednesday 3 March · 10:00 – 11:00 am · Park Street',
      'Tomorrow · 10:00 – 11:00 am · Park Street',
      'Today · 10:00 – 11:00 am · Park Street',
    ]);
    expect(plan[0]).toMatchObject({ title: 'Dentist', link: 'nofri://event/dentist/2027-03-03' });
  });

  test('a reminder whose time has passed is left out', () => {
    const events = [buildTimedEvent('2027-01-30T10:00', { reminders: [10, 19, 30] })];
    expect(listDeliveryTimes(buildPlan({ events }))).toEqual(['2027-01-30T09:50']);
  });

  test('a deleted occurrence has no reminder', () => {
    const events = [
      buildTimedEvent('2027-02-01T08:00', { rrule: 'FREQ=DAILY;COUNT=2', exdates: ['2027-02-01'] }),
    ];
    expect(listDeliveryTimes(buildPlan({ events }))).toEqual(['2027-02-02T07:50']);
  });

  test('hiding a calendar does not silence its reminders', () => {
    const calendars = [buildCalendar({ hidden: true })];
    expect(buildPlan({ calendars, events: [buildEvent({ reminders: [10] })] })).toHaveLength(1);
  });

  test.each([
    ['rings for its creator', 'mariam', ['mina'], 1],
    ['rings for an assignee', 'mina', ['mina'], 1],
    ['is silent for another member', 'bishoy', ['mina'], 0],
    ['rings for every member when it has no assignee', 'bishoy', [], 1],
  ])('a shared event %s', (_, uid, assigneeUids, expectedCount) => {
    const events = [buildEvent({ reminders: [10], createdByUid: 'mariam', assigneeUids })];
    const calendars = [buildCalendar({ kind: 'shared' })];
    expect(buildPlan({ events, calendars, uid })).toHaveLength(expectedCount);
  });
});

describe('practice reminders', () => {
  const prayer = buildPractice({ reminderTime: '06:30' });
  const gospel = buildPractice({ id: 'gospel', name: 'Gospel', reminderTime: '06:30' });

  test('daily practices that share a time share one repeating trigger', () => {
    expect(buildPlan({ practices: [prayer, gospel] })).toMatchObject([
      {
        title: 'Jesus Prayer, Gospel',
        link: 'nofri://practices',
        practiceIds: ['prayer', 'gospel'],
        trigger: { type: 'daily', time: '06:30' },
      },
    ]);
  });

  test('a weekly trigger names only the practices of its weekday', () => {
    const plan = buildPlan({
      practices: [
        { ...prayer, days: [3, 5] },
        { ...gospel, days: [5] },
      ],
    });
    expect(plan).toMatchObject([
      { practiceIds: ['prayer'], trigger: { type: 'weekly', weekday: 3 } },
      { practiceIds: ['prayer', 'gospel'], trigger: { type: 'weekly', weekday: 5 } },
    ]);
  });

  test('a paused practice has no reminder', () => {
    expect(buildPlan({ practices: [{ ...prayer, active: false }] })).toEqual([]);
  });

  test('reminders past the 25 repeating triggers compete by date with event reminders', () => {
    const plan = buildPlan({
      practices: buildHourlyPractices(9, { days: [1, 3, 5] }),
      events: [buildTimedEvent('2027-02-04T12:00')],
    });
    expect(plan).toHaveLength(60);
    expect(plan.filter(({ trigger }) => trigger.type === 'weekly')).toHaveLength(25);
    expect(listDeliveryTimes(plan).slice(0, 4)).toEqual([
      '2027-02-03T18:00',
      '2027-02-04T11:50',
      '2027-02-05T18:00',
      '2027-02-10T18:00',
    ]);
    expect(selectLastNotices(plan)).toEqual([plan.at(-1)]);
  });
});

describe('the digest', () => {
  test.each([
    ['07:00', '2027-01-31T07:00', '2027-02-13T07:00'],
    ['20:00', '2027-01-30T20:00', '2027-02-12T20:00'],
  ])('at %s it has 14 dated notifications from %s', (digestTime, firstTime, lastTime) => {
    const times = listDeliveryTimes(buildPlan({ settings: { digestOn: true, digestTime } }));
    expect([times.length, times[0], times.at(-1)]).toEqual([14, firstTime, lastTime]);
  });

  test('a notification names its own day’s feast, fast and saint, and links to that day', () => {
    const plan = buildPlan({ settings: DIGEST_ON, now: Date.parse('2026-04-10T00:00Z') });
    expect(plan[2]).toMatchObject({
      title: '4 Parmoute · Pascha, Feast of the Resurrection',
      body: expect.stringMatching(/^No fast · Holy Fifty, day 1 · .*Victor/),
      link: 'nofri://digest/2026-04-12',
    });
  });

  test('only the fourteenth says that it is the last', () => {
    const plan = buildPlan({ settings: DIGEST_ON });
    expect(selectLastNotices(plan)).toEqual([plan[13]]);
  });
});

describe('the pending limit', () => {
  test('reminder_pending_limit: seven daily practices and the digest leave room for day 20', () => {
    const plan = buildPlan({
      practices: buildHourlyPractices(7),
      settings: DIGEST_ON,
      events: [buildTimedEvent('2027-02-19T12:00')],
    });
    expect(plan.length).toBeLessThanOrEqual(60);
    expect(listDeliveryTimes(plan)).toContain('2027-02-19T11:50');
    expect(plan.filter(({ trigger }) => trigger.type === 'daily')).toHaveLength(7);
  });

  test.each([
    [60, '2027-03-02T19:50'],
    [200, '2027-05-11T19:50'],
  ])(
    'a limit of %i keeps the soonest reminders, and the last says so',
    (pendingLimit, lastTime) => {
      const events = ['2027-02-01T20:00', '2027-02-01T08:00'].map((start) =>
        buildTimedEvent(start, { rrule: 'FREQ=DAILY' }),
      );
      const plan = buildPlan({ events, pendingLimit });
      expect(new Set(plan.map(({ id }) => id)).size).toBe(pendingLimit);
      expect(listDeliveryTimes(selectLastNotices(plan))).toEqual([lastTime]);
    },
  );

  test('a plan that holds every reminder exactly has no notice', () => {
    const plan = buildPlan({
      events: [buildTimedEvent('2027-02-01T08:00', { rrule: 'FREQ=DAILY;COUNT=60' })],
    });
    expect([plan.length, selectLastNotices(plan)]).toEqual([60, []]);
  });

  test('beyond a year, the first reminder is planned and says that it is the last', () => {
    const plan = buildPlan({
      events: [buildTimedEvent('2031-06-01T12:00'), buildTimedEvent('2029-06-01T12:00')],
    });
    expect(listDeliveryTimes(plan)).toEqual(['2029-06-01T11:50']);
    expect(plan[0].body).toMatch(LAST_NOTICE);
  });
});
