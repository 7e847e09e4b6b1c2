import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';

export type AccountStores = object;

export async function loadAccountStores(
  _services: Services,
  _core: CoreStores,
): Promise<AccountStores> {
  return {};
}

export function startSync(_services: Services, _stores: CoreStores & AccountStores): Unsubscribe {
  return () => undefined;
}
