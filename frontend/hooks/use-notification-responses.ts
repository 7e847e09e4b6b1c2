import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/context/runtime';
import { formatDate } from '@/domain/dates/format';
import { toWallTime } from '@/domain/dates/time-zone';
import { getDatePart } from '@/domain/dates/wall-time';
import { t } from '@/locales/i18n';
import type { NotificationResponse } from '@/services/notifications';

import { useOpenLink } from './use-links';
import { useOverlay } from './use-overlay';

/** Opens the screen of a tapped notification, and applies a practice reminder's "Done" action. */
export function useNotificationResponses(): void {
  const { clock, notifications } = useServices();
  const stores = useStores();
  const { showToast, showSaveError } = useOverlay();
  const openLink = useOpenLink();

  async function tickDeliveryDate({
    practiceIds,
    deliveredAt,
  }: NotificationResponse): Promise<void> {
    const { practices, setDone } = stores.practices.getState();
    if (!practices.some(({ id }) => practiceIds.includes(id))) {
      return showToast({ message: t('practices.missing') });
    }
    const date = getDatePart(toWallTime(deliveredAt, clock.getTimeZone()));
    await setDone(practiceIds, date, true);
    showToast({ message: t('reminders.practice.markedDone', { date: formatDate(date, 'long') }) });
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    if (response.action === 'done') tickDeliveryDate(response).catch(showSaveError);
    void openLink(response.link);
  });
  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
