import type { Account } from '@/domain/sync/session';
import type { AccountServices } from '@/services/account';
import { AccountError } from '@/services/account-error';
import type { Backend, RemoteAccount } from '@/services/backend';

import type { TaskRunner } from '../serial-queue';
import type { Replica } from './replica';

/** Access to the server and the replica for the duration of one sign-in. */
export interface SyncContext {
  uid: string;
  replica: Replica;
  remote: RemoteAccount;
  /** `replica.runExclusive`, except that it rejects once this sign-in has ended. */
  runExclusive: TaskRunner;
  updateAccount: (getChanges: (account: Account) => Partial<Account>) => Promise<void>;
}

/** Rejects with reason `unauthenticated` when no user is signed in. */
export type ContextOpener = () => Promise<SyncContext>;

export function requireBackend({ loadBackend }: AccountServices): Promise<Backend> {
  if (!loadBackend) return Promise.reject(new AccountError('unavailable'));
  return loadBackend().catch((error) => Promise.reject(new AccountError('unexpected', error)));
}

export function createContextOpener(services: AccountServices, replica: Replica): ContextOpener {
  return async () => {
    const session = replica.getSession();
    if (!session) throw new AccountError('unauthenticated');
    const { uid } = session.account;
    const runExclusive: TaskRunner = (task) =>
      replica.runExclusive(() => {
        const isCurrent = replica.getSession()?.signInId === session.signInId;
        return isCurrent ? task() : Promise.reject(new AccountError('unauthenticated'));
      });
    return {
      uid,
      replica,
      remote: (await requireBackend(services)).openAccount(uid),
      runExclusive,
      updateAccount: (getChanges) =>
        runExclusive(() =>
          replica.updateSession(({ account }) => ({
            account: { ...account, ...getChanges(account) },
          })),
        ),
    };
  };
}
