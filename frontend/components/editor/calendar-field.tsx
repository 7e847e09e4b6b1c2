import type { EventContent } from '@nofri/contracts/event';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import { FieldError } from '@/components/ui/field-error';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { useCalendar } from '@/hooks/use-calendar';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import { ValueRow } from './value-row';

function describeCalendarState({ kind, hidden }: CalendarRecord): string {
  return [kind === 'shared' && t('events.calendar.shared'), hidden && t('events.calendar.hidden')]
    .filter(Boolean)
    .join(' · ');
}

export function CalendarField(): ReactNode {
  const { control, setValues } = useFormContext<EventContent>();
  const { defaultValues } = useFormState({ control });
  const selectedId = useWatch({ control, name: 'calendarId' });
  const selectedCalendar = useCalendar(selectedId);
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const { isOpen, openSheet, closeSheet } = useSheet();

  /** Assignees belong to one calendar; returning to the initial calendar restores its own. */
  function selectCalendar(calendarId: string): void {
    closeSheet();
    if (calendarId === selectedId) return;
    const initial = defaultValues as EventContent;
    const assigneeUids = calendarId === initial.calendarId ? initial.assigneeUids : [];
    setValues({ calendarId, assigneeUids }, { shouldDirty: true });
  }

  return (
    <>
      <ValueRow
        icon="albums-outline"
        label={t('events.calendar.label')}
        value={selectedCalendar?.name ?? t('events.calendar.choose')}
        color={selectedCalendar?.color}
        note={selectedCalendar?.hidden ? t('events.calendar.hiddenNote') : null}
        onPress={openSheet}
      />
      <FieldError message={selectedCalendar ? undefined : t('events.calendar.missing')} />
      {isOpen && (
        <Sheet title={t('events.calendar.label')} onClose={closeSheet}>
          <Card>
            {calendars.map((calendar) => (
              <OptionRow
                key={calendar.id}
                leading={<ColorDot color={calendar.color} />}
                title={calendar.name}
                subtitle={describeCalendarState(calendar)}
                isSelected={calendar.id === selectedId}
                onPress={() => selectCalendar(calendar.id)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
