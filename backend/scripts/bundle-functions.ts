import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';

/**
 * Writes a self-contained Functions package. `@nofri/contracts` is in no registry, so it is bundled
 * and left out of the manifest that Cloud Build installs.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  const manifest = { private: true, main: 'index.js', scripts: { 'gcp-build': '' }, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
