import { buildWidgetData } from '@/domain/widgets/widget-data';
import { t } from '@/locales/i18n';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from './core-stores';
import { createDebouncer } from './debouncer';
import { combineSubscriptions, watchStore } from './subscriptions';

/** Longer than a screen transition, and merges the changes of one sync or import. */
const DEBOUNCE_MS = 1000;

/** Publishes the widget data at launch and whenever one of its inputs changes. */
export function startWidgetPublisher(
  { clock, widgets }: Pick<Services, 'clock' | 'widgets'>,
  { events, calendars, device, overlay }: CoreStores,
): Unsubscribe {
  const debouncer = createDebouncer(publishData, DEBOUNCE_MS);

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
    // Timers are suspended in the background, which is also when the widgets become visible.
    if (device.getState().isForeground) debouncer.scheduleRun();
    else debouncer.runNow();
  }

  const subscriptions = [
    events.subscribe(schedulePublish),
    calendars.subscribe(schedulePublish),
    watchStore(
      device,
      (state) => [state.today, state.timeZone, state.uses24HourClock, state.isForeground],
      schedulePublish,
    ),
  ];
  schedulePublish();
  return combineSubscriptions([debouncer.cancelRun, ...subscriptions]);
}
