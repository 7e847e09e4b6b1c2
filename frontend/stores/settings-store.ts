import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings/settings';
import type { CoreServices } from '@/services/services';

import type { DatabaseStore } from './storage/database-store';
import type { CollectionFormat } from './storage/shard';
import { getTimestamp } from './timestamp';

interface SettingsRecord {
  id: string;
  settings: Settings;
}

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export const SETTINGS_RECORD_ID = 'settings';

export const SETTINGS_FORMAT: CollectionFormat<SettingsRecord> = {
  name: 'settings',
  version: 1,
  getShardName: () => 'all',
  isRecord: (value): value is SettingsRecord =>
    settingsSchema.safeParse((value as SettingsRecord).settings).success,
};

export async function loadSettingsStore(
  { clock }: CoreServices,
  database: DatabaseStore,
): Promise<SettingsStore> {
  const collection = await database.getState().openCollection(SETTINGS_FORMAT);
  const readSettings = (): Settings =>
    collection.findRecord(SETTINGS_RECORD_ID)?.settings ?? DEFAULT_SETTINGS;

  const store = createStore<SettingsState>(() => ({
    settings: readSettings(),
    updateSettings: (changes) =>
      collection.write(() => {
        const updatedAt = getTimestamp(clock);
        const settings = { ...readSettings(), updatedAt, ...changes };
        return { upserts: [{ id: SETTINGS_RECORD_ID, settings }] };
      }),
  }));
  collection.subscribe(() => store.setState({ settings: readSettings() }));
  return store;
}
