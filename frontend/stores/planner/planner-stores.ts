import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from '../core-stores';

export type PlannerStores = object;

export async function loadPlannerStores(
  _services: Services,
  _core: CoreStores,
): Promise<PlannerStores> {
  return {};
}

export function startReminderScheduler(
  _services: Services,
  _stores: CoreStores & PlannerStores,
): Unsubscribe {
  return () => undefined;
}
