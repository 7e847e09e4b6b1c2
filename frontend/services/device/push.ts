import { pushDataSchema } from '@nofri/contracts/push';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '../push';

/** The notification adapter creates the Android channel and shows a push that arrives in the foreground. */
export const devicePush: PushService = {
  async register() {
    if (isRunningInExpoGo()) return 'unavailable';
    if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  unregister: () => Notifications.unregisterForNotificationsAsync(),
  onReceive(listener) {
    function deliverMessage({ request }: Notifications.Notification, wasTapped: boolean): void {
      // The data of a local reminder does not match.
      const { data } = pushDataSchema.safeParse(request.content.data);
      if (!data) return;
      if (wasTapped) Notifications.clearLastNotificationResponse();
      listener({ data, wasTapped });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverMessage(launchResponse.notification, true);
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        deliverMessage(notification, false),
      ),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        deliverMessage(notification, true),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
