import { eventDocumentSchema } from '@nofri/contracts/documents';

import {
  addEvent,
  createSharedCalendar,
  getOutcome,
  readCalendar,
  readEvent,
} from '../support/backend';

function leaveCalendar(user, calendarId) {
  return user.call('removeMember', { calendarId, uid: user.uid });
}

test('a removed member cannot rejoin with the same code', async () => {
  const { calendarId, code, owner, members } = await createSharedCalendar('Mina');

  await owner.call('removeMember', { calendarId, uid: members[0].uid });

  const calendar = await readCalendar(calendarId);
  expect(calendar.memberUids).toEqual([owner.uid]);
  expect(Object.keys(calendar.members)).toEqual([owner.uid]);
  expect(await getOutcome(members[0].call('joinCalendar', { code }))).toBe('codeNotFound');
});

test('a member who leaves does not void the code', async () => {
  const { calendarId, code, members } = await createSharedCalendar('Mina');
  await leaveCalendar(members[0], calendarId);
  expect(await getOutcome(members[0].call('joinCalendar', { code }))).toBe('success');
});

test('leaving twice changes nothing more', async () => {
  const { calendarId, owner, members } = await createSharedCalendar('Mina');
  await leaveCalendar(members[0], calendarId);
  await leaveCalendar(members[0], calendarId);
  expect((await readCalendar(calendarId)).memberUids).toEqual([owner.uid]);
});

test('a departed member leaves the assignees, with new stamps for clients to pull', async () => {
  const { calendarId, owner, members } = await createSharedCalendar('Mina');
  const assigneeUids = [members[0].uid, owner.uid];
  const event = await readEvent(await addEvent(calendarId, owner, { assigneeUids }));

  await leaveCalendar(members[0], calendarId);

  const updatedEvent = await readEvent(event);
  expect(eventDocumentSchema.parse(updatedEvent).assigneeUids).toEqual([owner.uid]);
  expect(updatedEvent.syncedAt.toMillis()).toBeGreaterThan(event.syncedAt.toMillis());
  expect(updatedEvent.fieldUpdatedAt).toEqual({
    ...event.fieldUpdatedAt,
    assigneeUids: event.fieldUpdatedAt.assigneeUids + 1,
  });
});

test('a departed member leaves the assignees of more events than one page holds', async () => {
  const { calendarId, owner, members } = await createSharedCalendar('Mina');
  const assigneeUids = [members[0].uid];
  const events = await Promise.all(
    Array.from({ length: 201 }, () => addEvent(calendarId, owner, { assigneeUids })),
  );

  await owner.call('removeMember', { calendarId, uid: members[0].uid });

  const updatedEvents = await Promise.all(events.map(readEvent));
  expect(updatedEvents.flatMap((event) => event.assigneeUids)).toEqual([]);
});

test('a departed member’s name stays on their events', async () => {
  const { calendarId, members } = await createSharedCalendar('Mina');
  const event = await addEvent(calendarId, members[0]);
  await leaveCalendar(members[0], calendarId);
  expect(await readEvent(event)).toMatchObject({ title: 'Dentist', createdByName: 'Mina' });
});

test('the oldest member takes over when the owner leaves', async () => {
  const { calendarId, owner, members } = await createSharedCalendar('Mina', 'Bishoy');
  const [oldestUid, newestUid] = members.map(({ uid }) => uid);

  await leaveCalendar(owner, calendarId);

  expect(await readCalendar(calendarId)).toMatchObject({
    ownerUid: oldestUid,
    memberUids: [oldestUid, newestUid],
    members: { [oldestUid]: { role: 'owner' }, [newestUid]: { role: 'member' } },
  });
});

test('the calendar is deleted when its only member leaves', async () => {
  const { calendarId, owner } = await createSharedCalendar();
  const event = await addEvent(calendarId, owner);

  await leaveCalendar(owner, calendarId);

  expect(await readCalendar(calendarId)).toBeUndefined();
  expect(await readEvent(event)).toBeUndefined();
});
