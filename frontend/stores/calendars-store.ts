import type { CalendarContent } from '@nofri/contracts/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { type CalendarRecord, calendarRecordSchema } from '@/domain/calendars/calendar-record';
import { updatePendingChange } from '@/domain/sync/calendar-changes';

import {
  addLocalCalendar,
  ensureCalendarRemains,
  listAccessibleCalendars,
  removeCalendar,
  rewriteCalendar,
} from './account/calendar-writes';
import type { Replica } from './account/replica';
import type { CollectionFormat } from './storage/shard';
import { getTimestamp } from './timestamp';

type CalendarChanges = Partial<CalendarContent & { hidden: boolean }>;

interface CalendarsState {
  /** The phone's and the signed-in account's. Oldest first, and never empty. */
  calendars: readonly CalendarRecord[];
  /** Creates a local calendar. */
  createCalendar: (content: CalendarContent) => Promise<CalendarRecord>;
  /** A synced calendar's new name or colour is queued for the server, which accepts only its owner's. */
  updateCalendar: (calendarId: string, changes: CalendarChanges) => Promise<void>;
  /** Stores local calendars as they are, for a restore. It never replaces a synced calendar. */
  restoreCalendars: (calendars: CalendarRecord[]) => Promise<void>;
  /**
   * Removes a calendar and its events. For a synced calendar, it queues the deletion for all
   * members if the user is the owner, and otherwise queues leaving it.
   */
  deleteCalendar: (calendarId: string) => Promise<void>;
}

export type CalendarsStore = StoreApi<CalendarsState>;

export const CALENDARS_FORMAT: CollectionFormat<CalendarRecord> = {
  name: 'calendars',
  version: 1,
  getShardName: (id) => id.slice(0, 1),
  isRecord: (value): value is CalendarRecord => calendarRecordSchema.safeParse(value).success,
};

function editCalendar(
  calendar: CalendarRecord,
  { name = calendar.name, color = calendar.color, hidden = calendar.hidden }: CalendarChanges,
  updatedAt: string,
): CalendarRecord {
  const edited = { ...calendar, name, color, hidden, updatedAt };
  if (!calendar.accountUid) return edited;
  return updatePendingChange(edited, {
    ...(name !== calendar.name && { name }),
    ...(color !== calendar.color && { color }),
  });
}

export async function loadCalendarsStore(replica: Replica): Promise<CalendarsStore> {
  const { runExclusive } = replica;
  await ensureCalendarRemains(replica, () => false);

  const store = createStore<CalendarsState>(() => ({
    calendars: listAccessibleCalendars(replica),
    createCalendar: (content) => runExclusive(() => addLocalCalendar(replica, content)),
    updateCalendar: (calendarId, changes) =>
      runExclusive(() =>
        rewriteCalendar(replica, calendarId, (calendar) =>
          editCalendar(calendar, changes, getTimestamp(replica.clock)),
        ),
      ),
    restoreCalendars: (calendars) =>
      runExclusive(() =>
        replica.calendars.write(() => ({
          upserts: calendars
            .filter(({ id }) => !replica.calendars.findRecord(id)?.accountUid)
            .map(({ accountUid, pendingChange, ...calendar }) => calendar),
        })),
      ),
    deleteCalendar: (calendarId) =>
      runExclusive(() => removeCalendar(replica, calendarId, 'delete')),
  }));

  function refreshCalendars(): void {
    const calendars = listAccessibleCalendars(replica);
    if (!shallow(calendars, store.getState().calendars)) store.setState({ calendars });
  }

  replica.calendars.subscribe(refreshCalendars);
  replica.session.subscribe(refreshCalendars);
  return store;
}
