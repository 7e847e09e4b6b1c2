import type { NotificationService } from '../notifications';

export function createDeviceNotifications(): NotificationService {
  return {};
}
