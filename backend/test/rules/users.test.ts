import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { describeAccess, getDatabase, getVerdict, setUpRulesTests } from '../support/rules';

const PROFILE_PATH = 'users/member';

setUpRulesTests({ [PROFILE_PATH]: { displayName: 'member', mutedCalendarIds: ['choir'] } });

describeAccess('read the member’s profile', ['member'], (database) =>
  getDoc(doc(database, PROFILE_PATH)),
);
describeAccess('list the profiles', [], (database) => getDocs(collection(database, 'users')));
describeAccess('mute a calendar for the member', ['member'], (database) =>
  updateDoc(doc(database, PROFILE_PATH), { mutedCalendarIds: ['choir', 'family'] }),
);
describeAccess('delete the member’s profile', [], (database) =>
  deleteDoc(doc(database, PROFILE_PATH)),
);

test.each([
  ['allow', 'no muted calendar', { mutedCalendarIds: [] }],
  ['allow', '1,000 muted calendars', { mutedCalendarIds: Array(1000).fill('family') }],
  ['deny', '1,001 muted calendars', { mutedCalendarIds: Array(1001).fill('family') }],
  ['deny', 'mutedCalendarIds that is not a list', { mutedCalendarIds: 'family' }],
  ['deny', 'a muted id that is a map', { mutedCalendarIds: [{ id: 'family' }] }],
  ['deny', 'a display name that bypasses the callable', { displayName: 'Mina' }],
  ['deny', 'a role field', { role: 'admin' }],
  ['deny', 'a plan field', { plan: 'premium' }],
  ['deny', 'the deletion flag', { isDeleting: false }],
  ['deny', 'a practices field', { practices: ['Compline'] }],
])('%s a user %s in their profile', async (expectedVerdict, _name, changes) => {
  const write = updateDoc(doc(getDatabase('member'), PROFILE_PATH), changes);
  expect(await getVerdict(write)).toBe(expectedVerdict);
});

test('deny a user the creation of their profile', async () => {
  const write = setDoc(doc(getDatabase('stranger'), 'users/stranger'), { mutedCalendarIds: [] });
  expect(await getVerdict(write)).toBe('deny');
});
