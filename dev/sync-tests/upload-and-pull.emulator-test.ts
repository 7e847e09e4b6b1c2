import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { expandOccurrences } from '@/domain/events/occurrences';

import { unwrapResult } from './client';
import {
  addEvent,
  addLocalCalendar,
  disconnectClients,
  editEvent,
  expectConvergence,
  findCalendar,
  getServerEvents,
  listTitles,
  openClient,
  pushWithoutAcknowledgement,
  readServerEvent,
  setUpTwoDevices,
  syncClients,
  waitUntil,
} from './scenarios';

test('an interrupted upload resumes after a restart and keeps edits made meanwhile', async () => {
  const { phone, tablet } = await setUpTwoDevices();
  disconnectClients(phone);
  const calendarId = await addLocalCalendar(phone, 'Work');
  for (let index = 0; index < 203; index++) await addEvent(phone, { calendarId });
  await unwrapResult(phone.stores.sharing.getState().uploadCalendars([calendarId]));
  await pushWithoutAcknowledgement(phone);
  await syncClients(tablet);
  const uploaded = tablet.stores.events
    .getState()
    .events.filter((event) => event.calendarId === calendarId);
  expect(uploaded).toHaveLength(200);
  const { pendingEventIds } = phone.stores.sync.getState();
  const unacknowledgedId = uploaded.find(({ id }) => pendingEventIds.has(id))!.id;
  await editEvent(tablet, unacknowledgedId, { title: 'Edited' });
  await phone.restart();
  expect(phone.stores.sync.getState().uploads).toEqual({
    [calendarId]: { uploadedCount: 100, totalCount: 203 },
  });

  await syncClients(tablet, phone, tablet);
  expect(listTitles(tablet)).toHaveLength(204);
  expect(await readServerEvent(calendarId, unacknowledgedId)).toMatchObject({
    title: 'Edited',
    createdByName: 'Mariam',
    shouldNotify: false,
  });
  await expectConvergence(calendarId, phone, tablet);
});

test('a first pull pages through events that share a timestamp, and a later launch reads only what changed', async () => {
  const { login, phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone, tablet);
  const syncedAt = Timestamp.fromMillis(Date.now() - 60 * 60 * 1000);
  const document = await readServerEvent(calendarId, eventId);
  const batch = getFirestore().batch();
  for (const id of [eventId, ...Array.from({ length: 204 }, () => randomUUID())]) {
    batch.set(getServerEvents(calendarId).doc(id), { ...document, id, syncedAt });
  }
  await batch.commit();
  const laptop = await openClient();
  await laptop.signIn(login);
  await waitUntil(laptop.stores.sync, ({ status }) => status === 'synced');
  expect(listTitles(laptop)).toHaveLength(205);

  disconnectClients(laptop);
  await editEvent(phone, eventId, { title: 'Edited' });
  await syncClients(phone);
  await laptop.restart();
  laptop.network.readEventIds.clear();
  await syncClients(laptop);
  expect(laptop.network.readEventIds).toEqual(new Set([eventId]));
  await expectConvergence(calendarId, laptop);
});

test('a bad document neither stalls the pull nor breaks a view', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  const document = await readServerEvent(calendarId, eventId);
  for (const overrides of [
    { title: 'Bad date', start: '2027-02-31T10:00' },
    { title: 'Bad rule and zone', rrule: 'FREQ=SECONDLY;BYDAY=XX', tz: 'Mars/Olympus' },
  ]) {
    const id = randomUUID();
    await getServerEvents(calendarId)
      .doc(id)
      .set({ ...document, ...overrides, id, syncedAt: FieldValue.serverTimestamp() });
  }
  await addEvent(phone, { calendarId, title: 'Choir' });
  await syncClients(phone, tablet);
  const query = { startDate: '2027-03-01', endDate: '2027-03-07', timeZone: 'America/New_York' };
  const occurrences = expandOccurrences(tablet.stores.events.getState().events, query);
  expect(occurrences.map(({ event }) => event.title).sort()).toEqual([
    'Bad rule and zone',
    'Choir',
    'Dentist',
  ]);
});

test('a restored calendar whose id belongs to another account is shared under a new id', async () => {
  const { phone, calendarId } = await setUpTwoDevices();
  const other = await openClient();
  const restored = { ...findCalendar(phone, calendarId)!, kind: 'local' as const };
  await other.stores.calendars.getState().restoreCalendars([restored]);
  await addEvent(other, { calendarId, title: 'Restored' });
  await other.signIn(randomUUID(), 'Bishoy');

  const shared = await unwrapResult(other.stores.sharing.getState().shareCalendar(calendarId));
  await syncClients(other, phone);
  expect(shared.calendarId).not.toBe(calendarId);
  expect([listTitles(other), listTitles(phone)]).toEqual([['Restored'], ['Dentist']]);
  await expectConvergence(shared.calendarId, other);
});
