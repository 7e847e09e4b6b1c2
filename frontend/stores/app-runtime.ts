import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import { type AccountStores, loadAccountStores } from './account/account-stores';
import { startSync } from './account/start-sync';
import { type CoreStores, loadCoreStores } from './core-stores';
import { startDeviceUpdates } from './device-store';
import { loadPlannerStores, type PlannerStores } from './planner/planner-stores';
import { startReminderScheduler } from './planner/reminder-scheduler';
import { combineSubscriptions } from './subscriptions';
import { startSnapshotWriter } from './transfer/snapshot-writer';
import { loadTransferStores, type TransferStores } from './transfer/transfer-stores';
import { startWidgetPublisher } from './widget-publisher';

export type Stores = CoreStores & PlannerStores & AccountStores & TransferStores;

export interface AppRuntime {
  services: Services;
  stores: Stores;
  startWorkers: () => Unsubscribe;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const core = await loadCoreStores(services);
  const [planner, account, transfer] = await Promise.all([
    loadPlannerStores(services, core),
    loadAccountStores(services, core),
    loadTransferStores(services, core),
  ]);

  // Only the reminder scheduler receives `planner`: practices never reach sync, snapshots or widgets.
  function startWorkers(): Unsubscribe {
    return combineSubscriptions([
      startDeviceUpdates(services, core.device),
      startReminderScheduler(services, { ...core, ...planner }),
      startSync(services, { ...core, ...account }),
      startSnapshotWriter(services, { ...core, ...transfer }),
      startWidgetPublisher(services, core),
    ]);
  }

  return { services, stores: { ...core, ...planner, ...account, ...transfer }, startWorkers };
}
