import { expect, test } from '@playwright/test';

import { openWidgetHelp } from './scenes/widgets';
import { launchApp, tapControl } from './support/app';

/** Runs in the page: shows each day of 2027 and lists the texts that do not fit their widget. */
async function inspectYear() {
  const labels = new Set();
  const clippedTexts = new Set();
  for (let day = 1; day <= 365; day++) {
    window.previewServices.clock.setNow(new Date(Date.UTC(2027, 0, day, 17)).toISOString());
    window.previewServices.system.setForeground(true);
    await new Promise((resolve) => setTimeout(resolve));
    for (const preview of document.querySelectorAll('[aria-label*=" preview: "]')) {
      if (preview.ariaLabel.startsWith('Lock screen')) continue;
      if (preview.ariaLabel.startsWith('Coptic day')) labels.add(preview.ariaLabel);
      for (const text of preview.querySelectorAll('[dir="auto"]')) {
        const lineHeight = parseFloat(getComputedStyle(text).lineHeight);
        const isClipped =
          text.scrollWidth > text.clientWidth ||
          text.scrollHeight > text.clientHeight + lineHeight / 2 ||
          text.getBoundingClientRect().bottom > preview.getBoundingClientRect().bottom;
        if (isClipped) clippedTexts.add(text.textContent);
      }
    }
  }
  return { dayCount: labels.size, clippedTexts: [...clippedTexts] };
}

for (const size of ['Small', 'Medium']) {
  test(`no text of a ${size} widget is clipped on any day of a year`, async ({ page }) => {
    await launchApp(page);
    await openWidgetHelp(page);
    await tapControl(page, size, 'radio');
    expect(await page.evaluate(inspectYear)).toEqual({ dayCount: 365, clippedTexts: [] });
  });
}
