import { expect, test } from '@playwright/test';

import { buildCalendar, buildEvent } from '../dev/sample-data/builders';
import { addDays } from '../frontend/domain/dates/iso-date';
import { getControl, launchApp, tapControl } from './support/app';
import { doubleTapPoint, swipePage } from './support/gestures';

function getDayCells(page) {
  return getControl(page, /day \d+ \w+ \d{4}, /);
}

function getTitle(page, title) {
  return getControl(page, new RegExp(`^${title}, `));
}

/** The pager keeps neighbouring pages mounted, hidden from assistive technology. */
function getVisiblePage(page) {
  return page.getByTestId('carousel-content-container').locator('> :not([aria-hidden="true"])');
}

test('acceptance check 1: offline, Month shows 8 Paone 1742 for 15 June 2026', async ({
  page,
  context,
}) => {
  await launchApp(page, { now: '2026-05-20T12:00:00Z' });
  await context.setOffline(true);
  await swipePage(page);
  await expect(getControl(page, /^Monday 15 June 2026, 8 Paone 1742/)).toContainText('8 Paone');
});

test('acceptance check 4: 12 April 2026 is Pascha, after Holy Week on 6–11 April', async ({
  page,
}) => {
  await launchApp(page, { now: '2026-04-01T12:00:00Z' });
  await tapControl(page, /^Sunday 12 April 2026/);
  await expect(getVisiblePage(page)).toContainText('Pascha');
  for (const day of [11, 10, 9, 8, 7, 6]) {
    await swipePage(page, { distance: 200 });
    await expect(getTitle(page, `\\w+ ${day} April`)).toBeVisible();
    await expect(getVisiblePage(page)).toContainText('Holy Week');
  }
});

test('acceptance check 5: a Friday in the Holy Fifty shows no fast', async ({ page }) => {
  await launchApp(page, { now: '2026-04-01T12:00:00Z' });
  await tapControl(page, /^Friday 24 April 2026/);
  await expect(getVisiblePage(page)).toContainText('No fast');
});

for (const [year, dayCount, now] of [
  [1742, 5, '2026-08-20T12:00:00Z'],
  [1743, 6, '2027-08-20T12:00:00Z'],
]) {
  test(`acceptance check 6: the thirteenth month of ${year} lists ${dayCount} days`, async ({
    page,
  }) => {
    await launchApp(page, { now });
    await tapControl(page, 'Coptic', 'radio');
    await expect(getTitle(page, `Mesore ${year}`)).toBeVisible();
    await swipePage(page);
    await expect(getTitle(page, `Nasie ${year}`)).toBeVisible();
    await expect(getDayCells(page)).toHaveCount(dayCount);
  });
}

for (const [name, gesture, expectedMonth] of [
  ['a hard flick', { distance: -300, frameCount: 4 }, 'February'],
  ['a short flick', { distance: -70, frameCount: 5 }, 'February'],
  ['a long drag released at rest', { distance: -280, restFrameCount: 20 }, 'February'],
  ['a short drag released at rest', { distance: -70, restFrameCount: 20 }, 'January'],
]) {
  test(`${name} from January settles on ${expectedMonth}`, async ({ page }) => {
    await launchApp(page);
    await swipePage(page, gesture);
    // A trial tap waits until the page has stopped moving.
    await getControl(page, new RegExp(` 10 ${expectedMonth} 2027`)).tap({ trial: true });
    await expect(getTitle(page, `${expectedMonth} 2027`)).toBeVisible();
  });
}

test('twelve swipes without a pause end on the complete page of the twelfth month', async ({
  page,
}) => {
  await launchApp(page);
  for (let count = 0; count < 12; count += 1) await swipePage(page, { distance: -300 });
  await expect(getTitle(page, 'January 2028')).toBeVisible();
  await expect(getControl(page, / \d+ January 2028, /)).toHaveCount(31);
  await expect(getControl(page, / 15 January 2028, /)).toBeInViewport({ ratio: 0.9 });
});

test('10,000 events load and page', async ({ page }) => {
  const events = Array.from({ length: 10_000 }, (_, index) => {
    const date = addDays('2025-01-01', index % 2000);
    return buildEvent({ start: `${date}T10:00`, end: `${date}T11:00` });
  });
  await launchApp(page, {
    usesMemoryStorage: true,
    seed: { calendars: [buildCalendar()], events },
  });
  await swipePage(page);
  await expect(getControl(page, / February 2027, .*, 5 events$/)).toHaveCount(28);
});

test('a double tap on an empty slot of Week adds an event at that hour', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'Week', 'radio');
  await getControl(page, /^Tuesday 26 January/).tap({ trial: true });
  const { x, y, width, height } = await page.getByTestId('time-slots-2027-01-26').boundingBox();
  await doubleTapPoint(page, x + width / 2, y + (height * 14.5) / 24);
  await expect(getControl(page, /^Start.*Tue 26 Jan$/)).toBeVisible();
  await expect(getControl(page, /^Start.*2:00 pm$/)).toBeVisible();
});

test.describe('in Africa/Cairo', () => {
  test.use({ timezoneId: 'Africa/Cairo' });

  test('cairo_month_grid: April 2027 has 30 cells and one Good Friday', async ({ page }) => {
    await launchApp(page, { now: '2027-04-10T12:00:00Z' });
    await expect(getDayCells(page)).toHaveCount(30);
    await expect(getControl(page, /^Friday 30 April 2027, .*Good Friday/)).toHaveCount(1);
  });

  test('cairo_month_grid: October 2027 has 31 cells', async ({ page }) => {
    await launchApp(page, { now: '2027-10-10T12:00:00Z' });
    await expect(getDayCells(page)).toHaveCount(31);
  });
});
