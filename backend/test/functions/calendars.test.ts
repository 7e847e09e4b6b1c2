import { calendarDocumentSchema } from '@nofri/contracts/documents';
import { getFirestore } from 'firebase-admin/firestore';

import { removeCalendar } from '../../src/calendars/lifecycle';
import {
  addEvent,
  buildCalendarRequest,
  createSharedCalendar,
  createUser,
  getOutcome,
  readCalendar,
  readDocument,
  readEvent,
} from '../support/backend';

describe('registerCalendar', () => {
  test('makes the caller the owner, whatever the request claims', async () => {
    const user = await createUser('Mina');
    const createdAt = '2026-01-01T00:00:00.000Z';
    const request = buildCalendarRequest({ createdAt, ownerUid: 'other', memberUids: ['other'] });

    const calendar = await user.call('registerCalendar', request);

    expect(calendarDocumentSchema.parse(calendar)).toEqual({
      name: 'Family',
      color: '#2F6FB3',
      kind: 'shared',
      ownerUid: user.uid,
      memberUids: [user.uid],
      members: { [user.uid]: { displayName: 'Mina', role: 'owner', joinedAt: expect.any(String) } },
      createdAt,
    });
    expect(await readCalendar(request.calendarId)).toEqual(calendar);
  });

  test.each(['synced', 'shared'])('changes nothing when repeated with kind %s', async (kind) => {
    const { calendarId, owner } = await createSharedCalendar('Mina');
    const calendar = await readCalendar(calendarId);

    await owner.call('registerCalendar', buildCalendarRequest({ calendarId, kind, name: 'Stale' }));

    expect(await readCalendar(calendarId)).toEqual(calendar);
  });

  test('turns a synced calendar into a shared one', async () => {
    const user = await createUser();
    const request = buildCalendarRequest({ kind: 'synced' });
    const calendar = await user.call('registerCalendar', request);

    await user.call('registerCalendar', { ...request, kind: 'shared' });

    expect(await readCalendar(request.calendarId)).toEqual({ ...calendar, kind: 'shared' });
  });

  test('refuses the id of another user’s calendar', async () => {
    const { calendarId, members } = await createSharedCalendar('Mina');
    const call = members[0].call('registerCalendar', buildCalendarRequest({ calendarId }));
    expect(await getOutcome(call)).toBe('calendarIdTaken');
  });

  test('refuses the id of a deleted calendar', async () => {
    const { calendarId, owner, members } = await createSharedCalendar('Mina');
    await owner.call('removeCalendar', { calendarId });
    const call = members[0].call('registerCalendar', buildCalendarRequest({ calendarId }));
    expect(await getOutcome(call)).toBe('calendarIdTaken');
  });

  test('refuses a caller without a display name', async () => {
    const user = await createUser(null);
    const call = user.call('registerCalendar', buildCalendarRequest());
    expect(await getOutcome(call)).toBe('displayNameRequired');
  });
});

describe('removeCalendar', () => {
  test('deletes the calendar, its events and its invite', async () => {
    const { calendarId, code, owner } = await createSharedCalendar();
    const event = await addEvent(calendarId, owner);

    await owner.call('removeCalendar', { calendarId });

    expect(await readCalendar(calendarId)).toBeUndefined();
    expect(await readEvent(event)).toBeUndefined();
    expect(await readDocument(`calendars/${calendarId}/private/invite`)).toBeUndefined();
    expect(await readDocument(`inviteCodes/${code}`)).toBeUndefined();
    expect(await readDocument(`deletedCalendars/${calendarId}`)).toEqual({ ownerUid: null });
  });

  test('resumes an interrupted purge when repeated', async () => {
    const { calendarId, owner } = await createSharedCalendar();
    const event = await addEvent(calendarId, owner);
    jest.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('Timeout'));
    await expect(removeCalendar(owner.uid, { calendarId })).rejects.toThrow('Timeout');

    await owner.call('removeCalendar', { calendarId });

    expect(await readEvent(event)).toBeUndefined();
  });
});

describe('removeEvent', () => {
  test('replaces a member’s event with a tombstone that clients pull', async () => {
    const { calendarId, owner, members } = await createSharedCalendar('Mina');
    const event = await readEvent(await addEvent(calendarId, members[0]));

    await owner.call('removeEvent', { calendarId, eventId: event.id });

    const { syncedAt, ...tombstone } = await readEvent(event);
    expect(tombstone).toEqual({
      id: event.id,
      calendarId,
      createdByUid: members[0].uid,
      updatedAt: expect.any(String),
      deleted: true,
    });
    expect(syncedAt.toMillis()).toBeGreaterThan(event.syncedAt.toMillis());
  });

  test('changes nothing when repeated', async () => {
    const { calendarId, owner } = await createSharedCalendar();
    const event = await addEvent(calendarId, owner);
    await owner.call('removeEvent', { calendarId, eventId: event.id });
    const tombstone = await readEvent(event);

    await owner.call('removeEvent', { calendarId, eventId: event.id });

    expect(await readEvent(event)).toEqual(tombstone);
  });

  test('creates no document for an unknown event', async () => {
    const { calendarId, owner } = await createSharedCalendar();
    await owner.call('removeEvent', { calendarId, eventId: 'unknown' });
    expect(await readEvent({ calendarId, id: 'unknown' })).toBeUndefined();
  });
});

describe.each([
  'removeCalendar',
  'removeEvent',
  'removeMember',
  'issueInviteCode',
  'revokeInviteCode',
])('%s', (name) => {
  test.each(['member', 'stranger'])('refuses a %s', async (role) => {
    const { calendarId, owner, members } = await createSharedCalendar('Mina');
    const event = await addEvent(calendarId, owner);
    const caller = role === 'member' ? members[0] : await createUser();

    const call = caller.call(name, { calendarId, eventId: event.id, uid: owner.uid });

    expect(await getOutcome(call)).toBe('notOwner');
  });
});
