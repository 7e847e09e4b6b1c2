import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';
import { createDebouncer } from '../debouncer';
import { combineSubscriptions } from '../subscriptions';
import type { TransferStores } from './transfer-stores';

const DEBOUNCE_MS = 10_000;

/** Writes the snapshot once changes have paused, and when the app leaves the foreground. */
export function startSnapshotWriter(
  { system }: Services,
  { calendars, events, settings, snapshot }: CoreStores & TransferStores,
): Unsubscribe {
  const debouncer = createDebouncer(writeIfStale, DEBOUNCE_MS);
  // The previous process may have ended before it wrote its last changes.
  let isStale = true;

  function writeIfStale(): void {
    if (isStale || snapshot.getState().hasFailed) void snapshot.getState().writeSnapshot();
    isStale = false;
  }

  function scheduleWrite(): void {
    isStale = true;
    debouncer.scheduleRun();
  }

  void snapshot.getState().checkSnapshot();
  const subscriptions = [
    calendars.subscribe(scheduleWrite),
    events.subscribe(scheduleWrite),
    settings.subscribe(scheduleWrite),
    system.subscribeToForeground((isForeground) => {
      if (!isForeground) debouncer.runNow();
    }),
  ];
  return combineSubscriptions([debouncer.cancelRun, ...subscriptions]);
}
