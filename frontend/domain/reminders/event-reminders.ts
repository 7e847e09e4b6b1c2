import type { EventRecord } from '@nofri/contracts/event';

import { addDays, type IsoDate, MILLISECONDS_PER_DAY } from '../dates/iso-date';
import { type Instant, isKnownTimeZone, toInstant, toWallTime } from '../dates/time-zone';
import {
  addMinutes,
  buildWallTime,
  getDatePart,
  getTimePart,
  MILLISECONDS_PER_MINUTE,
} from '../dates/wall-time';
import {
  compareOccurrences,
  expandOccurrences,
  MAX_ZONE_SHIFT_DAYS,
  type Occurrence,
} from '../events/occurrences';
import { ALL_DAY_REMINDER_TIME } from '../events/schedule';
import { findNextOccurrenceDate } from '../events/series-dates';
import { memoize, memoizeByIdentity } from '../memoize';
import type { PlanningTime } from './planned-notification';

export interface EventReminder {
  occurrence: Occurrence;
  leadMinutes: number;
  instant: Instant;
}

/** The events that have a reminder `leadMinutes` before their start. */
interface LeadGroup {
  leadMinutes: number;
  events: EventRecord[];
}

/** Search windows end this many days from now, so that a full calendar expands only a few days. */
const WINDOW_END_DAYS = [2, 8, 32, 128, 366];

function groupByLead(events: readonly EventRecord[], today: IsoDate): LeadGroup[] {
  const minStartDate = addDays(today, -MAX_ZONE_SHIFT_DAYS);
  const groups = new Map<number, LeadGroup>();
  for (const event of events) {
    if (event.deleted || (!event.rrule && event.start < minStartDate)) continue;
    for (const leadMinutes of event.reminders) {
      const group = groups.get(leadMinutes) ?? { leadMinutes, events: [] };
      group.events.push(event);
      groups.set(leadMinutes, group);
    }
  }
  return [...groups.values()];
}

function getReminderInstant(
  { event, occurrenceDate }: Pick<Occurrence, 'event' | 'occurrenceDate'>,
  leadMinutes: number,
  timeZone: string,
): Instant {
  if (event.allDay) {
    // Wall-clock arithmetic keeps a whole-day lead at 09:00 across a DST transition.
    const referenceTime = buildWallTime(occurrenceDate, ALL_DAY_REMINDER_TIME);
    return toInstant(addMinutes(referenceTime, -leadMinutes), timeZone);
  }
  // `Occurrence.start` is ambiguous during the hour that DST repeats in the device's zone.
  const eventZone = event.tz && isKnownTimeZone(event.tz) ? event.tz : timeZone;
  const start = toInstant(buildWallTime(occurrenceDate, getTimePart(event.start)), eventZone);
  return start - leadMinutes * MILLISECONDS_PER_MINUTE;
}

function compareReminders(left: EventReminder, right: EventReminder): number {
  return left.instant - right.instant || compareOccurrences(left.occurrence, right.occurrence);
}

/** The date on which an occurrence starts if its reminder fires at `instant`. */
function getStartDate(instant: Instant, leadMinutes: number, timeZone: string): IsoDate {
  return getDatePart(toWallTime(instant + leadMinutes * MILLISECONDS_PER_MINUTE, timeZone));
}

/** `windowStart` is exclusive and `windowEnd` is inclusive. */
function listRemindersInWindow(
  { leadMinutes, events }: LeadGroup,
  windowStart: Instant,
  windowEnd: Instant,
  timeZone: string,
): EventReminder[] {
  const startDate = getStartDate(windowStart, leadMinutes, timeZone);
  const endDate = getStartDate(windowEnd, leadMinutes, timeZone);
  return expandOccurrences(events, { startDate, endDate, timeZone })
    .map((occurrence) => ({
      occurrence,
      leadMinutes,
      instant: getReminderInstant(occurrence, leadMinutes, timeZone),
    }))
    .filter(({ instant }) => instant > windowStart && instant <= windowEnd);
}

/** Cached, because proving that a series has ended searches to the last supported date. */
const getNextDateFinder = memoizeByIdentity((event: EventRecord) =>
  memoize((minDate: IsoDate) => findNextOccurrenceDate(event, minDate)),
);

/** The instant of the group's first reminder after `minInstant`, or Infinity if there is none. */
function findNextInstant(
  { leadMinutes, events }: LeadGroup,
  minInstant: Instant,
  timeZone: string,
): Instant {
  const minDate = addDays(getStartDate(minInstant, leadMinutes, timeZone), -MAX_ZONE_SHIFT_DAYS);
  return events.reduce((earliestInstant, event) => {
    const findNextDate = getNextDateFinder(event);
    for (let date = findNextDate(minDate); date; date = findNextDate(addDays(date, 1))) {
      const instant = getReminderInstant({ event, occurrenceDate: date }, leadMinutes, timeZone);
      if (instant > minInstant) return Math.min(instant, earliestInstant);
    }
    return earliestInstant;
  }, Infinity);
}

/**
 * Lists the soonest reminders in order and without gaps: `maxCount` of them, or else all of the
 * coming year and the first after it. `isComplete` is true when no later reminder can exist.
 */
export function listEventReminders(
  events: readonly EventRecord[],
  maxCount: number,
  { now, timeZone }: PlanningTime,
): { reminders: EventReminder[]; isComplete: boolean } {
  const groups = groupByLead(events, getDatePart(toWallTime(now, timeZone)));
  const listReminders = (start: Instant, end: Instant): EventReminder[] =>
    groups
      .flatMap((group) => listRemindersInWindow(group, start, end, timeZone))
      .sort(compareReminders);

  let reminders: EventReminder[] = [];
  let windowStart = now;
  for (const dayCount of WINDOW_END_DAYS) {
    const windowEnd = now + dayCount * MILLISECONDS_PER_DAY;
    reminders = reminders.concat(listReminders(windowStart, windowEnd)).slice(0, maxCount);
    if (reminders.length === maxCount) return { reminders, isComplete: false };
    windowStart = windowEnd;
  }

  const nextInstant = Math.min(
    ...groups.map((group) => findNextInstant(group, windowStart, timeZone)),
  );
  if (nextInstant === Infinity) return { reminders, isComplete: true };
  reminders = reminders.concat(listReminders(nextInstant - 1, nextInstant)).slice(0, maxCount);
  return { reminders, isComplete: false };
}
