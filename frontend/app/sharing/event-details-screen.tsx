import type { EventRecord } from '@nofri/contracts/event';
import { type ReactNode, useState } from 'react';

import { EventDetails } from '@/components/events/event-details';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { canManageCalendar } from '@/domain/sharing/members';
import { useAutoClose } from '@/hooks/use-auto-close';
import { useCalendar } from '@/hooks/use-calendar';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

/** Another member's event, read-only. The calendar's owner can remove it. */
export function EventDetailsScreen({ route }: ScreenProps<'EventDetails'>): ReactNode {
  const { eventId, occurrenceDate } = route.params;
  const event = useAppStore('events', (state) => state.findEvent(eventId));
  const calendar = useCalendar(event?.calendarId ?? '');
  const removeEvent = useAppStore('sharing', (state) => state.removeEvent);
  const { requestConfirmation, showToast } = useOverlay();
  const { isBusy, runRequest } = useRequest('toast');
  const [isRemoved, setIsRemoved] = useState(false);
  useAutoClose(isRemoved);

  function handleRemoved(): void {
    setIsRemoved(true);
    showToast({ message: t('sharing.event.removed') });
  }

  async function confirmRemoval(target: EventRecord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.event.removeTitle', { title: target.title }),
      message: t(
        target.rrule ? 'sharing.event.removeSeriesMessage' : 'sharing.event.removeMessage',
      ),
      confirmLabel: t('sharing.event.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(() => removeEvent(target), handleRemoved);
  }

  const header = <StackHeader title={t('sharing.event.title')} />;
  if (!event || !calendar) {
    return (
      <Screen header={header}>
        {!isBusy && !isRemoved && (
          <EmptyState
            icon="calendar-outline"
            title={t('events.notFound')}
            message={t('app.links.missingEvent')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <EventDetails event={event} calendar={calendar} occurrenceDate={occurrenceDate} />
      {canManageCalendar(calendar) && (
        <Card>
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('sharing.event.remove')}
            disabled={isBusy}
            trailing={isBusy && <BusyIndicator />}
            onPress={() => confirmRemoval(event)}
          />
        </Card>
      )}
    </Screen>
  );
}
