import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/system';

import type { CoreStores } from './core-stores';

export function startWidgetPublisher(_services: Services, _core: CoreStores): Unsubscribe {
  return () => undefined;
}
