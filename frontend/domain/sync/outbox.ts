import { MERGE_FIELDS } from '@nofri/contracts/documents';

import type { CalendarRecord } from '../calendars/calendar-record';
import { groupItems } from '../group-items';
import { getServerStamp, isPending, type StoredEvent } from './stored-event';

export const MAX_BATCH_SIZE = 100;

/**
 * The estimate of server time is late by up to a second plus a response's latency, so a device
 * clock within this distance of it counts as accurate.
 */
const CLOCK_TOLERANCE_MS = 10_000;

/** Records that the server must accept or refuse together. */
export type EventGroup = StoredEvent[];

export interface OutboxSummary {
  /** Includes deleted events. */
  pendingEventIds: ReadonlySet<string>;
  /** By calendar id: its pending events, plus 1 for a change to the calendar itself. Never 0. */
  pendingCounts: Partial<Record<string, number>>;
  /** The sum of `pendingCounts`. */
  pendingCount: number;
  /** By calendar id, while a calendar's first upload is unfinished. `totalCount` may be 0. */
  uploads: Partial<Record<string, { uploadedCount: number; totalCount: number }>>;
}

export function computeClockOffset(serverTime: number, deviceTime: number): number {
  const offset = serverTime - deviceTime;
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0;
}

/**
 * Returns the events that have a pending stamp in the future, with those stamps set to
 * `serverTime`. A clamped stamp stays above that of the value which the edit replaced.
 */
export function clampFutureStamps(
  events: readonly StoredEvent[],
  serverTime: number,
): StoredEvent[] {
  return events.flatMap((event) => {
    const stamps = event.pendingChange?.fieldUpdatedAt;
    const clampedStamps = MERGE_FIELDS.filter(
      (field) => (stamps?.[field] ?? 0) > serverTime + CLOCK_TOLERANCE_MS,
    ).map((field) => [field, Math.max(serverTime, getServerStamp(event, field) + 1)]);
    if (clampedStamps.length === 0) return [];
    const fieldUpdatedAt = { ...stamps, ...Object.fromEntries(clampedStamps) };
    return { ...event, pendingChange: { ...event.pendingChange, fieldUpdatedAt } };
  });
}

/** Omits each group that has a record for which `canPush` is false. */
export function listReadyGroups(
  pendingEvents: readonly StoredEvent[],
  canPush: (event: StoredEvent) => boolean,
): EventGroup[] {
  const groups = groupItems(pendingEvents, ({ id, pendingChange }) => pendingChange?.groupId ?? id);
  return [...groups.values()].filter((group) => group.every(canPush));
}

export function listCalendarIds(events: readonly StoredEvent[]): string[] {
  return [...new Set(events.map(({ calendarId }) => calendarId))].sort();
}

/**
 * Divides `groups` into transactions of up to `maxBatchSize` events of one calendar. A group is
 * never divided, so the transaction of a move covers both of its calendars.
 */
export function buildBatches(
  groups: readonly EventGroup[],
  maxBatchSize = MAX_BATCH_SIZE,
): EventGroup[][] {
  const batches: EventGroup[][] = [];
  const groupsByCalendars = groupItems(groups, (group) => listCalendarIds(group).join());
  for (const calendarGroups of groupsByCalendars.values()) {
    let remainingCount = 0;
    for (const group of calendarGroups) {
      if (group.length > remainingCount) {
        batches.push([]);
        remainingCount = maxBatchSize;
      }
      batches[batches.length - 1].push(group);
      remainingCount -= group.length;
    }
  }
  return batches;
}

/** `calendars` are the account's. Events of other calendars are ignored. */
export function summarizeOutbox(
  calendars: readonly CalendarRecord[],
  events: readonly StoredEvent[],
): OutboxSummary {
  const eventsByCalendar = groupItems(events, ({ calendarId }) => calendarId);
  const pendingEventIds = new Set<string>();
  const summary: OutboxSummary = {
    pendingEventIds,
    pendingCounts: {},
    pendingCount: 0,
    uploads: {},
  };
  for (const { id, pendingChange } of calendars) {
    const calendarEvents = eventsByCalendar.get(id) ?? [];
    const pendingEvents = calendarEvents.filter(isPending);
    const pendingCount = pendingEvents.length + (pendingChange ? 1 : 0);
    if (pendingCount === 0) continue;
    pendingEvents.forEach((event) => pendingEventIds.add(event.id));
    summary.pendingCounts[id] = pendingCount;
    summary.pendingCount += pendingCount;

    // Only an event from the calendar's time as a local one lacks a creator.
    const remainingCount = pendingEvents.filter((event) => event.createdByUid === null).length;
    if (remainingCount > 0 || pendingChange?.registration === 'create') {
      const totalCount = calendarEvents.length;
      summary.uploads[id] = { uploadedCount: totalCount - remainingCount, totalCount };
    }
  }
  return summary;
}
