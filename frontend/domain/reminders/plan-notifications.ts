import type { EventRecord } from '@nofri/contracts/event';

import { t } from '../../locales/i18n';
import type { CalendarRecord } from '../calendars/calendar-record';
import type { Practice } from '../practices/practice';
import type { Settings } from '../settings/settings';
import { listDigestNotifications } from './digest-notifications';
import { buildEventNotification } from './event-notification';
import { listEventReminders } from './event-reminders';
import type { DatedNotification, PlannedNotification, PlanningTime } from './planned-notification';
import { expandRepeatingNotifications, listPracticeNotifications } from './practice-reminders';

interface PlanInput extends PlanningTime {
  events: readonly EventRecord[];
  calendars: readonly CalendarRecord[];
  /** The signed-in user, if any. */
  uid: string | null;
  practices: readonly Practice[];
  settings: Pick<Settings, 'digestOn' | 'digestTime'>;
  uses24HourClock: boolean;
  /** The most notifications that may be pending on this platform. */
  pendingLimit: number;
}

const MAX_REPEATING_COUNT = 25;

/** A shared event rings for its creator and assignees, or for everyone when it has no assignee. */
function selectRemindingEvents({ events, calendars, uid }: PlanInput): EventRecord[] {
  const sharedIds = new Set(calendars.filter(({ kind }) => kind === 'shared').map(({ id }) => id));
  return events.filter(({ reminders, calendarId, createdByUid, assigneeUids }) => {
    if (reminders.length === 0) return false;
    if (assigneeUids.length === 0 || !sharedIds.has(calendarId)) return true;
    return [createdByUid, ...assigneeUids].includes(uid);
  });
}

function appendToLast(notifications: DatedNotification[], notice: string): DatedNotification[] {
  const last = notifications.at(-1);
  return last ? [...notifications.slice(0, -1), { ...last, body: `${last.body}\n${notice}` }] : [];
}

/**
 * Lists every notification that should be pending. `pendingLimit` is allotted in this order:
 * 1. repeating practice reminders, at most `MAX_REPEATING_COUNT`;
 * 2. the digest;
 * 3. event reminders and the remaining practice reminders, soonest first.
 */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { settings, timeZone, uses24HourClock, pendingLimit } = input;
  const practiceNotifications = listPracticeNotifications(input.practices);
  const repeating = practiceNotifications.slice(0, MAX_REPEATING_COUNT);
  const overflow = practiceNotifications.slice(MAX_REPEATING_COUNT);
  const digests = settings.digestOn ? listDigestNotifications(settings.digestTime, input) : [];

  // One candidate beyond the capacity shows whether the plan runs out.
  const capacity = pendingLimit - repeating.length - digests.length;
  const { reminders, isComplete } = listEventReminders(
    selectRemindingEvents(input),
    capacity + 1,
    input,
  );
  const candidates = [
    ...reminders.map((reminder) => buildEventNotification(reminder, timeZone, uses24HourClock)),
    ...expandRepeatingNotifications(overflow, capacity + 1, input),
  ].sort((left, right) => left.trigger.instant - right.trigger.instant);
  const dated =
    isComplete && candidates.length <= capacity
      ? candidates
      : appendToLast(candidates.slice(0, capacity), t('reminders.lastReminder'));

  return [...repeating, ...appendToLast(digests, t('reminders.lastDigest')), ...dated];
}
