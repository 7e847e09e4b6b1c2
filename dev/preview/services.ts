import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { FakeAppleButton } from '../fakes/apple-button';
import { createFakeStorage, createMemoryStorage } from '../fakes/storage';
import { createFakeClock, createFakeSystem, type FakeSystemOptions } from '../fakes/system';
import type { Seed } from '../sample-data/seed-storage';
import { createPreviewAccountServices } from './account';
import { PreviewDateTimePicker } from './date-time-picker';
import { createPreviewFileServices } from './files';
import { createPreviewNotifications } from './notifications';
import { createPreviewWidgets } from './widgets';

/** Browser tests set these on `window` before the page loads. */
export interface PreviewOptions extends FakeSystemOptions {
  now?: string;
  /** Written only into an empty storage, so a reload keeps later edits. */
  seed?: Seed;
  /** For seeds beyond the browser's 5 MB quota. Nothing survives a reload. */
  usesMemoryStorage?: boolean;
  shouldFailReads?: boolean;
}

export function createPreviewServices(options: PreviewOptions): Services {
  const storage = createFakeStorage(
    options.usesMemoryStorage ? createMemoryStorage() : AsyncStorage,
  );
  storage.shouldFailReads = options.shouldFailReads ?? false;
  const system = createFakeSystem(options);
  document.addEventListener('visibilitychange', () => system.setForeground(!document.hidden));
  return {
    storage,
    clock: createFakeClock(
      options.now ?? new Date().toISOString(),
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
    system,
    createId: randomUUID,
    AppleButton: FakeAppleButton,
    DateTimePicker: PreviewDateTimePicker,
    notifications: createPreviewNotifications(),
    account: createPreviewAccountServices(),
    files: createPreviewFileServices(),
    widgets: createPreviewWidgets(),
  };
}
