import type { NotificationService } from '@/services/notifications';

export function createPreviewNotifications(): NotificationService {
  return {};
}
