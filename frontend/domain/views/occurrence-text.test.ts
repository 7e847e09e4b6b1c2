import { describeOccurrenceTime } from './occurrence-text';

test.each([
  ['2027-03-03T10:00', '2027-03-03T11:00', false, '10:00 – 11:00 am'],
  ['2027-03-03T11:00', '2027-03-03T13:00', false, '11:00 am – 1:00 pm'],
  ['2027-03-03T11:00', '2027-03-03T13:00', true, '11:00 – 13:00'],
  ['2027-03-03T22:00', '2027-03-04T02:00', false, '10:00 pm – 4 Mar, 2:00 am'],
  ['2027-03-03T10:00', '2027-03-03T10:00', false, '10:00 am'],
  ['2027-03-03', '2027-03-03', false, 'All day'],
  ['2027-03-02', '2027-03-04', false, 'Day 2 of 3'],
])(
  '%s to %s (24-hour clock: %s) reads "%s" on 3 March',
  (start, end, uses24HourClock, expected) => {
    const occurrence = { event: { allDay: !start.includes('T') }, start, end };
    expect(describeOccurrenceTime(occurrence, '2027-03-03', uses24HourClock)).toBe(expected);
  },
);
