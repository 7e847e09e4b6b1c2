import type { EventRecord } from '@nofri/contracts/event';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EventChanges } from '@/domain/events/event-changes';
import { isAccessible } from '@/domain/sync/calendar-changes';
import type { EditOptions } from '@/domain/sync/local-edits';
import type { StoredEvent } from '@/domain/sync/stored-event';

import { type UndoHandle, writeEdit, writeUndoableEdit } from './account/event-writes';
import type { Replica } from './account/replica';
import type { CollectionFormat } from './storage/shard';

interface EventsState {
  /** Every event that the user can see, those of hidden calendars included. */
  events: readonly EventRecord[];
  findEvent: (eventId: string) => EventRecord | undefined;
  /**
   * Resolves once the changes are stored, and rejects if they are not. In a synced calendar it also
   * sets a new event's creator and queues the changes for the server.
   */
  applyChanges: (changes: EventChanges, options?: EditOptions) => Promise<void>;
  /** The changed events are not pushed until the Undo period ends. */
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

export const EVENTS_FORMAT: CollectionFormat<StoredEvent> = {
  name: 'events',
  version: 1,
  getShardName: (id) => id.slice(0, 2),
  isRecord: isEventRecord,
};

export function createEventsStore(replica: Replica): EventsStore {
  function listInaccessibleIds(): string[] {
    return replica.calendars
      .listRecords()
      .filter((calendar) => !isAccessible(calendar, replica.getSession()?.account.uid))
      .map(({ id }) => id);
  }

  let inaccessibleIds = listInaccessibleIds();
  const isExposed = ({ deleted, calendarId }: EventRecord): boolean =>
    !deleted && !inaccessibleIds.includes(calendarId);
  const listEvents = (): EventRecord[] => replica.events.listRecords().filter(isExposed);

  const store = createStore<EventsState>(() => ({
    events: listEvents(),
    findEvent(eventId) {
      const event = replica.events.findRecord(eventId);
      return event && isExposed(event) ? event : undefined;
    },
    applyChanges: (changes, options) =>
      replica.runExclusive(() => writeEdit(replica, changes, options)),
    applyUndoableChanges: (changes) =>
      replica.runExclusive(() => writeUndoableEdit(replica, changes)),
  }));

  function refreshAccess(): void {
    const previousIds = inaccessibleIds;
    inaccessibleIds = listInaccessibleIds();
    if (inaccessibleIds.join() !== previousIds.join()) store.setState({ events: listEvents() });
  }

  replica.events.subscribe(() => store.setState({ events: listEvents() }));
  replica.calendars.subscribe(refreshAccess);
  replica.session.subscribe(refreshAccess);
  return store;
}
