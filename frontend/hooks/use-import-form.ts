import { zodResolver } from '@hookform/resolvers/zod';
import { type CalendarContent, calendarContentSchema } from '@nofri/contracts/calendar';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useAppStore, useStores } from '@/context/runtime';
import { suggestCalendarColor } from '@/domain/calendars/suggest-color';
import { suggestCalendarName } from '@/domain/ics/file-names';
import { findPreviousCalendarId, type ImportOptions } from '@/domain/ics/import-plan';
import { canEditEvent } from '@/domain/sync/permissions';
import {
  type CalendarFile,
  importEvents,
  type ImportResult,
  UNASSIGNED_CALENDAR_ID,
} from '@/stores/transfer/import-calendar';

import { useOverlay } from './use-overlay';
import { useWriteProgress } from './use-write-progress';

export interface ImportForm {
  /** `calendarId` is `UNASSIGNED_CALENDAR_ID` until the new calendar exists. */
  options: ImportOptions;
  setCalendarId: (calendarId: string) => void;
  setAllowsCopies: (allowsCopies: boolean) => void;
  newCalendarControl: Control<CalendarContent>;
  submitImport: () => void;
  /** Null unless events are being written. */
  fraction: number | null;
  result: ImportResult | null;
}

export function useImportForm(file: CalendarFile): ImportForm {
  const { calendars, events } = useStores();
  const uid = useAppStore('session', (state) => state.account?.uid);
  const { showSaveError } = useOverlay();
  const { fraction, runWrite } = useWriteProgress();
  const [calendarId, setCalendarId] = useState(
    () => findPreviousCalendarId(file.events, events.getState().events) ?? UNASSIGNED_CALENDAR_ID,
  );
  const [allowsCopies, setAllowsCopies] = useState(false);
  const { control, handleSubmit } = useForm<CalendarContent>({
    defaultValues: {
      name: suggestCalendarName(file.calendarName, file.fileName),
      color: suggestCalendarColor(calendars.getState().calendars),
    },
    resolver: zodResolver(calendarContentSchema),
    mode: 'onChange',
  });
  const [result, setResult] = useState<ImportResult | null>(null);

  const options: ImportOptions = {
    calendarId,
    allowsCopies,
    isEditable: (event) => canEditEvent(event, uid),
  };

  function startImport(newCalendar?: CalendarContent): void {
    runWrite(async (onProgress) => {
      const { createCalendar } = calendars.getState();
      const targetId = newCalendar ? (await createCalendar(newCalendar)).id : calendarId;
      // A retry after a failed write must not create a second calendar.
      setCalendarId(targetId);
      setResult(
        await importEvents(events, file.events, { ...options, calendarId: targetId }, onProgress),
      );
    }).catch(showSaveError);
  }

  return {
    options,
    setCalendarId,
    setAllowsCopies,
    newCalendarControl: control,
    submitImport:
      calendarId === UNASSIGNED_CALENDAR_ID ? handleSubmit(startImport) : () => startImport(),
    fraction,
    result,
  };
}
