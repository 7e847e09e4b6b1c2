import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/services';

import { createReplica, type Replica } from './account/replica';
import { createSessionStore, SESSION_FORMAT, type SessionStore } from './account/session-store';
import { UNSAVED_CHANGES_FORMAT } from './account/unsaved-store';
import { CALENDARS_FORMAT, type CalendarsStore, loadCalendarsStore } from './calendars-store';
import { createDeviceStore, type DeviceStore } from './device-store';
import { createEventsStore, EVENTS_FORMAT, type EventsStore } from './events-store';
import { createOverlayStore, type OverlayStore } from './overlay-store';
import { loadSettingsStore, type SettingsStore } from './settings-store';
import { createDatabaseStore, type DatabaseStore } from './storage/database-store';
import { createViewStore, type ViewStore } from './view-store';

/** The stores that every feature may receive. Practices are deliberately not among them. */
export interface CoreStores {
  database: DatabaseStore;
  device: DeviceStore;
  settings: SettingsStore;
  /** For the account stores. Other features use `session`, `calendars` and `events`. */
  replica: StoreApi<Replica>;
  session: SessionStore;
  calendars: CalendarsStore;
  events: EventsStore;
  view: ViewStore;
  overlay: OverlayStore;
}

export async function loadCoreStores(services: CoreServices): Promise<CoreStores> {
  const database = createDatabaseStore(services.storage);
  const { openCollection } = database.getState();
  const device = createDeviceStore(services);
  const [settings, session, calendars, events, unsavedChanges] = await Promise.all([
    loadSettingsStore(services, database),
    openCollection(SESSION_FORMAT),
    openCollection(CALENDARS_FORMAT),
    openCollection(EVENTS_FORMAT),
    openCollection(UNSAVED_CHANGES_FORMAT),
  ]);
  const overlay = createOverlayStore();
  const collections = { session, calendars, events, unsavedChanges };
  const replica = createReplica(services, collections, (message) =>
    overlay.getState().showToast({ message }),
  );
  return {
    database,
    device,
    settings,
    replica: createStore(() => replica),
    session: createSessionStore(replica),
    // Before `calendars`, so that an event disappears no later than its calendar.
    events: createEventsStore(replica),
    calendars: await loadCalendarsStore(replica),
    view: createViewStore(device),
    overlay,
  };
}
