import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createTestCredential } from '../fakes/test-logins';
import { readEmailCode } from '../inbox';
import { unwrapResult } from './client';
import {
  addEvent,
  addLocalCalendar,
  addMember,
  addSyncedCalendar,
  disconnectClients,
  editEvent,
  expectConvergence,
  findCalendar,
  findEvent,
  listTitles,
  openClient,
  setUpFamily,
  setUpTwoDevices,
  syncClients,
} from './scenarios';

test('an email code signs in after a wrong one was refused', async () => {
  const { stores } = await openClient();
  const { requestEmailCode, signInWithEmailCode } = stores.account.getState();
  const email = `${randomUUID()}@example.test`;
  await unwrapResult(requestEmailCode(email));
  expect(await signInWithEmailCode(email, 'AAAAAAAA')).toEqual({
    ok: false,
    reason: 'invalidCode',
  });
  await unwrapResult(signInWithEmailCode(email, await readEmailCode(email)));
  expect(stores.session.getState().account).toMatchObject({ email, displayName: null });
});

test('an Apple credential signs in and suggests its name', async () => {
  const { stores, providers } = await openClient();
  const name = randomUUID();
  providers.apple = async () => createTestCredential('apple', name);
  await unwrapResult(stores.account.getState().signInWithProvider('apple'));
  expect(stores.session.getState().account).toMatchObject({
    suggestedName: name,
    isLinkedToApple: true,
  });
});

test('sign-out removes the account’s calendars and push token, and sign-in brings back its data', async () => {
  const { login, phone, calendarId } = await setUpTwoDevices();
  const { uid } = phone.stores.session.getState().account!;
  const tokens = getFirestore().collection('pushTokens').where('uid', '==', uid);
  await addEvent(phone, { calendarId: await addLocalCalendar(phone, 'Private'), title: 'Local' });
  await unwrapResult(phone.stores.sharing.getState().setCalendarMuted(calendarId, true));
  phone.push.isDenied = false;
  await phone.stores.push.getState().refreshRegistration();
  expect((await tokens.get()).size).toBe(1);

  await unwrapResult(phone.stores.account.getState().signOut());
  expect(listTitles(phone)).toEqual(['Local']);
  expect(findCalendar(phone, calendarId)).toBeUndefined();
  expect((await tokens.get()).size).toBe(0);

  await phone.signIn(login);
  await syncClients(phone);
  expect(listTitles(phone)).toEqual(['Dentist', 'Local']);
  expect(phone.stores.session.getState().account).toMatchObject({
    displayName: 'Mariam',
    mutedCalendarIds: [calendarId],
  });
});

test('a second account sees and sends only its own records, and the first one’s edits wait for it', async () => {
  const { owner, member, calendarId } = await setUpFamily();
  const phone = owner.client;
  const eventId = await addEvent(phone, { calendarId });
  await syncClients(phone);
  disconnectClients(phone);
  await editEvent(phone, eventId, { title: 'Unsent' });
  await addEvent(phone, { calendarId: await addSyncedCalendar(phone, 'Own'), title: 'Private' });
  await unwrapResult(phone.stores.account.getState().signOut());
  await phone.restart();
  expect(listTitles(phone)).toEqual([]);

  phone.network.setOnline(true);
  await phone.signIn(member.login);
  await syncClients(phone);
  expect(listTitles(phone)).toEqual(['Dentist']);
  expect(phone.stores.unsaved.getState().changes).toEqual([]);
  await expectConvergence(calendarId, phone);

  await unwrapResult(phone.stores.account.getState().signOut());
  await phone.signIn(owner.login);
  await syncClients(phone, member.client);
  expect([listTitles(phone), listTitles(member.client)]).toEqual([
    ['Private', 'Unsent'],
    ['Unsent'],
  ]);
});

test('a disabled account keeps its edits until it signs in again', async () => {
  const { login, phone, calendarId, eventId } = await setUpTwoDevices();
  const { uid } = phone.stores.session.getState().account!;
  disconnectClients(phone);
  await editEvent(phone, eventId, { title: 'Unsent' });
  await getAuth().updateUser(uid, { disabled: true });
  await expect(syncClients(phone)).rejects.toThrow('unauthenticated');
  expect(phone.stores.sync.getState()).toMatchObject({ status: 'signInRequired', pendingCount: 1 });

  await getAuth().updateUser(uid, { disabled: false });
  await phone.signIn(login);
  await syncClients(phone);
  expect(listTitles(phone)).toEqual(['Unsent']);
  await expectConvergence(calendarId, phone);
});

test('account deletion keeps a local copy and passes ownership to the oldest member', async () => {
  const { owner, member, calendarId, code } = await setUpFamily();
  const newerMember = await addMember('Mina', code);
  const ownId = await addSyncedCalendar(owner.client, 'Own');
  await addEvent(owner.client, { calendarId: ownId, title: 'Private' });
  const eventId = await addEvent(owner.client, { calendarId, assigneeUids: [owner.uid] });

  await unwrapResult(
    owner.client.stores.account.getState().deleteAccount({ shouldKeepCopy: true }),
  );
  await owner.client.restart();
  const { session, calendars } = owner.client.stores;
  expect(session.getState().account).toBeNull();
  expect(
    calendars
      .getState()
      .calendars.map(({ name, kind }) => `${name}: ${kind}`)
      .sort(),
  ).toEqual(['Family: local', 'Own: local', 'Personal: local']);
  expect(listTitles(owner.client)).toEqual(['Dentist', 'Private']);
  expect((await getFirestore().doc(`calendars/${ownId}`).get()).exists).toBe(false);
  await expect(getAuth().getUser(owner.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });

  await syncClients(member.client);
  expect(findCalendar(member.client, calendarId)).toMatchObject({
    ownerUid: member.uid,
    memberUids: [member.uid, newerMember.uid],
  });
  expect(findEvent(member.client, eventId)).toMatchObject({
    createdByName: 'Mariam',
    assigneeUids: [],
  });
});
