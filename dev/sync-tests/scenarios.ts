import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, expect } from '@jest/globals';
import type { EventDocument } from '@nofri/contracts/documents';
import type { EventRecord } from '@nofri/contracts/event';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import type { StoreApi } from 'zustand/vanilla';

import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import type { EditContext } from '@/domain/events/event-changes';
import { toEventRecord } from '@/domain/sync/stored-event';

import { buildEvent } from '../sample-data/builders';
import { type Client, createClient, unwrapResult } from './client';

// The SDK logs a warning for each refusal that these tests provoke.
setLogLevel('error');

const adminApp = initializeApp();
const openClients: Client[] = [];

afterEach(async () => {
  await Promise.all(openClients.splice(0).map((client) => client.close()));
});

afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(adminApp);
});

export async function openClient(): Promise<Client> {
  const client = await createClient();
  openClients.push(client);
  return client;
}

export function createEditContext(): EditContext {
  return { now: new Date().toISOString(), newId: randomUUID() };
}

export function waitUntil<State>(
  store: StoreApi<State>,
  isMet: (state: State) => unknown,
): Promise<void> {
  return new Promise((resolve) => {
    if (isMet(store.getState())) resolve();
    else store.subscribe((state) => isMet(state) && resolve());
  });
}

/** Brings each client online and syncs it, in order. */
export async function syncClients(...clients: Client[]): Promise<void> {
  for (const client of clients) {
    client.network.setOnline(true);
    await unwrapResult(client.stores.sync.getState().syncNow());
  }
}

export function disconnectClients(...clients: Client[]): void {
  clients.forEach((client) => client.network.setOnline(false));
}

/** Leaves the client offline, with a push that the server has committed but not acknowledged. */
export async function pushWithoutAcknowledgement(client: Client): Promise<void> {
  client.network.shouldLoseAcknowledgement = true;
  await expect(syncClients(client)).rejects.toThrow();
}

export function findEvent(client: Client, eventId: string): EventRecord | undefined {
  return client.stores.events.getState().findEvent(eventId);
}

export function findCalendar(client: Client, calendarId: string): CalendarRecord | undefined {
  return client.stores.calendars.getState().calendars.find(({ id }) => id === calendarId);
}

export function listTitles(client: Client): string[] {
  return client.stores.events
    .getState()
    .events.map(({ title }) => title)
    .sort();
}

/** Adds a weekly event, as the editor does. */
export async function addEvent(client: Client, overrides: Partial<EventRecord>): Promise<string> {
  const event = buildEvent({ rrule: 'FREQ=WEEKLY;BYDAY=WE', ...overrides });
  await client.stores.events
    .getState()
    .applyChanges({ upserts: [event], removedIds: [] }, { shouldNotify: true });
  return event.id;
}

export function editEvent(
  client: Client,
  eventId: string,
  changes: Partial<EventRecord>,
): Promise<void> {
  const baseEvent = findEvent(client, eventId)!;
  return client.stores.events
    .getState()
    .applyChanges({ upserts: [{ ...baseEvent, ...changes }], removedIds: [] }, { baseEvent });
}

export function removeEvent(client: Client, eventId: string): Promise<void> {
  return client.stores.events.getState().applyChanges({ upserts: [], removedIds: [eventId] });
}

export async function addLocalCalendar(client: Client, name: string): Promise<string> {
  return (await client.stores.calendars.getState().createCalendar({ name, color: '#2F6FB3' })).id;
}

export async function addSyncedCalendar(client: Client, name: string): Promise<string> {
  const calendarId = await addLocalCalendar(client, name);
  await unwrapResult(client.stores.sharing.getState().uploadCalendars([calendarId]));
  return calendarId;
}

export function getServerEvents(calendarId: string): CollectionReference {
  return getFirestore().collection(`calendars/${calendarId}/events`);
}

export async function readServerEvent(calendarId: string, eventId: string): Promise<EventDocument> {
  return (await getServerEvents(calendarId).doc(eventId).get()).data() as EventDocument;
}

/** Asserts that each client holds exactly the server's events of the calendar, with nothing pending. */
export async function expectConvergence(calendarId: string, ...clients: Client[]): Promise<void> {
  const indexEvents = (events: readonly EventRecord[]): object =>
    Object.fromEntries(events.map((event) => [event.id, toEventRecord(event)]));
  const { docs } = await getServerEvents(calendarId).where('deleted', '==', false).get();
  const serverEvents = indexEvents(docs.map((snapshot) => snapshot.data() as EventRecord));
  for (const { stores } of clients) {
    const events = stores.events
      .getState()
      .events.filter((event) => event.calendarId === calendarId);
    expect(indexEvents(events)).toEqual(serverEvents);
    expect(stores.sync.getState().pendingCount).toBe(0);
  }
}

interface TwoDevices {
  login: string;
  phone: Client;
  tablet: Client;
  calendarId: string;
  eventId: string;
}

/** One account on two devices, with one synced event. */
export async function setUpTwoDevices(): Promise<TwoDevices> {
  const login = randomUUID();
  const [phone, tablet] = [await openClient(), await openClient()];
  await phone.signIn(login, 'Mariam');
  const calendarId = await addSyncedCalendar(phone, 'Home');
  const eventId = await addEvent(phone, { calendarId });
  await syncClients(phone);
  await tablet.signIn(login);
  await waitUntil(tablet.stores.sync, ({ status }) => status === 'synced');
  return { login, phone, tablet, calendarId, eventId };
}

interface Member {
  client: Client;
  login: string;
  uid: string;
}

async function createMember(displayName: string): Promise<Member> {
  const client = await openClient();
  const login = randomUUID();
  return { client, login, uid: await client.signIn(login, displayName) };
}

export async function addMember(displayName: string, code: string): Promise<Member> {
  const member = await createMember(displayName);
  await unwrapResult(member.client.stores.sharing.getState().joinCalendar(code));
  await syncClients(member.client);
  return member;
}

/** Mariam's shared calendar, which Bishoy has joined. */
export async function setUpFamily(): Promise<{
  owner: Member;
  member: Member;
  calendarId: string;
  code: string;
}> {
  const owner = await createMember('Mariam');
  const { shareCalendar, issueInvite } = owner.client.stores.sharing.getState();
  const { calendarId } = await unwrapResult(
    shareCalendar(await addLocalCalendar(owner.client, 'Family')),
  );
  const { code } = await unwrapResult(issueInvite(calendarId));
  return { owner, member: await addMember('Bishoy', code), calendarId, code };
}
