import { t } from '../../locales/i18n';
import { addDays, getWeekday } from '../dates/iso-date';
import { toInstant, toWallTime } from '../dates/time-zone';
import { buildWallTime, getDatePart, type TimeOfDay } from '../dates/wall-time';
import { buildLink } from '../links';
import { ALL_WEEKDAYS, type Practice } from '../practices/practice';
import type {
  DatedNotification,
  PlannedNotification,
  PlanningTime,
  RepeatingTrigger,
} from './planned-notification';

type RepeatingNotification = PlannedNotification<RepeatingTrigger>;

function buildNotification(
  practices: Practice[],
  trigger: RepeatingTrigger,
): RepeatingNotification {
  const isReadingOnly = practices.every(({ type }) => type === 'bible');
  return {
    id: `practice/${trigger.time}/${trigger.type === 'daily' ? 'daily' : trigger.weekday}`,
    kind: 'practice',
    title: practices.map(({ name }) => name).join(', '),
    body: t(isReadingOnly ? 'reminders.practice.read' : 'reminders.practice.pray'),
    link: buildLink({ screen: 'practices' }),
    practiceIds: practices.map(({ id }) => id),
    trigger,
  };
}

/** A repeating notification has fixed text, so practices that differ by weekday need weekly ones. */
function listNotificationsAt(time: TimeOfDay, practices: Practice[]): RepeatingNotification[] {
  if (practices.every(({ days }) => days.length === ALL_WEEKDAYS.length)) {
    return [buildNotification(practices, { type: 'daily', time })];
  }
  return ALL_WEEKDAYS.flatMap((weekday) => {
    const duePractices = practices.filter(({ days }) => days.includes(weekday));
    if (duePractices.length === 0) return [];
    return buildNotification(duePractices, { type: 'weekly', time, weekday });
  });
}

/** One notification for all practices that share a time. Daily ones come first: they fire most. */
export function listPracticeNotifications(practices: readonly Practice[]): RepeatingNotification[] {
  const activePractices = practices.filter(({ active }) => active);
  const times = new Set(activePractices.flatMap(({ reminderTime }) => reminderTime ?? []));
  const notifications = [...times].sort().flatMap((time) =>
    listNotificationsAt(
      time,
      activePractices.filter(({ reminderTime }) => reminderTime === time),
    ),
  );
  return [
    ...notifications.filter(({ trigger }) => trigger.type === 'daily'),
    ...notifications.filter(({ trigger }) => trigger.type === 'weekly'),
  ];
}

/** Lists the deliveries of `notifications` day by day until there are at least `minCount`. */
export function expandRepeatingNotifications(
  notifications: readonly RepeatingNotification[],
  minCount: number,
  { now, timeZone }: PlanningTime,
): DatedNotification[] {
  if (notifications.length === 0) return [];
  const today = getDatePart(toWallTime(now, timeZone));
  const deliveries: DatedNotification[] = [];
  for (let date = today; deliveries.length < minCount; date = addDays(date, 1)) {
    for (const { id, trigger, ...content } of notifications) {
      if (trigger.type === 'weekly' && trigger.weekday !== getWeekday(date)) continue;
      const instant = toInstant(buildWallTime(date, trigger.time), timeZone);
      if (instant <= now) continue;
      deliveries.push({ ...content, id: `${id}/${date}`, trigger: { type: 'date', instant } });
    }
  }
  return deliveries;
}
