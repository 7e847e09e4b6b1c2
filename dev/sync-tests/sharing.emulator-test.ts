import { expect, test } from '@jest/globals';

import { moveEvent } from '../testing/move-event';
import { unwrapResult } from './client';
import {
  addEvent,
  addSyncedCalendar,
  createEditContext,
  disconnectClients,
  editEvent,
  expectConvergence,
  findCalendar,
  findEvent,
  listTitles,
  setUpFamily,
  syncClients,
  waitUntil,
} from './scenarios';

test('acceptance check 8: the owner sees the new member, and a notification opens the member’s event', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  const { push, stores } = owner.client;
  await waitUntil(
    stores.calendars,
    () => findCalendar(owner.client, calendarId)?.members[member.uid],
  );
  push.isDenied = false;
  await stores.push.getState().refreshRegistration();
  stores.device.setState({ isForeground: false });

  const arrival = new Promise<void>((resolve) => {
    const unsubscribe = push.onReceive(() => resolve(unsubscribe()));
  });
  await addEvent(member.client, { calendarId, title: 'Choir' });
  await arrival;
  expect(push.payloads).toMatchObject([{ title: 'Family', body: 'Bishoy added “Choir”' }]);
  expect(listTitles(owner.client)).toEqual([]);

  push.tapPush(push.payloads[0]);
  const { tappedMessage, openMessage } = stores.push.getState();
  expect(await unwrapResult(openMessage(tappedMessage!))).toMatchObject({
    title: 'Choir',
    createdByName: 'Bishoy',
  });
});

test('an invite can be read and revoked, and each refused join has its reason', async () => {
  const { owner, member, calendarId, code } = await setUpFamily();
  const { readInvite, revokeInvite } = owner.client.stores.sharing.getState();
  const { joinCalendar } = member.client.stores.sharing.getState();
  expect(await readInvite(calendarId)).toMatchObject({ value: { code } });
  expect(await joinCalendar(code)).toEqual({ ok: false, reason: 'alreadyMember' });
  await unwrapResult(revokeInvite(calendarId));
  expect(await readInvite(calendarId)).toEqual({ ok: true, value: null });
  expect(await joinCalendar(code)).toEqual({ ok: false, reason: 'codeNotFound' });
});

test('a member removed while offline keeps their unsent edits, and a move into the calendar is cancelled', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  const { client } = member;
  const ownId = await addSyncedCalendar(client, 'Own');
  const movedId = await addEvent(client, { calendarId: ownId, title: 'Moved' });
  const editedId = await addEvent(client, { calendarId, title: 'Choir' });
  await syncClients(client);
  disconnectClients(client);
  await editEvent(client, editedId, { title: 'Edited' });
  await addEvent(client, { calendarId, title: 'Added' });
  await client.stores.events
    .getState()
    .applyChanges(moveEvent(findEvent(client, movedId)!, calendarId, createEditContext()));
  await unwrapResult(owner.client.stores.sharing.getState().removeMember(calendarId, member.uid));

  await syncClients(client, owner.client);
  const { changes } = client.stores.unsaved.getState();
  expect(changes.map(({ event, reason }) => `${event.title}: ${reason}`).sort()).toEqual([
    'Added: notMember',
    'Edited: notMember',
    'Moved: notMember',
  ]);
  expect(findCalendar(client, calendarId)).toBeUndefined();
  expect([listTitles(client), listTitles(owner.client)]).toEqual([['Moved'], ['Choir']]);
  await expectConvergence(ownId, client);
});

test('a member removed while online loses the calendar through the listeners', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  await unwrapResult(owner.client.stores.sharing.getState().removeMember(calendarId, member.uid));
  await waitUntil(member.client.stores.calendars, () => !findCalendar(member.client, calendarId));
  expect(member.client.stores.overlay.getState().toast?.message).toBe(
    '“Family” was deleted, or is no longer shared with you.',
  );
});

test('a member who leaves offline first delivers their edits, and is dropped from a queued assignment', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  disconnectClients(owner.client, member.client);
  const eventId = await addEvent(owner.client, {
    calendarId,
    assigneeUids: [member.uid, owner.uid],
  });
  await addEvent(member.client, { calendarId, title: 'Farewell' });
  await unwrapResult(member.client.stores.sharing.getState().leaveCalendar(calendarId));
  await syncClients(member.client, owner.client);
  expect([listTitles(owner.client), listTitles(member.client)]).toEqual([
    ['Dentist', 'Farewell'],
    [],
  ]);
  expect(findEvent(owner.client, eventId)?.assigneeUids).toEqual([owner.uid]);
  await expectConvergence(calendarId, owner.client);
});

test('refused changes are reverted to the server’s copy, and the rest of their batch is saved', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  const eventId = await addEvent(owner.client, { calendarId });
  await syncClients(owner.client, member.client);
  disconnectClients(member.client);
  await editEvent(member.client, eventId, { title: 'Not mine' });
  await addEvent(member.client, { calendarId, title: 'Choir' });
  await member.client.stores.calendars.getState().updateCalendar(calendarId, { name: 'Not mine' });

  await syncClients(member.client);
  expect(listTitles(member.client)).toEqual(['Choir', 'Dentist']);
  expect(findCalendar(member.client, calendarId)?.name).toBe('Family');
  expect(member.client.stores.unsaved.getState().changes).toMatchObject([
    { reason: 'notCreator', event: { title: 'Not mine' } },
  ]);
  await expectConvergence(calendarId, member.client);
});

test('the owner removes a member’s event, then deletes the calendar for everyone', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  const eventId = await addEvent(member.client, { calendarId });
  await syncClients(member.client, owner.client);
  await unwrapResult(
    owner.client.stores.sharing.getState().removeEvent(findEvent(owner.client, eventId)!),
  );
  await syncClients(member.client);
  expect([listTitles(owner.client), listTitles(member.client)]).toEqual([[], []]);

  await owner.client.stores.calendars.getState().deleteCalendar(calendarId);
  await syncClients(owner.client, member.client);
  expect(findCalendar(member.client, calendarId)).toBeUndefined();
});
