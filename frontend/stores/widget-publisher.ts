import { buildWidgetData } from '@/domain/widgets/widget-data';
import { t } from '@/locales/i18n';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from './core-stores';

/** Longer than a screen transition, and merges the changes of one sync or import. */
const PUBLISH_DELAY_MS = 1000;

const DEVICE_INPUTS = ['today', 'timeZone', 'uses24HourClock', 'isForeground'] as const;

/** Publishes the widget data at launch and whenever one of its inputs changes. */
export function startWidgetPublisher(
  { clock, widgets }: Pick<Services, 'clock' | 'widgets'>,
  { events, calendars, device, overlay }: CoreStores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function publishData(): Promise<void> {
    const { timeZone, uses24HourClock } = device.getState();
    try {
      await widgets.publish(
        buildWidgetData({
          events: events.getState().events,
          calendars: calendars.getState().calendars,
          now: clock.getNow(),
          timeZone,
          uses24HourClock,
        }),
      );
    } catch {
      const { toast, showToast } = overlay.getState();
      // Replacing a toast that has an action would end its Undo period.
      if (!toast?.action) showToast({ message: t('widgets.publishFailed') });
    }
  }

  function schedulePublish(): void {
    clearTimeout(timer);
    // Timers are suspended in the background, which is also when the widgets become visible.
    if (device.getState().isForeground) timer = setTimeout(publishData, PUBLISH_DELAY_MS);
    else void publishData();
  }

  const subscriptions = [
    events.subscribe(schedulePublish),
    calendars.subscribe(schedulePublish),
    device.subscribe((state, previousState) => {
      if (DEVICE_INPUTS.some((key) => state[key] !== previousState[key])) schedulePublish();
    }),
  ];
  schedulePublish();
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
