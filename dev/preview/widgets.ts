import type { WidgetService } from '@/services/widgets';

export function createPreviewWidgets(): WidgetService {
  return {};
}
