import type { Services } from '@/services/services';

import type { CoreStores } from '../core-stores';
import { loadSnapshotStore, type SnapshotStore } from './snapshot-store';

export interface TransferStores {
  snapshot: SnapshotStore;
}

export async function loadTransferStores(
  services: Services,
  core: CoreStores,
): Promise<TransferStores> {
  return { snapshot: await loadSnapshotStore(services, core) };
}
