import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import plist from '@expo/plist';
import { afterAll, beforeAll } from '@jest/globals';
import type { ExpoConfig } from 'expo/config';
import type { InfoPlist } from 'expo/config-plugins';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');

const COPIED_PATHS = ['package.json', 'tsconfig.json', 'contracts', 'frontend', 'dev'];
const UNCOPIED_NAME_PATTERN = /^(node_modules|ios|android|dist|generated|\.expo|\.env.*)$/;

interface PrebuildOptions {
  workspace: 'frontend' | 'dev';
  platform: 'ios' | 'android' | 'all';
  /** Extra files of the Expo project, by name. */
  files?: Record<string, string>;
}

interface NativeProject {
  resolvePath: (path: string) => string;
  readText: (path: string) => string;
  readPlist: (path: string) => InfoPlist;
  readPublicConfig: () => ExpoConfig;
}

/** Runs `expo prebuild` in a temporary copy of the repository before the current suite. */
export function setUpPrebuild({ workspace, platform, files = {} }: PrebuildOptions): NativeProject {
  let temporaryDirectory: string;
  const resolvePath = (path: string): string => join(temporaryDirectory, workspace, path);
  const readText = (path: string): string => readFileSync(resolvePath(path), 'utf8');

  function runExpo(...expoArguments: string[]): string {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      cwd: resolvePath('.'),
      // The build settings of the calling shell must not affect the result.
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  beforeAll(() => {
    temporaryDirectory = mkdtempSync(join(tmpdir(), 'nofri-prebuild-'));
    for (const path of COPIED_PATHS) {
      cpSync(join(REPOSITORY_DIRECTORY, path), join(temporaryDirectory, path), {
        recursive: true,
        filter: (sourcePath) => !UNCOPIED_NAME_PATTERN.test(basename(sourcePath)),
      });
    }
    symlinkSync(
      join(REPOSITORY_DIRECTORY, 'node_modules'),
      join(temporaryDirectory, 'node_modules'),
    );
    for (const [name, text] of Object.entries(files)) writeFileSync(resolvePath(name), text);
    runExpo('prebuild', '--no-install', '--platform', platform);
  });
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  return {
    resolvePath,
    readText,
    readPlist: (path) => plist.parse(readText(path)),
    readPublicConfig: () => JSON.parse(runExpo('config', '--type', 'public', '--json')),
  };
}
