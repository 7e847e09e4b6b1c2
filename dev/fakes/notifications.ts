import type { PlannedNotification } from '@/domain/reminders/planned-notification';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from '@/services/notifications';

import { createEmitter } from './emitter';

interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** The permission after the system prompt. One refusal on Android leaves it `undetermined`. */
  promptResult: NotificationPermission;
  promptCount: number;
  /** Keyed by id. */
  pending: Map<string, PlannedNotification>;
  shouldFailScheduling: boolean;
  /** The response that launches the app. */
  launchResponse: NotificationResponse | null;
  sendResponse: (response: NotificationResponse) => void;
}

/** Records what is scheduled and delivers nothing. */
export function createFakeNotifications(): FakeNotifications {
  const responses = createEmitter<NotificationResponse>();
  const fake: FakeNotifications = {
    pendingLimit: 60,
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    pending: new Map(),
    shouldFailScheduling: false,
    launchResponse: null,
    sendResponse: responses.emit,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.promptCount += 1;
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    listPendingIds: async () => [...fake.pending.keys()],
    async scheduleNotification(notification) {
      if (fake.shouldFailScheduling)
        throw new Error(`Cannot schedule notification ${notification.id}.`);
      fake.pending.set(notification.id, notification);
    },
    cancelNotification: async (id) => void fake.pending.delete(id),
    subscribeToResponses(listener) {
      if (fake.launchResponse) void Promise.resolve(fake.launchResponse).then(listener);
      fake.launchResponse = null;
      return responses.subscribe(listener);
    },
  };
  return fake;
}
