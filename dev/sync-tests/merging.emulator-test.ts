import { describe, expect, test } from '@jest/globals';

import { deleteEvent } from '@/domain/events/event-edits';

import { moveEvent } from '../testing/move-event';
import {
  addEvent,
  addSyncedCalendar,
  createEditContext,
  disconnectClients,
  editEvent,
  expectConvergence,
  findCalendar,
  findEvent,
  getServerEvents,
  listTitles,
  pushWithoutAcknowledgement,
  readServerEvent,
  removeEvent,
  setUpTwoDevices,
  syncClients,
  waitUntil,
} from './scenarios';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

test('an edit reaches the other device through its listener', async () => {
  const { phone, tablet, eventId } = await setUpTwoDevices();
  await editEvent(phone, eventId, { title: 'Orthodontist' });
  await waitUntil(tablet.stores.events, ({ events }) => events[0].title !== 'Dentist');
  expect(listTitles(tablet)).toEqual(['Orthodontist']);
});

test('edits to different fields are both kept', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone, tablet);
  await editEvent(phone, eventId, { title: 'Orthodontist' });
  await editEvent(tablet, eventId, { location: 'Park Street' });
  await syncClients(tablet, phone, tablet);
  expect(findEvent(phone, eventId)).toMatchObject({
    title: 'Orthodontist',
    location: 'Park Street',
  });
  await expectConvergence(calendarId, phone, tablet);
});

test.each(['first', 'last'])('the later edit to a field wins when it arrives %s', async (order) => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone, tablet);
  await editEvent(phone, eventId, { title: 'Earlier' });
  tablet.setClockError(1000);
  await editEvent(tablet, eventId, { title: 'Later' });
  await syncClients(...(order === 'first' ? [tablet, phone] : [phone, tablet, phone]));
  expect(listTitles(phone)).toEqual(['Later']);
  await expectConvergence(calendarId, phone, tablet);
});

test('two deleted occurrences both stay deleted', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone, tablet);
  const event = findEvent(phone, eventId)!;
  await phone.stores.events
    .getState()
    .applyChanges(deleteEvent(event, '2027-03-17', 'this', createEditContext()));
  await tablet.stores.events
    .getState()
    .applyChanges(deleteEvent(event, '2027-03-10', 'this', createEditContext()));
  await syncClients(phone, tablet, phone);
  expect(findEvent(phone, eventId)?.exdates).toEqual(['2027-03-10', '2027-03-17']);
  await expectConvergence(calendarId, phone, tablet);
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('a clock that is a year %s', (_name, clockError) => {
  test('has its edit accepted, and does not block a later one', async () => {
    const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
    disconnectClients(phone);
    phone.setClockError(clockError);
    await editEvent(phone, eventId, { title: 'Wrong clock' });
    await syncClients(phone, tablet);
    expect(listTitles(tablet)).toEqual(['Wrong clock']);

    await editEvent(tablet, eventId, { title: 'Right clock' });
    await syncClients(tablet, phone);
    expect(listTitles(phone)).toEqual(['Right clock']);
    await expectConvergence(calendarId, phone, tablet);
  });

  test('orders offline edits by real time once it has read server time', async () => {
    const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
    phone.setClockError(clockError);
    await syncClients(phone);
    disconnectClients(phone, tablet);
    await editEvent(phone, eventId, { title: 'Earlier' });
    await editEvent(tablet, eventId, { notes: 'Earlier' });
    phone.setClockError(clockError + 8000);
    tablet.setClockError(1000);
    await editEvent(tablet, eventId, { title: 'Later' });
    await editEvent(phone, eventId, { notes: 'Later' });
    await syncClients(tablet, phone, tablet);
    expect(findEvent(phone, eventId)).toMatchObject({ title: 'Later', notes: 'Later' });
    await expectConvergence(calendarId, phone, tablet);
  });
});

test('after a lost acknowledgement, a retry neither duplicates an event nor undoes a later edit', async () => {
  const { phone, tablet, calendarId } = await setUpTwoDevices();
  disconnectClients(phone);
  phone.setClockError(YEAR_MS);
  const eventId = await addEvent(phone, { calendarId, title: 'Choir' });
  await pushWithoutAcknowledgement(phone);
  await syncClients(tablet);
  await editEvent(tablet, eventId, { title: 'Choir practice' });
  await phone.restart();
  expect(phone.stores.sync.getState().pendingEventIds).toEqual(new Set([eventId]));

  await syncClients(tablet, phone, tablet);
  expect(listTitles(phone)).toEqual(['Choir practice', 'Dentist']);
  await expectConvergence(calendarId, phone, tablet);
});

test('a restart with a full outbox loses nothing', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone);
  const titles = Array.from({ length: 105 }, (_, index) => `Visit ${index}`).sort();
  for (const title of titles) await addEvent(phone, { calendarId, title });
  await removeEvent(phone, eventId);
  await phone.stores.calendars.getState().updateCalendar(calendarId, { name: 'Visits' });
  await phone.restart();
  expect(phone.stores.sync.getState()).toMatchObject({ status: 'offline', pendingCount: 107 });

  await syncClients(phone, tablet);
  expect(listTitles(tablet)).toEqual(titles);
  expect(findCalendar(tablet, calendarId)?.name).toBe('Visits');
  await expectConvergence(calendarId, phone, tablet);
});

test('an edit that meets a tombstone is kept under Not saved', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(tablet);
  await removeEvent(phone, eventId);
  await editEvent(tablet, eventId, { notes: 'Bring the card' });
  await syncClients(phone, tablet);
  expect(tablet.stores.unsaved.getState().changes).toMatchObject([
    { reason: 'eventDeleted', event: { notes: 'Bring the card' } },
  ]);
  expect(await readServerEvent(calendarId, eventId)).not.toHaveProperty('title');
  await expectConvergence(calendarId, phone, tablet);
});

test('a move is one transaction, and keeps an edit that the other device made meanwhile', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  disconnectClients(phone);
  const targetId = await addSyncedCalendar(phone, 'Work');
  const context = createEditContext();
  await phone.stores.events
    .getState()
    .applyChanges(moveEvent(findEvent(phone, eventId)!, targetId, context));
  await editEvent(tablet, eventId, { notes: 'Bring the card' });
  await syncClients(tablet, phone, tablet);

  expect(tablet.stores.events.getState().events).toMatchObject([
    { calendarId: targetId, notes: 'Bring the card' },
  ]);
  const tombstone = await getServerEvents(calendarId).doc(eventId).get();
  const replacement = await getServerEvents(targetId).doc(context.newId).get();
  expect(tombstone.updateTime).toEqual(replacement.createTime);
});

test('a move whose transaction meets a tombstone creates nothing, and is kept under Not saved', async () => {
  const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
  const targetId = await addSyncedCalendar(phone, 'Work');
  // In the background the tablet has no listeners, so only its transaction sees the tombstone.
  tablet.stores.device.setState({ isForeground: false });
  await syncClients(phone, tablet);
  for (const client of [phone, tablet]) {
    const changes = moveEvent(findEvent(client, eventId)!, targetId, createEditContext());
    await client.stores.events.getState().applyChanges(changes);
    await waitUntil(client.stores.sync, ({ pendingCount }) => pendingCount === 0);
  }

  await syncClients(tablet, phone);
  expect(listTitles(phone)).toEqual(['Dentist']);
  expect(tablet.stores.unsaved.getState().changes).toMatchObject([{ reason: 'eventDeleted' }]);
  for (const id of [calendarId, targetId]) await expectConvergence(id, phone, tablet);
});
