import { randomUUID } from 'node:crypto';

import type { CoreServices } from '@/services/services';

import { createFakeStorage, type FakeStorage } from './storage';
import {
  createFakeClock,
  createFakeSystem,
  type FakeClock,
  type FakeSystem,
  type FakeSystemOptions,
} from './system';

interface FakeCoreServices extends CoreServices {
  storage: FakeStorage;
  clock: FakeClock;
  system: FakeSystem;
}

interface FakeCoreOptions extends FakeSystemOptions {
  now?: string;
  timeZone?: string;
}

/** For Node. By default it is 09:41 on Saturday 30 January 2027 in New York. */
export function createFakeCoreServices({
  now = '2027-01-30T14:41:00Z',
  timeZone = 'America/New_York',
  ...systemOptions
}: FakeCoreOptions = {}): FakeCoreServices {
  return {
    storage: createFakeStorage(),
    clock: createFakeClock(now, timeZone),
    system: createFakeSystem(systemOptions),
    createId: () => randomUUID(),
  };
}
