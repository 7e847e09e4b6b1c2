import { buildMembership } from '@nofri/dev/sample-data/account';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';

import { describeCreator, listAssigneeNames, listMembers } from './members';

const calendar = buildCalendar({
  ...buildMembership('Mariam', 'Mina', 'Bishoy'),
  accountUid: 'mariam',
});

test('members are listed in the order in which ownership passes, whatever their key order', () => {
  const members = Object.fromEntries(Object.entries(calendar.members).reverse());
  const uids = listMembers({ ...calendar, members }).map(({ uid }) => uid);
  expect(uids).toEqual(['mariam', 'mina', 'bishoy']);
});

test.each([
  ['a renamed member', 'bishoy', 'Besho', 'Added by Bishoy'],
  ['a former member', 'teta', 'Teta', 'Added by Teta'],
  ['the user', 'mariam', 'Mariam', 'Added by you'],
  ['an event that awaits its upload', null, null, 'Added by you'],
])('describeCreator: %s', (_, createdByUid, createdByName, expected) => {
  expect(describeCreator(buildEvent({ createdByUid, createdByName }), calendar)).toBe(expected);
});

test('an event of a calendar that is not shared names no creator', () => {
  const event = buildEvent({ createdByUid: 'mariam', createdByName: 'Mariam' });
  expect(describeCreator(event, { ...calendar, kind: 'synced' })).toBeNull();
});

test('an assignee who has left is omitted', () => {
  const event = buildEvent({ assigneeUids: ['teta', 'mina'] });
  expect(listAssigneeNames(event, calendar)).toEqual(['Mina']);
});
