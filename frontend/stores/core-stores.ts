import type { CoreServices } from '@/services/services';

import { type CalendarsStore, loadCalendarsStore } from './calendars-store';
import { createDeviceStore, type DeviceStore } from './device-store';
import { type EventsStore, loadEventsStore } from './events-store';
import { createOverlayStore, type OverlayStore } from './overlay-store';
import { loadSettingsStore, type SettingsStore } from './settings-store';
import { createDatabaseStore, type DatabaseStore } from './storage/database-store';
import { createViewStore, type ViewStore } from './view-store';

/** The stores that every feature may receive. Practices are deliberately not among them. */
export interface CoreStores {
  database: DatabaseStore;
  device: DeviceStore;
  settings: SettingsStore;
  calendars: CalendarsStore;
  events: EventsStore;
  view: ViewStore;
  overlay: OverlayStore;
}

export async function loadCoreStores(services: CoreServices): Promise<CoreStores> {
  const database = createDatabaseStore(services.storage);
  const device = createDeviceStore(services);
  const [settings, events] = await Promise.all([
    loadSettingsStore(services, database),
    loadEventsStore(database),
  ]);
  const calendars = await loadCalendarsStore(services, database, events);
  return {
    database,
    device,
    settings,
    calendars,
    events,
    view: createViewStore(device),
    overlay: createOverlayStore(),
  };
}
