import type { EventDocument } from '@nofri/contracts/documents';
import type { EventRecord } from '@nofri/contracts/event';

import { forwardEdits, listChangedFields } from './event-fields';
import { mergeServerEvent, toStoredEvent } from './merge';
import { getStamp, hasUnsentContent, type StoredEvent } from './stored-event';

type EventFinder = (eventId: string) => StoredEvent | undefined;

interface ServerWrite {
  upserts: StoredEvent[];
  removedIds: string[];
  /** Pending edits that met a tombstone. */
  rejectedEvents: StoredEvent[];
  /** Events waiting for upload that another device has uploaded with different content. */
  supersededEvents: StoredEvent[];
  /** The new records of unsent moves, with the server's changes to their originals applied. */
  forwardedEdits: EventRecord[];
}

/** Follows unsent moves from `event` to the record that now holds its content. */
function findReplacement(event: StoredEvent, findEvent: EventFinder): StoredEvent | undefined {
  const replacementId = event.pendingChange?.replacementId;
  const replacement = replacementId === undefined ? undefined : findEvent(replacementId);
  return replacement?.deleted ? findReplacement(replacement, findEvent) : replacement;
}

/** Two devices can upload copies of one backup. Both stamp every field 0, so neither is later. */
function isConflictingUpload(stored: StoredEvent, merged: StoredEvent): boolean {
  return (
    !stored.fieldUpdatedAt &&
    listChangedFields(stored, merged).some(
      (field) => field !== 'assigneeUids' && getStamp(merged, field) === 0,
    )
  );
}

/** Converts pulled or acknowledged documents, which have distinct ids, into the records to store. */
export function planServerWrite(
  documents: readonly EventDocument[],
  findEvent: EventFinder,
): ServerWrite {
  const write: ServerWrite = {
    upserts: [],
    removedIds: [],
    rejectedEvents: [],
    supersededEvents: [],
    forwardedEdits: [],
  };
  for (const document of documents) {
    const stored = findEvent(document.id);
    // A member chooses a document's id, and must not reach an event of another calendar with it.
    if (stored && stored.calendarId !== document.calendarId) continue;
    if (!stored) {
      if (!document.deleted) write.upserts.push(toStoredEvent(document));
    } else if (document.deleted) {
      write.removedIds.push(stored.id);
      if (hasUnsentContent(stored)) write.rejectedEvents.push(stored);
    } else {
      const merged = mergeServerEvent(stored, document);
      if (merged !== stored) write.upserts.push(merged);
      if (isConflictingUpload(stored, merged)) write.supersededEvents.push(stored);
      const replacement = findReplacement(stored, findEvent);
      if (replacement) write.forwardedEdits.push(forwardEdits(replacement, stored, merged));
    }
  }
  return write;
}
