import { buildPickedFile } from '@nofri/dev/fakes/files';
import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { seedStorage } from '@nofri/dev/sample-data/seed-storage';

import { formatBackup, selectLocalRecords } from '@/domain/backup/backup-file';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { loadCoreStores } from '../core-stores';
import { captureBackup, readBackupFile, restoreCalendarData } from './backup';

const EARLIER = '2026-12-01T00:00:00.000Z';
const LATER = '2027-01-20T00:00:00.000Z';

const BACKUP = {
  createdAt: '2027-01-10T00:00:00.000Z',
  settings: {
    ...DEFAULT_SETTINGS,
    theme: 'dark',
    digestOn: true,
    updatedAt: '2027-01-01T00:00:00.000Z',
  },
  calendars: [buildCalendar()],
  events: [
    buildEvent({ id: 'aa' }),
    buildEvent({ id: 'bb', title: 'Liturgy', rrule: 'FREQ=WEEKLY', exdates: ['2027-03-10'] }),
  ],
};

const readText = (text) => readBackupFile(buildPickedFile('backup.json', text), jest.fn());

async function createPhone(seed = {}) {
  const services = createFakeCoreServices();
  await seedStorage(services.storage, seed);
  const stores = await loadCoreStores(services);
  return {
    services,
    stores,
    restoreBackup: async () =>
      restoreCalendarData(stores, await readText(formatBackup(BACKUP)), jest.fn()),
    readData: () => captureBackup(services.clock, stores),
  };
}

describe('on a new phone', () => {
  test('a restore brings back everything and leaves one Personal calendar', async () => {
    const phone = await createPhone();
    await phone.restoreBackup();
    expect(phone.readData()).toEqual({ ...BACKUP, createdAt: expect.any(String) });
  });

  test('the default calendar stays when it has an event', async () => {
    const phone = await createPhone();
    const event = buildEvent({ calendarId: phone.readData().calendars[0].id });
    await phone.stores.events.getState().applyChanges({ upserts: [event], removedIds: [] });
    await phone.restoreBackup();
    expect(phone.readData().calendars).toHaveLength(2);
    expect(phone.readData().events).toContainEqual(event);
  });

  test('only the settings changed there override those of the backup', async () => {
    const phone = await createPhone();
    await phone.stores.settings
      .getState()
      .updateSettings({ isHintDismissed: true, firstWeekday: 1 });
    await phone.restoreBackup();
    expect(phone.readData().settings).toMatchObject({
      theme: 'dark',
      digestOn: true,
      firstWeekday: 1,
    });
  });

  test('a second restore completes one whose write failed', async () => {
    const phone = await createPhone();
    phone.services.storage.remainingWriteCount = 3;
    await expect(phone.restoreBackup()).rejects.toThrow('storage is full');
    phone.services.storage.remainingWriteCount = Infinity;
    await phone.restoreBackup();
    expect(phone.readData()).toEqual({ ...BACKUP, createdAt: expect.any(String) });
  });
});

describe('on the same phone', () => {
  test('the later edit of each record wins and nothing is deleted', async () => {
    const phone = await createPhone({
      settings: { theme: 'auto', updatedAt: LATER },
      calendars: [buildCalendar({ name: 'Renamed', updatedAt: LATER })],
      events: [
        buildEvent({ id: 'aa', title: 'Later edit', updatedAt: LATER }),
        buildEvent({ id: 'bb', title: 'Earlier edit', updatedAt: EARLIER }),
        buildEvent({ id: 'cc', title: 'Only here' }),
      ],
    });
    await phone.restoreBackup();
    expect(phone.readData()).toMatchObject({
      settings: { theme: 'auto' },
      calendars: [{ name: 'Renamed' }],
      events: [{ title: 'Later edit' }, { title: 'Liturgy' }, { title: 'Only here' }],
    });
  });

  test('restoring twice writes nothing more', async () => {
    const phone = await createPhone();
    await phone.restoreBackup();
    phone.services.storage.writtenKeys = [];
    await phone.restoreBackup();
    expect(phone.services.storage.writtenKeys).toEqual([]);
  });
});

test('a backup leaves out synced and shared calendars', () => {
  const calendars = ['local', 'synced', 'shared'].map((kind) => buildCalendar({ id: kind, kind }));
  const events = calendars.map(({ id }) => buildEvent({ calendarId: id }));
  expect(selectLocalRecords(calendars, events)).toEqual({
    calendars: [calendars[0]],
    events: [events[0]],
  });
});

test('a calendar that was shared after the backup receives none of its events', async () => {
  const calendar = buildCalendar({ kind: 'shared', accountUid: 'mariam', updatedAt: EARLIER });
  const phone = await createPhone({ calendars: [calendar] });
  phone.services.storage.writtenKeys = [];
  expect(await phone.restoreBackup()).toMatchObject({ uploadedCalendars: BACKUP.calendars });
  expect(phone.services.storage.writtenKeys).toEqual(['nofri/settings/all']);
});

describe('validation', () => {
  const text = formatBackup(BACKUP);

  test.each([
    ['an empty file', 'notBackup', ''],
    ['a calendar file', 'notBackup', 'BEGIN:VCALENDAR'],
    ['other JSON', 'notBackup', '{"version":1}'],
    ['null', 'notBackup', 'null'],
    ['a later version', 'newerVersion', '{"format":"nofri-backup","version":2}'],
    ['a truncated file', 'damaged', text.slice(0, -40)],
    ['a missing section', 'damaged', formatBackup({ ...BACKUP, settings: undefined })],
    ['an invalid last event', 'damaged', text.replace('2027-03-10', '2027-02-30')],
    ['an event without its calendar', 'damaged', formatBackup({ ...BACKUP, calendars: [] })],
    ['a repeated id', 'damaged', text.replace('"bb"', '"aa"')],
    ['a shared calendar', 'damaged', text.replace('"local"', '"shared"')],
  ])('refuses %s as %s', async (_name, reason, fileText) => {
    await expect(readText(fileText)).rejects.toMatchObject({ reason });
  });

  test('accepts a file that an editor saved with a byte order mark and CRLF', async () => {
    const savedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`;
    expect(await readText(savedText)).toEqual(BACKUP);
  });
});
