import { buildPickedFile, createFakeFileServices } from '@nofri/dev/fakes/files';
import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { buildEvent } from '@nofri/dev/sample-data/builders';
import {
  buildIcsEvent,
  buildIcsFile,
  generateIcsFile,
} from '@nofri/dev/sample-data/calendar-files';
import { listStarts, NOW } from '@nofri/dev/testing/ics';
import { moveEvent } from '@nofri/dev/testing/move-event';

import { loadCoreStores } from '../core-stores';
import { exportCalendar, exportChurchYear } from './export-files';
import { importEvents, readCalendarFile } from './import-calendar';

let services;
let stores;

beforeEach(async () => {
  services = { ...createFakeCoreServices(), files: createFakeFileServices() };
  stores = await loadCoreStores(services);
  services.storage.writtenKeys = [];
});

const listEvents = () => stores.events.getState().events;
const readText = (text) => readCalendarFile(services, buildPickedFile('a.ics', text), jest.fn());
const saveEvents = (...upserts) =>
  stores.events.getState().applyChanges({ upserts, removedIds: [] });
const editEvent = (changes) =>
  saveEvents({ ...listEvents()[0], updatedAt: '2027-01-15T00:00:00.000Z', ...changes });

async function importText(text, options = {}, onProgress = jest.fn()) {
  const { events } = await readText(text);
  const defaults = { calendarId: 'personal', allowsCopies: false, isEditable: () => true };
  return importEvents(stores.events, events, { ...defaults, ...options }, onProgress);
}

function buildSeriesFile(title, modifiedDate, ...otherEvents) {
  const lines = [
    'UID:a',
    `SUMMARY:${title}`,
    'DTSTART:20270203',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'DTSTAMP:20270130T000000Z',
  ];
  if (modifiedDate) lines.push(`LAST-MODIFIED:${modifiedDate}T000000Z`);
  return buildIcsFile([buildIcsEvent(...lines), ...otherEvents]);
}

describe('reading', () => {
  test('writes nothing', async () => {
    expect((await readText(generateIcsFile(5))).events).toHaveLength(5);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test.each([
    ['zipArchive', { name: 'takeout.ical.ZIP', byteCount: 100 }],
    ['tooLarge', { name: 'a.ics', byteCount: 20 * 1024 * 1024 + 1 }],
  ])('refuses as %s without opening the file', async (reason, metadata) => {
    const file = { ...metadata, readText: jest.fn() };
    await expect(readCalendarFile(services, file, jest.fn())).rejects.toMatchObject({ reason });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['DTEND:20270204', '3 February 2027'],
    ['DTEND:20270206', '3 February 2027 to 5 February 2027'],
    ['RRULE:FREQ=WEEKLY;COUNT=3', '3 February 2027 to 17 February 2027'],
    ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=3', '3 February 2027'],
    ['RRULE:FREQ=WEEKLY;UNTIL=45001231', '3 February 2027 to 30 December 2099'],
    ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;UNTIL=20991231', '3 February 2027'],
    ['RRULE:FREQ=WEEKLY', '3 February 2027 onwards'],
  ])('describes the dates of an event with %s as %j', async (line, dateSpan) => {
    expect(await readText(buildIcsFile([buildIcsEvent('DTSTART:20270203', line)]))).toMatchObject({
      dateSpan,
    });
  });
});

describe('writing', () => {
  test('replaces each shard once and reports progress', async () => {
    const onProgress = jest.fn();
    await importText(generateIcsFile(2400), {}, onProgress);
    expect(listEvents()).toHaveLength(2400);
    expect(new Set(services.storage.writtenKeys).size).toBe(services.storage.writtenKeys.length);
    expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3], [1]]);
  });

  test('counts the events saved before a failure, and a second import completes the rest', async () => {
    services.storage.remainingWriteCount = 10;
    const { addedCount, unsavedCount } = await importText(generateIcsFile(200));
    expect(addedCount).toBeGreaterThanOrEqual(10);
    expect([addedCount, unsavedCount]).toEqual([listEvents().length, 200 - listEvents().length]);

    services.storage.remainingWriteCount = Infinity;
    expect(await importText(generateIcsFile(200))).toMatchObject({
      addedCount: unsavedCount,
      unsavedCount: 0,
    });
    expect(listEvents()).toHaveLength(200);
  });
});

