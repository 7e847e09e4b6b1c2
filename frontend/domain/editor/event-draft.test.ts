import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';

import { getDefaultCalendarId, normalizeContent } from './event-draft';

const calendars = [
  buildCalendar({ id: 'work', hidden: true }),
  buildCalendar({ id: 'family' }),
  buildCalendar({ id: 'church' }),
];

test.each([
  ['church', 'church'],
  ['deleted', 'family'],
  [null, 'family'],
])('with lastCalendarId %s the default calendar is %s', (lastCalendarId, expected) => {
  expect(getDefaultCalendarId(calendars, lastCalendarId)).toBe(expected);
});

test('there is a default calendar when every calendar is hidden', () => {
  expect(getDefaultCalendarId(calendars.slice(0, 1), null)).toBe('work');
});

test('blank location and notes become null', () => {
  const content = buildEvent({ location: '  ', notes: '\n' });
  expect(normalizeContent(content, buildCalendar())).toMatchObject({ location: null, notes: null });
});

test('an assignee who has left the calendar is dropped', () => {
  const content = buildEvent({ assigneeUids: ['mina', 'mariam'] });
  const calendar = buildCalendar({ kind: 'shared', memberUids: ['bishoy', 'mariam'] });
  expect(normalizeContent(content, calendar).assigneeUids).toEqual(['mariam']);
});
