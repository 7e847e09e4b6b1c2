// Runs Jest against a fresh backend. Arguments are passed to Jest.
import { ADMIN_SDK_ENVIRONMENT } from '../emulators';
import { runCommand } from './run-command';
import { startBackend } from './start-backend';

async function runTests(): Promise<void> {
  const stopBackend = await startBackend();
  const jestArguments = ['--config', 'backend/jest.config.js', ...process.argv.slice(2)];
  process.exitCode = await runCommand('jest', jestArguments, ADMIN_SDK_ENVIRONMENT);
  await stopBackend();
}

void runTests();
