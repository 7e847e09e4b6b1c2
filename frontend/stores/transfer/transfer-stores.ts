import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';

export type TransferStores = object;

export async function loadTransferStores(
  _services: Services,
  _core: CoreStores,
): Promise<TransferStores> {
  return {};
}

export function startSnapshotWriter(
  _services: Services,
  _stores: CoreStores & TransferStores,
): Unsubscribe {
  return () => undefined;
}
