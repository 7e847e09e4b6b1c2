import { loadCoreStores } from '@/stores/core-stores';

import { buildCalendar, buildEvent } from '../sample-data/builders';
import { openLink, pressControl, renderApp } from './render-app';

const calendars = [
  buildCalendar(),
  buildCalendar({ id: 'family', name: 'Family', createdAt: '2027-01-02T00:00:00.000Z' }),
];

export async function openNewEditor(options = {}) {
  const services = await renderApp({ seed: { calendars }, ...options });
  await pressControl('Add event');
  return services;
}

/** Launches the app with one event, `buildEvent(overrides)` with the id `dentist`, and opens it. */
export async function openEditor(overrides = {}, { date = '2027-03-03', seed = {} } = {}) {
  const events = [buildEvent({ id: 'dentist', ...overrides })];
  const services = await renderApp({ seed: { calendars, events, ...seed } });
  await openLink(services, `nofri://event/dentist/${date}`);
  return services;
}

/** The events that a restart would load, ordered by start. */
export async function listStoredEvents(services) {
  const { events } = (await loadCoreStores(services)).events.getState();
  return [...events].sort((left, right) => left.start.localeCompare(right.start));
}

/** Presses Save and returns the only stored event. */
export async function saveAndReadEvent(services) {
  await pressControl('Save');
  const events = await listStoredEvents(services);
  expect(events).toHaveLength(1);
  return events[0];
}
