import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { planNotifications } from '@/domain/reminders/plan-notifications';
import type { PlannedNotification } from '@/domain/reminders/planned-notification';
import { t } from '@/locales/i18n';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';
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

/** Calls `listener` when one of the values that `selectValues` returns has changed. */
function watchStore<State>(
  store: StoreApi<State>,
  selectValues: (state: State) => unknown[],
  listener: () => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (!shallow(selectValues(state), selectValues(previousState))) listener();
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
  const reconcile = createReconciler(services.notifications, services.clock);
  let lastRun = Promise.resolve();
  let isStale = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function updateSchedule(): Promise<void> {
    if (!isStale) return;
    isStale = false;
    await reminders.getState().refreshPermission();
    const { permission, requestPermission } = reminders.getState();
    const plan = permission === 'denied' ? [] : buildPlan(services, stores);
    await reconcile(permission === 'granted' ? plan : []);
    reminders.setState({ hasSchedulingFailed: false });

    // Reminders also arrive by import, restore and sync, where no form asks for permission.
    const needsPermission = permission === 'undetermined' && plan.length > 0;
    if (needsPermission && device.getState().isForeground) await requestPermission();
  }

  function enqueueRun(): void {
    lastRun = lastRun.then(updateSchedule).catch(() => reportFailure(stores));
  }

  function requestRun(): void {
    isStale = true;
    clearTimeout(timer);
    // Timers do not fire in the background.
    if (device.getState().isForeground) timer = setTimeout(enqueueRun, DEBOUNCE_MS);
    else enqueueRun();
  }

  /** Reads the permission without the debounce, so that the banner is correct at once. */
  function handleForegroundChange(): void {
    reminders
      .getState()
      .refreshPermission()
      .catch(() => reportFailure(stores));
    requestRun();
  }

  const stopFunctions = [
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
  return () => {
    clearTimeout(timer);
    stopFunctions.forEach((stopWatching) => stopWatching());
  };
}
