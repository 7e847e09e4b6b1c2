import type { CalendarContent } from '@nofri/contracts/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CalendarRecord, calendarRecordSchema } from '@/domain/calendars/calendar-record';
import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import { t } from '@/locales/i18n';
import type { CoreServices } from '@/services/services';

import type { EventsStore } from './events-store';
import type { DatabaseStore } from './storage/database-store';
import type { CollectionFormat } from './storage/shard';

interface CalendarsState {
  /** Oldest first, and never empty. */
  calendars: readonly CalendarRecord[];
  /** Creates a local calendar. */
  createCalendar: (content: CalendarContent) => Promise<CalendarRecord>;
  updateCalendar: (
    calendarId: string,
    changes: Partial<CalendarContent & { hidden: boolean }>,
  ) => Promise<void>;
  /** Stores local calendars as they are, for a restore. */
  restoreCalendars: (calendars: CalendarRecord[]) => Promise<void>;
  /** Removes a calendar and its events from this device. */
  deleteCalendar: (calendarId: string) => Promise<void>;
}

export type CalendarsStore = StoreApi<CalendarsState>;

export const CALENDARS_FORMAT: CollectionFormat<CalendarRecord> = {
  name: 'calendars',
  version: 1,
  getShardName: (id) => id.slice(0, 1),
  isRecord: (value): value is CalendarRecord => calendarRecordSchema.safeParse(value).success,
};

export async function loadCalendarsStore(
  { clock, createId }: CoreServices,
  database: DatabaseStore,
  events: EventsStore,
): Promise<CalendarsStore> {
  const collection = await database.getState().openCollection(CALENDARS_FORMAT);
  const getTimestamp = (): string => new Date(clock.getNow()).toISOString();
  const listCalendars = (): CalendarRecord[] =>
    collection.listRecords().sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

  function buildLocalCalendar(content: CalendarContent): CalendarRecord {
    const createdAt = getTimestamp();
    return {
      ...content,
      id: createId(),
      kind: 'local',
      ownerUid: null,
      memberUids: [],
      members: {},
      hidden: false,
      createdAt,
      updatedAt: createdAt,
    };
  }

  function buildDefaultCalendar(): CalendarRecord {
    return buildLocalCalendar({ name: t('app.defaultCalendarName'), color: CALENDAR_COLORS.blue });
  }

  if (listCalendars().length === 0)
    await collection.write(() => ({ upserts: [buildDefaultCalendar()] }));

  const store = createStore<CalendarsState>(() => ({
    calendars: listCalendars(),
    async createCalendar(content) {
      const calendar = buildLocalCalendar(content);
      await collection.write(() => ({ upserts: [calendar] }));
      return calendar;
    },
    updateCalendar: (calendarId, changes) =>
      collection.write(() => {
        const calendar = collection.findRecord(calendarId);
        return { upserts: calendar && [{ ...calendar, ...changes, updatedAt: getTimestamp() }] };
      }),
    restoreCalendars: (upserts) => collection.write(() => ({ upserts })),
    async deleteCalendar(calendarId) {
      const removedIds = events
        .getState()
        .events.filter((event) => event.calendarId === calendarId)
        .map(({ id }) => id);
      await events.getState().applyChanges({ upserts: [], removedIds });
      await collection.write(() => ({
        upserts: listCalendars().some(({ id }) => id !== calendarId)
          ? []
          : [buildDefaultCalendar()],
        removedIds: [calendarId],
      }));
    },
  }));
  collection.subscribe(() => store.setState({ calendars: listCalendars() }));
  return store;
}
