import type { ReactNode } from 'react';

import { Toggle } from '@/components/ui/toggle';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useOverlay } from '@/hooks/use-overlay';
import { t } from '@/locales/i18n';

export function VisibilityToggle({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const updateCalendar = useAppStore('calendars', (state) => state.updateCalendar);
  const { showSaveError } = useOverlay();
  return (
    <Toggle
      label={t('calendars.show', { name: calendar.name })}
      value={!calendar.hidden}
      onChange={(isVisible) =>
        updateCalendar(calendar.id, { hidden: !isVisible }).catch(showSaveError)
      }
    />
  );
}