describe('importing again', () => {
  test('import_twice: gives one event', async () => {
    await importText(buildSeriesFile('Choir'));
    expect(await importText(buildSeriesFile('Choir'))).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
      unsavedCount: 0,
    });
    expect(listEvents()).toHaveLength(1);
  });

  test.each([
    ['an earlier', '20270110'],
    ['no', undefined],
    ['a future', '20990101'],
  ])(
    'keeps an edit made in the app when the file has %s LAST-MODIFIED',
    async (_name, modifiedDate) => {
      await importText(buildSeriesFile('Choir', modifiedDate));
      await editEvent({ title: 'Edited' });
      await importText(buildSeriesFile('Choir', modifiedDate));
      expect(listEvents()).toMatchObject([{ title: 'Edited' }]);
    },
  );

  test.each([
    ['20270110', '20270120'],
    [undefined, undefined],
  ])('applies a change in the file (LAST-MODIFIED %s, then %s)', async (firstDate, secondDate) => {
    await importText(buildSeriesFile('Choir', firstDate));
    const [{ id }] = listEvents();
    expect(await importText(buildSeriesFile('Hymns', secondDate))).toMatchObject({
      updatedCount: 1,
    });
    expect(listEvents()).toMatchObject([{ id, title: 'Hymns' }]);
  });

  test('keeps occurrences deleted in the app when the file is later', async () => {
    await importText(buildSeriesFile('Choir', '20270110'));
    await editEvent({ exdates: ['2027-02-03'], cutoffDate: '2027-02-17' });
    await importText(buildSeriesFile('Hymns', '20270120'));
    expect(listStarts(listEvents())).toEqual(['2027-02-10']);
  });

  test('shows a newly moved occurrence once when its series was renamed in the app', async () => {
    await importText(buildSeriesFile('Choir', '20270110'));
    await editEvent({ title: 'Edited' });
    await importText(
      buildSeriesFile(
        'Choir',
        '20270110',
        buildIcsEvent('UID:a', 'RECURRENCE-ID:20270210', 'DTSTART:20270211'),
      ),
    );
    expect(listStarts(listEvents())).toEqual(['2027-02-03', '2027-02-11', '2027-02-17']);
  });

  test.each([
    ['no time', []],
    ['the export time as DTSTAMP', ['DTSTAMP']],
    ['the export time as DTSTAMP and LAST-MODIFIED', ['DTSTAMP', 'LAST-MODIFIED']],
  ])('keeps only the edited event when a later file has %s', async (_name, propertyNames) => {
    function buildExport(title, exportDate) {
      const timeLines = propertyNames.map((name) => `${name}:${exportDate}T000000Z`);
      const lines = [`SUMMARY:${title}`, 'DTSTART:20270203', ...timeLines];
      return buildIcsFile([buildIcsEvent('UID:a', ...lines), buildIcsEvent('UID:b', ...lines)]);
    }
    await importText(buildExport('Choir', '20270110'));
    await editEvent({ title: 'Edited' });
    await importText(buildExport('Hymns', '20270120'));
    expect(
      listEvents()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Edited', 'Hymns']);
  });

  test('keeps an edit to a feast when the church year is exported again', async () => {
    await exportChurchYear(services, 2027);
    await importText(services.files.sharedFiles[0].text);
    await editEvent({ title: 'Edited' });
    await exportChurchYear(services, 2027);
    expect(await importText(services.files.sharedFiles[1].text)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
    });
  });

  describe('a moved occurrence', () => {
    const buildSeries = (hour) =>
      buildIcsEvent('UID:a', `DTSTART:20270203T${hour}0000`, 'RRULE:FREQ=WEEKLY;COUNT=2');
    const buildOverride = (hour) =>
      buildIcsEvent('UID:a', `RECURRENCE-ID:20270210T${hour}0000`, 'DTSTART:20270211T150000');

    test('appears once after the time of its series changed', async () => {
      await importText(buildIcsFile([buildSeries(10), buildOverride(10)]));
      await importText(buildIcsFile([buildSeries(11), buildOverride(11)]));
      expect(listStarts(listEvents())).toEqual(['2027-02-03T11:00', '2027-02-11T15:00']);
    });

    test('appears once when it arrives without its series', async () => {
      await importText(buildIcsFile([buildSeries(10)]));
      await importText(buildIcsFile([buildOverride(10)]));
      expect(listStarts(listEvents())).toEqual(['2027-02-03T10:00', '2027-02-11T15:00']);
    });
  });

  test('adds a second RDATE on the date of an imported one', async () => {
    const buildFile = (values) =>
      buildIcsFile([buildIcsEvent('UID:a', 'DTSTART:20270203T100000', `RDATE:${values}`)]);
    await importText(buildFile('20270204T100000'));
    expect(await importText(buildFile('20270204T080000,20270204T100000'))).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
    });
  });

  test('recognises the source file on a phone that imported an export of it', async () => {
    await importText(buildSeriesFile('Choir', '20270110'));
    await exportCalendar(services, 'Personal', listEvents());
    stores = await loadCoreStores(createFakeCoreServices());
    await importText(services.files.sharedFiles[0].text);
    expect(await importText(buildSeriesFile('Choir', '20270110'))).toMatchObject({ addedCount: 0 });
  });

  test('exports two copies of one source event with different UIDs', async () => {
    const copies = ['first', 'second'].map((id) => buildEvent({ id, sourceUid: 'a' }));
    await exportCalendar(services, 'Personal', copies);
    expect((await readText(services.files.sharedFiles[0].text)).events).toHaveLength(2);
  });

  test('leaves the event of another member alone', async () => {
    await importText(buildSeriesFile('Choir', '20270110'));
    await importText(buildSeriesFile('Hymns', '20270120'), { isEditable: () => false });
    expect(listEvents()).toMatchObject([{ title: 'Choir' }]);
  });

  test('adds an event that was deleted in the app', async () => {
    await importText(buildSeriesFile('Choir'));
    await stores.events.getState().applyChanges({ upserts: [], removedIds: [listEvents()[0].id] });
    expect(await importText(buildSeriesFile('Choir'))).toMatchObject({ addedCount: 1 });
  });

  test.each([
    [false, ['family']],
    [true, ['family', 'personal']],
  ])(
    'with allowsCopies %s leaves a moved event in %j',
    async (allowsCopies, expectedCalendarIds) => {
      await importText(buildSeriesFile('Choir'));
      await stores.events
        .getState()
        .applyChanges(moveEvent(listEvents()[0], 'family', { now: NOW, newId: 'moved' }));
      await importText(buildSeriesFile('Choir'), { allowsCopies });
      expect(
        listEvents()
          .map(({ calendarId }) => calendarId)
          .sort(),
      ).toEqual(expectedCalendarIds);
    },
  );

  test('recognises the events of the app’s own export', async () => {
    await saveEvents(
      buildEvent(),
      buildEvent({
        start: '2027-01-30T10:00',
        end: '2027-01-30T11:00',
        rrule: 'RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD',
      }),
    );
    await exportCalendar(services, 'Personal', listEvents());
    expect(await importText(services.files.sharedFiles[0].text)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });
});
