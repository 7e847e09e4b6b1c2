import { planNotifications } from '@/domain/reminders/plan-notifications';
import type { PlannedNotification } from '@/domain/reminders/planned-notification';
import { t } from '@/locales/i18n';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';
import { createDebouncer } from '../debouncer';
import { createSerialQueue } from '../serial-queue';
import { combineSubscriptions, watchStore } from '../subscriptions';
import type { PracticesStore } from './practices-store';
import { createReconciler } from './reconciler';
import type { RemindersStore } from './reminders-store';

type SchedulerServices = Pick<Services, 'clock' | 'notifications'>;
type SchedulerStores = CoreStores & { practices: PracticesStore; reminders: RemindersStore };

/** Longer than a screen transition, so that planning never delays the interaction that caused it. */
const DEBOUNCE_MS = 500;

function buildPlan(
  { clock, notifications }: SchedulerServices,
  stores: SchedulerStores,
): PlannedNotification[] {
  return planNotifications({
    events: stores.events.getState().events,
    calendars: stores.calendars.getState().calendars,
    uid: stores.session.getState().account?.uid ?? null,
    practices: stores.practices.getState().practices,
    settings: stores.settings.getState().settings,
    uses24HourClock: stores.device.getState().uses24HourClock,
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    pendingLimit: notifications.pendingLimit,
  });
}

function reportFailure({ reminders, overlay }: SchedulerStores): void {
  const { toast, showToast } = overlay.getState();
  // A new toast would end the Undo period of the current one.
  if (!reminders.getState().hasSchedulingFailed && !toast?.action) {
    showToast({
      message: t('reminders.failure.title'),
      action: { label: t('common.retry'), onPress: reminders.getState().retryScheduling },
    });
  }
  reminders.setState({ hasSchedulingFailed: true });
}

/** Plans and reconciles at launch, after every edit and on every return to the app. */
export function startReminderScheduler(
  services: SchedulerServices,
  stores: SchedulerStores,
): Unsubscribe {
  const { device, reminders } = stores;
  const reconcilePlan = createReconciler(services.notifications, services.clock);
  const runSerially = createSerialQueue();
  const debouncer = createDebouncer(enqueueRun, DEBOUNCE_MS);
  let isStale = true;

  async function updateSchedule(): Promise<void> {
    if (!isStale) return;
    isStale = false;
    await reminders.getState().refreshPermission();
    const { permission, requestPermission } = reminders.getState();
    const plan = permission === 'denied' ? [] : buildPlan(services, stores);
    await reconcilePlan(permission === 'granted' ? plan : []);
    reminders.setState({ hasSchedulingFailed: false });

    // Reminders also arrive by import, restore and sync, where no form asks for permission.
    const needsPermission = permission === 'undetermined' && plan.length > 0;
    if (needsPermission && device.getState().isForeground) await requestPermission();
  }

  function enqueueRun(): void {
    runSerially(updateSchedule).catch(() => reportFailure(stores));
  }

  function requestRun(): void {
    isStale = true;
    // Timers do not fire in the background.
    if (device.getState().isForeground) debouncer.scheduleRun();
    else debouncer.runNow();
  }

  /** Reads the permission without the debounce, so that the banner is correct at once. */
  function handleForegroundChange(): void {
    reminders
      .getState()
      .refreshPermission()
      .catch(() => reportFailure(stores));
    requestRun();
  }

  const subscriptions = [
    watchStore(stores.events, (state) => [state.events], requestRun),
    watchStore(stores.calendars, (state) => [state.calendars], requestRun),
    watchStore(stores.session, (state) => [state.account?.uid], requestRun),
    watchStore(stores.practices, (state) => [state.practices], requestRun),
    watchStore(
      stores.settings,
      ({ settings }) => [settings.digestOn, settings.digestTime],
      requestRun,
    ),
    watchStore(reminders, (state) => [state.permission, state.retryCount], requestRun),
    watchStore(device, (state) => [state.today, state.timeZone, state.uses24HourClock], requestRun),
    watchStore(device, (state) => [state.isForeground], handleForegroundChange),
  ];
  handleForegroundChange();
  return combineSubscriptions([debouncer.cancelRun, ...subscriptions]);
}
