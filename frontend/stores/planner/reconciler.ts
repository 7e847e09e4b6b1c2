import type { PlannedNotification } from '@/domain/reminders/planned-notification';
import type { NotificationService } from '@/services/notifications';
import type { Clock } from '@/services/system';

/** iOS rejects a date that has passed by the time the request reaches it. */
const MIN_LEAD_MS = 500;

/**
 * Returns a function that makes the pending notifications equal to a plan. It attempts every change
 * before it rejects. Calls must not overlap.
 *
 * Its first call schedules the whole plan: after a force stop, Android still lists the requests
 * whose alarms it has deleted.
 */
export function createReconciler(
  notifications: NotificationService,
  clock: Clock,
): (plan: readonly PlannedNotification[]) => Promise<void> {
  let signaturesById = new Map<string, string>();

  /** Includes the zone, because Android's repeating alarms do not follow a zone change. */
  function getSignature(notification: PlannedNotification, timeZone: string): string {
    return JSON.stringify([notification, timeZone]);
  }

  function isDue({ trigger }: PlannedNotification): boolean {
    return trigger.type === 'date' && trigger.instant < clock.getNow() + MIN_LEAD_MS;
  }

  return async function reconcilePlan(plan) {
    const timeZone = clock.getTimeZone();
    const pendingIds = new Set(await notifications.listPendingIds());
    const plannedIds = new Set(plan.map(({ id }) => id));
    const nextSignatures = new Map<string, string>();
    const errors: unknown[] = [];

    // Cancelling first keeps the pending count within the platform's limit.
    for (const id of pendingIds) {
      if (plannedIds.has(id)) continue;
      await notifications.cancelNotification(id).catch((error) => errors.push(error));
    }
    for (const notification of plan) {
      const { id } = notification;
      const signature = getSignature(notification, timeZone);
      const isCurrent = pendingIds.has(id) && signaturesById.get(id) === signature;
      try {
        if (!isCurrent && !isDue(notification))
          await notifications.scheduleNotification(notification);
        nextSignatures.set(id, signature);
      } catch (error) {
        errors.push(error);
      }
    }
    signaturesById = nextSignatures;
    if (errors.length > 0) throw errors[0];
  };
}
