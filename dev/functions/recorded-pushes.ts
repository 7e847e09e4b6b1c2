import type { PushPayload } from '@nofri/contracts/push';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';

/**
 * Returns the pushes sent to `token` since the previous call, oldest first.
 *
 * The app's stand-in registers any token through `registerPushToken` and polls this function. The
 * dev entry of the functions records each send and serves `POST takeRecordedPushes?token=…`, which
 * responds with a JSON array of payloads and deletes them.
 */
export async function fetchRecordedPushes(host: string, token: string): Promise<PushPayload[]> {
  const response = await fetch(
    `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/takeRecordedPushes?token=${encodeURIComponent(token)}`,
    { method: 'POST' },
  );
  if (!response.ok) throw new Error(`takeRecordedPushes returned HTTP ${response.status}`);
  return response.json();
}
