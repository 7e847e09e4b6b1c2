import type { Instant } from '@/domain/dates/time-zone';
import type { PlannedNotification } from '@/domain/reminders/planned-notification';

import type { Unsubscribe } from './system';

/** `undetermined` means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationResponse extends Pick<PlannedNotification, 'link' | 'practiceIds'> {
  action: 'open' | 'done';
  deliveredAt: Instant;
}

/** Notifications that are scheduled on the device. */
export interface NotificationService {
  /** The most notifications that the app may keep pending. */
  pendingLimit: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: PlannedNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also delivers the response that launched the app. Remote pushes are not delivered. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
