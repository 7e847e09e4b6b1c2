// Keeps a fresh backend running on loopback until SIGINT or SIGTERM.
import { INBOX_URL } from '../emulators';
import { startBackend } from './start-backend';

async function serveBackend(): Promise<void> {
  const stopBackend = await startBackend();
  console.log(`Backend ready. Inbox: ${INBOX_URL}`);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await stopBackend();
}

void serveBackend();
