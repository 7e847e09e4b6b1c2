import { randomUUID } from 'node:crypto';

import { createTombstone } from '@nofri/contracts/documents';
import { LOOPBACK_HOST } from '@nofri/dev/emulators';
import { fetchRecordedPushes } from '@nofri/dev/functions/recorded-pushes';
import { getFirestore } from 'firebase-admin/firestore';

import { notifyEventAdded } from '../../src/push/notify-event-added';
import { createPushService } from '../../src/push/push-service';
import { listPushTokens } from '../../src/push/tokens';
import { addEvent, createSharedCalendar, createUser, waitUntil } from '../support/backend';

function registerToken(user, token) {
  return user.call('registerPushToken', { token, platform: 'android' });
}

async function listTokens({ uid }) {
  return (await listPushTokens(uid)).map(({ token }) => token).sort();
}

/** Each user registers their uid as a push token. */
async function createCalendarWithTokens() {
  const { calendarId, owner, members } = await createSharedCalendar('Mina', 'Bishoy');
  for (const user of [owner, ...members]) await registerToken(user, user.uid);
  return { calendarId, owner, creator: members[0], member: members[1] };
}

function waitForPushes({ uid }) {
  return waitUntil(async () => {
    const pushes = await fetchRecordedPushes(LOOPBACK_HOST, uid);
    return pushes.length > 0 && pushes;
  });
}

describe('the deployed trigger', () => {
  test('acceptance check 8: notifies the other members and names the creator', async () => {
    const { calendarId, owner, creator, member } = await createCalendarWithTokens();

    const event = await addEvent(calendarId, creator, {
      title: 'Choir <7pm> & tea',
      shouldNotify: true,
    });

    const expectedPush = {
      title: 'Family',
      body: 'Mina added “Choir <7pm> & tea”',
      data: { type: 'eventAdded', calendarId, eventId: event.id },
    };
    expect(await waitForPushes(owner)).toEqual([expectedPush]);
    expect(await waitForPushes(member)).toEqual([expectedPush]);
    expect(await fetchRecordedPushes(LOOPBACK_HOST, creator.uid)).toEqual([]);
  });

  test('sends no push for an upload of 500 events', async () => {
    const { calendarId, owner, creator } = await createCalendarWithTokens();

    await Promise.all(Array.from({ length: 500 }, () => addEvent(calendarId, creator)));
    // This event's trigger is queued behind those of the upload.
    const lastEvent = await addEvent(calendarId, creator, { shouldNotify: true });

    expect((await waitForPushes(owner)).map(({ data }) => data.eventId)).toEqual([lastEvent.id]);
  });
});

describe('the trigger’s handler', () => {
  const sendToDevices = jest.fn();
  const pushService = createPushService({ sendToDevices });
  let calendarId, owner, creator, member, event;

  function listNotifiedTokens() {
    return sendToDevices.mock.calls.flatMap(([devices]) => devices.map(({ token }) => token));
  }

  beforeEach(async () => {
    sendToDevices.mockReset().mockResolvedValue([]);
    ({ calendarId, owner, creator, member } = await createCalendarWithTokens());
    event = { ...(await addEvent(calendarId, creator)), shouldNotify: true };
  });

  test('sends no second push for a redelivered trigger', async () => {
    await Promise.all([notifyEventAdded(event, pushService), notifyEventAdded(event, pushService)]);
    await notifyEventAdded(event, pushService);
    expect(listNotifiedTokens()).toEqual([owner.uid, member.uid]);
  });

  test('sends none to a member who muted this calendar', async () => {
    await getFirestore()
      .doc(`users/${member.uid}`)
      .update({ mutedCalendarIds: [calendarId] });
    await getFirestore()
      .doc(`users/${owner.uid}`)
      .update({ mutedCalendarIds: ['another'] });
    await notifyEventAdded(event, pushService);
    expect(listNotifiedTokens()).toEqual([owner.uid]);
  });

  test('sends none to a former member', async () => {
    await owner.call('removeMember', { calendarId, uid: member.uid });
    await notifyEventAdded(event, pushService);
    expect(listNotifiedTokens()).toEqual([owner.uid]);
  });

  test('sends none for an uploaded event', async () => {
    await notifyEventAdded({ ...event, shouldNotify: false }, pushService);
    expect(listNotifiedTokens()).toEqual([]);
  });

  test('sends none for a tombstone', async () => {
    await notifyEventAdded(createTombstone(event, event.updatedAt), pushService);
    expect(listNotifiedTokens()).toEqual([]);
  });

  test('sends none after the calendar is deleted', async () => {
    await owner.call('removeCalendar', { calendarId });
    await notifyEventAdded(event, pushService);
    expect(listNotifiedTokens()).toEqual([]);
  });

  test('sends to each phone of a member and deletes a token that the transport rejects', async () => {
    const staleToken = randomUUID();
    await registerToken(member, staleToken);
    sendToDevices.mockResolvedValue([staleToken]);

    await notifyEventAdded(event, pushService);

    expect(listNotifiedTokens().sort()).toEqual([owner.uid, member.uid, staleToken].sort());
    expect(await listTokens(member)).toEqual([member.uid]);
  });
});

describe('push tokens', () => {
  let token, user, otherUser;

  beforeEach(async () => {
    token = randomUUID();
    user = await createUser();
    otherUser = await createUser();
    await registerToken(user, token);
  });

  test('a second account on the phone takes the token over', async () => {
    await registerToken(otherUser, token);
    expect(await listTokens(user)).toEqual([]);
    expect(await listTokens(otherUser)).toEqual([token]);
  });

  test('a user unregisters their token', async () => {
    await user.call('unregisterPushToken', { token });
    expect(await listTokens(user)).toEqual([]);
  });

  test('a user cannot unregister another user’s token', async () => {
    await otherUser.call('unregisterPushToken', { token });
    expect(await listTokens(user)).toEqual([token]);
  });

  test('an eleventh token evicts the oldest', async () => {
    const newerTokens = Array.from({ length: 10 }, () => randomUUID());
    for (const newerToken of newerTokens) await registerToken(user, newerToken);
    expect(await listTokens(user)).toEqual(newerTokens.sort());
  });
});
