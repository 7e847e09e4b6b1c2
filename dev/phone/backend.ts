import { memoize } from '@/domain/memoize';
import { initializePhoneAuth } from '@/services/firebase/phone-auth';

import { createEmulatorBackend, EMULATOR_OPTIONS } from '../emulator-backend';

export const getPhoneBackend = memoize((host: string) =>
  createEmulatorBackend(initializePhoneAuth(EMULATOR_OPTIONS), host),
);
