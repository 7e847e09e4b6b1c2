import type { NotificationService } from '@/services/notifications';

import { createFakeNotifications } from '../fakes/notifications';

/** The preview shows no notification; `window.previewServices.notifications.pending` lists them. */
export function createPreviewNotifications(): NotificationService {
  return createFakeNotifications();
}
