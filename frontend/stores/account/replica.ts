import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { type Session, SESSION_RECORD_ID } from '@/domain/sync/session';
import type { StoredEvent } from '@/domain/sync/stored-event';
import type { UnsavedChange } from '@/domain/sync/unsaved-change';
import type { CoreServices } from '@/services/services';

import { createSerialQueue, type TaskRunner } from '../serial-queue';
import type { Collection } from '../storage/collection';

interface ReplicaCollections {
  session: Collection<Session>;
  calendars: Collection<CalendarRecord>;
  events: Collection<StoredEvent>;
  unsavedChanges: Collection<UnsavedChange>;
}

type ReplicaServices = Pick<CoreServices, 'clock' | 'createId'>;

/**
 * All the data that sync can reach. It holds neither the storage nor the database, so no code that
 * receives only a replica can read practices.
 */
export interface Replica extends ReplicaCollections, ReplicaServices {
  /**
   * Every write runs inside this lock, so a task sees no half-finished change to another
   * collection. It is not reentrant: functions that take a replica expect their caller to hold it.
   */
  runExclusive: TaskRunner;
  /** The event ids of each edit whose Undo is on screen. */
  undoHolds: StoreApi<readonly ReadonlySet<string>[]>;
  /** By id, the calendars that the server withdrew since launch. An open editor may still use one. */
  lostCalendars: Map<string, CalendarRecord>;
  /** By former id, the new id of each calendar that received one since launch. */
  reassignedCalendarIds: Map<string, string>;
  getSession: () => Session | undefined;
  /** Does nothing when no user is signed in. */
  updateSession: (getChanges: (session: Session) => Partial<Session>) => Promise<void>;
  /** Tells the user of a refusal or a withdrawn calendar. */
  showNotice: (message: string) => void;
}

export function createReplica(
  { clock, createId }: ReplicaServices,
  collections: ReplicaCollections,
  showNotice: Replica['showNotice'],
): Replica {
  const getSession = (): Session | undefined => collections.session.findRecord(SESSION_RECORD_ID);
  return {
    ...collections,
    clock,
    createId,
    showNotice,
    runExclusive: createSerialQueue(),
    undoHolds: createStore<readonly ReadonlySet<string>[]>(() => []),
    lostCalendars: new Map(),
    reassignedCalendarIds: new Map(),
    getSession,
    updateSession: (getChanges) =>
      collections.session.write(() => {
        const session = getSession();
        return { upserts: session && [{ ...session, ...getChanges(session) }] };
      }),
  };
}
