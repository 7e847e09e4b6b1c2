/** Exports the production bundles, and fails if one holds code from dev/ or exceeds its size budget. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTECODE_BYTES = 18_000_000;
const FRONTEND_DIRECTORY = join(__dirname, '../../frontend');
const OUTPUT_DIRECTORY = join(FRONTEND_DIRECTORY, 'dist');

function checkBundle(platform: string, bundlePath: string): void {
  // Source paths start at the repository root.
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  if (!sources.includes('/frontend/index.tsx')) {
    throw new Error(`The ${platform} source map does not list /frontend/index.tsx.`);
  }
  const devSources = sources.filter((source) => /^\/dev\/|@nofri\/dev\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(
      `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of bytecode, nothing from dev/`);
}

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  { cwd: FRONTEND_DIRECTORY, stdio: 'inherit' },
);
const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android'])
  checkBundle(platform, join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
