import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';
import { loadSnapshotStore, type SnapshotStore } from './snapshot-store';

const SNAPSHOT_DEBOUNCE_MILLISECONDS = 10_000;

export interface TransferStores {
  snapshot: SnapshotStore;
}

export async function loadTransferStores(
  services: Services,
  core: CoreStores,
): Promise<TransferStores> {
  return { snapshot: await loadSnapshotStore(services, core) };
}

/** Writes the snapshot once changes have paused, and when the app leaves the foreground. */
export function startSnapshotWriter(
  { system }: Services,
  { calendars, events, settings, snapshot }: CoreStores & TransferStores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The previous process may have ended before it wrote its last changes.
  let isStale = true;

  function writeIfStale(): void {
    clearTimeout(timer);
    if (isStale || snapshot.getState().hasFailed) void snapshot.getState().writeSnapshot();
    isStale = false;
  }

  function scheduleWrite(): void {
    isStale = true;
    clearTimeout(timer);
    timer = setTimeout(writeIfStale, SNAPSHOT_DEBOUNCE_MILLISECONDS);
  }

  void snapshot.getState().checkSnapshot();
  const unsubscribeFunctions = [
    calendars.subscribe(scheduleWrite),
    events.subscribe(scheduleWrite),
    settings.subscribe(scheduleWrite),
    system.subscribeToForeground((isForeground) => {
      if (!isForeground) writeIfStale();
    }),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
