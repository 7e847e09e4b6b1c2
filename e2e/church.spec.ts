import { expect, test } from '@playwright/test';

import { getControl, launchApp, openLink, tapControl } from './support/app';
import { openReadings, searchFeasts } from './support/church';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance check 7: the first Liturgy reference shows its verses with no network', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await openReadings(page, '2027-01-30');
  await tapControl(page, 'Pauline, Philippians 3:20–4:9');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('For our conversation is in heaven');
  await expect(sheet).toContainText('the God of peace shall be with you.');

  await tapControl(page, 'Translation, KJV');
  await tapControl(page, 'World English', 'radio');
  await expect(sheet).toContainText('For our citizenship is in heaven');
});

test('Revelation renders only its start at first, and scrolls to its end', async ({ page }) => {
  await openReadings(page, '2027-05-01');
  await tapControl(page, 'Reading, Revelation 1:1–22:21');
  const lastChapter = page.getByText('22:1', { exact: true });
  await expect(page.getByText('The Revelation of Jesus Christ')).toBeVisible();
  await expect(lastChapter).toHaveCount(0);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await lastChapter.count()).toBe(1);
  }).toPass();
});

test('dragging its header down closes the sheet', async ({ page }) => {
  await openReadings(page, '2027-01-30');
  await tapControl(page, 'Gospel, Luke 12:32–44');
  await getControl(page, 'Luke 12:32–44', 'heading').hover();
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a search result opens the Synaxarium at its entry', async ({ page }) => {
  await searchFeasts(page, 'Milius');
  await tapControl(page, /^Pope Milius/);
  await expect(getControl(page, 'Pope Milius', 'heading')).toBeInViewport();
});

test('a chip scrolls to its entry, and the next day starts at the top', async ({ page }) => {
  await openLink(page, 'nofri://synaxarium/2026-09-11');
  await tapControl(page, 'Go to Pope Mark V');
  await expect(getControl(page, 'Pope Mark V', 'heading')).toBeInViewport();
  await tapControl(page, 'Next day, 2 Thoout');
  await expect(getControl(page, 'St John the Baptist', 'heading')).toBeInViewport();
});
