import type { WidgetService } from '@/services/widgets';

export function createFakeWidgets(): WidgetService {
  return {};
}
