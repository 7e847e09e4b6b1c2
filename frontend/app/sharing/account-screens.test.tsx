import { FAMILY_SEED } from '@nofri/dev/sample-data/family';
import { SHARED_SEED } from '@nofri/dev/sample-data/shared-family';
import { listRequestInputs, pressControls, renderAccountApp } from '@nofri/dev/testing/account';
import { openLink, pressControl, setSwitch, typeText } from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const PENDING_SEED = { ...SHARED_SEED, pendingEventIds: ['lunch'] };

async function openSignIn(script = {}) {
  const services = await renderAccountApp(FAMILY_SEED, script);
  await pressControls('Settings', /^Sign in,/);
  return services;
}

async function requestCode(script = {}) {
  const services = await openSignIn(script);
  await typeText('Email address', ' Mariam@Example.test ');
  await pressControl('Email me a code');
  return services;
}

async function signInWithGoogle() {
  await pressControl('Continue with Google');
  await typeText('Display name', 'Mariam');
  await pressControl('Continue');
}

describe('sign-in', () => {
  test('a build without Firebase says that sign-in is unavailable', async () => {
    await openSignIn({ isAvailable: false });
    expect(screen.getByText('Sign-in is unavailable')).toBeVisible();
  });

  test('only an available provider is offered, and cancelling it is not an error', async () => {
    await openSignIn({ providerNames: ['apple'], results: { apple: null } });
    expect(screen.queryByText('Continue with Google')).toBeNull();
    await pressControl('Continue with Apple');
    expect(screen.getByText('Sign in to Nofri')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a malformed address is refused without a request', async () => {
    const services = await openSignIn();
    await typeText('Email address', 'mariam@example');
    await pressControl('Email me a code');
    expect(screen.getByText(/Enter an address like/)).toBeVisible();
    expect(services.account.requests).toEqual([]);
  });

  test('a failed request can be retried', async () => {
    const services = await requestCode({ failures: { requestEmailCode: 'timeout' } });
    services.account.script.failures = {};
    await pressControl('Try again');
    expect(screen.getByText(/We sent a code to mariam\u200B@example\u200B\.test/)).toBeVisible();
  });

  test('Paste takes the code out of the copied email', async () => {
    const services = await requestCode();
    jest.mocked(getStringAsync).mockResolvedValueOnce('See you at church');
    await pressControl('Paste');
    expect(screen.getByText(/no code to paste/)).toBeVisible();
    jest.mocked(getStringAsync).mockResolvedValueOnce('Your code is K7QM-4XTD.\nIt works once.');
    await pressControl('Paste');
    expect(screen.queryByText(/no code to paste/)).toBeNull();
    await pressControl('Sign in');
    expect(listRequestInputs(services, 'verifyEmailCode')).toEqual([
      { email: 'mariam@example.test', code: 'K7QM4XTD' },
    ]);
  });

  test('a resend clears a wrong code and its error', async () => {
    const services = await requestCode({ failures: { verifyEmailCode: 'invalidCode' } });
    await typeText('Sign-in code', 'K7QM4XTD');
    await pressControl('Sign in');
    expect(screen.getByText(/wrong or has expired/)).toBeVisible();
    await pressControl('Send a new code');
    expect(listRequestInputs(services, 'requestEmailCode')).toHaveLength(2);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    expect(screen.queryByText(/wrong or has expired/)).toBeNull();
  });

  test('Change address returns to the typed address', async () => {
    await requestCode();
    await pressControl('Change address');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mariam@example.test');
  });

  test('no calendar is preselected, and only the chosen one is uploaded, with progress', async () => {
    const services = await openSignIn({ stalledRequests: ['pushEvents'] });
    await signInWithGoogle();
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
    await pressControl('Family, 4 events', 'checkbox');
    await pressControl('Upload 1 calendar');
    expect(screen.getByText('0 of 4 events uploaded')).toBeVisible();
    expect(listRequestInputs(services, 'registerCalendar')).toMatchObject([{ name: 'Family' }]);
  });
});

describe('an action that needs an account', () => {
  async function saveSharedCalendar() {
    const services = await renderAccountApp();
    await pressControls('Calendars', 'New calendar');
    await typeText('Calendar name', 'Choir');
    await setSwitch('Share with others', true);
    await pressControl('Save');
    return services;
  }

  test('creating a shared calendar continues after sign-in', async () => {
    const services = await saveSharedCalendar();
    await signInWithGoogle();
    await pressControl('Continue without uploading');
    expect(screen.getByText('Members · 1 of 50')).toBeVisible();
    expect(listRequestInputs(services, 'issueInviteCode')).toHaveLength(1);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Choir, 1 member · You own this' })).toBeVisible();
  });

  test('declining to sign in returns to the filled form', async () => {
    const services = await saveSharedCalendar();
    await pressControl('Not now');
    expect(screen.getByLabelText('Calendar name')).toHaveDisplayValue('Choir');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(services.account.requests).toEqual([]);
  });

  test('the calendar being shared is not among those offered for upload', async () => {
    const services = await renderAccountApp(FAMILY_SEED);
    await pressControls('Calendars', /^Family,/, /^Share this calendar/, 'Share calendar');
    await signInWithGoogle();
    expect(screen.queryByRole('checkbox', { name: /^Family,/ })).toBeNull();
    await pressControl('Continue without uploading');
    expect(listRequestInputs(services, 'registerCalendar')).toMatchObject([
      { name: 'Family', kind: 'shared' },
    ]);
  });

  test('joining continues after sign-in', async () => {
    const services = await renderAccountApp();
    await openLink(services, 'nofri://join/K7QM4XTD');
    await pressControl('Join');
    await signInWithGoogle();
    await pressControl('Continue without uploading');
    expect(screen.getByRole('heading', { name: 'Choir' })).toBeVisible();
  });

  test('an account without a display name is asked for one first', async () => {
    await renderAccountApp({ account: { displayName: null, suggestedName: 'Mariam' } });
    await pressControls('Calendars', /^Personal,/, /^Share this calendar/, 'Share calendar');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mariam');
  });
});

describe('Settings', () => {
  test('the display name can be changed', async () => {
    await renderAccountApp(SHARED_SEED);
    await pressControls('Settings', 'Display name, Mariam');
    await typeText('Display name', 'Mama');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Display name, Mama' })).toBeVisible();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('offline, it shows the last sync and what is pending', async () => {
    await renderAccountApp(PENDING_SEED, { isOnline: false });
    await pressControls('Settings');
    expect(screen.getByText('Synced 2 hours ago Offline · 1 change pending')).toBeVisible();
  });

  test('an expired sign-in offers to sign in again with the same address', async () => {
    await renderAccountApp(SHARED_SEED, { failures: { readServerTime: 'unauthenticated' } });
    await pressControls('Settings', 'Sign in');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mariam@example.test');
  });

  test('signing out with a pending edit offers to stay or to keep it', async () => {
    await renderAccountApp(PENDING_SEED, { isOnline: false });
    await pressControls('Settings', /^Sign out,/);
    expect(screen.getByText('1 change hasn’t synced yet')).toBeVisible();
    await pressControl('Stay signed in');
    await pressControls('Settings', /^Sign out,/, 'Keep changes and sign out');
    await pressControls('Calendars');
    expect(screen.getByRole('switch')).toHaveAccessibleName('Show Work');
  });

  test.each([
    [true, 4],
    [false, 1],
  ])(
    'deleting the account with keep-a-copy %s leaves %i local calendars',
    async (shouldKeepCopy, count) => {
      const services = await renderAccountApp(SHARED_SEED);
      await pressControls('Settings', 'Delete account');
      await setSwitch('Keep a copy on this phone', shouldKeepCopy);
      await pressControl('Delete my account');
      await pressControl('Delete');
      expect(listRequestInputs(services, 'deleteAccount')).toHaveLength(1);
      await pressControls('Calendars');
      expect(screen.getAllByText('On this phone only')).toHaveLength(count);
    },
  );
});
