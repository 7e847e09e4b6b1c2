import { FAMILY_SEED } from '../../dev/sample-data/family';
import { FULL_CALENDAR_SEED, LONGEST_NAME, SHARED_SEED } from '../../dev/sample-data/shared-family';
import { createAccountOptions, tapControls } from '../support/account';
import { getControl, tapControl } from '../support/app';

const PENDING_SEED = { ...SHARED_SEED, pendingEventIds: ['lunch', 'dentist'] };
const LONGEST_SEED = { account: { ...FULL_CALENDAR_SEED.account, displayName: LONGEST_NAME } };
const OFFLINE = { isOnline: false };

function createScene(name, seed, script, ...controlNames) {
  const open = (page) => tapControls(page, 'Settings', ...controlNames);
  return { name, options: createAccountOptions(seed, script), open };
}

function createSignInScene(name, open, script = {}) {
  return { name, options: createAccountOptions(FAMILY_SEED, script), open };
}

async function requestCode(page) {
  await tapControls(page, 'Settings', /^Sign in,/);
  await getControl(page, 'Email address', 'textbox').fill('mariam@example.test');
  await tapControl(page, 'Email me a code');
}

async function submitCode(page) {
  await requestCode(page);
  await getControl(page, 'Sign-in code', 'textbox').fill('K7QM-4XTD');
  await tapControl(page, 'Sign in');
}

async function submitName(page) {
  await submitCode(page);
  await getControl(page, 'Display name', 'textbox').fill('Mariam');
  await tapControl(page, 'Continue');
}

async function startUpload(page) {
  await submitName(page);
  await tapControl(page, /^Personal,/, 'checkbox');
  await tapControl(page, /^Family,/, 'checkbox');
  await tapControl(page, 'Upload 2 calendars');
}

export const scenes = [
  createScene('sign-in', {}, {}, /^Sign in,/),
  createScene('sign-in-email-only', {}, { providerNames: [] }, /^Sign in,/, 'Email me a code'),
  createScene('sign-in-unavailable', {}, { isAvailable: false }, /^Sign in,/),
  createScene(
    'sign-in-progress',
    {},
    { stalledRequests: ['signIn'] },
    /^Sign in,/,
    'Continue with Apple',
  ),
  createScene(
    'sign-in-provider-error',
    {},
    { failures: { google: 'providerFailed' } },
    /^Sign in,/,
    'Continue with Google',
  ),
  createSignInScene('sign-in-offline', requestCode, OFFLINE),
  createSignInScene('code', requestCode),
  createSignInScene('code-wrong', submitCode, { failures: { verifyEmailCode: 'invalidCode' } }),
  createSignInScene('name', submitCode),
  createSignInScene('upload', submitName),
  createSignInScene('upload-progress', startUpload, { stalledRequests: ['pushEvents'] }),
  createSignInScene('upload-finished', startUpload),
  createScene('settings', SHARED_SEED, {}),
  createScene('settings-offline', PENDING_SEED, OFFLINE),
  createScene('settings-longest', LONGEST_SEED, {}),
  createScene('rename', LONGEST_SEED, {}, /^Display name,/),
  createScene('sign-out', SHARED_SEED, {}, /^Sign out,/),
  createScene('sign-out-pending', PENDING_SEED, OFFLINE, /^Sign out,/),
  createScene('delete', SHARED_SEED, {}, 'Delete account'),
  createScene(
    'delete-offline',
    SHARED_SEED,
    OFFLINE,
    'Delete account',
    'Delete my account',
    'Delete',
  ),
];
