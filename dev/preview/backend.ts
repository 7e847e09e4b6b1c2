import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

import { memoize } from '@/domain/memoize';

import { createEmulatorBackend, EMULATOR_OPTIONS } from '../emulator-backend';

export const getPreviewBackend = memoize((host: string) => {
  const app = initializeApp(EMULATOR_OPTIONS);
  return createEmulatorBackend(initializeAuth(app, { persistence: browserLocalPersistence }), host);
});
