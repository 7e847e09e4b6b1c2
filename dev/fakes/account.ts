import type { CallableName } from '@nofri/contracts/callables';
import type { CalendarDocument } from '@nofri/contracts/documents';

import { buildEventDocument } from '@/domain/sync/merge';
import type { AccountServices, CredentialRequester, ProviderName } from '@/services/account';
import { AccountError, type AccountFailure } from '@/services/account-error';
import type { Backend, FunctionCaller, RemoteAccount } from '@/services/backend';
import type { PushMessage } from '@/services/push';

import { SAMPLE_ACCOUNT, SAMPLE_INVITE, SAMPLE_JOINED_CALENDAR } from '../sample-data/account';
import { createEmitter } from './emitter';
import { createTestCredential } from './test-logins';

type RequestName =
  | CallableName
  | keyof RemoteAccount
  | ProviderName
  | 'signIn'
  | 'signOut'
  | 'registerDevice'
  | 'unregisterDevice';

/** Plain data, so that a browser test can pass it. Each request reads it anew. */
export interface AccountScript {
  /** These two are read at launch only. */
  isAvailable?: boolean;
  providerNames?: ProviderName[];
  /** While it is false, every request to the server fails with reason `unreachable`. */
  isOnline?: boolean;
  /** Replaces a request's default result. `apple: null` or `google: null` cancels that sheet. */
  results?: Partial<Record<RequestName, unknown>>;
  failures?: Partial<Record<RequestName, AccountFailure>>;
  /** These never settle. */
  stalledRequests?: RequestName[];
}

interface FakeAccountServices extends AccountServices {
  script: AccountScript;
  requests: { name: RequestName; input: unknown }[];
  setOnline: (isOnline: boolean) => void;
  receivePush: (message: PushMessage) => void;
}

/** Answers each request with a canned result. It stores nothing and its listeners stay silent. */
export function createFakeAccountServices(script: AccountScript = {}): FakeAccountServices {
  const connectivity = createEmitter<boolean>();
  const messages = createEmitter<PushMessage>();
  const requests: FakeAccountServices['requests'] = [];

  async function sendRequest<Value>(
    name: RequestName,
    input: unknown,
    result: Value,
  ): Promise<Value> {
    requests.push({ name, input });
    const isUnreachable = script.isOnline === false && name !== 'signOut';
    const reason = isUnreachable ? 'unreachable' : script.failures?.[name];
    if (reason) throw new AccountError(reason);
    if (script.stalledRequests?.includes(name)) return new Promise(() => undefined);
    return script.results && name in script.results ? (script.results[name] as Value) : result;
  }

  const callFunction: FunctionCaller = (name, request) => {
    const { uid, displayName } = SAMPLE_ACCOUNT;
    const { calendarId, ...calendar } = request as CalendarDocument & { calendarId: string };
    const members = { [uid]: { displayName, role: 'owner', joinedAt: calendar.createdAt } };
    const results: Partial<Record<CallableName, unknown>> = {
      registerCalendar: { ...calendar, ownerUid: uid, memberUids: [uid], members },
      issueInviteCode: { ...SAMPLE_INVITE, code: 'B8RW2NHC' },
      joinCalendar: { calendarId: 'choir', calendar: SAMPLE_JOINED_CALENDAR },
      verifyEmailCode: { customToken: 'custom-token' },
    };
    return sendRequest(name, request, results[name] as never);
  };

  const openAccount = (uid: string): RemoteAccount => ({
    callFunction,
    readServerTime: () => sendRequest('readServerTime', null, Date.parse('2027-01-30T14:41:00Z')),
    readProfile: () => sendRequest('readProfile', null, null),
    setCalendarMuted: (...input) => sendRequest('setCalendarMuted', input, undefined),
    listCalendars: () => sendRequest('listCalendars', null, []),
    subscribeToCalendars: () => () => undefined,
    isMember: (calendarId) => sendRequest('isMember', calendarId, true),
    updateCalendar: (...input) => sendRequest('updateCalendar', input, undefined),
    readInvite: (calendarId) => sendRequest('readInvite', calendarId, SAMPLE_INVITE),
    readEvent: (...input) => sendRequest('readEvent', input, null),
    pullEvents: (calendarId, cursor, onPage) =>
      sendRequest('pullEvents', [calendarId, cursor], []).then(onPage),
    subscribeToEvents: () => () => undefined,
    pushEvents(events) {
      const { displayName } = SAMPLE_ACCOUNT;
      const documents = events.map((event) =>
        buildEventDocument(event, null, { uid, displayName, memberUids: event.assigneeUids }),
      );
      return sendRequest('pushEvents', documents, documents);
    },
  });

  const backend: Backend = {
    callFunction,
    signIn: (credential) => sendRequest('signIn', credential, SAMPLE_ACCOUNT),
    signOut: () => sendRequest('signOut', null, undefined),
    openAccount,
  };
  const createRequester =
    (name: ProviderName): CredentialRequester =>
    () =>
      sendRequest(name, null, createTestCredential(name, SAMPLE_ACCOUNT.displayName));
  const { isAvailable = true, providerNames = ['apple', 'google'] } = script;

  return {
    script,
    requests,
    setOnline(isOnline) {
      script.isOnline = isOnline;
      connectivity.emit(isOnline);
    },
    receivePush: messages.emit,
    loadBackend: isAvailable ? async () => backend : null,
    providers: Object.fromEntries(providerNames.map((name) => [name, createRequester(name)])),
    push: {
      register: () =>
        sendRequest('registerDevice', null, { token: 'device-token', platform: 'ios' }),
      unregister: () => sendRequest('unregisterDevice', null, undefined),
      onReceive: messages.subscribe,
    },
    subscribeToConnectivity(listener) {
      listener(script.isOnline !== false);
      return connectivity.subscribe(listener);
    },
  };
}
