import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { type Account, createSession } from '@/domain/sync/session';
import { buildStamps, type StoredEvent } from '@/domain/sync/stored-event';
import type { UnsavedChange } from '@/domain/sync/unsaved-change';
import type { KeyValueStorage } from '@/services/storage';
import { SESSION_FORMAT } from '@/stores/account/session-store';
import { UNSAVED_CHANGES_FORMAT } from '@/stores/account/unsaved-store';
import { CALENDARS_FORMAT } from '@/stores/calendars-store';
import { EVENTS_FORMAT } from '@/stores/events-store';

import type { AccountScript } from '../fakes/account';
import { SAMPLE_ACCOUNT } from './account';
import { seedCollection } from './seed-collection';

export interface AccountSeed {
  /**
   * Signs in `SAMPLE_ACCOUNT` with these changes. The seed's synced and shared calendars become that
   * account's, and so do those of their events that have no creator.
   */
  account?: Partial<Account>;
  /** An ISO instant. */
  lastSyncAt?: string;
  /** They stay pending only while the script is offline, or fails or stalls `pushEvents`. */
  pendingEventIds?: string[];
  unsavedChanges?: Pick<UnsavedChange, 'event' | 'calendarName' | 'reason'>[];
  /** For the browser preview. A component test changes `services.account.script` instead. */
  accountScript?: AccountScript;
}

export async function seedAccount(
  storage: KeyValueStorage,
  seed: AccountSeed & { calendars?: CalendarRecord[]; events?: EventRecord[] },
): Promise<void> {
  if (!seed.account) return;
  const account = { ...SAMPLE_ACCOUNT, ...seed.account };
  const accountUid = account.uid;
  const lastSyncAt = seed.lastSyncAt ? Date.parse(seed.lastSyncAt) : null;

  const calendars = (seed.calendars ?? [])
    .filter(({ kind }) => kind !== 'local')
    .map((calendar) => ({ ...calendar, accountUid }));
  const events = seed.events
    ?.filter(({ calendarId }) => calendars.some(({ id }) => id === calendarId))
    .map((event): StoredEvent => {
      const stamp = Date.parse(event.updatedAt);
      const isPending = seed.pendingEventIds?.includes(event.id);
      return {
        ...event,
        createdByUid: event.createdByUid ?? accountUid,
        createdByName: event.createdByName ?? account.displayName,
        fieldUpdatedAt: buildStamps(() => stamp),
        ...(isPending && { pendingChange: { fieldUpdatedAt: { title: stamp + 1 } } }),
      };
    });
  const unsavedChanges = seed.unsavedChanges?.map((change, index) => ({
    ...change,
    id: `unsaved-${index}`,
    accountUid,
    rejectedAt: Date.parse(change.event.updatedAt),
  }));

  await seedCollection(storage, CALENDARS_FORMAT, calendars);
  await seedCollection(storage, EVENTS_FORMAT, events);
  await seedCollection(storage, UNSAVED_CHANGES_FORMAT, unsavedChanges);
  await seedCollection(storage, SESSION_FORMAT, [
    { ...createSession(account, 'seed'), lastSyncAt },
  ]);
}
