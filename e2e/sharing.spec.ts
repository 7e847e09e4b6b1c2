import { expect, test } from '@playwright/test';

import { SHARED_SEED } from '../dev/sample-data/shared-family';
import { createAccountOptions, tapControls } from './support/account';
import { getControl, launchApp, openLink, tapControl } from './support/app';

test('a user who never signs in makes no network request and does not load Firebase', async ({
  page,
  baseURL,
}) => {
  const urls: string[] = [];
  const scripts: Promise<string>[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.text());
  });
  const listExternalUrls = () => urls.filter((url) => !url.startsWith(`${baseURL}/`));
  const hasFirebaseLoaded = async () =>
    (await Promise.all(scripts)).some((source) => source.includes('firestore.googleapis.com'));

  await launchApp(page);
  await tapControl(page, 'Add event');
  await getControl(page, 'Title', 'textbox').fill('Dentist');
  await tapControl(page, 'Save');
  await tapControls(page, 'Practices');
  await tapControls(page, 'Calendars', /^Personal,/, 'Back');
  await openLink(page, 'nofri://join/K7QM4XTD');
  await tapControl(page, 'Not now');
  await tapControls(page, 'Settings', /^Sign in,/);
  await getControl(page, 'Email address', 'textbox').fill('mariam@example.test');
  expect(listExternalUrls()).toEqual([]);
  expect(await hasFirebaseLoaded()).toBe(false);

  // A positive control: both probes detect the first step of signing in.
  await page.route('**/requestEmailCode', (route) => route.abort());
  await tapControl(page, 'Email me a code');
  await expect(page.getByText(/couldn’t connect/)).toBeVisible();
  expect(listExternalUrls()).toHaveLength(1);
  expect(await hasFirebaseLoaded()).toBe(true);
});

test('a copied invite code can be pasted into Join', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchApp(page, createAccountOptions(SHARED_SEED));
  await tapControls(page, 'Calendars', /^Family,/, 'Copy', 'Back', 'Join by code', 'Paste');
  await expect(getControl(page, 'Invite code', 'textbox')).toHaveValue('K7QM-4XTD');
});
