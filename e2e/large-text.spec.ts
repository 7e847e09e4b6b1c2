import { expect, test } from '@playwright/test';

import { getControl, launchApp } from './support/app';
import { applyFontScale } from './support/font-scale';

test.use({ viewport: { width: 360, height: 780 } });

test('large_text_month_grid: all 31 day numbers are unclipped and tappable', async ({ page }) => {
  await launchApp(page, { now: '2027-05-20T12:00:00Z', preferences: { fontScale: 2 } });
  const cells = getControl(page, / \d+ May 2027, /);
  await expect(cells).toHaveCount(31);
  await applyFontScale(page, 2);

  for (const cell of await cells.all()) {
    await cell.tap({ trial: true });
    const overflow = await cell.evaluate((element) => ({
      width: element.scrollWidth - element.clientWidth,
      height: element.scrollHeight - element.clientHeight,
    }));
    expect(overflow).toEqual({ width: 0, height: 0 });
  }
});
