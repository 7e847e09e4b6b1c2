import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from '@nofri/backend/scripts/bundle-functions';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_PORTS } from '../emulators';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** The working directory of the Firebase CLI: the generated project and the emulators' logs. */
export const PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/functions/dist');

/** Keeps the CLI from the developer's Firebase login and from every host but this one. */
export const CLI_ENVIRONMENT = {
  XDG_CONFIG_HOME: PROJECT_DIRECTORY,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The CLI asks npm for the latest version of firebase-functions.
  npm_config_offline: 'true',
  // The CLI posts its status to this port, by default one that belongs to an editor extension.
  VSCODE_WEBHOOK_PORT: String(EMULATOR_PORTS.inbox),
  // In seconds. The default of 10 is too short while Metro is bundling.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

async function writeJson(relativePath: string, value: object): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Generates a Firebase project of the production rules and the dev entry of the functions. */
export async function writeEmulatorProject(host: string): Promise<void> {
  await bundleFunctions(
    path.join(REPOSITORY_ROOT, 'dev/functions/index.ts'),
    path.join(PROJECT_DIRECTORY, 'functions'),
  );
  await copyFile(
    path.join(REPOSITORY_ROOT, firebaseConfig.firestore.rules),
    path.join(PROJECT_DIRECTORY, 'firestore.rules'),
  );
  await writeJson('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: EMULATOR_PORTS.auth },
      firestore: { host, port: EMULATOR_PORTS.firestore },
      functions: { host, port: EMULATOR_PORTS.functions },
      ui: { enabled: false },
      // The rules tests use a second project id, so that their writes trigger no function.
      singleProjectMode: false,
    },
  });
  // The CLI downloads a message of the day unless its settings hold a recent one.
  await writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
}
