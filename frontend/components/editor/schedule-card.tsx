import type { EventContent } from '@nofri/contracts/event';
import { type ReactNode, useRef } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useStores } from '@/context/runtime';
import {
  createDefaultSchedule,
  moveStart,
  toAllDaySchedule,
  toTimedSchedule,
} from '@/domain/editor/schedule-edits';
import { adjustRrule } from '@/domain/events/repeat-rule';
import type { Schedule } from '@/domain/events/schedule';
import { t } from '@/locales/i18n';

import { EndpointRow } from './endpoint-row';
import { RepeatField } from './repeat-field';
import { TimeZoneField } from './time-zone-field';

export function ScheduleCard(): ReactNode {
  const { device } = useStores();
  const { control, getValues, setValues } = useFormContext<EventContent>();
  const [allDay, start, end, tz] = useWatch({ control, name: ['allDay', 'start', 'end', 'tz'] });
  const { error: endError } = useController({ control, name: 'end' }).fieldState;
  const schedule = { allDay, start, end, tz };
  const lastTimedSchedule = useRef<Schedule>(null);
  // `adjustRrule` is lossy, so it always receives the chosen rule and never its own result.
  const chosenRepeat = useRef({ rrule: getValues('rrule'), schedule });

  function setSchedule(nextSchedule: Schedule): void {
    const chosen = chosenRepeat.current;
    const rrule = adjustRrule(chosen.rrule, chosen.schedule, nextSchedule);
    setValues({ ...nextSchedule, rrule }, { shouldDirty: true, shouldValidate: true });
  }

  function recordChosenRepeat(rrule: string | null): void {
    chosenRepeat.current = { rrule, schedule };
  }

  function toggleAllDay(): void {
    if (allDay) {
      const template =
        lastTimedSchedule.current ?? createDefaultSchedule({ date: start }, device.getState());
      setSchedule(toTimedSchedule(schedule, template));
    } else {
      lastTimedSchedule.current = schedule;
      setSchedule(toAllDaySchedule(schedule));
    }
  }

  return (
    <Card>
      <ToggleRow
        icon="time-outline"
        label={t('events.allDay')}
        value={allDay}
        onChange={toggleAllDay}
      />
      <EndpointRow
        endpoint="start"
        value={start}
        onChange={(value) => setSchedule(moveStart(schedule, value))}
      />
      <EndpointRow
        endpoint="end"
        value={end}
        error={endError && t('events.endBeforeStart')}
        onChange={(value) => setSchedule({ ...schedule, end: value })}
      />
      {tz !== null && (
        <TimeZoneField
          value={tz}
          start={start}
          onChange={(value) => setSchedule({ ...schedule, tz: value })}
        />
      )}
      <RepeatField schedule={schedule} onSelect={recordChosenRepeat} />
    </Card>
  );
}
