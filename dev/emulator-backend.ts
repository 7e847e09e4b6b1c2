import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '@/services/backend';
import { createFirebaseBackend } from '@/services/firebase/backend';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulators';

export const EMULATOR_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };

/** The app's real Firebase adapter, with `auth.app` pointed at the emulators on `host`. */
export function createEmulatorBackend(auth: Auth, host: string): Backend {
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(auth.app), host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(getFunctions(auth.app), host, EMULATOR_PORTS.functions);
  return createFirebaseBackend(auth);
}
