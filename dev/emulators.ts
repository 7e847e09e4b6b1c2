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
