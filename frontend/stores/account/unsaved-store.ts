import type { EventRecord } from '@nofri/contracts/event';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { copyEvent } from '@/domain/sync/stored-event';
import type { UnsavedChange } from '@/domain/sync/unsaved-change';

import { EVENTS_FORMAT } from '../events-store';
import type { CollectionFormat } from '../storage/shard';
import { addLocalCalendar, listAccessibleCalendars } from './calendar-writes';
import { writeEdit } from './event-writes';
import type { Replica } from './replica';
import { captureResult, type Result } from './result';

/** The "Not saved" list. */
interface UnsavedState {
  /** The signed-in account's, newest first. Show a reason with t(`sync.unsavedReasons.${reason}`). */
  changes: readonly UnsavedChange[];
  /** Adds the content to a calendar that only this user sees, and removes the entry. */
  copyChange: (change: UnsavedChange) => Promise<Result<EventRecord>>;
  dismissChanges: (changeIds: string[]) => Promise<Result>;
}

export type UnsavedStore = StoreApi<UnsavedState>;

export const UNSAVED_CHANGES_FORMAT: CollectionFormat<UnsavedChange> = {
  name: 'unsaved-changes',
  version: 1,
  getShardName: EVENTS_FORMAT.getShardName,
  isRecord: (value): value is UnsavedChange =>
    EVENTS_FORMAT.isRecord((value as UnsavedChange).event),
};

export function listUnsavedChanges(replica: Replica): UnsavedChange[] {
  return replica.unsavedChanges
    .listRecords()
    .filter(({ accountUid }) => accountUid === replica.getSession()?.account.uid)
    .sort((a, b) => b.rejectedAt - a.rejectedAt);
}

async function copyChange(replica: Replica, change: UnsavedChange): Promise<EventRecord> {
  // A synced calendar would refuse the same content again.
  const allowedKinds = change.reason === 'refused' ? ['local'] : ['local', 'synced'];
  const calendar =
    listAccessibleCalendars(replica).find(
      ({ kind, hidden }) => !hidden && allowedKinds.includes(kind),
    ) ?? (await addLocalCalendar(replica));
  // The entry's id is the copy's, so a repeated call makes no second copy.
  const event = copyEvent(change.event, change.id, calendar.id);
  await writeEdit(replica, { upserts: [event], removedIds: [] });
  await replica.unsavedChanges.write(() => ({ removedIds: [change.id] }));
  return event;
}

export function createUnsavedStore(replica: Replica): UnsavedStore {
  const { unsavedChanges, runExclusive } = replica;
  const store = createStore<UnsavedState>(() => ({
    changes: listUnsavedChanges(replica),
    copyChange: (change) => captureResult(() => runExclusive(() => copyChange(replica, change))),
    dismissChanges: (removedIds) =>
      captureResult(() => runExclusive(() => unsavedChanges.write(() => ({ removedIds })))),
  }));

  function refreshChanges(): void {
    const changes = listUnsavedChanges(replica);
    if (!shallow(changes, store.getState().changes)) store.setState({ changes });
  }

  unsavedChanges.subscribe(refreshChanges);
  replica.session.subscribe(refreshChanges);
  return store;
}
