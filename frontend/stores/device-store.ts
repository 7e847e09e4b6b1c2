import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampToSupportedDate, type IsoDate } from '@/domain/dates/iso-date';
import { toWallTime } from '@/domain/dates/time-zone';
import { getDatePart, MILLISECONDS_PER_MINUTE, type WallTime } from '@/domain/dates/wall-time';
import type { CoreServices } from '@/services/services';
import type { SystemPreferences, Unsubscribe } from '@/services/system';

interface DeviceReading extends SystemPreferences {
  timeZone: string;
  now: WallTime;
  today: IsoDate;
}

interface DeviceState extends DeviceReading {
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

function readDevice({ clock, system }: CoreServices): DeviceReading {
  const timeZone = clock.getTimeZone();
  const now = toWallTime(clock.getNow(), timeZone);
  return {
    ...system.getPreferences(),
    timeZone,
    now,
    today: clampToSupportedDate(getDatePart(now)),
  };
}

export function createDeviceStore(services: CoreServices): DeviceStore {
  return createStore<DeviceState>(() => ({ ...readDevice(services), isForeground: true }));
}

/** Refreshes `device` at the start of every minute and on each return to the app. */
export function startDeviceUpdates(services: CoreServices, device: DeviceStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshDevice(isForeground: boolean): void {
    clearTimeout(timer);
    device.setState({ ...readDevice(services), isForeground });
    if (!isForeground) return;
    const delay = MILLISECONDS_PER_MINUTE - (services.clock.getNow() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => refreshDevice(true), delay);
  }

  refreshDevice(true);
  const unsubscribe = services.system.subscribeToForeground(refreshDevice);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
