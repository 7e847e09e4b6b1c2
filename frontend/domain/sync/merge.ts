import {
  createTombstone,
  type EventDocument,
  type LiveEventDocument,
  MERGE_FIELDS,
} from '@nofri/contracts/documents';

import { listAddedExdates, listChangedFields, mergeExdates, pickFields } from './event-fields';
import {
  buildStamps,
  getServerStamp,
  getStamp,
  isPending,
  type PendingChange,
  type StoredEvent,
  toEventRecord,
} from './stored-event';

/** The pushing user and the calendar's members, as the push transaction read them. */
interface Membership {
  uid: string;
  displayName: string;
  memberUids: readonly string[];
}

export function toStoredEvent(document: LiveEventDocument): StoredEvent {
  return { ...toEventRecord(document), fieldUpdatedAt: document.fieldUpdatedAt };
}

function isUpToDate(event: StoredEvent, document: LiveEventDocument): boolean {
  return (
    !isPending(event) &&
    MERGE_FIELDS.every((field) => getStamp(event, field) === document.fieldUpdatedAt[field]) &&
    listChangedFields(event, document).length + listAddedExdates(event, document).length === 0
  );
}

/** The part of the outbox entry of `event` that `document` neither contains nor supersedes. */
function getRemainingChange(
  event: StoredEvent,
  document: LiveEventDocument,
): PendingChange | undefined {
  if (!isPending(event)) return undefined;
  const stamps = MERGE_FIELDS.flatMap((field) => {
    const stamp = event.pendingChange?.fieldUpdatedAt[field];
    return stamp && stamp > document.fieldUpdatedAt[field] ? [[field, stamp]] : [];
  });
  return event.deleted || stamps.length + listAddedExdates(document, event).length > 0
    ? { ...event.pendingChange, fieldUpdatedAt: Object.fromEntries(stamps) }
    : undefined;
}

/**
 * Merges per field: the later stamp wins, and the server wins a tie. It serves both a pull and a
 * push's acknowledgement, so an edit made during the push stays pending. Returns `event` itself
 * when nothing changes.
 */
export function mergeServerEvent(event: StoredEvent, document: LiveEventDocument): StoredEvent {
  if (isUpToDate(event, document)) return event;
  const serverStamps = document.fieldUpdatedAt;
  const localFields = MERGE_FIELDS.filter((field) => getStamp(event, field) > serverStamps[field]);
  const pendingChange = getRemainingChange(event, document);
  return {
    ...toEventRecord(document),
    ...pickFields(event, localFields),
    exdates: mergeExdates(event.exdates, document.exdates),
    fieldUpdatedAt: buildStamps((field) =>
      Math.max(getServerStamp(event, field), serverStamps[field]),
    ),
    ...(pendingChange && { pendingChange, deleted: event.deleted, updatedAt: event.updatedAt }),
  };
}

/** The document after `event` is pushed. It is `serverDocument` itself when no write is needed. */
export function buildEventDocument(
  event: StoredEvent,
  serverDocument: EventDocument | null,
  { uid, displayName, memberUids }: Membership,
): EventDocument {
  if (serverDocument?.deleted) return serverDocument;
  if (event.deleted) return createTombstone({ ...event, createdByUid: uid }, event.updatedAt);
  const merged = serverDocument ? mergeServerEvent(event, serverDocument) : event;
  if (serverDocument && !merged.pendingChange) return serverDocument;
  return {
    ...toEventRecord(merged),
    createdByUid: uid,
    createdByName: displayName,
    assigneeUids: merged.assigneeUids.filter((assigneeUid) => memberUids.includes(assigneeUid)),
    deleted: false,
    fieldUpdatedAt: buildStamps((field) => getStamp(merged, field)),
    shouldNotify: (serverDocument ?? event.pendingChange)?.shouldNotify ?? false,
  };
}
