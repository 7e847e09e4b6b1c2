import { MERGE_FIELDS } from '@nofri/contracts/documents';
import type { EventRecord } from '@nofri/contracts/event';

import type { EventChanges } from '../events/event-changes';
import { forwardEdits, listChangedFields, rebaseEdit } from './event-fields';
import type { Account } from './session';
import { getStamp, type PendingChange, type StoredEvent, toEventRecord } from './stored-event';

export interface EditOptions {
  /** The record as it was when the editor opened. Only fields changed since then are applied. */
  baseEvent?: EventRecord;
  /** True for an event newly added in the editor: the calendar's other members are notified. */
  shouldNotify?: boolean;
}

interface WriteContext {
  findEvent: (eventId: string) => StoredEvent | undefined;
  /** The account that syncs `event`; undefined for a local event. */
  findAccount: (event: StoredEvent) => Account | undefined;
  /** Epoch milliseconds. */
  now: number;
  createId: () => string;
}

type GroupLink = Pick<PendingChange, 'groupId' | 'replacementId' | 'originalId'>;

/** Keeps the changes that the stored record received while the editor was open. */
function rebaseChanges(
  { upserts, removedIds }: EventChanges,
  baseEvent: EventRecord | undefined,
  { findEvent }: WriteContext,
): EventChanges {
  const current = baseEvent && findEvent(baseEvent.id);
  const rebaseUpsert = (event: EventRecord): EventRecord => {
    if (!current) return event;
    if (event.id === current.id) return rebaseEdit(current, baseEvent, event);
    return removedIds.includes(current.id) ? forwardEdits(event, baseEvent, current) : event;
  };
  return { upserts: upserts.map(rebaseUpsert).map(toEventRecord), removedIds };
}

/** A document's path holds its calendar, so an event that enters or leaves a synced one is replaced. */
function replaceMovedEvents(changes: EventChanges, context: WriteContext): EventChanges {
  const { findEvent, findAccount, createId } = context;
  const movedEvents = new Set(
    changes.upserts.filter((event) => {
      const stored = findEvent(event.id) ?? event;
      return stored.calendarId !== event.calendarId && (findAccount(stored) ?? findAccount(event));
    }),
  );
  return {
    upserts: changes.upserts.map((event) =>
      movedEvents.has(event) ? { ...event, id: createId() } : event,
    ),
    removedIds: [...changes.removedIds, ...[...movedEvents].map(({ id }) => id)],
  };
}

/** A split or move creates one record for each one that it changes or removes, in the same order. */
function linkRecords(changes: EventChanges, { findEvent }: WriteContext): Map<string, GroupLink> {
  const upsertIds = changes.upserts.map(({ id }) => id);
  const newIds = upsertIds.filter((id) => !findEvent(id));
  const originals = [...upsertIds, ...changes.removedIds].flatMap((id) => findEvent(id) ?? []);
  const links = new Map<string, GroupLink>();
  if (newIds.length !== originals.length) return links;
  originals.forEach(({ id, pendingChange }, index) => {
    const groupId = pendingChange?.groupId ?? newIds[index];
    links.set(id, { groupId, replacementId: newIds[index] });
    links.set(newIds[index], { groupId, originalId: id });
  });
  return links;
}

function queueCreation(
  event: EventRecord,
  { uid, displayName }: Account,
  entry: Omit<PendingChange, 'fieldUpdatedAt'>,
  now: number,
): StoredEvent {
  const fieldUpdatedAt = Object.fromEntries(MERGE_FIELDS.map((field) => [field, now]));
  return {
    ...event,
    createdByUid: uid,
    createdByName: displayName,
    pendingChange: { ...entry, fieldUpdatedAt },
  };
}

function queueEdit(
  stored: StoredEvent,
  event: EventRecord,
  groupId: string | undefined,
  now: number,
): StoredEvent {
  const fields = listChangedFields(stored, event);
  const hasChanges = fields.length > 0 || String(stored.exdates) !== String(event.exdates);
  if (!hasChanges && !stored.deleted) return stored;
  const stamps = fields.map((field) => [field, Math.max(now, getStamp(stored, field) + 1)]);
  const { createdByUid, createdByName, pendingChange } = stored;
  return {
    ...stored,
    ...event,
    createdByUid,
    createdByName,
    deleted: false,
    pendingChange: {
      shouldNotify: pendingChange?.shouldNotify,
      groupId: groupId ?? pendingChange?.groupId,
      originalId: pendingChange?.originalId,
      fieldUpdatedAt: { ...pendingChange?.fieldUpdatedAt, ...Object.fromEntries(stamps) },
    },
  };
}

function queueDeletion(stored: StoredEvent, link: GroupLink | undefined, now: number): StoredEvent {
  return {
    ...stored,
    deleted: true,
    updatedAt: new Date(now).toISOString(),
    pendingChange: { fieldUpdatedAt: {}, ...stored.pendingChange, ...link },
  };
}

/**
 * Converts an edit into the records to store, with an outbox entry in each synced one. Sync
 * metadata and the creator come from the stored record or the account, never from `changes`.
 */
export function planLocalWrite(
  changes: EventChanges,
  { baseEvent, shouldNotify }: EditOptions,
  context: WriteContext,
): { upserts: StoredEvent[]; removedIds: string[] } {
  const { findEvent, findAccount, now } = context;
  const { upserts, removedIds } = replaceMovedEvents(
    rebaseChanges(changes, baseEvent, context),
    context,
  );
  const links = linkRecords({ upserts, removedIds }, context);

  function planUpsert(event: EventRecord): StoredEvent {
    const stored = findEvent(event.id);
    const account = findAccount(stored ?? event);
    if (!account) return { ...event, createdByUid: null, createdByName: null };
    const link = links.get(event.id);
    return stored
      ? queueEdit(stored, event, link?.groupId, now)
      : queueCreation(event, account, link ?? { shouldNotify }, now);
  }

  const removedEvents = removedIds.flatMap((id) => findEvent(id) ?? []);
  const deletions = removedEvents
    .filter(findAccount)
    .map((event) => queueDeletion(event, links.get(event.id), now));
  return {
    upserts: [...upserts.map(planUpsert), ...deletions],
    removedIds: removedEvents.filter((event) => !findAccount(event)).map(({ id }) => id),
  };
}
