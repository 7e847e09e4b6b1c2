// `npm run dev`: Expo on this terminal, the backend behind it. Arguments are passed to Expo.
import path from 'node:path';

import { INBOX_URL, LOOPBACK_HOST } from '../emulators';
import { REPOSITORY_ROOT } from './emulator-project';
import { runCommand } from './run-command';
import { startBackend } from './start-backend';

/** Resolves with null if the backend cannot start: the calendar works without it. */
async function startOptionalBackend(): Promise<(() => Promise<void>) | null> {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;
  console.log(`Starting the Firebase emulators. Sign-in codes will arrive at ${INBOX_URL}`);
  try {
    const dataDirectory = path.join(REPOSITORY_ROOT, '.firebase/emulator-data');
    const stopBackend = await startBackend({ host, dataDirectory });
    console.log(`The Firebase emulators are ready on ${host}. Inbox: ${INBOX_URL}`);
    return stopBackend;
  } catch (error) {
    console.warn(`The Firebase emulators did not start: ${(error as Error).message}`);
    console.warn('The calendar still runs, without sign-in, sync and sharing.');
    return null;
  }
}

async function startDevelopment(): Promise<void> {
  const backendStart = startOptionalBackend();
  process.exitCode = await runCommand('expo', ['start', 'dev', ...process.argv.slice(2)], {
    // Skips the requests to Expo's API, which fail without Internet access.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  });
  console.log('Shutting down…');
  const stopBackend = await backendStart;
  await stopBackend?.();
}

void startDevelopment();
