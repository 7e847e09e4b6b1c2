import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';
import { combineSubscriptions } from '../subscriptions';
import type { AccountStores, SyncServices } from './account-stores';

type SyncStores = AccountStores & Pick<CoreStores, 'session' | 'device'>;

function startPushUpdates({ account }: SyncServices, stores: SyncStores): Unsubscribe[] {
  const { session, device, push, sync } = stores;
  const { refreshRegistration } = push.getState();
  return [
    session.subscribe((state, previous) => {
      if (state.account && state.account.uid !== previous.account?.uid) void refreshRegistration();
    }),
    device.subscribe(({ isForeground }, previous) => {
      if (isForeground && !previous.isForeground) void refreshRegistration();
    }),
    account.subscribeToConnectivity((isOnline) => {
      if (isOnline) void refreshRegistration();
    }),
    account.push.onReceive(({ data, wasTapped }) => {
      if (wasTapped) push.setState({ tappedMessage: data });
      // The message shows that the network works again. In other states the listeners get its event.
      else if (sync.getState().status === 'failed') void sync.getState().syncNow();
    }),
  ];
}

export function startSync(services: SyncServices, stores: SyncStores): Unsubscribe {
  return combineSubscriptions([
    stores.sync.getState().startWorker(),
    ...startPushUpdates(services, stores),
  ]);
}
