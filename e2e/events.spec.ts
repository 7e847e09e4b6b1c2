import { expect, test } from '@playwright/test';

import { buildCalendar, buildEvent } from '../dev/sample-data/builders';
import { BUSY_SEED } from '../dev/sample-data/family';
import { getControl, launchApp, pickValue, tapControl } from './support/app';
import { doubleTapElement } from './support/gestures';

const now = '2027-03-01T14:00:00Z';

function getWednesdayCell(page, day) {
  return getControl(page, new RegExp(`^Wednesday ${day} March 2027`));
}

async function startEvent(page, title) {
  await launchApp(page, { now });
  await doubleTapElement(getWednesdayCell(page, 3));
  await expect(getControl(page, 'Title', 'textbox')).toBeFocused();
  await page.keyboard.type(title);
}

async function searchFor(page, query) {
  await tapControl(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(query);
}

test('acceptance check 2: a double tap on 3 March adds Dentist, which survives a restart', async ({
  page,
}) => {
  async function expectDentistAtTopOfDay() {
    await getWednesdayCell(page, 3).tap();
    const eventBox = await getControl(page, /^Dentist,/).boundingBox();
    const churchCardBox = await page.getByText('24 Meshir 1743').boundingBox();
    expect(eventBox.y).toBeLessThan(churchCardBox.y);
  }

  await startEvent(page, 'Dentist');
  await tapControl(page, 'Save');
  await expectDentistAtTopOfDay();
  await page.reload();
  await expectDentistAtTopOfDay();
});

test('acceptance check 3: deleting this and following on the third Wednesday keeps the first two', async ({
  page,
}) => {
  const cellsWithEvent = getControl(page, /^Wednesday \d+ March 2027.*1 event$/);
  await startEvent(page, 'Bible study');
  await tapControl(page, /^Repeat,/);
  await tapControl(page, 'Every week on Wednesday', 'radio');
  await tapControl(page, 'Save');
  await expect(cellsWithEvent).toHaveCount(5);

  await getWednesdayCell(page, 17).tap();
  await tapControl(page, /^Bible study,/);
  await tapControl(page, 'Delete event');
  await tapControl(page, 'This and following events');
  await tapControl(page, 'Month', 'radio');
  await expect(cellsWithEvent).toHaveCount(2);
  await expect(cellsWithEvent.last()).toHaveAccessibleName(/^Wednesday 10 March/);
});

test('acceptance check 12: "dent" finds nothing until the hidden calendar is shown', async ({
  page,
}) => {
  await launchApp(page, {
    seed: { calendars: [buildCalendar({ hidden: true })], events: [buildEvent()] },
  });
  await searchFor(page, 'dent');
  await expect(page.getByText('No events found')).toBeVisible();

  await tapControl(page, 'Open Calendars');
  await tapControl(page, 'Show Personal', 'switch');
  await tapControl(page, 'Month', 'tab');
  await searchFor(page, 'dent');
  await expect(getControl(page, /^Dentist, Wednesday 3 March/)).toBeVisible();
});

test('every field of a draft survives a failed write, the retry and a restart', async ({
  page,
}) => {
  await startEvent(page, 'Call Teta');
  await pickValue(page, 'End time', '08:00');
  await expect(page.getByText('The event can’t end before it starts.')).toBeVisible();
  await pickValue(page, 'End time', '09:30');
  await expect(page.getByText('The event can’t end before it starts.')).toBeHidden();
  await pickValue(page, 'Start time', '19:00');
  await tapControl(page, /^Time zone,/);
  await page.getByRole('searchbox').fill('cairo');
  await tapControl(page, /^Cairo,/, 'radio');
  await tapControl(page, 'Add reminder');
  await tapControl(page, '10 min before', 'radio');
  await getControl(page, 'Notes', 'textbox').fill('Ask about\nthe feast');

  await page.evaluate(() => (window.previewServices.storage.remainingWriteCount = 0));
  await tapControl(page, 'Save');
  await expect(page.getByText('The event couldn’t be saved')).toBeInViewport();
  await page.evaluate(() => (window.previewServices.storage.remainingWriteCount = Infinity));
  await tapControl(page, 'Save');
  await expect(getWednesdayCell(page, 3)).toHaveAccessibleName(/1 event$/);

  await page.reload();
  await getWednesdayCell(page, 3).tap();
  await tapControl(page, /^Call Teta, 12:00 – 12:30 pm/);
  await expect(getControl(page, 'End time, 7:30 pm')).toBeVisible();
  await expect(getControl(page, 'Remove reminder, 10 min before')).toBeVisible();
  await expect(getControl(page, 'Notes', 'textbox')).toHaveValue('Ask about\nthe feast');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await startEvent(page, 'Dentist');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Keep editing');
  await expect(getControl(page, 'Title', 'textbox')).toHaveValue('Dentist');
});

test('a changed query scrolls its results to the top', async ({ page }) => {
  await launchApp(page, { seed: BUSY_SEED });
  await searchFor(page, 'i');
  const todayHeading = getControl(page, 'Today · 22 Tobe', 'heading');
  await getControl(page, /^Visit 9,/).evaluate((row) => row.scrollIntoView());
  await expect(todayHeading).not.toBeInViewport();
  await page.getByRole('searchbox').fill('is');
  await expect(todayHeading).toBeInViewport();
});
