import { SAMPLE_INVITE } from '@nofri/dev/sample-data/account';
import { FAMILY_SEED } from '@nofri/dev/sample-data/family';
import { FULL_CALENDAR_SEED, SHARED_SEED } from '@nofri/dev/sample-data/shared-family';
import { listRequestInputs, pressControls, renderAccountApp } from '@nofri/dev/testing/account';
import {
  advanceTime,
  openLink,
  pressControl,
  renderApp,
  restartApp,
  setSwitch,
  typeText,
} from '@nofri/dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

async function openFamilySettings(script = {}) {
  const services = await renderAccountApp(SHARED_SEED, script);
  await pressControls('Calendars', /^Family,/);
  return services;
}

describe('local calendars', () => {
  test('a new calendar needs a name within the limit, and survives a restart', async () => {
    const services = await renderAccountApp();
    await pressControls('Calendars', 'New calendar', 'Save');
    expect(screen.getByText('Enter a name.')).toBeVisible();
    await typeText('Calendar name', '🙏'.repeat(21));
    expect(screen.getByText(/2 over the limit of 40/)).toBeVisible();
    await typeText('Calendar name', '  Work ');
    await pressControl('Save');

    await restartApp(services);
    await pressControls('Calendars');
    expect(screen.getByRole('button', { name: 'Work, On this phone only' })).toBeVisible();
    expect(screen.getByText('No calendars shared with you')).toBeVisible();
  });

  test('a failed save is reported and keeps the typed name', async () => {
    const services = await renderAccountApp();
    await pressControls('Calendars', 'New calendar');
    await typeText('Calendar name', 'Work');
    services.storage.remainingWriteCount = 0;
    await pressControl('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Calendar name')).toHaveDisplayValue('Work');
  });

  test('a calendar can be recoloured and renamed', async () => {
    await renderAccountApp();
    await pressControls('Calendars', /^Personal,/);
    await pressControl('Rose', 'radio');
    await pressControl('Edit calendar');
    await typeText('Calendar name', 'Home');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Rose' })).toBeChecked();
  });

  test('hiding a calendar hides its events', async () => {
    const services = await renderAccountApp(FAMILY_SEED);
    await pressControls('Calendars');
    await setSwitch('Show Personal', false);
    await openLink(services, 'nofri://day/2027-01-30');
    expect(screen.getByText('Hymns class')).toBeVisible();
    expect(screen.queryByText('Dentist')).toBeNull();
  });

  test('deleting the last calendar names its event count and leaves "Personal"', async () => {
    const events = FAMILY_SEED.events.filter(({ calendarId }) => calendarId === 'family');
    await renderAccountApp({ calendars: [FAMILY_SEED.calendars[1]], events });
    await pressControls('Calendars', /^Family,/, 'Delete calendar');
    expect(screen.getByText(/Its 4 events will be deleted/)).toBeVisible();
    await pressControl('Delete');
    expect(screen.getByRole('switch')).toHaveAccessibleName('Show Personal');
  });

  test('a local calendar can be uploaded later', async () => {
    await renderAccountApp(SHARED_SEED);
    await pressControls('Calendars', /^Work,/, /^Sync across/, 'Upload', 'Back');
    expect(screen.getByRole('button', { name: 'Work, Synced' })).toBeVisible();
  });
});

