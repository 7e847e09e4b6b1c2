import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { buildPractice, buildRoutineSeed } from '@nofri/dev/sample-data/practices';
import {
  advanceTime,
  createTestServices,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
  setSwitch,
  typeText,
} from '@nofri/dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const SCHEDULER_DELAY_MS = 2000;
const routine = buildRoutineSeed('2027-01-30');

async function launchApp({ seed, now, ...notificationState } = {}) {
  const services = createTestServices({ now });
  Object.assign(services.notifications, notificationState);
  return renderApp({ seed, services });
}

async function openTab(name, options) {
  const services = await launchApp(options);
  await pressControl(name, 'tab');
  return services;
}

async function listPendingNotifications({ notifications }) {
  await advanceTime(SCHEDULER_DELAY_MS);
  return [...notifications.pending.values()];
}

function expectStreak(text) {
  expect(screen.getByLabelText(`Current streak, ${text}`)).toBeOnTheScreen();
}

describe('the checklist', () => {
  test('one tap on a suggestion of the empty state adds it', async () => {
    await openTab('Practices');
    expect(screen.getByText('No practices yet')).toBeOnTheScreen();
    await pressControl(/^Add First Hour/);
    expect(screen.getByRole('checkbox', { name: 'First Hour' })).not.toBeChecked();
  });

  test('ticking the last practice gives haptic feedback and extends the streak', async () => {
    await openTab('Practices', { seed: routine });
    expectStreak('12 days');
    impactAsync.mockClear();
    await pressControl('Twelfth Hour', 'checkbox');
    expect(screen.getByText('Today · 3 of 3')).toBeOnTheScreen();
    expectStreak('13 days');
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a tick that cannot be stored is reported and not shown as done', async () => {
    const { storage } = await openTab('Practices', { seed: routine });
    storage.remainingWriteCount = 0;
    await pressControl('Twelfth Hour', 'checkbox');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Twelfth Hour' })).not.toBeChecked();
  });

  test('the streak and the chart follow the chosen practice', async () => {
    await openTab('Practices', { seed: routine });
    await pressControl(/^Show consistency for/);
    await pressControl('First Hour', 'radio');
    expectStreak('19 days');
    expect(
      screen.getByRole('img', { name: /64 days done, 0 partly done, 9 missed/ }),
    ).toBeOnTheScreen();
  });

  test('correcting a past day joins the streaks on either side of it', async () => {
    await openTab('Practices', { seed: routine });
    fireEvent.press(screen.getByTestId('chart-day-2027-01-18', { includeHiddenElements: true }));
    await pressControl('Previous day');
    expect(screen.getByText('Sunday 17 January')).toBeOnTheScreen();
    fireEvent.press(screen.getAllByRole('checkbox', { name: 'Twelfth Hour' }).at(-1));
    await advanceTime();
    expectStreak('15 days');
  });
});

