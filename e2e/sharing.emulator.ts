import { randomUUID } from 'node:crypto';

import { normalizeCode } from '@nofri/contracts/invite-code';
import { expect, test } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { ADMIN_SDK_ENVIRONMENT } from '../dev/emulators';
import { readEmailCode } from '../dev/inbox';
import { buildCalendar, buildEvent } from '../dev/sample-data/builders';
import { buildRoutineSeed } from '../dev/sample-data/practices';
import { tapControls } from './support/account';
import { getControl, launchApp, openLink, tapControl } from './support/app';

Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
const database = getFirestore(initializeApp());

const CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;
const EVENT_DAY_LINK = 'nofri://day/2027-03-03';

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

/** Each phone is a browser context of its own. Its clock is the real one, like the server's. */
async function launchPhone(browser, seed = {}) {
  const page = await browser.newPage();
  await launchApp(page, { now: undefined, seed });
  return page;
}

function createEmail() {
  return `${randomUUID()}@example.test`;
}

function buildLocalSeed() {
  const calendarId = randomUUID();
  return {
    calendars: [buildCalendar({ id: calendarId, name: 'Family' })],
    events: [buildEvent({ calendarId })],
  };
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Starts on the Sign-in screen and ends on the choice of calendars. A new account needs `name`. */
async function signIn(page, email, name = '') {
  await getControl(page, 'Email address', 'textbox').fill(email);
  await tapControl(page, 'Email me a code');
  const codeField = getControl(page, 'Sign-in code', 'textbox');
  await codeField.waitFor();
  await codeField.fill(await readEmailCode(email));
  await tapControl(page, 'Sign in');
  if (!name) return;
  await getControl(page, 'Display name', 'textbox').fill(name);
  await tapControl(page, 'Continue');
}

async function signInAndUpload(page, email) {
  await tapControls(page, 'Settings', /^Sign in,/);
  await signIn(page, email, 'Mariam');
  await tapControl(page, 'Family, 1 event', 'checkbox');
  await tapControl(page, 'Upload 1 calendar');
  await tapControl(page, 'Done');
}

/** Mariam shares "Family", signing in on the way, and stays on its settings. */
async function shareCalendar(browser) {
  const seed = buildLocalSeed();
  const owner = await launchPhone(browser, seed);
  await tapControls(owner, 'Calendars', /^Family,/, /^Share this calendar/, 'Share calendar');
  await signIn(owner, createEmail(), 'Mariam');
  const code = await owner.getByText(CODE_PATTERN).innerText();
  return { owner, code, calendarId: seed.calendars[0].id };
}

/** Bishoy signs in, then enters `code`. */
async function enterInviteCode(browser, code) {
  const page = await launchPhone(browser);
  await tapControls(page, 'Settings', /^Sign in,/);
  await signIn(page, createEmail(), 'Bishoy');
  await tapControl(page, 'Continue without uploading');
  await tapControls(page, 'Calendars', 'Join by code');
  await getControl(page, 'Invite code', 'textbox').fill(code);
  await tapControl(page, 'Join');
  return page;
}

/** Starts on the calendar's settings. */
async function addFamilyEvent(page, title) {
  await openLink(page, EVENT_DAY_LINK);
  await getControl(page, 'Add event').last().tap();
  await getControl(page, 'Title', 'textbox').fill(title);
  await tapControl(page, /^Calendar,/);
  await tapControl(page, /^Family/, 'radio');
  await tapControl(page, 'Save');
}

test('acceptance check 8: a member joins, and the owner is notified of their event', async ({
  browser,
}) => {
  const { owner, code } = await shareCalendar(browser);
  const member = await enterInviteCode(browser, code);
  await expect(getVisibleText(member, 'Bishoy (you)')).toBeVisible();
  await expect(getVisibleText(owner, 'Bishoy')).toBeVisible();

  await addFamilyEvent(member, 'Choir practice');
  await tapControl(owner, 'Notification: Family, Bishoy added “Choir practice”');
  await expect(getControl(owner, 'Choir practice', 'heading')).toBeVisible();
  await expect(getVisibleText(owner, 'Added by Bishoy')).toBeVisible();
  await expect(getControl(member, /^Dentist, .*Added by Mariam/)).toBeVisible();
});

test('acceptance check 9: an expired code creates no membership', async ({ browser }) => {
  const { code, calendarId } = await shareCalendar(browser);
  await database
    .doc(`inviteCodes/${normalizeCode(code)}`)
    .update({ expiresAt: new Date(Date.now() - 1000).toISOString() });

  const page = await enterInviteCode(browser, code);
  await expect(getVisibleText(page, 'Code expired')).toBeVisible();
  await tapControl(page, 'Close');
  await expect(getVisibleText(page, 'No calendars shared with you')).toBeVisible();
  const calendar = await database.doc(`calendars/${calendarId}`).get();
  expect(calendar.get('memberUids')).toHaveLength(1);
});

test('acceptance check 10: practices reach neither a second device nor any request', async ({
  browser,
}) => {
  const email = createEmail();
  const routine = buildRoutineSeed(new Date().toISOString().slice(0, 10));
  const practiceNames = routine.practices.map(({ name }) => name);
  const firstPhone = await launchPhone(browser, { ...buildLocalSeed(), ...routine });
  const requestTexts: string[] = [];
  // Firestore's streaming requests are form-encoded; decoding leaves a JSON body as it is.
  firstPhone.on('request', (request) =>
    requestTexts.push([...new URLSearchParams(`${request.url()}&${request.postData()}`)].join()),
  );

  await signInAndUpload(firstPhone, email);
  await tapControls(firstPhone, 'Practices');
  expect(practiceNames).toHaveLength(3);
  for (const name of practiceNames) await tapControl(firstPhone, new RegExp(name), 'checkbox');
  await tapControls(firstPhone, 'Settings', 'Sync now');

  const secondPhone = await launchPhone(browser);
  await tapControls(secondPhone, 'Settings', /^Sign in,/);
  await signIn(secondPhone, email);
  await tapControl(secondPhone, 'Continue without uploading');
  await openLink(secondPhone, EVENT_DAY_LINK);
  await expect(getControl(secondPhone, /^Dentist,/)).toBeVisible();
  await tapControls(secondPhone, 'Practices');
  await expect(getVisibleText(secondPhone, 'No practices yet')).toBeVisible();

  const sentText = requestTexts.join('\n');
  expect(sentText).toContain('Dentist');
  for (const name of practiceNames) expect(sentText).not.toContain(name);
});

test('the sign-in survives a restart', async ({ browser }) => {
  const seed = buildLocalSeed();
  const page = await launchPhone(browser, seed);
  await signInAndUpload(page, createEmail());

  await page.reload();
  await tapControls(page, 'Calendars', 'Family, Synced');
  await tapControl(page, 'Green', 'radio');
  const calendar = database.doc(`calendars/${seed.calendars[0].id}`);
  await expect.poll(async () => (await calendar.get()).get('color')).toBe('#2F7D57');
});

test('an event added offline by a member who was then removed is kept under Not saved', async ({
  browser,
}) => {
  const { owner, code } = await shareCalendar(browser);
  const member = await enterInviteCode(browser, code);
  await expect(getVisibleText(member, 'Bishoy (you)')).toBeVisible();
  await member.context().setOffline(true);
  await addFamilyEvent(member, 'Choir practice');
  await expect(getControl(member, /^Choir practice, .*Pending/)).toBeVisible();

  await tapControl(owner, 'Remove Bishoy');
  await tapControl(owner, 'Remove member');
  await expect(getVisibleText(owner, 'No invite code')).toBeVisible();
  await member.context().setOffline(false);
  await tapControls(member, 'Calendars', 'Review', 'Copy to my calendar, Choir practice');
  await openLink(member, EVENT_DAY_LINK);
  await expect(getControl(member, /^Choir practice, [^,]*$/)).toBeVisible();
});

test('deleting the owner’s account keeps a local copy and passes the calendar on', async ({
  browser,
}) => {
  const { owner, code } = await shareCalendar(browser);
  const member = await enterInviteCode(browser, code);
  await expect(getVisibleText(owner, 'Bishoy')).toBeVisible();

  await tapControl(owner, 'Back');
  await tapControls(owner, 'Settings', 'Delete account', 'Delete my account', 'Delete');
  await expect(getControl(owner, /^Sign in,/)).toBeVisible();
  await openLink(owner, EVENT_DAY_LINK);
  await expect(getControl(owner, /^Dentist,/)).toBeVisible();
  await tapControl(member, 'New code');
  await expect(member.getByText(CODE_PATTERN)).toBeVisible();
});
