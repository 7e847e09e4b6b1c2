import {
  calendarDocumentSchema,
  type InviteDocument,
  userDocumentSchema,
} from '@nofri/contracts/documents';
import type { Auth, User } from 'firebase/auth';
import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  type QuerySnapshot,
  runTransaction,
  where,
} from 'firebase/firestore';

import { AccountError, checkAcceptance } from '../account-error';
import type { FunctionCaller, RemoteAccount, ServerCalendar } from '../backend';
import { type RequestRunner, runRequest, toAccountError } from './errors';
import { createEventRequests } from './events';

function parseCalendars({ docs }: QuerySnapshot): ServerCalendar[] {
  return docs.flatMap((snapshot) => {
    const { data } = calendarDocumentSchema.safeParse(snapshot.data());
    return data ? { ...data, id: snapshot.id } : [];
  });
}

export function createRemoteAccount(
  uid: string,
  auth: Auth,
  firestore: Firestore,
  callFunction: FunctionCaller,
): RemoteAccount {
  const calendarsQuery = query(
    collection(firestore, 'calendars'),
    where('memberUids', 'array-contains', uid),
  );

  function requireUser(): User {
    if (auth.currentUser?.uid !== uid) throw new AccountError('unauthenticated');
    return auth.currentUser;
  }

  /** Checks the user again afterwards: a denial caused by a lost sign-in must not discard an edit. */
  const runUserRequest: RequestRunner = (request) =>
    runRequest(async () => {
      await auth.authStateReady();
      requireUser();
      return request().finally(requireUser);
    });

  function readDocument(path: string): Promise<DocumentData | undefined> {
    return runUserRequest(async () => (await getDocFromServer(doc(firestore, path))).data());
  }

  /** A transaction fails offline, whereas `updateDoc` would stay unsettled in the SDK's memory. */
  function updateDocument(path: string, changes: DocumentData): Promise<void> {
    return runUserRequest(() =>
      runTransaction(firestore, async (transaction) => {
        transaction.update(doc(firestore, path), changes);
      }),
    );
  }

  return {
    ...createEventRequests(firestore, uid, runUserRequest),
    callFunction: (name, request) => runUserRequest(() => callFunction(name, request)),
    readServerTime: () =>
      runUserRequest(async () => {
        const { issuedAtTime } = await requireUser().getIdTokenResult(true);
        return Date.parse(issuedAtTime);
      }),
    readProfile: async () =>
      userDocumentSchema.safeParse(await readDocument(`users/${uid}`)).data ?? null,
    setCalendarMuted: (calendarId, isMuted) =>
      updateDocument(`users/${uid}`, {
        mutedCalendarIds: isMuted ? arrayUnion(calendarId) : arrayRemove(calendarId),
      }),
    listCalendars: () =>
      runUserRequest(async () => parseCalendars(await getDocsFromServer(calendarsQuery))),
    subscribeToCalendars: ({ onValue, onError }) =>
      onSnapshot(
        calendarsQuery,
        { includeMetadataChanges: true },
        (snapshot) => {
          // An offline snapshot is empty.
          if (!snapshot.metadata.fromCache) onValue(parseCalendars(snapshot));
        },
        (error) => onError(toAccountError(error)),
      ),
    isMember: (calendarId) => checkAcceptance(readDocument(`calendars/${calendarId}`)),
    updateCalendar: (calendarId, changes) => updateDocument(`calendars/${calendarId}`, changes),
    async readInvite(calendarId) {
      const invite = await readDocument(`calendars/${calendarId}/private/invite`);
      return (invite as InviteDocument | undefined) ?? null;
    },
  };
}
