import { createFakeAccountServices } from '@nofri/dev/fakes/account';
import { createFakeNotifications } from '@nofri/dev/fakes/notifications';
import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { buildPractice } from '@nofri/dev/sample-data/practices';
import { seedStorage } from '@nofri/dev/sample-data/seed-storage';

import { loadAccountStores } from '../account/account-stores';
import { loadCoreStores } from '../core-stores';
import { startDeviceUpdates } from '../device-store';
import { loadPlannerStores } from './planner-stores';
import { startReminderScheduler } from './reminder-scheduler';

const dentist = buildEvent({ id: 'dentist', reminders: [30] });
const choir = buildEvent({ id: 'choir', title: 'Choir', reminders: [10] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function runScheduler() {
  return jest.advanceTimersByTimeAsync(2000);
}

async function launchScheduler(services) {
  const core = await loadCoreStores(services);
  const stores = { ...core, ...(await loadPlannerStores(services, core)) };
  startDeviceUpdates(services, core.device);
  startReminderScheduler(services, stores);
  await runScheduler();
  return { services, stores, notifications: services.notifications };
}

async function startScheduler(seed, notificationState = { permission: 'granted' }) {
  const notifications = Object.assign(createFakeNotifications(), notificationState);
  const services = { ...createFakeCoreServices(), notifications };
  await seedStorage(services.storage, { calendars: [buildCalendar()], ...seed });
  return launchScheduler(services);
}

async function resumeApp({ system }) {
  system.setForeground(false);
  system.setForeground(true);
  await runScheduler();
}

function saveEvents(stores, upserts, removedIds = []) {
  return stores.events.getState().applyChanges({ upserts, removedIds });
}

function listPendingTitles({ pending }) {
  return [...pending.values()].map(({ title }) => title);
}

describe('reconciling', () => {
  test('an edit schedules only the notification that changed', async () => {
    const { stores, notifications } = await startScheduler({ events: [dentist, choir] });
    const schedule = jest.spyOn(notifications, 'scheduleNotification');
    await saveEvents(stores, [{ ...dentist, title: 'Doctor' }]);
    await runScheduler();
    expect(schedule.mock.calls).toMatchObject([[{ title: 'Doctor' }]]);
    expect(listPendingTitles(notifications)).toEqual(['Doctor', 'Choir']);
  });

  test('removing an event from the store cancels its reminders', async () => {
    const { stores, notifications } = await startScheduler({ events: [dentist, choir] });
    await saveEvents(stores, [], ['dentist']);
    await runScheduler();
    expect(listPendingTitles(notifications)).toEqual(['Choir']);
  });

  test('a burst of edits is planned once, after the saves have returned', async () => {
    const { stores, notifications } = await startScheduler({});
    const listPendingIds = jest.spyOn(notifications, 'listPendingIds');
    await saveEvents(stores, [dentist]);
    await saveEvents(stores, [choir]);
    await jest.advanceTimersByTimeAsync(0);
    expect(listPendingIds).not.toHaveBeenCalled();
    await runScheduler();
    expect(listPendingIds).toHaveBeenCalledTimes(1);
  });

  test('leaving the app right after an edit schedules it without a timer', async () => {
    const { services, stores, notifications } = await startScheduler({});
    await saveEvents(stores, [dentist]);
    services.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(listPendingTitles(notifications)).toEqual(['Dentist']);
  });

  test('a return to the app refills the digest', async () => {
    const { services, notifications } = await startScheduler({ settings: { digestOn: true } });
    services.clock.setNow('2027-02-09T14:00:00Z');
    await resumeApp(services);
    const ids = [...notifications.pending.keys()].sort();
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([
      14,
      'digest/2027-02-10',
      'digest/2027-02-23',
    ]);
    expect(notifications.pending.get('digest/2027-02-13').body).not.toMatch(/last/);
  });

  test('a zone change schedules repeating reminders again', async () => {
    const { services, notifications } = await startScheduler({
      practices: [buildPractice({ reminderTime: '06:30' })],
    });
    const schedule = jest.spyOn(notifications, 'scheduleNotification');
    services.clock.setTimeZone('Africa/Cairo');
    await resumeApp(services);
    expect(schedule.mock.calls).toMatchObject([[{ trigger: { type: 'daily', time: '06:30' } }]]);
  });

  test('a launch schedules listed requests again, since a force stop deletes their alarms', async () => {
    const { services, notifications } = await startScheduler({ events: [dentist] });
    const schedule = jest.spyOn(notifications, 'scheduleNotification');
    await launchScheduler(services);
    expect(schedule.mock.calls).toMatchObject([[{ title: 'Dentist' }]]);
  });

  test('one refused request is reported and does not block the others', async () => {
    const { stores, notifications } = await startScheduler({});
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused.'));
    await saveEvents(stores, [dentist, choir]);
    await runScheduler();
    expect(listPendingTitles(notifications)).toEqual(['Choir']);
    expect(stores.reminders.getState().hasSchedulingFailed).toBe(true);
    expect(stores.overlay.getState().toast.message).toBe('Some reminders couldn’t be set');
  });
});

describe('shared events', () => {
  const sharedSeed = {
    account: { uid: 'mina' },
    calendars: [buildCalendar({ kind: 'shared', ownerUid: 'mariam' })],
    events: [
      { ...dentist, createdByUid: 'mariam', assigneeUids: ['mina'] },
      { ...choir, createdByUid: 'mariam', assigneeUids: ['bishoy'] },
    ],
  };

  test('only those assigned to the signed-in member are scheduled', async () => {
    const { notifications } = await startScheduler(sharedSeed);
    expect(listPendingTitles(notifications)).toEqual(['Dentist']);
  });

  test('signing out cancels their reminders', async () => {
    const { services, stores, notifications } = await startScheduler({
      ...sharedSeed,
      events: [choir],
    });
    expect(listPendingTitles(notifications)).toEqual(['Choir']);
    const { account } = await loadAccountStores(
      { ...services, account: createFakeAccountServices() },
      stores,
    );
    await account.getState().signOut();
    await runScheduler();
    expect(listPendingTitles(notifications)).toEqual([]);
  });
});

describe('permission', () => {
  test('a launch with nothing to schedule shows no prompt', async () => {
    const { notifications } = await startScheduler({ events: [buildEvent()] }, {});
    expect(notifications.promptCount).toBe(0);
  });

  test('reminders that arrive without a form show the prompt and are scheduled', async () => {
    const { stores, notifications } = await startScheduler({}, {});
    await saveEvents(stores, [dentist]);
    await runScheduler();
    expect(notifications.promptCount).toBe(1);
    expect(listPendingTitles(notifications)).toEqual(['Dentist']);
  });

  test('one refusal on Android counts as denied, also after a restart', async () => {
    const { services, notifications } = await startScheduler(
      { events: [dentist] },
      { promptResult: 'undetermined' },
    );
    const { stores } = await launchScheduler(services);
    expect(stores.reminders.getState().permission).toBe('denied');
    expect(notifications.promptCount).toBe(1);
  });
});
