import { SAMPLE_JOINED_CALENDAR } from '@nofri/dev/sample-data/account';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { ACCOUNT_SEED, launchStores, runWorker } from '@nofri/dev/testing/launch-stores';

const [, FAMILY] = ACCOUNT_SEED.calendars;

function findCalendar(app, calendarId) {
  return app.getState('calendars').calendars.find(({ id }) => id === calendarId);
}

test('an offline rename survives a restart and a pull, and only the name is sent', async () => {
  let app = await launchStores({
    isOnline: false,
    results: { listCalendars: [{ ...FAMILY, color: '#000000' }] },
  });
  await app.getState('calendars').updateCalendar('family', { name: 'Home', color: FAMILY.color });
  app = await app.restart();
  await app.setOnline(true);
  expect(app.listRequests('updateCalendar')).toEqual([['family', { name: 'Home' }]]);
  expect(findCalendar(app, 'family')).toMatchObject({ name: 'Home', color: '#000000' });
});

test('hiding a calendar stays on the device', async () => {
  const app = await launchStores({ isOnline: false });
  await app.getState('calendars').updateCalendar('family', { hidden: true });
  expect([findCalendar(app, 'family').hidden, app.getState('sync').pendingCount]).toEqual([
    true,
    0,
  ]);
});

test.each([
  ['family', 'removeCalendar', { calendarId: 'family' }],
  ['school', 'removeMember', { calendarId: 'school', uid: 'mariam' }],
])('deleting %s offline hides it at once and later calls %s', async (calendarId, name, request) => {
  const app = await launchStores({ isOnline: false });
  await app.saveEvent(buildEvent({ id: 'new', calendarId }));
  await app.getState('calendars').deleteCalendar(calendarId);
  expect([findCalendar(app, calendarId), app.getState('events').findEvent('new')]).toEqual([
    undefined,
    undefined,
  ]);
  await app.setOnline(true);
  expect(app.listRequests(name)).toEqual([request]);
  expect(app.getState('sync').pendingCount).toBe(0);
});

test.each([
  ['is deleted', (app) => app.getState('calendars').deleteCalendar('family')],
  ['is left', (app) => app.getState('sharing').leaveCalendar('family')],
  ['is withdrawn', (app) => app.getState('sync').syncNow()],
  ['goes with a sign-out', (app) => app.getState('account').signOut()],
])('there is a calendar at every moment when the last one %s', async (_name, removeCalendar) => {
  const app = await launchStores({}, { ...ACCOUNT_SEED, calendars: [FAMILY] });
  const counts = [];
  app.stores.calendars.subscribe(({ calendars }) => counts.push(calendars.length));
  app.script.results = { isMember: false };
  await removeCalendar(app);
  expect(counts).not.toContain(0);
  expect(app.getState('calendars').calendars).toMatchObject([{ name: 'Personal', kind: 'local' }]);
});

test('a restore does not replace a synced calendar', async () => {
  const app = await launchStores();
  await app.getState('calendars').restoreCalendars([buildCalendar({ id: 'family' })]);
  expect(findCalendar(app, 'family').kind).toBe('shared');
});

test('joining a calendar that has a local calendar’s id uploads none of the local events', async () => {
  const app = await launchStores(
    {},
    {
      account: {},
      calendars: [buildCalendar({ id: 'choir' })],
      events: [buildEvent({ calendarId: 'choir', title: 'Private' })],
    },
  );
  await app.getState('sharing').joinCalendar('K7QM4XTD');
  await runWorker();
  const [local, joined] = app.getState('calendars').calendars;
  expect([local.kind, joined.name]).toEqual(['local', SAMPLE_JOINED_CALENDAR.name]);
  expect(app.getState('events').events).toMatchObject([{ title: 'Private', calendarId: local.id }]);
  expect(app.listRequests('pushEvents')).toEqual([]);
});

test('sharing offline succeeds, and is registered on reconnect', async () => {
  const app = await launchStores({ isOnline: false });
  expect(await app.getState('sharing').shareCalendar('personal')).toEqual({
    ok: true,
    value: { calendarId: 'personal' },
  });
  expect(app.getState('sync').pendingCounts).toEqual({ personal: 1 });
  await app.setOnline(true);
  expect(app.listRequests('registerCalendar').at(-1)).toMatchObject({
    calendarId: 'personal',
    kind: 'shared',
  });
  expect(app.getState('sync').pendingCount).toBe(0);
});

test('an upload reports its progress after each transaction', async () => {
  const events = Array.from({ length: 250 }, () => buildEvent());
  const app = await launchStores({}, { ...ACCOUNT_SEED, events });
  const counts = new Set();
  app.stores.sync.subscribe(({ uploads }) => counts.add(uploads.personal?.uploadedCount));
  await app.getState('sharing').uploadCalendars(['personal']);
  await runWorker();
  expect([...counts]).toEqual([0, 100, 200, undefined]);
});

test('an event whose id is no path segment is uploaded under a new one', async () => {
  const app = await launchStores({}, { ...ACCOUNT_SEED, events: [buildEvent({ id: 'a/b' })] });
  await app.getState('sharing').uploadCalendars(['personal']);
  await runWorker();
  expect(app.listRequests('pushEvents')).toMatchObject([
    [{ id: expect.not.stringContaining('/') }],
  ]);
  expect(app.listTitles()).toEqual(['Dentist']);
});