describe('the reader', () => {
  test('Pray opens the hour’s psalms, and Mark as done ticks it', async () => {
    await openTab('Practices', { seed: routine });
    await pressControl('Pray, Twelfth Hour');
    expect(screen.getByRole('heading', { name: 'Psalms and Gospel' })).toBeOnTheScreen();
    expect(screen.getByText(/Out of the depths have I cried/)).toBeOnTheScreen();
    await pressControl('Mark as done');
    expect(screen.getByRole('checkbox', { name: 'Twelfth Hour' })).toBeChecked();
  });

  test('Read opens the Gospel of the day', async () => {
    await openTab('Practices', { seed: routine, now: '2027-03-08T14:00:00Z' });
    await pressControl('Read, Gospel of the day');
    expect(screen.getByRole('heading', { name: 'Gospel · Mark 9:33–50' })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('a new Agpeya practice takes its hour’s name and schedules its reminder', async () => {
    const services = await openTab('Practices');
    await pressControl('Add a practice');
    await pressControl('Agpeya', 'radio');
    await pressControl(/^Hour/);
    await pressControl(/^Ninth Hour/, 'radio');
    await setSwitch('Remind me', true);
    expect(services.notifications.promptCount).toBe(1);
    await pickValue('Reminder time', '15:20');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Ninth Hour, Agpeya · 3:20 pm' })).toBeOnTheScreen();
    expect(await listPendingNotifications(services)).toMatchObject([
      { title: 'Ninth Hour', trigger: { type: 'daily', time: '15:20' } },
    ]);
  });

  test('errors appear beside the name and the days', async () => {
    await openTab('Practices', { seed: { practices: [buildPractice({ days: [6] })] } });
    await pressControl(/^Jesus Prayer,/);
    await typeText('Name', '  ');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Save');
    expect(screen.getByText('Give this practice a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    await typeText('Name', 'a'.repeat(61));
    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('pausing takes a practice off the checklist and cancels its reminder', async () => {
    const services = await openTab('Practices', { seed: routine });
    expect(await listPendingNotifications(services)).toHaveLength(2);
    await pressControl(/^Twelfth Hour,/);
    await setSwitch('Pause', true);
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Twelfth Hour, Agpeya · Paused' })).toBeOnTheScreen();
    expect(await listPendingNotifications(services)).toMatchObject([{ title: 'First Hour' }]);
  });

  test('deleting asks first', async () => {
    await openTab('Practices', { seed: { practices: [buildPractice()] } });
    await pressControl(/^Jesus Prayer,/);
    await pressControl('Delete practice');
    await pressControl('Delete');
    expect(screen.getByText('No practices yet')).toBeOnTheScreen();
  });

  test('a refused permission shows the banner in the form', async () => {
    await openTab('Practices', { promptResult: 'denied' });
    await pressControl('Add a practice');
    await setSwitch('Remind me', true);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the digest setting', () => {
  test('acceptance check 11: with notifications denied, a banner opens system settings', async () => {
    const { system } = await openTab('Settings', { promptResult: 'denied' });
    expect(screen.queryByText('Notifications are off')).toBeNull();
    await setSwitch('Feast, fast and saint', true);
    expect(
      screen.getByText('Reminders, the digest and new shared events can’t reach you.'),
    ).toBeOnTheScreen();
    await pressControl('Open system settings');
    expect(system.openSettingsCount).toBe(1);
  });

  test('the banner clears and the schedule fills once permission is granted', async () => {
    const services = await openTab('Settings', {
      seed: { settings: { digestOn: true } },
      permission: 'denied',
    });
    expect(await listPendingNotifications(services)).toEqual([]);
    await resumeApp(services, () => (services.notifications.permission = 'granted'));
    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(await listPendingNotifications(services)).toHaveLength(14);
  });

  test('a scheduling failure is shown until a retry succeeds', async () => {
    const services = await openTab('Settings', { shouldFailScheduling: true });
    await setSwitch('Feast, fast and saint', true);
    await advanceTime(SCHEDULER_DELAY_MS);
    expect(screen.getByText(/this phone may not remind you/)).toBeOnTheScreen();
    services.notifications.shouldFailScheduling = false;
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
    expect(await listPendingNotifications(services)).toHaveLength(14);
    expect(screen.queryByText(/this phone may not remind you/)).toBeNull();
  });
});

describe('notification responses', () => {
  const compline = buildPractice({ name: 'Compline', reminderTime: '22:00' });
  const doneResponse = {
    action: 'done',
    link: 'nofri://practices',
    practiceIds: [compline.id],
    deliveredAt: Date.parse('2027-02-01T22:00-05:00'),
  };

  test('tick_after_midnight: Done from a cold start ticks the delivery date and leaves today open', async () => {
    await launchApp({
      seed: { practices: [compline] },
      now: '2027-02-02T00:15-05:00',
      launchResponse: doneResponse,
    });
    expect(await screen.findByRole('checkbox', { name: 'Compline' })).not.toBeChecked();
    await pressControl('Review or correct a day');
    expect(screen.getByRole('heading', { name: 'Monday 1 February' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  test('Done for a deleted practice says so', async () => {
    const { notifications } = await launchApp();
    await act(async () => notifications.sendResponse(doneResponse));
    await advanceTime();
    expect(screen.getByText('That practice has been deleted.')).toBeOnTheScreen();
  });

  test('a tap on an earlier digest opens that day from a cold start', async () => {
    await launchApp({ launchResponse: { action: 'open', link: 'nofri://digest/2027-01-19' } });
    expect(await screen.findByText(/11 Tobe 1743/)).toBeOnTheScreen();
  });

  test('a tap on an event reminder opens the event from a cold start', async () => {
    await launchApp({
      seed: { calendars: [buildCalendar()], events: [buildEvent({ id: 'dentist' })] },
      launchResponse: { action: 'open', link: 'nofri://event/dentist/2027-03-03' },
    });
    expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
  });
});
