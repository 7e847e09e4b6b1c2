import { expect, test } from '@playwright/test';

import { buildRoutineSeed } from '../dev/sample-data/practices';
import { getControl, launchApp, tapControl } from './support/app';

test('acceptance check 11: a denied digest shows a banner that opens system settings', async ({
  page,
}) => {
  await launchApp(page);
  await page.evaluate(() => (window.previewServices.notifications.promptResult = 'denied'));
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Feast, fast and saint', 'switch');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await tapControl(page, 'Open system settings');
  await expect
    .poll(() => page.evaluate(() => window.previewServices.system.openSettingsCount))
    .toBe(1);
});

test('a new practice and its tick survive a restart', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'Practices', 'tab');
  await tapControl(page, 'Add a practice');
  await tapControl(page, 'Save');
  await expect(page.getByText('Give this practice a name.')).toBeVisible();
  await tapControl(page, 'Agpeya', 'radio');
  await expect(page.getByText('Give this practice a name.')).toBeHidden();
  await tapControl(page, 'Save');
  await tapControl(page, 'First Hour', 'checkbox');
  await expect(page.getByLabel('Current streak, 1 day')).toBeVisible();
  await page.reload();
  await tapControl(page, 'Practices', 'tab');
  await expect(getControl(page, 'First Hour', 'checkbox')).toBeChecked();
});

test('cancelling an edited form asks before discarding', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'Practices', 'tab');
  await tapControl(page, 'Add a practice');
  await getControl(page, 'Name', 'textbox').fill('Jesus Prayer');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Keep editing');
  await expect(getControl(page, 'Name', 'textbox')).toHaveValue('Jesus Prayer');
});

test('a tap on a chart cell corrects that day', async ({ page }) => {
  await launchApp(page, { seed: buildRoutineSeed('2027-01-30') });
  await tapControl(page, 'Practices', 'tab');
  await page.getByTestId('chart-day-2027-01-17').tap();
  const sheet = page.getByRole('dialog', { name: 'Sunday 17 January' });
  await tapControl(sheet, 'Twelfth Hour', 'checkbox');
  await tapControl(sheet, 'Close');
  await expect(page.getByLabel('Current streak, 15 days')).toBeVisible();
});

test('an Agpeya hour ends with its Gospel and Mark as done', async ({ page }) => {
  await launchApp(page, { seed: buildRoutineSeed('2027-01-30') });
  await tapControl(page, 'Practices', 'tab');
  await tapControl(page, 'Pray, Twelfth Hour');
  await expect(async () => {
    await getControl(page, 'Mark as done').scrollIntoViewIfNeeded();
    await expect(page.getByText('Gospel · Luke 2:25–32')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await tapControl(page, 'Mark as done');
  await expect(getControl(page, 'Twelfth Hour', 'checkbox')).toBeChecked();
});
