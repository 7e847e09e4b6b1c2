import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { REPOSITORY_ROOT } from './emulator-project';

/**
 * Runs `command` in the repository root on this terminal and resolves with its exit code. SIGINT
 * and SIGTERM stop the command instead of this process, so that the caller can clean up.
 */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string>,
): Promise<number> {
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  function forwardSignal(signal: NodeJS.Signals): void {
    child.kill(signal);
  }
  process.on('SIGINT', forwardSignal).on('SIGTERM', forwardSignal);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGINT', forwardSignal).off('SIGTERM', forwardSignal);
  return exitCode ?? 1;
}
