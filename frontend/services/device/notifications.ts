import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from '../notifications';
import type { Unsubscribe } from '../system';
import {
  DONE_ACTION_ID,
  registerChannelsAndActions,
  toRequestInput,
} from './notification-requests';

/** iOS keeps 64 pending notifications and silently drops the rest; Android throws at 500. */
const PENDING_LIMIT = Platform.OS === 'ios' ? 60 : 200;

/** `notification.date` is in seconds on iOS and in milliseconds on Android. */
const MILLISECONDS_PER_DATE_UNIT = Platform.OS === 'ios' ? 1000 : 1;

/** The `data` of a local notification. That of a remote push does not match. */
const localDataSchema = z.object({ link: z.string(), practiceIds: z.array(z.string()) });

/** Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
  function handleResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    const { data } = localDataSchema.safeParse(notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its action buttons is pressed.
    void Notifications.dismissNotificationAsync(notification.request.identifier);
    listener({
      ...data,
      action: actionIdentifier === DONE_ACTION_ID ? 'done' : 'open',
      deliveredAt: notification.date * MILLISECONDS_PER_DATE_UNIT,
    });
  }

  // The launch response was emitted before any listener existed. Delivering it asynchronously lets
  // the subscriber's navigator finish mounting.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void Promise.resolve(launchResponse).then(handleResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a local or remote notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isRegistered = false;

  /** Android shows neither its permission prompt nor a push until a channel exists. */
  async function ensureRegistration(): Promise<void> {
    if (isRegistered) return;
    await registerChannelsAndActions();
    isRegistered = true;
  }

  return {
    pendingLimit: PENDING_LIMIT,
    async getPermission() {
      await ensureRegistration();
      return toPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await ensureRegistration();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification(notification) {
      await ensureRegistration();
      await Notifications.scheduleNotificationAsync(toRequestInput(notification));
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    subscribeToResponses,
  };
}
