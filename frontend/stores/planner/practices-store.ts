import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectMissingOrLater } from '@/domain/backup/restore-plan';
import { addDays, type IsoDate } from '@/domain/dates/iso-date';
import {
  applyPracticeContent,
  type Practice,
  type PracticeContent,
  practiceSchema,
} from '@/domain/practices/practice';
import { mergeLogs, type PracticeData } from '@/domain/practices/practice-data';
import {
  isDoneOn,
  type PracticeLog,
  type PracticeLogs,
  setDoneOn,
} from '@/domain/practices/practice-log';
import type { CoreServices } from '@/services/services';

import type { CoreStores } from '../core-stores';
import type { CollectionFormat } from '../storage/shard';
import { getTimestamp } from '../timestamp';

interface PracticesState {
  /** Oldest first. A tick does not change this array's identity. */
  practices: readonly Practice[];
  logs: PracticeLogs;
  createPractice: (content: PracticeContent) => Promise<void>;
  updatePractice: (practiceId: string, content: PracticeContent) => Promise<void>;
  /** Removes a practice and its log. */
  deletePractice: (practiceId: string) => Promise<void>;
  /** Ignores the ids of deleted practices. */
  setDone: (practiceIds: readonly string[], date: IsoDate, isDone: boolean) => Promise<void>;
  exportData: () => PracticeData;
  /** Merges a backup by id: the later edit of a practice wins, and nothing is deleted. */
  mergeData: (data: PracticeData) => Promise<void>;
}

export type PracticesStore = StoreApi<PracticesState>;

export const PRACTICES_FORMAT: CollectionFormat<Practice> = {
  name: 'practices',
  version: 1,
  getShardName: (id) => id.slice(0, 1),
  isRecord: (value): value is Practice => practiceSchema.safeParse(value).success,
};

function isPracticeLog(value: unknown): value is PracticeLog {
  const { id, doneDays, untickedDays } = value as PracticeLog;
  return (
    typeof id === 'string' &&
    [doneDays, untickedDays].every(
      (days) => !days || [days.firstBlockIndex, ...days.masks].every(Number.isInteger),
    )
  );
}

export const PRACTICE_LOGS_FORMAT: CollectionFormat<PracticeLog> = {
  name: 'practice-logs',
  version: 1,
  getShardName: (id) => id.slice(0, 1),
  isRecord: isPracticeLog,
};

export async function loadPracticesStore(
  { clock, createId }: CoreServices,
  { database, device }: CoreStores,
): Promise<PracticesStore> {
  const { openCollection } = database.getState();
  const [practices, logs] = await Promise.all([
    openCollection(PRACTICES_FORMAT),
    openCollection(PRACTICE_LOGS_FORMAT),
  ]);
  const listPractices = (): Practice[] =>
    practices.listRecords().sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const getLog = (id: string): PracticeLog => logs.findRecord(id) ?? { id };
  const indexLogs = (): PracticeLogs => new Map(logs.listRecords().map((log) => [log.id, log]));

  /** A change starts tomorrow once today is ticked, so that pausing cannot discard the tick. */
  function getEffectiveDate(practiceId: string): IsoDate {
    const { today } = device.getState();
    return isDoneOn(logs.findRecord(practiceId), today) ? addDays(today, 1) : today;
  }

  /** Once `today` is unticked, a change that `getEffectiveDate` deferred applies from `today`. */
  function applyDeferredChanges(practiceIds: readonly string[], today: IsoDate): Promise<void> {
    return practices.write(() => ({
      upserts: practices
        .listRecords()
        .filter(
          ({ id, periods }) =>
            practiceIds.includes(id) && periods.at(-1)?.startDate === addDays(today, 1),
        )
        .map((practice) =>
          applyPracticeContent({ ...practice, updatedAt: getTimestamp(clock) }, practice, today),
        ),
    }));
  }

  const store = createStore<PracticesState>(() => ({
    practices: listPractices(),
    logs: indexLogs(),
    createPractice: (content) =>
      practices.write(() => {
        const createdAt = getTimestamp(clock);
        const metadata = { id: createId(), createdAt, updatedAt: createdAt, periods: [] };
        return { upserts: [applyPracticeContent(metadata, content, device.getState().today)] };
      }),
    updatePractice: (practiceId, content) =>
      practices.write(() => {
        const practice = practices.findRecord(practiceId);
        if (!practice) return {};
        const metadata = { ...practice, updatedAt: getTimestamp(clock) };
        return { upserts: [applyPracticeContent(metadata, content, getEffectiveDate(practiceId))] };
      }),
    async deletePractice(practiceId) {
      await practices.write(() => ({ removedIds: [practiceId] }));
      await logs.write(() => ({ removedIds: [practiceId] }));
    },
    async setDone(practiceIds, date, isDone) {
      await logs.write(() => ({
        upserts: practiceIds
          .filter((id) => practices.findRecord(id))
          .map((id) => setDoneOn(getLog(id), date, isDone)),
      }));
      if (!isDone && date === device.getState().today)
        await applyDeferredChanges(practiceIds, date);
    },
    exportData: () => ({ practices: listPractices(), logs: logs.listRecords() }),
    async mergeData(data) {
      await logs.write(() => ({ upserts: data.logs.map((log) => mergeLogs(getLog(log.id), log)) }));
      await practices.write(() => ({
        upserts: selectMissingOrLater(data.practices, practices.listRecords()),
      }));
    },
  }));
  practices.subscribe(() => store.setState({ practices: listPractices() }));
  logs.subscribe(() => store.setState({ logs: indexLogs() }));
  return store;
}
