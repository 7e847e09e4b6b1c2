import { type ReactNode, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { EventForm } from '@/components/editor/event-form';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useStores } from '@/context/runtime';
import {
  createEmptyContent,
  type EventDraft,
  getDefaultCalendarId,
} from '@/domain/editor/event-draft';
import { createDefaultSchedule } from '@/domain/editor/schedule-edits';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';
import { t } from '@/locales/i18n';
import type { CoreStores } from '@/stores/core-stores';

import type { ScreenProps } from '../stack';

type EditorScreenProps = ScreenProps<'EventEditor'>;

/** Returns null when `params` name an event that does not exist. */
function createDraft(
  params: EditorScreenProps['route']['params'],
  { calendars, device, events, settings }: CoreStores,
): EventDraft | null {
  if ('date' in params) {
    const { lastCalendarId } = settings.getState().settings;
    const calendarId = getDefaultCalendarId(calendars.getState().calendars, lastCalendarId);
    const schedule = createDefaultSchedule(params, device.getState());
    return { mode: 'new', initialContent: createEmptyContent(calendarId, schedule) };
  }
  const { eventId, occurrenceDate } = params;
  const baseEvent = events.getState().findEvent(eventId);
  if (!baseEvent) return null;
  const initialContent = getOccurrenceContent(baseEvent, occurrenceDate);
  return { mode: 'edit', initialContent, target: { baseEvent, occurrenceDate } };
}

export function EventEditorScreen({ navigation, route: { params } }: EditorScreenProps): ReactNode {
  const stores = useStores();
  const [initialParams] = useState(params);
  const [draft, setDraft] = useState(() => createDraft(params, stores));

  // navigate() reuses the focused route. Another event gets its own screen, above this draft.
  useEffect(() => {
    if (!shallow(params, initialParams)) navigation.push('EventEditor', params);
  }, [navigation, params, initialParams]);

  if (!draft) {
    return (
      <Screen header={<StackHeader dismissal="close" />}>
        <EmptyState
          icon="calendar-outline"
          title={t('events.notFound')}
          message={t('app.links.missingEvent')}
        />
      </Screen>
    );
  }
  return <EventForm key={draft.mode} draft={draft} onDuplicate={setDraft} />;
}
