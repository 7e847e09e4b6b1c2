import { once } from 'node:events';
import { createServer } from 'node:net';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators';
import { startEmulators } from './start-emulators';

interface BackendOptions {
  /** The address that the emulators listen on. The inbox always listens on loopback. */
  host?: string;
  /** Keeps accounts and documents between runs. Without it, each run starts empty. */
  dataDirectory?: string;
}

async function assertPortFree(name: keyof typeof EMULATOR_PORTS, host: string): Promise<void> {
  const port = EMULATOR_PORTS[name];
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'EADDRINUSE' ? new Error(`Port ${port} (${name}) is in use.`) : cause;
  });
  await once(server.close(), 'close');
}

/**
 * Starts the emulators and the mail inbox. Resolves, once they accept requests, with a function
 * that stops them. Rejects with the cause, and leaves nothing running, if they cannot start.
 */
export async function startBackend({
  host = LOOPBACK_HOST,
  dataDirectory,
}: BackendOptions = {}): Promise<() => Promise<void>> {
  await Promise.all([
    assertPortFree('auth', host),
    assertPortFree('firestore', host),
    assertPortFree('functions', host),
    assertPortFree('smtp', LOOPBACK_HOST),
    assertPortFree('inbox', LOOPBACK_HOST),
  ]);

  // maildev has no CommonJS entry.
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: EMULATOR_PORTS.smtp,
    webIp: LOOPBACK_HOST,
    web: EMULATOR_PORTS.inbox,
    silent: true,
  });
  await inbox.start();

  try {
    const stopEmulators = await startEmulators(host, dataDirectory);
    return async () => {
      await stopEmulators();
      await inbox.stop();
    };
  } catch (error) {
    await inbox.stop();
    throw error;
  }
}
