import { LIMITS } from '@nofri/contracts/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ColorPicker } from '@/components/calendars/color-picker';
import { NameField } from '@/components/calendars/name-field';
import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import type { ImportForm } from '@/hooks/use-import-form';
import { t } from '@/locales/i18n';
import { UNASSIGNED_CALENDAR_ID } from '@/stores/transfer/import-calendar';

function describeCalendar({ kind, hidden }: CalendarRecord): string | undefined {
  if (kind === 'shared') return t('transfer.import.sharedCalendar');
  return hidden ? t('transfer.import.hiddenCalendar') : undefined;
}

function NewCalendarSection({ control }: { control: ImportForm['newCalendarControl'] }): ReactNode {
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  return (
    <Section title={t('calendars.form.new')}>
      <NameField
        control={control}
        name="name"
        icon="albums-outline"
        label={t('calendars.form.name')}
        limit={LIMITS.calendarNameLength}
      />
      <ColorPicker value={color} onChange={setColor} />
    </Section>
  );
}

export function ImportDestination({ form }: { form: ImportForm }): ReactNode {
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const isNewCalendar = form.options.calendarId === UNASSIGNED_CALENDAR_ID;
  return (
    <>
      <Section title={t('transfer.import.destination')}>
        <OptionRow
          title={t('transfer.import.newCalendar')}
          leading={<Icon name="add" />}
          isSelected={isNewCalendar}
          onPress={() => form.setCalendarId(UNASSIGNED_CALENDAR_ID)}
        />
        {calendars.map((calendar) => (
          <OptionRow
            key={calendar.id}
            title={calendar.name}
            subtitle={describeCalendar(calendar)}
            leading={<ColorDot color={calendar.color} size={20} />}
            isSelected={form.options.calendarId === calendar.id}
            onPress={() => form.setCalendarId(calendar.id)}
          />
        ))}
      </Section>
      {isNewCalendar && <NewCalendarSection control={form.newCalendarControl} />}
    </>
  );
}
