import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

const ROLES = ['signedOut', 'stranger', 'formerMember', 'member', 'creator', 'owner'];
export const MEMBER_ROLES = ['owner', 'creator', 'member'];

export const CALENDAR_PATH = 'calendars/family';

let environment;
const databasesByRole = new Map();

/** A role is also the uid and the display name of its user. */
export function buildCalendarDocument(memberUids = MEMBER_ROLES) {
  const joinedAt = '2027-01-01T00:00:00.000Z';
  const memberEntries = memberUids.map((uid) => [
    uid,
    { displayName: uid, role: uid === 'owner' ? 'owner' : 'member', joinedAt },
  ]);
  return {
    name: 'Family',
    color: '#2F6FB3',
    kind: 'shared',
    ownerUid: 'owner',
    memberUids,
    members: Object.fromEntries(memberEntries),
    createdAt: joinedAt,
  };
}

export function getDatabase(role) {
  return databasesByRole.get(role);
}

export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    for (const [documentPath, data] of Object.entries(documentsByPath)) {
      batch.set(doc(database, documentPath), data);
    }
    return batch.commit();
  });
}

/** Before each test, resets the database to the calendar and `documentsByPath`. */
export function setUpRulesTests(documentsByPath = {}) {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-nofri-rules',
      firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
    });
    for (const role of ROLES) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      databasesByRole.set(role, context.firestore());
    }
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({ [CALENDAR_PATH]: buildCalendarDocument(), ...documentsByPath });
  });
  afterAll(() => environment.cleanup());
}

/** Firestore also reports its expression limit as `permission-denied`; this tells them apart. */
export async function getVerdict(operation) {
  try {
    await operation;
    return 'allow';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return error.message.includes('maximum of 1000 expressions') ? 'expressionLimit' : 'deny';
  }
}

/** Defines one test for each role. */
export function describeAccess(name, allowedRoles, runOperation) {
  const cases = ROLES.map((role) => [allowedRoles.includes(role) ? 'allow' : 'deny', role]);
  describe(name, () => {
    test.each(cases)('%s %s', async (expectedVerdict, role) => {
      expect(await getVerdict(runOperation(getDatabase(role), role))).toBe(expectedVerdict);
    });
  });
}
