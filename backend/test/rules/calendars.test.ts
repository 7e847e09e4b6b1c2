import { LIMITS } from '@nofri/contracts/limits';
import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  buildCalendarDocument,
  CALENDAR_PATH,
  describeAccess,
  getDatabase,
  getVerdict,
  MEMBER_ROLES,
  setUpRulesTests,
} from '../support/rules';

const INVITE_PATH = `${CALENDAR_PATH}/private/invite`;

setUpRulesTests({ [INVITE_PATH]: { code: 'K7QM4XPD', expiresAt: '2027-01-08T00:00:00.000Z' } });

function listCalendars(database, uid) {
  return getDocs(
    query(collection(database, 'calendars'), where('memberUids', 'array-contains', uid)),
  );
}

function updateCalendar(database, changes) {
  return updateDoc(doc(database, CALENDAR_PATH), changes);
}

describeAccess('read the calendar', MEMBER_ROLES, (database) =>
  getDoc(doc(database, CALENDAR_PATH)),
);
describeAccess(
  'list one’s own calendars',
  [...MEMBER_ROLES, 'stranger', 'formerMember'],
  listCalendars,
);
describeAccess('list the owner’s calendars', ['owner'], (database) =>
  listCalendars(database, 'owner'),
);
describeAccess('list all calendars', [], (database) => getDocs(collection(database, 'calendars')));
describeAccess('create a calendar', [], (database, role) =>
  setDoc(doc(database, 'calendars/new'), { ...buildCalendarDocument([role]), ownerUid: role }),
);
describeAccess('delete the calendar', [], (database) => deleteDoc(doc(database, CALENDAR_PATH)));
describeAccess('change the name and color', ['owner'], (database) =>
  updateCalendar(database, { name: 'Home', color: '#aa00FF' }),
);
describeAccess('change a role', [], (database) =>
  updateCalendar(database, { 'members.member.role': 'owner' }),
);
describeAccess('add to memberUids', [], (database) =>
  updateCalendar(database, { memberUids: arrayUnion('stranger') }),
);
describeAccess('remove from memberUids', [], (database) =>
  updateCalendar(database, { memberUids: arrayRemove('member') }),
);
describeAccess('change ownerUid', [], (database) =>
  updateCalendar(database, { ownerUid: 'member' }),
);

describeAccess('read the invite code', ['owner'], (database) => getDoc(doc(database, INVITE_PATH)));
describeAccess('extend the invite', [], (database) =>
  updateDoc(doc(database, INVITE_PATH), { expiresAt: '2099-01-01T00:00:00.000Z' }),
);
describeAccess('delete the invite', [], (database) => deleteDoc(doc(database, INVITE_PATH)));

test.each([
  ['allow', 'a name at the limit', { name: 'a'.repeat(LIMITS.calendarNameLength) }],
  ['deny', 'a name over the limit', { name: 'a'.repeat(LIMITS.calendarNameLength + 1) }],
  ['deny', 'a blank name', { name: '  ' }],
  ['deny', 'a missing name', { name: deleteField() }],
  ['deny', 'a color that is not hexadecimal', { color: 'red' }],
  ['deny', 'a color with a suffix', { color: '#2F6FB3FF' }],
  ['deny', 'another kind', { kind: 'synced' }],
  ['deny', 'a plan field', { plan: 'premium' }],
])('%s the owner %s', async (expectedVerdict, _name, changes) => {
  expect(await getVerdict(updateCalendar(getDatabase('owner'), changes))).toBe(expectedVerdict);
});
