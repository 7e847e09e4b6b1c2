import { PUSH_CHANNEL_ID } from '@nofri/contracts/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PlannedNotification } from '@/domain/reminders/planned-notification';
import { t } from '@/locales/i18n';

export const DONE_ACTION_ID = 'done';

const PRACTICE_CATEGORY_ID = 'practice';

/** The channel id of a local notification is its `kind`. */
async function createAndroidChannels(): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  const channels: Record<
    PlannedNotification['kind'] | typeof PUSH_CHANNEL_ID,
    Notifications.NotificationChannelInput
  > = {
    event: { name: t('reminders.channels.event'), importance: HIGH },
    practice: { name: t('reminders.channels.practice'), importance: HIGH },
    digest: { name: t('reminders.channels.digest'), importance: DEFAULT },
    [PUSH_CHANNEL_ID]: { name: t('reminders.channels.push'), importance: DEFAULT },
  };
  await Promise.all(
    Object.entries(channels).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, { ...channel, enableVibrate: true }),
    ),
  );
}

export async function registerChannelsAndActions(): Promise<void> {
  if (Platform.OS === 'android') await createAndroidChannels();
  await Notifications.setNotificationCategoryAsync(PRACTICE_CATEGORY_ID, [
    {
      identifier: DONE_ACTION_ID,
      buttonTitle: t('common.done'),
      // A background action reaches no listener when the app is not running.
      options: { opensAppToForeground: true },
    },
  ]);
}

function toTriggerInput({
  kind: channelId,
  trigger,
}: PlannedNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, channelId, date: trigger.instant };
  const [hour, minute] = trigger.time.split(':').map(Number);
  if (trigger.type === 'daily') return { type: DAILY, channelId, hour, minute };
  // expo-notifications numbers Sunday as 1.
  return { type: WEEKLY, channelId, weekday: trigger.weekday + 1, hour, minute };
}

export function toRequestInput(
  notification: PlannedNotification,
): Notifications.NotificationRequestInput {
  const { id, kind, title, body, link, practiceIds } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { link, practiceIds },
      ...(kind === 'practice' && { categoryIdentifier: PRACTICE_CATEGORY_ID }),
    },
    trigger: toTriggerInput(notification),
  };
}
