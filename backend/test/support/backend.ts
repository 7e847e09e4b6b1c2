import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@nofri/dev/emulators';
import {
  deleteApp as deleteAdminApp,
  initializeApp as initializeAdminApp,
} from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { buildEventDocument } from './documents';

const adminApp = initializeAdminApp();

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  await getFirestore().terminate();
  await deleteAdminApp(adminApp);
});

/** A signed-out instance of the client SDK. */
export function createClient() {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);
  return {
    auth,
    call: async (name, request) => (await httpsCallable(functions, name)(request)).data,
  };
}

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/** A signed-in client. With a null `displayName`, the account has no profile. */
export async function createUser(displayName = 'Mina') {
  const { uid, email } = await getAdminAuth().createUser({
    email: createEmail(),
    emailVerified: true,
  });
  const client = createClient();
  await signInWithCustomToken(client.auth, await getAdminAuth().createCustomToken(uid));
  if (displayName) await client.call('updateDisplayName', { displayName });
  return { ...client, uid, email, displayName };
}

export function buildCalendarRequest(overrides = {}) {
  return {
    calendarId: randomUUID(),
    name: 'Family',
    color: '#2F6FB3',
    kind: 'shared',
    ...overrides,
  };
}

/** A shared calendar that `memberNames` have joined, in that order. */
export async function createSharedCalendar(...memberNames) {
  const owner = await createUser('Mariam');
  const request = buildCalendarRequest();
  const { calendarId } = request;
  await owner.call('registerCalendar', request);
  const { code } = await owner.call('issueInviteCode', { calendarId });
  const members = [];
  for (const name of memberNames) {
    const member = await createUser(name);
    await member.call('joinCalendar', { code });
    members.push(member);
  }
  return { calendarId, code, owner, members };
}

export async function addEvent(calendarId, creator, overrides = {}) {
  const event = buildEventDocument({
    calendarId,
    createdByUid: creator.uid,
    createdByName: creator.displayName,
    ...overrides,
  });
  await getFirestore()
    .doc(`calendars/${calendarId}/events/${event.id}`)
    .set({ ...event, syncedAt: FieldValue.serverTimestamp() });
  return event;
}

export async function readDocument(documentPath) {
  return (await getFirestore().doc(documentPath).get()).data();
}

export function readCalendar(calendarId) {
  return readDocument(`calendars/${calendarId}`);
}

export function readEvent({ calendarId, id }) {
  return readDocument(`calendars/${calendarId}/events/${id}`);
}

/** Resolves with `success`, or with the failure reason of a refused call. */
export async function getOutcome(call) {
  try {
    await call;
    return 'success';
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

/** Polls until `getValue` resolves with a truthy value, which it returns. */
export async function waitUntil(getValue, timeoutMs = 90_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(100);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms`);
}
