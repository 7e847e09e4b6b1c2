import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { generateIcsFile, SCHOOL_ICS_FILE } from '../dev/sample-data/calendar-files';
import { FAMILY_SEED } from '../dev/sample-data/family';
import { buildRoutineSeed } from '../dev/sample-data/practices';
import { getControl, launchApp, openLink, tapControl } from './support/app';
import { chooseFile, openBackup, openImport, openRestore } from './support/transfer';

async function downloadFile(page, controlName) {
  const pendingDownload = page.waitForEvent('download');
  await tapControl(page, controlName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('an imported event is on its day after a restart', async ({ page }) => {
  await launchApp(page);
  await openImport(page);
  await chooseFile(page, 'school.ics', SCHOOL_ICS_FILE);
  await tapControl(page, 'Import 3 events');
  await expect(page.getByText('Lesson bell')).toBeVisible();
  await page.reload();
  await getControl(page, 'Month', 'tab').waitFor();
  await openLink(page, 'nofri://day/2027-01-30');
  await expect(getControl(page, /^Science fair/)).toBeVisible();
});

test('a large import shows its progress', async ({ page }) => {
  await launchApp(page, { usesMemoryStorage: true });
  await openImport(page);
  await chooseFile(page, 'parish.ics', generateIcsFile(10_000));
  await getControl(page, 'Import 10,000 events').waitFor();
  await page.evaluate(() => {
    window.progressValues = [];
    new MutationObserver(([{ target }]) => window.progressValues.push(target.ariaValueNow)).observe(
      document.body,
      { subtree: true, attributeFilter: ['aria-valuenow'] },
    );
  });
  await tapControl(page, 'Import 10,000 events');
  await expect(page.getByText('Your events are in “Parish”.')).toBeVisible({ timeout: 60_000 });
  expect((await page.evaluate(() => window.progressValues)).length).toBeGreaterThan(3);
});

test('importing an exported calendar duplicates nothing', async ({ page }) => {
  await launchApp(page, { seed: FAMILY_SEED });
  await tapControl(page, 'Calendars', 'tab');
  await tapControl(page, /^Church,/);
  const { name, text } = await downloadFile(page, 'Export as a file');
  expect(name).toBe('Church.ics');
  await tapControl(page, 'Back');
  await openImport(page);
  await chooseFile(page, name, text);
  await expect(getControl(page, 'Nothing new to import')).toBeDisabled();
});

test('the Year screen exports its feasts and fasts', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, /^January 2027, /);
  const { name, text } = await downloadFile(page, 'Export the feasts and fasts of 2027');
  expect(name).toBe('Coptic feasts and fasts 2027.ics');
  expect(text).toContain('SUMMARY:Great Lent');
});

test('a backup moves calendars and practices to a new phone', async ({ page, context }) => {
  await launchApp(page, {
    usesMemoryStorage: true,
    seed: { ...FAMILY_SEED, ...buildRoutineSeed('2027-01-30') },
  });
  await openBackup(page);
  await tapControl(page, 'Include practices', 'switch');
  const { name, text } = await downloadFile(page, 'Save a backup');

  const newPhonePage = await context.newPage();
  await launchApp(newPhonePage);
  await openRestore(newPhonePage);
  await chooseFile(newPhonePage, name, text);
  await tapControl(newPhonePage, 'Restore');
  await tapControl(newPhonePage, 'Done');
  await newPhonePage.reload();
  await tapControl(newPhonePage, 'Calendars', 'tab');
  await expect(getControl(newPhonePage, /^Show /, 'switch')).toHaveCount(3);
  await tapControl(newPhonePage, 'Practices', 'tab');
  await expect(newPhonePage.getByText('12 days')).toBeVisible();
});
