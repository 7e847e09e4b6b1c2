import type { EventRecord } from '@nofri/contracts/event';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/services/storage';
import { CALENDARS_FORMAT } from '@/stores/calendars-store';
import { EVENTS_FORMAT } from '@/stores/events-store';
import { SETTINGS_FORMAT, SETTINGS_RECORD_ID } from '@/stores/settings-store';

import { type AccountSeed, seedAccount } from './seed-account';
import { seedCollection } from './seed-collection';
import { type PracticeSeed, seedPractices } from './seed-practices';

export type Seed = {
  calendars?: CalendarRecord[];
  events?: EventRecord[];
  settings?: Partial<Settings>;
} & PracticeSeed &
  AccountSeed;

/** Writes `seed` as the app would have stored it. */
export async function seedStorage(storage: KeyValueStorage, seed: Seed): Promise<void> {
  await seedCollection(storage, CALENDARS_FORMAT, seed.calendars);
  await seedCollection(storage, EVENTS_FORMAT, seed.events);
  await seedCollection(
    storage,
    SETTINGS_FORMAT,
    seed.settings && [
      { id: SETTINGS_RECORD_ID, settings: { ...DEFAULT_SETTINGS, ...seed.settings } },
    ],
  );
  await seedPractices(storage, seed);
  await seedAccount(storage, seed);
}
