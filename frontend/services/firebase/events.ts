import {
  type CalendarDocument,
  type EventDocument,
  eventDocumentSchema,
} from '@nofri/contracts/documents';
import {
  collection,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type Transaction,
  where,
} from 'firebase/firestore';

import { listOrphanedEvents } from '@/domain/sync/event-groups';
import { buildEventDocument } from '@/domain/sync/merge';
import { listCalendarIds } from '@/domain/sync/outbox';
import type { StoredEvent } from '@/domain/sync/stored-event';

import type { RemoteAccount } from '../backend';
import { type RequestRunner, toAccountError } from './errors';

/** Small enough for a slow connection to deliver a page within the request timeout. */
const PAGE_SIZE = 200;

type EventRequests = Pick<
  RemoteAccount,
  'readEvent' | 'pullEvents' | 'subscribeToEvents' | 'pushEvents'
>;

/** Returns null for a missing or invalid document: the rules accept dates such as 31 February. */
function parseEvent(snapshot: DocumentSnapshot): EventDocument | null {
  return snapshot.exists() ? (eventDocumentSchema.safeParse(snapshot.data()).data ?? null) : null;
}

function parseEvents(snapshots: DocumentSnapshot[]): EventDocument[] {
  return snapshots.flatMap((snapshot) => parseEvent(snapshot) ?? []);
}

export function createEventRequests(
  firestore: Firestore,
  uid: string,
  runRequest: RequestRunner,
): EventRequests {
  function getEventRef(calendarId: string, eventId: string): DocumentReference {
    return doc(firestore, 'calendars', calendarId, 'events', eventId);
  }

  function queryEvents(calendarId: string, cursor: number): Query {
    return query(
      collection(firestore, 'calendars', calendarId, 'events'),
      where('syncedAt', '>=', Timestamp.fromMillis(cursor)),
      orderBy('syncedAt'),
    );
  }

  async function mergeEvents(
    transaction: Transaction,
    events: readonly StoredEvent[],
  ): Promise<EventDocument[]> {
    const calendarIds = listCalendarIds(events);
    const [calendarSnapshots, eventSnapshots] = await Promise.all([
      Promise.all(calendarIds.map((id) => transaction.get(doc(firestore, 'calendars', id)))),
      Promise.all(events.map(({ calendarId, id }) => transaction.get(getEventRef(calendarId, id)))),
    ]);
    // The rules refuse the read of a calendar unless `uid` is among its members.
    const calendars = calendarSnapshots.map((snapshot) => snapshot.data() as CalendarDocument);
    const serverDocuments = eventSnapshots.map(parseEvent);
    const orphanedEvents = listOrphanedEvents(
      events.filter((_event, index) => !serverDocuments[index]),
      events.filter((_event, index) => serverDocuments[index]?.deleted),
    );
    return events.flatMap((event, index) => {
      if (orphanedEvents.includes(event)) return [];
      const { members, memberUids } = calendars[calendarIds.indexOf(event.calendarId)];
      const membership = { uid, displayName: members[uid].displayName, memberUids };
      const serverDocument = serverDocuments[index];
      const document = buildEventDocument(event, serverDocument, membership);
      if (document !== serverDocument) {
        transaction.set(eventSnapshots[index].ref, { ...document, syncedAt: serverTimestamp() });
      }
      return document;
    });
  }

  return {
    readEvent: (calendarId, eventId) =>
      runRequest(async () => parseEvent(await getDocFromServer(getEventRef(calendarId, eventId)))),
    async pullEvents(calendarId, cursor, onPage) {
      const firstPageQuery = query(queryEvents(calendarId, cursor), limit(PAGE_SIZE));
      let pageQuery = firstPageQuery;
      for (;;) {
        const { docs } = await runRequest(() => getDocsFromServer(pageQuery));
        const lastSyncedAt: Timestamp | undefined = docs.at(-1)?.get('syncedAt');
        await onPage(parseEvents(docs), lastSyncedAt && Math.floor(lastSyncedAt.toMillis()));
        if (docs.length < PAGE_SIZE) return;
        // The events of one transaction share a `syncedAt`, so a timestamp cannot mark a position.
        pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
      }
    },
    subscribeToEvents: (calendarId, cursor, { onValue, onError }) =>
      onSnapshot(
        queryEvents(calendarId, cursor),
        (snapshot) => {
          const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
          const documents = parseEvents(changes.map((change) => change.doc));
          if (documents.length > 0) onValue({ documents, isCurrent: !snapshot.metadata.fromCache });
        },
        (error) => onError(toAccountError(error)),
      ),
    pushEvents: (events) =>
      runRequest(() =>
        runTransaction(firestore, (transaction) => mergeEvents(transaction, events)),
      ),
  };
}
