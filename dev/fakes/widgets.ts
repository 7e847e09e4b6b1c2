import type { WidgetData } from '@/domain/widgets/widget-data';
import type { WidgetService } from '@/services/widgets';

interface FakeWidgets extends WidgetService {
  /** The most recently published data. */
  data: WidgetData | null;
}

export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    platform: 'ios',
    data: null,
    async publish(data) {
      widgets.data = data;
    },
  };
  return widgets;
}
