import type { CoreServices, Services } from '@/services/services';

import type { CoreStores } from '../core-stores';
import { loadPracticesStore, type PracticesStore } from './practices-store';
import { loadRemindersStore, type RemindersStore } from './reminders-store';

export interface PlannerStores {
  practices: PracticesStore;
  reminders: RemindersStore;
}

export async function loadPlannerStores(
  services: CoreServices & Pick<Services, 'notifications'>,
  core: CoreStores,
): Promise<PlannerStores> {
  const [practices, reminders] = await Promise.all([
    loadPracticesStore(services, core),
    loadRemindersStore(services.notifications, core.database),
  ]);
  return { practices, reminders };
}
