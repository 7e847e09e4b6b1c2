import { createFakeAccountServices } from '@nofri/dev/fakes/account';
import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { createFakeWidgets } from '@nofri/dev/fakes/widgets';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { seedStorage } from '@nofri/dev/sample-data/seed-storage';

import { loadAccountStores } from './account/account-stores';
import { loadCoreStores } from './core-stores';
import { startDeviceUpdates } from './device-store';
import { startWidgetPublisher } from './widget-publisher';

let services, core, publish, stopPublisher;

const waitForPublish = () => jest.advanceTimersByTimeAsync(1000);
const listTitles = () => services.widgets.data.events.map(({ title }) => title);
const addEvent = (title) =>
  core.events.getState().applyChanges({ upserts: [buildEvent({ title })], removedIds: [] });

beforeEach(async () => {
  jest.useFakeTimers();
  services = { ...createFakeCoreServices(), widgets: createFakeWidgets() };
  await seedStorage(services.storage, {
    account: {},
    calendars: [buildCalendar({ kind: 'synced' })],
    events: [buildEvent()],
  });
  core = await loadCoreStores(services);
  startDeviceUpdates(services, core.device);
  stopPublisher = startWidgetPublisher(services, core);
  await waitForPublish();
  publish = jest.spyOn(services.widgets, 'publish');
});

afterEach(() => jest.clearAllTimers());

test('publishes at launch', () => {
  expect(listTitles()).toEqual(['Dentist']);
});

test('publishes consecutive edits once, after they have been saved', async () => {
  await addEvent('Liturgy');
  await addEvent('Swim');
  expect(publish).not.toHaveBeenCalled();
  await waitForPublish();
  expect(publish).toHaveBeenCalledTimes(1);
  expect(listTitles()).toEqual(['Dentist', 'Liturgy', 'Swim']);
});

test('publishes without delay when the app leaves the foreground', async () => {
  await addEvent('Swim');
  services.system.setForeground(false);
  expect(listTitles()).toEqual(['Dentist', 'Swim']);
});

test('removes the events of a calendar that becomes hidden', async () => {
  await core.calendars.getState().updateCalendar('personal', { hidden: true });
  await waitForPublish();
  expect(listTitles()).toEqual([]);
});

test('removes the account’s events after sign-out', async () => {
  const { account } = await loadAccountStores({ account: createFakeAccountServices() }, core);
  await account.getState().signOut();
  await waitForPublish();
  expect(listTitles()).toEqual([]);
});

test('publishes local times after a zone change', async () => {
  services.clock.setTimeZone('Africa/Cairo');
  await jest.advanceTimersByTimeAsync(61_000);
  expect(services.widgets.data.events[0].timeLabels.at(-1).text).toBe('5:00 pm');
});

test('does not publish when only the minute changes', async () => {
  await jest.advanceTimersByTimeAsync(300_000);
  expect(publish).not.toHaveBeenCalled();
});

test('reports a failed publication', async () => {
  publish.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await addEvent('Swim');
  await waitForPublish();
  expect(core.overlay.getState().toast.message).toContain('widgets couldn’t be updated');
});

test('does not publish once stopped', async () => {
  await addEvent('Liturgy');
  stopPublisher();
  await addEvent('Swim');
  await waitForPublish();
  expect(publish).not.toHaveBeenCalled();
});
