import {
  createDefaultSchedule,
  moveStart,
  toAllDaySchedule,
  toTimedSchedule,
} from './schedule-edits';

const timeZone = 'Africa/Cairo';
const buildTimed = (start, end) => ({ allDay: false, start, end, tz: timeZone });
const buildAllDay = (start, end) => ({ allDay: true, start, end, tz: null });

test.each([
  ['the next full hour today', { date: '2027-01-30' }, '08:41', '01-30T09:00', '01-30T10:00'],
  [
    '23:00 in the last hour of today',
    { date: '2027-01-30' },
    '23:20',
    '01-30T23:00',
    '01-31T00:00',
  ],
  ['09:00 on another date', { date: '2027-03-03' }, '23:20', '03-03T09:00', '03-03T10:00'],
  ['a given time', { date: '2027-01-30', time: '06:30' }, '08:41', '01-30T06:30', '01-30T07:30'],
])('a new event starts at %s', (_, slot, time, start, end) => {
  expect(createDefaultSchedule(slot, { now: `2027-01-30T${time}`, timeZone })).toEqual(
    buildTimed(`2027-${start}`, `2027-${end}`),
  );
});

test('moving the start keeps the duration across midnight', () => {
  const schedule = buildTimed('2027-12-30T10:00', '2027-12-30T12:30');
  expect(moveStart(schedule, '2027-12-31T23:00').end).toBe('2028-01-01T01:30');
});

test('moving the start of an all-day event keeps its day count', () => {
  expect(moveStart(buildAllDay('2028-01-10', '2028-01-12'), '2028-02-28').end).toBe('2028-03-01');
});

test('moving the start keeps an end that was set before it', () => {
  const schedule = buildTimed('2027-03-03T09:00', '2027-03-03T08:30');
  expect(moveStart(schedule, '2027-03-03T08:00').end).toBe('2027-03-03T08:30');
});

describe.each([
  ['one date', '2027-03-03T23:00', '2027-03-03'],
  ['an end at midnight', '2027-03-04T00:00', '2027-03-03'],
  ['two dates', '2027-03-04T02:00', '2027-03-04'],
])('a timed schedule with %s', (_, end, lastDate) => {
  const timed = buildTimed('2027-03-03T22:00', end);

  test('becomes all-day on the dates that it covers', () => {
    expect(toAllDaySchedule(timed)).toEqual(buildAllDay('2027-03-03', lastDate));
  });

  test('is restored when all-day is turned off again', () => {
    expect(toTimedSchedule(toAllDaySchedule(timed), timed)).toEqual(timed);
  });
});

test('turning all-day off keeps the dates chosen meanwhile', () => {
  const template = buildTimed('2027-03-03T10:00', '2027-03-03T11:00');
  expect(toTimedSchedule(buildAllDay('2027-04-01', '2027-04-03'), template)).toEqual(
    buildTimed('2027-04-01T10:00', '2027-04-03T11:00'),
  );
});

test('overnight times restored on a single date end on the next date', () => {
  const template = buildTimed('2027-03-03T22:00', '2027-03-04T02:00');
  expect(toTimedSchedule(buildAllDay('2027-04-01', '2027-04-01'), template)).toEqual(
    buildTimed('2027-04-01T22:00', '2027-04-02T02:00'),
  );
});