describe('invites', () => {
  test('the QR code and the shared message hold the join link', async () => {
    const services = await openFamilySettings();
    expect(screen.getByText('Expires in 6 days')).toBeVisible();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('nofri://join/K7QM4XTD');
    await pressControl('Share');
    expect(services.system.sharedTexts).toEqual([
      'Join “Family” in Nofri with the code K7QM-4XTD, or open nofri://join/K7QM4XTD',
    ]);
  });

  test('the code can be replaced and revoked', async () => {
    const services = await openFamilySettings();
    await pressControl('New code');
    await pressControl('Replace code');
    expect(screen.getByText('B8RW-2NHC')).toBeVisible();
    await pressControl('Revoke');
    await pressControl('Revoke code');
    expect(screen.getByText('No invite code')).toBeVisible();
    expect(listRequestInputs(services, 'revokeInviteCode')).toEqual([{ calendarId: 'family' }]);
  });

  test('an expired code is not shown', async () => {
    const readInvite = { ...SAMPLE_INVITE, expiresAt: '2027-01-30T14:00:00.000Z' };
    await openFamilySettings({ results: { readInvite } });
    expect(screen.getByText('The code has expired')).toBeVisible();
    expect(screen.queryByText('K7QM-4XTD')).toBeNull();
  });

  test('a device clock that is a year fast does not expire the code', async () => {
    await renderApp({ seed: SHARED_SEED, now: '2028-01-30T14:41:00Z' });
    await pressControls('Calendars', /^Family,/);
    expect(screen.getByText('Expires in 6 days')).toBeVisible();
  });

  test('the code loads when the connection returns', async () => {
    const services = await openFamilySettings({ isOnline: false });
    expect(screen.getByText('You’re offline')).toBeVisible();
    await act(async () => services.account.setOnline(true));
    await advanceTime();
    expect(screen.getByText('K7QM-4XTD')).toBeVisible();
  });

  test('a link joins only after a confirmation, then asks for notification permission', async () => {
    const services = await renderAccountApp(SHARED_SEED);
    await openLink(services, 'nofri://join/B8RW2NHC');
    await openLink(services, 'nofri://join/k7qm-4xtd');
    expect(listRequestInputs(services, 'joinCalendar')).toEqual([]);
    expect(services.notifications.promptCount).toBe(0);
    await pressControl('Join');
    expect(listRequestInputs(services, 'joinCalendar')).toEqual([{ code: 'K7QM4XTD' }]);
    expect(screen.getByText('Mariam (you)')).toBeVisible();
    expect(services.notifications.promptCount).toBe(1);
  });

  test.each([
    ['codeNotFound', 'Code not found'],
    ['codeExpired', 'Code expired'],
    ['alreadyMember', 'Already a member'],
    ['calendarFull', 'This calendar is full'],
    ['tooManyAttempts', 'Too many tries'],
  ])('a join refused with %s says "%s"', async (joinCalendar, message) => {
    await renderAccountApp({ account: {} }, { failures: { joinCalendar } });
    await pressControls('Calendars', 'Join by code');
    await typeText('Invite code', 'k7qm 4xtd');
    await pressControl('Join');
    expect(screen.getByText(message)).toBeVisible();
  });

  test('a malformed code is refused without a request', async () => {
    const services = await renderAccountApp({ account: {} });
    await openLink(services, 'nofri://join/K7QM4XT0');
    await pressControl('Join');
    expect(screen.getByText(/A code has 8 letters and digits/)).toBeVisible();
    expect(listRequestInputs(services, 'joinCalendar')).toEqual([]);
  });
});

describe('members', () => {
  test('removing a member also removes the voided code', async () => {
    const services = await openFamilySettings();
    services.account.script.results = { readInvite: null };
    await pressControl('Remove Bishoy');
    await pressControl('Remove member');
    expect(screen.getByText('Members · 2 of 50')).toBeVisible();
    expect(screen.getByText('No invite code')).toBeVisible();
  });

  test('all 50 members can be listed', async () => {
    await renderAccountApp(FULL_CALENDAR_SEED);
    await pressControls('Calendars', /^Servants/, 'Show all 50 members');
    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(49);
  });

  test('a member can leave, and has none of the owner’s controls', async () => {
    const services = await renderAccountApp(SHARED_SEED);
    await pressControls('Calendars', 'Sunday school, 14 members');
    expect(screen.queryAllByLabelText(/^(Edit calendar|Colour|New code|Remove|Delete)/)).toEqual(
      [],
    );
    await pressControl('Leave calendar');
    await pressControl('Leave');
    expect(screen.queryByText('Sunday school')).toBeNull();
    expect(listRequestInputs(services, 'removeMember')).toEqual([
      { calendarId: 'school', uid: 'mariam' },
    ]);
  });

  test('an owner who leaves is told who takes over', async () => {
    await openFamilySettings();
    await pressControl('Leave calendar');
    expect(screen.getByText(/Bishoy will become its owner/)).toBeVisible();
  });

  test('deleting a shared calendar warns that it affects every member', async () => {
    const services = await openFamilySettings();
    await pressControl('Delete calendar');
    expect(screen.getByText(/for all 3 members\. Its 2 events/)).toBeVisible();
    await pressControl('Delete');
    expect(listRequestInputs(services, 'removeCalendar')).toEqual([{ calendarId: 'family' }]);
  });

  test('muting is saved, and a failed change reverts the switch', async () => {
    const name = 'Tell me about new events';
    const services = await openFamilySettings();
    await setSwitch(name, false);
    expect(listRequestInputs(services, 'setCalendarMuted')).toEqual([['family', true]]);
    services.account.script.failures = { setCalendarMuted: 'unreachable' };
    await setSwitch(name, true);
    expect(screen.getByText(/couldn’t connect/)).toBeVisible();
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('refusing notifications on the first share shows the settings banner', async () => {
    const services = await renderAccountApp({ account: {} });
    services.notifications.promptResult = 'denied';
    await pressControls('Calendars', /^Personal,/, /^Share this calendar/, 'Share calendar');
    await pressControl('Open system settings');
    expect(services.system.openSettingsCount).toBe(1);
  });
});
