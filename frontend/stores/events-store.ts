import type { EventRecord } from '@nofri/contracts/event';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EventChanges } from '@/domain/events/event-changes';
import { rebaseEdit } from '@/domain/sync/event-fields';

import type { DatabaseStore } from './storage/database-store';
import type { CollectionFormat } from './storage/shard';

/** The caller ends the Undo period by calling exactly one of these. */
interface UndoHandle {
  undo: () => Promise<void>;
  commit: () => void;
}

interface EditOptions {
  /** The record as it was when the editor opened. Only fields changed since then are applied. */
  baseEvent?: EventRecord;
  /** True for an event newly added in the editor: the calendar's other members are notified. */
  shouldNotify?: boolean;
}

interface EventsState {
  /** Every event that the user can see, those of hidden calendars included. */
  events: readonly EventRecord[];
  findEvent: (eventId: string) => EventRecord | undefined;
  /** Resolves once the changes are stored, and rejects if they are not. */
  applyChanges: (changes: EventChanges, options?: EditOptions) => Promise<void>;
  applyUndoableChanges: (changes: EventChanges) => Promise<UndoHandle>;
}

export type EventsStore = StoreApi<EventsState>;

/** Checks the shape only: events pass the full schema when they are written, and launch reads thousands. */
function isEventRecord(value: unknown): value is EventRecord {
  const event = value as EventRecord;
  return (
    typeof event.id === 'string' &&
    typeof event.calendarId === 'string' &&
    typeof event.title === 'string' &&
    typeof event.start === 'string' &&
    typeof event.end === 'string' &&
    !Number.isNaN(Date.parse(event.start.slice(0, 10)) + Date.parse(event.end.slice(0, 10))) &&
    Array.isArray(event.reminders) &&
    Array.isArray(event.exdates) &&
    Array.isArray(event.assigneeUids)
  );
}

export const EVENTS_FORMAT: CollectionFormat<EventRecord> = {
  name: 'events',
  version: 1,
  getShardName: (id) => id.slice(0, 2),
  isRecord: isEventRecord,
};

export async function loadEventsStore(database: DatabaseStore): Promise<EventsStore> {
  const collection = await database.getState().openCollection(EVENTS_FORMAT);

  const store = createStore<EventsState>(() => ({
    events: collection.listRecords(),
    findEvent: collection.findRecord,
    applyChanges: ({ upserts, removedIds }, { baseEvent } = {}) =>
      collection.write(() => ({
        upserts: upserts.map((event) =>
          event.id === baseEvent?.id
            ? rebaseEdit(collection.findRecord(event.id) ?? baseEvent, baseEvent, event)
            : event,
        ),
        removedIds,
      })),
    async applyUndoableChanges(changes) {
      const changedIds = [...changes.upserts.map(({ id }) => id), ...changes.removedIds];
      const inverseChanges = {
        upserts: changedIds.flatMap((id) => collection.findRecord(id) ?? []),
        removedIds: changedIds.filter((id) => !collection.findRecord(id)),
      };
      await collection.write(() => changes);
      return { undo: () => collection.write(() => inverseChanges), commit: () => undefined };
    },
  }));
  collection.subscribe(() => store.setState({ events: collection.listRecords() }));
  return store;
}
