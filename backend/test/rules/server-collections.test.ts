import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { describeAccess, setUpRulesTests } from '../support/rules';

const COLLECTION_NAMES = [
  'inviteCodes',
  'pushTokens',
  'emailChallenges',
  'rateLimits',
  'pushReceipts',
  'deletedCalendars',
];

setUpRulesTests(
  Object.fromEntries(COLLECTION_NAMES.map((name) => [`${name}/owner`, { uid: 'owner' }])),
);

describe.each(COLLECTION_NAMES)('%s', (name) => {
  describeAccess('read', [], (database) => getDoc(doc(database, name, 'owner')));
  describeAccess('list', [], (database) => getDocs(collection(database, name)));
  describeAccess('write', [], (database, role) => setDoc(doc(database, name, role), { uid: role }));
});

describeAccess('write a practice', [], (database, role) =>
  setDoc(doc(database, `users/${role}/practices/compline`), { name: 'Compline' }),
);
