import type { PushData } from '@nofri/contracts/push';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore, useStores } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { getDatePart } from '@/domain/dates/wall-time';
import { findNextOccurrenceDate, findPreviousOccurrenceDate } from '@/domain/events/series-dates';
import { t } from '@/locales/i18n';

import { useRequestNotificationPermission } from './use-notification-permission';
import { useOpenEvent } from './use-open-event';
import { useOverlay } from './use-overlay';
import { useCloseSheets } from './use-sheets';

function countSharedCalendars(calendars: readonly CalendarRecord[]): number {
  return calendars.filter(({ kind }) => kind === 'shared').length;
}

/** Asks for permission when a shared calendar appears: by sharing, by joining or on a new phone. */
function usePushPermission(): void {
  const { calendars, push } = useStores();
  const requestPermission = useRequestNotificationPermission();
  const permission = useAppStore('reminders', (state) => state.permission);

  useEffect(() => {
    if (permission === 'granted') void push.getState().refreshRegistration();
    if (permission !== 'undetermined') return;
    return calendars.subscribe((state, previous) => {
      if (countSharedCalendars(state.calendars) > countSharedCalendars(previous.calendars))
        requestPermission();
    });
  }, [permission, calendars, push, requestPermission]);
}

/** Enables the notifications of shared calendars, and opens the event of one that is tapped. */
export function usePushMessages(): void {
  const { device, push } = useStores();
  const { showToast } = useOverlay();
  const openEvent = useOpenEvent();
  const closeSheets = useCloseSheets();
  const tappedMessage = useAppStore('push', (state) => state.tappedMessage);
  usePushPermission();

  const handleTap = useEffectEvent(async function openMessage(message: PushData): Promise<void> {
    const result = await push.getState().openMessage(message);
    if (result.ok) {
      await closeSheets();
      const event = result.value;
      const { today } = device.getState();
      const date = findNextOccurrenceDate(event, today) ?? findPreviousOccurrenceDate(event, today);
      return openEvent(event, date ?? getDatePart(event.start));
    }
    const retryAction = { label: t('common.retry'), onPress: () => openMessage(message) };
    showToast({
      message: t(`sync.failures.${result.reason}`),
      action: result.reason === 'eventNotFound' ? undefined : retryAction,
    });
  });
  useEffect(() => {
    if (tappedMessage) void handleTap(tappedMessage);
  }, [tappedMessage]);
}
