import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { createFakeStorage } from '@nofri/dev/fakes/storage';
import { buildEvent } from '@nofri/dev/sample-data/builders';
import fc from 'fast-check';

import { loadCoreStores } from '../core-stores';
import { loadCollection } from './collection';

const format = {
  name: 'notes',
  version: 1,
  getShardName: (id) => id[0],
  isRecord: (value) => typeof value.id === 'string',
};

function openCollection(storage, onUnreadable = () => undefined) {
  return loadCollection(storage, format, onUnreadable);
}

async function writeIds(storage, ids, removedIds = []) {
  const collection = await openCollection(storage);
  await collection.write(() => ({ upserts: ids.map((id) => ({ id })), removedIds }));
}

async function readIds(storage) {
  return (await openCollection(storage))
    .listRecords()
    .map(({ id }) => id)
    .sort();
}

async function saveAndReloadEvents(events) {
  const services = createFakeCoreServices();
  const stores = await loadCoreStores(services);
  await stores.events.getState().applyChanges({ upserts: events, removedIds: [] });
  return (await loadCoreStores(services)).events.getState().events;
}

test('saving one record writes only its shard', async () => {
  const storage = createFakeStorage();
  await writeIds(storage, ['a1', 'b1', 'c1']);
  storage.writtenKeys = [];
  await writeIds(storage, ['b2']);
  expect(storage.writtenKeys).toEqual(['nofri/notes/b']);
});

test('a shard is padded past 1,024 characters', async () => {
  const storage = createFakeStorage();
  await writeIds(storage, ['a1']);
  expect((await storage.getItem('nofri/notes/a')).length).toBeGreaterThan(1024);
});

test('a failed write leaves memory unchanged and does not block the next write', async () => {
  const storage = createFakeStorage();
  const collection = await openCollection(storage);
  storage.remainingWriteCount = 0;
  await expect(collection.write(() => ({ upserts: [{ id: 'a1' }] }))).rejects.toThrow('full');
  storage.remainingWriteCount = 1;
  await collection.write(() => ({ upserts: [{ id: 'a2' }] }));
  expect(collection.listRecords()).toEqual([{ id: 'a2' }]);
});

test('an interrupted replacement keeps the old record', async () => {
  const storage = createFakeStorage();
  await writeIds(storage, ['a1']);
  storage.remainingWriteCount = 1;
  await expect(writeIds(storage, ['b1'], ['a1'])).rejects.toThrow('full');
  expect(await readIds(storage)).toEqual(['a1', 'b1']);
});

test('simultaneous writes to one shard are both kept', async () => {
  const storage = createFakeStorage();
  const collection = await openCollection(storage);
  await Promise.all(['a1', 'a2'].map((id) => collection.write(() => ({ upserts: [{ id }] }))));
  expect(await readIds(storage)).toEqual(['a1', 'a2']);
});

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"id":'],
  ['a newer version', '{"version":2,"records":[{"id":"a1"}]}'],
  ['an invalid record', '{"version":1,"records":[null]}'],
  ['a value that the storage refuses to read', ' '.repeat(2_000_001)],
])('a shard holding %s', (_name, value) => {
  let storage;
  beforeEach(async () => {
    storage = createFakeStorage();
    await writeIds(storage, ['b1']);
    await storage.setItem('nofri/notes/a', value);
  });

  test('is reported', async () => {
    const onUnreadable = jest.fn();
    await openCollection(storage, onUnreadable);
    expect(onUnreadable).toHaveBeenCalledTimes(1);
  });

  test('is never overwritten', async () => {
    await writeIds(storage, ['a2']);
    expect(storage.writtenKeys.filter((key) => key === 'nofri/notes/a')).toHaveLength(1);
    expect(await storage.getAllKeys()).toContain('nofri/notes/a');
  });

  test('does not stop other records from being saved and loaded', async () => {
    await writeIds(storage, ['a2']);
    expect(await readIds(storage)).toEqual(['a2', 'b1']);
  });
});

test('a shard that becomes readable again merges with what was saved meanwhile', async () => {
  const storage = createFakeStorage();
  await writeIds(storage, ['a1', 'a2']);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked.'));
  await writeIds(storage, ['a3']);
  await writeIds(storage, [], ['a1']);
  expect(await readIds(storage)).toEqual(['a2', 'a3']);
});

test('storage_row_limit: 600 events with 5,000-character notes load after a restart', async () => {
  const events = Array.from({ length: 600 }, () => buildEvent({ notes: 'a'.repeat(5000) }));
  expect(await saveAndReloadEvents(events)).toHaveLength(600);
});

test('save then load returns the same event', async () => {
  const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 50 });
  const overrides = fc.record({
    id: fc.uuid(),
    title: text.map((suffix) => `A${suffix}Z`),
    location: fc.option(text),
    notes: fc.option(text),
    reminders: fc.uniqueArray(fc.nat(40320), { maxLength: 5 }),
    rrule: fc.constantFrom(null, 'FREQ=DAILY;COUNT=9', 'RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD'),
    exdates: fc.subarray(['2027-03-04', '2027-03-06']),
    cutoffDate: fc.constantFrom(null, '2027-03-09'),
  });
  await fc.assert(
    fc.asyncProperty(overrides.map(buildEvent), async (event) => {
      expect(await saveAndReloadEvents([event])).toEqual([event]);
    }),
    { seed: 1743 },
  );
});

describe('a shard of more than 2 MB', () => {
  const buildRecords = (character) =>
    ['a1', 'a2', 'a3'].map((id) => ({ id, text: character.repeat(700_000) }));
  let storage, collection;
  beforeEach(async () => {
    storage = createFakeStorage();
    collection = await openCollection(storage);
  });

  test.each(['ⲁ', '🕯', 'a🕯'])(
    'of %s is stored as valid UTF-8 values under 2 MB',
    async (character) => {
      const upserts = buildRecords(character);
      await collection.write(() => ({ upserts }));
      for (const key of await storage.getAllKeys()) {
        const bytes = Buffer.from(await storage.getItem(key));
        expect(bytes.length).toBeLessThan(2_000_000);
        await storage.setItem(key, bytes.toString());
      }
      expect((await openCollection(storage)).listRecords()).toEqual(upserts);
    },
  );

  test.each([1, 4])('is unchanged by a write interrupted after %i chunks', async (writeCount) => {
    await collection.write(() => ({ upserts: buildRecords('x') }));
    storage.remainingWriteCount = writeCount;
    await expect(collection.write(() => ({ upserts: buildRecords('y') }))).rejects.toThrow('full');
    expect((await openCollection(storage)).listRecords()).toEqual(buildRecords('x'));
  });

  test('leaves no chunk once its records are removed', async () => {
    await collection.write(() => ({ upserts: buildRecords('x') }));
    await writeIds(storage, [], ['a1', 'a2', 'a3']);
    expect(await storage.getAllKeys()).toEqual(['nofri/notes/a']);
  });
});
