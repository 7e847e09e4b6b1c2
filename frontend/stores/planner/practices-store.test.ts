import { createFakeCoreServices } from '@nofri/dev/fakes/services';
import { buildPractice, buildPracticeLog } from '@nofri/dev/sample-data/practices';
import { seedPractices } from '@nofri/dev/sample-data/seed-practices';

import { practiceDataSchema } from '@/domain/practices/practice-data';
import { buildDefaultContent } from '@/domain/practices/practice-defaults';
import { buildChecklist } from '@/domain/practices/practice-log';
import { countStreakDays } from '@/domain/practices/streak';

import { loadCoreStores } from '../core-stores';
import { loadPracticesStore } from './practices-store';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-29', '2027-01-30', '2027-01-31'];
const prayer = buildPractice();

async function loadStore(seed, services = createFakeCoreServices()) {
  await seedPractices(services.storage, seed);
  return { services, store: await loadPracticesStore(services, await loadCoreStores(services)) };
}

function listDoneStates(store, date) {
  const { practices, logs } = store.getState();
  return buildChecklist(practices, logs, date).map(({ isDone }) => isDone);
}

test('a new practice is scheduled from today on', async () => {
  const { store } = await loadStore({});
  await store.getState().createPractice(buildDefaultContent({ type: 'bible', agpeyaHour: null }));
  expect([listDoneStates(store, YESTERDAY), listDoneStates(store, TODAY)]).toEqual([[], [false]]);
});

test('simultaneous ticks of two dates both survive a restart', async () => {
  const { store, services } = await loadStore({ practices: [prayer] });
  await Promise.all(
    [YESTERDAY, TODAY].map((date) => store.getState().setDone(['prayer'], date, true)),
  );
  const { store: restarted } = await loadStore({}, services);
  expect([YESTERDAY, TODAY].flatMap((date) => listDoneStates(restarted, date))).toEqual([
    true,
    true,
  ]);
});

test('pausing an open practice removes it from today', async () => {
  const { store } = await loadStore({ practices: [prayer] });
  await store.getState().updatePractice('prayer', { ...prayer, active: false });
  expect([listDoneStates(store, YESTERDAY), listDoneStates(store, TODAY)]).toEqual([[false], []]);
});

test('pausing a ticked practice keeps today’s tick', async () => {
  const { store } = await loadStore({ practices: [prayer] });
  await store.getState().setDone(['prayer'], TODAY, true);
  await store.getState().updatePractice('prayer', { ...prayer, active: false });
  expect([listDoneStates(store, TODAY), listDoneStates(store, TOMORROW)]).toEqual([[true], []]);
});

test.each([{ active: false }, { days: [1] }])(
  'the change %j applies from today once today is unticked',
  async (changes) => {
    const { store } = await loadStore({
      practices: [prayer],
      practiceLogs: [buildPracticeLog('prayer', [YESTERDAY, TODAY])],
    });
    await store.getState().updatePractice('prayer', { ...prayer, ...changes });
    await store.getState().setDone(['prayer'], TODAY, false);
    const { practices, logs } = store.getState();
    expect(listDoneStates(store, TODAY)).toEqual([]);
    expect(countStreakDays(practices, logs, TOMORROW)).toBe(1);
  },
);

test('unticking without a deferred change keeps the identity of `practices`', async () => {
  const { store } = await loadStore({ practices: [prayer] });
  const { practices, setDone } = store.getState();
  await setDone(['prayer'], TODAY, false);
  expect(store.getState().practices).toBe(practices);
});

test('deleting a practice removes its log, and a later tick does not recreate it', async () => {
  const { store } = await loadStore({
    practices: [prayer],
    practiceLogs: [buildPracticeLog('prayer', [TODAY])],
  });
  await store.getState().deletePractice('prayer');
  await store.getState().setDone(['prayer'], TODAY, true);
  expect(store.getState().exportData()).toEqual({ practices: [], logs: [] });
});

describe('merging a backup', () => {
  const backup = { practices: [prayer], logs: [buildPracticeLog('prayer', [YESTERDAY])] };

  test('restores everything into an empty store, and a second merge changes nothing', async () => {
    const { store } = await loadStore({});
    const parsedBackup = practiceDataSchema.parse(JSON.parse(JSON.stringify(backup)));
    await store.getState().mergeData(parsedBackup);
    await store.getState().mergeData(parsedBackup);
    expect(store.getState().exportData()).toEqual(backup);
  });

  test('keeps the edits, ticks and unticks that were made after the backup', async () => {
    const { store } = await loadStore({ practices: backup.practices, practiceLogs: backup.logs });
    await store.getState().updatePractice('prayer', { ...prayer, name: 'Prostrations' });
    await store.getState().setDone(['prayer'], YESTERDAY, false);
    await store.getState().setDone(['prayer'], TODAY, true);
    await store.getState().mergeData(backup);
    expect(store.getState().practices[0].name).toBe('Prostrations');
    expect([YESTERDAY, TODAY].flatMap((date) => listDoneStates(store, date))).toEqual([
      false,
      true,
    ]);
  });
});
