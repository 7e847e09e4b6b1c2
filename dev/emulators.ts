/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real projects. */
export const EMULATOR_PROJECT_ID = 'demo-nofri';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  /** maildev's web page and REST API. */
  inbox: 1080,
} as const;

export const INBOX_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.inbox}`;

/** Points firebase-admin at the emulators and keeps it from probing for a metadata server. */
export const ADMIN_SDK_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
