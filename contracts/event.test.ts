import { buildEvent } from '@nofri/dev/sample-data/builders';

import { eventRecordSchema } from './event';

function listIssues(overrides) {
  const result = eventRecordSchema.safeParse(buildEvent(overrides));
  return result.error?.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`) ?? [];
}

test.each([
  ['a title of 120 characters', { title: 'a'.repeat(120) }],
  ['an end equal to the start', { start: '2027-03-03T10:00', end: '2027-03-03T10:00' }],
  ['a one-day all-day event', { allDay: true, tz: null, start: '2027-03-03', end: '2027-03-03' }],
  ['reminders at both limits', { reminders: [0, 40320] }],
])('accepts %s', (_name, overrides) => {
  expect(listIssues(overrides)).toEqual([]);
});

test.each([
  ['a blank title', { title: '  ' }, 'title: required'],
  ['a title of 61 emoji', { title: '🙏'.repeat(61) }, 'title: tooLong'],
  ['a location of 201 characters', { location: 'a'.repeat(201) }, 'location: tooLong'],
  ['notes of 5,001 characters', { notes: 'a'.repeat(5001) }, 'notes: tooLong'],
  [
    'an end before the start',
    { start: '2027-03-03T10:00', end: '2027-03-03T09:59' },
    'end: endBeforeStart',
  ],
  ['an all-day event with times', { allDay: true }, 'allDay: scheduleMismatch'],
  ['six reminders', { reminders: [1, 2, 3, 4, 5, 6] }, 'reminders: tooMany'],
  ['a duplicate reminder', { reminders: [5, 5] }, 'reminders: duplicate'],
  ['a reminder beyond four weeks', { reminders: [40321] }, 'reminders: outOfRange'],
])('rejects %s', (_name, overrides, expectedIssue) => {
  expect(listIssues(overrides)).toEqual([expectedIssue]);
});
