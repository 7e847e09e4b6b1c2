import { join } from 'node:path';

import { test } from '@playwright/test';

import { applyFontScale } from './support/font-scale';
import { openScene, SCENES, VARIANTS } from './support/scenes';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');

test.use({ deviceScaleFactor: 2 });

for (const scene of SCENES) {
  for (const variant of VARIANTS) {
    test(`${scene.name} ${variant.name}`, async ({ page }) => {
      await openScene(page, scene, variant);
      if (variant.fontScale) await applyFontScale(page, variant.fontScale);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${scene.name}.png`) });
    });
  }
}
