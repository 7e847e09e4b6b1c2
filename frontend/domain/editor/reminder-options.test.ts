import { describeReminder, listReminderPresets, parseCustomReminder } from './reminder-options';

test.each([
  [0, 'At the start'],
  [90, '90 min before'],
  [60, '1 hour before'],
  [2880, '2 days before'],
  [40_320, '4 weeks before'],
])('a timed reminder of %i minutes reads "%s"', (minutes, expected) => {
  expect(describeReminder(minutes, { allDay: false, uses24HourClock: false })).toBe(expected);
});

test.each([
  [0, 'On the day at 9:00 am'],
  [540, 'On the day at 12:00 am'],
  [541, '1 day before at 11:59 pm'],
  [1440, '1 day before at 9:00 am'],
  [10_080, '1 week before at 9:00 am'],
])('all_day_reminder_time: %i minutes reads "%s"', (minutes, expected) => {
  expect(describeReminder(minutes, { allDay: true, uses24HourClock: false })).toBe(expected);
});

test('an all-day label follows the 24-hour clock', () => {
  expect(describeReminder(900, { allDay: true, uses24HourClock: true })).toBe(
    '1 day before at 18:00',
  );
});

test('the presets omit the reminders that the event has', () => {
  expect(listReminderPresets(true, [0, 1440])).toEqual([900, 2880, 10_080]);
});

describe.each([
  ['minutes', 40_320],
  ['hours', 672],
  ['days', 28],
  ['weeks', 4],
] as const)('a custom reminder in %s', (unit, max) => {
  test(`accepts ${max}`, () => {
    expect(parseCustomReminder(String(max), unit, [])).toEqual({ minutes: 40_320 });
  });

  test.each([String(max + 1), '', '1.5'])('rejects %j', (text) => {
    expect(parseCustomReminder(text, unit, []).error).toBe(
      `Enter a whole number from 0 to ${max}.`,
    );
  });
});

test('a custom reminder cannot repeat an existing one in another unit', () => {
  expect(parseCustomReminder('24', 'hours', [1440]).error).toBe(
    'This event already has that reminder.',
  );
});
