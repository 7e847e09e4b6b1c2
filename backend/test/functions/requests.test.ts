import { requestSchemas } from '@nofri/contracts/callables';

import { buildCalendarRequest, createClient, createUser, getOutcome } from '../support/backend';

const CALLABLE_NAMES = Object.keys(requestSchemas);
const PUBLIC_NAMES = ['requestEmailCode', 'verifyEmailCode'];

let user;

beforeAll(async () => {
  user = await createUser();
});

test.each(CALLABLE_NAMES.filter((name) => !PUBLIC_NAMES.includes(name)))(
  '%s refuses a signed-out caller',
  async (name) => {
    expect(await getOutcome(createClient().call(name, {}))).toBe('unauthenticated');
  },
);

test.each(CALLABLE_NAMES)('%s refuses a null request', async (name) => {
  expect(await getOutcome(user.call(name, null))).toBe('invalidRequest');
});

test.each([
  ['registerCalendar', 'calendarId', 'a path', buildCalendarRequest({ calendarId: 'a/events/b' })],
  [
    'registerCalendar',
    'calendarId',
    'a reserved id',
    buildCalendarRequest({ calendarId: '__id__' }),
  ],
  ['registerCalendar', 'name', 'blank text', buildCalendarRequest({ name: ' ' })],
  ['registerCalendar', 'name', '21 emoji', buildCalendarRequest({ name: '🙏'.repeat(21) })],
  ['registerCalendar', 'color', 'a word', buildCalendarRequest({ color: 'red' })],
  ['registerCalendar', 'kind', 'local', buildCalendarRequest({ kind: 'local' })],
  ['registerCalendar', 'createdAt', 'a word', buildCalendarRequest({ createdAt: 'today' })],
  ['removeCalendar', 'calendarId', 'empty text', { calendarId: '' }],
  ['issueInviteCode', 'calendarId', 'a number', { calendarId: 7 }],
  ['revokeInviteCode', 'calendarId', '2,000 characters', { calendarId: 'a'.repeat(2000) }],
  ['joinCalendar', 'code', 'a path', { code: 'AB/CD/EF' }],
  ['joinCalendar', 'code', 'a megabyte of text', { code: 'A '.repeat(500_000) }],
  ['removeMember', 'uid', 'a field path', { calendarId: 'family', uid: 'a.role' }],
  ['removeEvent', 'eventId', 'a path', { calendarId: 'family', eventId: '../private/invite' }],
  ['updateDisplayName', 'displayName', 'blank text', { displayName: '\n' }],
  ['updateDisplayName', 'displayName', '41 characters', { displayName: 'a'.repeat(41) }],
  ['deleteAccount', 'appleAuthorizationCode', 'a number', { appleAuthorizationCode: 7 }],
  ['registerPushToken', 'platform', 'web', { token: 'abc', platform: 'web' }],
  ['registerPushToken', 'token', 'a path', { token: '../abc', platform: 'ios' }],
  ['unregisterPushToken', 'token', 'empty text', { token: '' }],
  ['requestEmailCode', 'email', 'a name', { email: 'mina' }],
  ['requestEmailCode', 'email', 'two addresses', { email: 'a@example.test, b@example.test' }],
  ['requestEmailCode', 'email', 'two lines', { email: 'a@example.test\r\nBcc: b@example.test' }],
  ['verifyEmailCode', 'code', 'three characters', { email: 'a@example.test', code: 'ABC' }],
])('%s refuses and names %s given %s', async (name, field, _value, request) => {
  await expect(user.call(name, request)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { reason: 'invalidRequest' },
    message: expect.stringContaining(field),
  });
});
