import { SHARED_SEED, UNSAVED_SEED } from '@nofri/dev/sample-data/shared-family';
import { pressControls, renderAccountApp } from '@nofri/dev/testing/account';
import { advanceTime, openLink, pressControl } from '@nofri/dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';

async function openDay(seed = {}, script = {}) {
  const services = await renderAccountApp({ ...SHARED_SEED, ...seed }, script);
  await openLink(services, 'nofri://day/2027-01-30');
  return services;
}

async function tapPush(eventId, script = {}) {
  const services = await renderAccountApp(SHARED_SEED, script);
  const data = { type: 'eventAdded', calendarId: 'family', eventId };
  await act(async () => services.account.receivePush({ data, wasTapped: true }));
  await advanceTime();
  return services;
}

test('a row names who added a shared event and its assignees', async () => {
  await openDay();
  const name = 'Hymns class, 4:00 – 5:00 pm, Church hall, Added by Bishoy, Assigned to Mina';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('an edit is marked as pending until it is sent', async () => {
  const services = await openDay({ pendingEventIds: ['lunch'] }, { isOnline: false });
  expect(screen.getByText(/Pending/)).toHaveTextContent('Added by you · Pending');
  await act(async () => services.account.setOnline(true));
  await advanceTime();
  expect(screen.queryByText(/Pending/)).toBeNull();
});

test('the user’s own shared event opens in the editor', async () => {
  await openDay();
  await pressControl(/^Lunch with Teta,/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lunch with Teta');
});

test('another member’s event is read-only', async () => {
  await openDay();
  await pressControl(/^Servants’ meeting,/);
  expect(screen.getByText('Added by Kirollos')).toBeVisible();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('the calendar’s owner can remove another member’s event', async () => {
  await openDay();
  await pressControl(/^Hymns class,/);
  await pressControl('Remove event');
  expect(screen.getByText(/with all its repeats/)).toBeVisible();
  await pressControl('Remove');
  expect(screen.getByText('Lunch with Teta')).toBeVisible();
  expect(screen.queryByText('Hymns class')).toBeNull();
});

test('a tapped push opens its series at the next occurrence', async () => {
  await tapPush('hymns');
  expect(screen.getByRole('heading', { name: 'Hymns class' })).toBeVisible();
  expect(screen.getByText('Saturday 30 January')).toBeVisible();
});

test('a push whose event cannot be fetched offers a retry, then says that it is gone', async () => {
  const services = await tapPush('deleted', { failures: { readEvent: 'unreachable' } });
  services.account.script.failures = {};
  await pressControl('Try again');
  expect(screen.getByText('That event is no longer in your calendar.')).toBeVisible();
});

test('"Not saved" gives the reason, and copies a change to the user’s calendar', async () => {
  const services = await renderAccountApp(UNSAVED_SEED);
  await pressControls('Calendars', 'Review');
  expect(screen.getByText('The event was deleted before your change arrived.')).toBeVisible();
  await pressControl('Copy to my calendar, Swim');
  expect(screen.queryByText('Swim')).toBeNull();
  await openLink(services, 'nofri://day/2027-03-03');
  expect(screen.getByText('Swim')).toBeVisible();
});

test('discarding all unsaved changes asks first', async () => {
  await renderAccountApp(UNSAVED_SEED);
  await pressControls('Calendars', 'Review', 'Discard all', 'Cancel');
  expect(screen.getByText('Swim')).toBeVisible();
  await pressControl('Discard all');
  await pressControl('Discard for good');
  expect(screen.getByText('Nothing to review')).toBeVisible();
});
