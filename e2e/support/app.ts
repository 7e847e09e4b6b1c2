import { expect } from '@playwright/test';

/** 09:41 on Saturday 30 January 2027 in New York. */
const DEFAULT_NOW = '2027-01-30T14:41:00Z';

/** Opens the preview with `options` (see `PreviewOptions`). */
export async function launchApp(page, options = {}) {
  await page.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { now: DEFAULT_NOW, ...options },
  );
  await page.goto('/');
  await expect(page.getByRole('button').first()).toBeVisible();
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function tapControl(page, name, role = 'button') {
  await getControl(page, name, role).tap();
}

export async function openLink(page, url) {
  await page.evaluate((link) => window.previewServices.system.openLink(link), url);
}

/** Opens the date or time chip whose label starts with `label`, and picks "2027-03-03" or "16:00". */
export async function pickValue(page, label, text) {
  await tapControl(page, new RegExp(`^${label},`));
  await page.getByRole('dialog').locator('input').fill(text);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).tap();
}
