import { join } from 'node:path';

import { test } from '@playwright/test';

import { FAMILY_SEED } from '../dev/sample-data/family';
import { widgets } from '../frontend/locales/en/widgets';
import { openWidgetHelp } from './scenes/widgets';
import { launchApp } from './support/app';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots/widget-previews');

test.use({ deviceScaleFactor: 3 });

test('the images of Android’s widget picker', async ({ page }) => {
  await launchApp(page, { seed: FAMILY_SEED });
  await openWidgetHelp(page);
  for (const [kind, { name }] of Object.entries(widgets.kinds)) {
    await page.getByRole('img', { name: `${name} preview` }).screenshot({
      path: join(OUTPUT_DIRECTORY, `${kind}.png`),
      omitBackground: true,
      style: ':not([role="img"], [role="img"] *) { background: none !important; }',
    });
  }
});
