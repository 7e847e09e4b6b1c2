import { buildEvent } from '@nofri/dev/sample-data/builders';

import { listDeleteScopes, listSaveScopes } from './edit-scopes';
import { getOccurrenceContent } from './occurrence-content';

test.each([
  [{ rrule: null }, '2027-03-03', ['all']],
  [{ rrule: 'FREQ=WEEKLY' }, '2027-03-03', ['this', 'all']],
  [{ rrule: 'FREQ=WEEKLY' }, '2027-03-10', ['this', 'following', 'all']],
  [{ rrule: 'FREQ=WEEKLY', exdates: ['2027-03-03'] }, '2027-03-10', ['this', 'all']],
  [{ rrule: 'FREQ=WEEKLY', cutoffDate: '2027-03-10' }, '2027-03-03', ['all']],
])('deleting %j on %s offers %j', (overrides, date, expected) => {
  expect(listDeleteScopes(buildEvent(overrides), date)).toEqual(expected);
});

test.each([
  ['FREQ=WEEKLY', { title: 'New' }, ['this', 'following', 'all']],
  ['FREQ=WEEKLY', { rrule: 'FREQ=WEEKLY;BYDAY=WE' }, ['this', 'following', 'all']],
  [
    'FREQ=WEEKLY',
    { start: '2027-03-09T10:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' },
    ['this', 'following'],
  ],
  ['FREQ=WEEKLY', { start: '2027-03-17T10:00' }, ['this', 'following']],
  ['FREQ=WEEKLY', { start: '2027-03-10T08:00' }, ['this', 'following', 'all']],
  ['FREQ=WEEKLY', { rrule: 'FREQ=DAILY' }, ['following', 'all']],
  ['FREQ=WEEKLY', { rrule: 'FREQ=WEEKLY;COUNT=9' }, ['following', 'all']],
  ['FREQ=WEEKLY', { rrule: null }, ['following', 'all']],
  ['FREQ=WEEKLY;BYDAY=MO,WE', { start: '2027-03-09T10:00' }, ['this', 'following']],
])('saving the second occurrence of %s with %j offers %j', (rrule, changes, expected) => {
  const event = buildEvent({ rrule });
  const edited = { ...getOccurrenceContent(event, '2027-03-10'), ...changes };
  expect(listSaveScopes(event, '2027-03-10', edited)).toEqual(expected);
});

test('changing the date of the first occurrence offers "all"', () => {
  const event = buildEvent({ rrule: 'FREQ=WEEKLY' });
  const edited = { ...getOccurrenceContent(event, '2027-03-03'), start: '2027-03-02T10:00' };
  expect(listSaveScopes(event, '2027-03-03', edited)).toEqual(['this', 'all']);
});
