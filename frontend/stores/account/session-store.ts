import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Account, type Session, sessionSchema } from '@/domain/sync/session';

import type { CollectionFormat } from '../storage/shard';
import type { Replica } from './replica';

interface SessionState {
  /** The signed-in user. It is known at launch, also offline. */
  account: Account | null;
}

export type SessionStore = StoreApi<SessionState>;

export const SESSION_FORMAT: CollectionFormat<Session> = {
  name: 'session',
  version: 1,
  getShardName: () => 'all',
  isRecord: (value): value is Session => sessionSchema.safeParse(value).success,
};

export function createSessionStore(replica: Replica): SessionStore {
  const getAccount = (): Account | null => replica.getSession()?.account ?? null;
  const store = createStore<SessionState>(() => ({ account: getAccount() }));
  replica.session.subscribe(() => {
    if (getAccount() !== store.getState().account) store.setState({ account: getAccount() });
  });
  return store;
}
