import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/context/runtime';
import type { IsoDate } from '@/domain/dates/iso-date';
import { hasOccurrenceOn } from '@/domain/events/series-dates';
import { isAppLink, parseLink } from '@/domain/links';
import { t } from '@/locales/i18n';

import { useOpenEvent } from './use-open-event';
import { useOverlay } from './use-overlay';
import { useCloseSheets } from './use-sheets';
import { useShowDate } from './use-show-date';

/** Returns a function that opens the screen of a `nofri://` link. */
export function useOpenLink(): (url: string) => Promise<void> {
  const navigation = useNavigation();
  const { device, events } = useStores();
  const { showToast } = useOverlay();
  const showDate = useShowDate();
  const closeSheets = useCloseSheets();
  const openEvent = useOpenEvent();

  function showCurrentMonth(message?: string): void {
    showDate(device.getState().today, 'month');
    if (message) showToast({ message });
  }

  function openOccurrence(eventId: string, occurrenceDate: IsoDate): void {
    const event = events.getState().findEvent(eventId);
    if (!event) return showCurrentMonth(t('app.links.missingEvent'));
    // A single event opens on its current date, whatever `occurrenceDate` is.
    if (!event.rrule || hasOccurrenceOn(event, occurrenceDate)) {
      return openEvent(event, occurrenceDate);
    }
    showDate(occurrenceDate, 'day');
    showToast({ message: t('app.links.missingOccurrence') });
  }

  return async (url) => {
    await closeSheets();
    const target = parseLink(url);
    switch (target?.screen) {
      case 'month':
        return showCurrentMonth();
      case 'day':
        return showDate(target.date, 'day');
      case 'practices':
        return navigation.navigate('Tabs', { screen: 'Practices' }, { pop: true });
      case 'digest':
        return navigation.navigate('Digest', { date: target.date });
      case 'synaxarium':
        return navigation.navigate('Synaxarium', { date: target.date });
      case 'join':
        return navigation.navigate('JoinCalendar', { code: target.code });
      case 'event':
        return openOccurrence(target.eventId, target.occurrenceDate);
      default:
        return showCurrentMonth(t('app.links.malformed'));
    }
  };
}

export function useIncomingLinks(): void {
  const { system } = useServices();
  const openLink = useOpenLink();
  const handleLink = useEffectEvent((url: string) => {
    if (isAppLink(url)) void openLink(url);
  });
  useEffect(() => system.subscribeToLinks((url) => handleLink(url)), [system]);
}
