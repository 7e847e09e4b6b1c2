import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { launchApp } from './app';

const SCENE_DIRECTORY = join(__dirname, '../scenes');
const ANIMATION_TIMEOUT_MS = 400;

/** Every screen and state: `{ name, options?, open? }`, from the `scenes` export of each file in e2e/scenes. */
export const SCENES = readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
  createRequire(__filename)(join(SCENE_DIRECTORY, fileName)).scenes.map((scene) => ({
    ...scene,
    name: `${basename(fileName, '.ts')}-${scene.name}`,
  })),
);

/** Between them these cover the four palettes, three phone sizes and large text. */
export const VARIANTS = [
  { name: 'light', theme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', theme: 'dark', viewport: { width: 390, height: 844 } },
  {
    name: 'violet-small',
    theme: 'feast',
    now: '2027-03-19T13:41:00Z',
    viewport: { width: 320, height: 568 },
  },
  {
    name: 'white-large',
    theme: 'feast',
    now: '2027-01-19T14:41:00Z',
    viewport: { width: 430, height: 932 },
  },
  { name: 'font-scale', theme: 'light', fontScale: 2, viewport: { width: 360, height: 780 } },
];

export async function openScene(
  page,
  { options = {}, open },
  { theme, now, viewport, fontScale = 1 },
) {
  await page.setViewportSize(viewport);
  await launchApp(page, {
    ...(now && { now }),
    ...options,
    preferences: { fontScale, ...options.preferences },
    seed: {
      ...options.seed,
      settings: { theme, isHintDismissed: true, ...options.seed?.settings },
    },
  });
  await open?.(page);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
