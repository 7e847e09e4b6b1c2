import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import { EMULATOR_PROJECT_ID } from '../emulators';
import { CLI_ENVIRONMENT, PROJECT_DIRECTORY, writeEmulatorProject } from './emulator-project';

const LOG_PATH = path.join(PROJECT_DIRECTORY, 'emulators.log');
const POLL_INTERVAL_MS = 200;

// `emulators:exec` runs this command when the emulators are ready and stops them when it exits.
// It exits when our end of its stdin closes, so even a SIGKILL of this process leaves no emulator.
const KEEP_ALIVE_COMMAND = `node -e "console.log('EMULATORS_READY'); process.stdin.resume()"`;
const READY_PATTERN = /^EMULATORS_READY$/m;
// The CLI keeps running after the functions fail to load.
const ERROR_PATTERN = /(?<=^Error: ).+|Failed to load function definition.+/m;

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  for (;;) {
    const hasExited = cli.exitCode !== null || cli.signalCode !== null;
    const log = stripVTControlCharacters(await readFile(LOG_PATH, 'utf8'));
    if (hasExited || READY_PATTERN.test(log)) {
      const cause = ERROR_PATTERN.exec(log)?.[0];
      if (!hasExited && !cause) return;
      throw new Error(`${cause ?? 'The Firebase CLI exited.'} (log: ${LOG_PATH})`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts the Auth, Firestore and Functions emulators. Resolves with a function that stops them. */
export async function startEmulators(
  host: string,
  dataDirectory?: string,
): Promise<() => Promise<void>> {
  await writeEmulatorProject(host);
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const logDescriptor = openSync(LOG_PATH, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      KEEP_ALIVE_COMMAND,
      `--project=${EMULATOR_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      ...dataArguments,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Keeps the terminal's Ctrl-C from interrupting the CLI's shutdown.
      detached: true,
    },
  );
  closeSync(logDescriptor);
  await once(cli, 'spawn').catch((cause: unknown) => {
    throw new Error('The Firebase CLI is not on PATH. Run `npm install -g firebase-tools`.', {
      cause,
    });
  });

  const cliExit = once(cli, 'exit');
  async function stopEmulators(): Promise<void> {
    cli.stdin?.destroy();
    await cliExit;
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
