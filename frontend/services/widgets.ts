import type { WidgetData } from '@/domain/widgets/widget-data';
import type { WidgetKind } from '@/domain/widgets/widget-kinds';

export interface WidgetService {
  platform: 'ios' | 'android';
  /** Stores `data` where the widgets read it, and redraws them. */
  publish(data: WidgetData): Promise<void>;
  /** Android only: asks the launcher to add a widget. Resolves false if the launcher cannot. */
  requestPin?: (kind: WidgetKind) => Promise<boolean>;
}
