import type { NotificationService } from '@/services/notifications';

export function createFakeNotifications(): NotificationService {
  return {};
}
