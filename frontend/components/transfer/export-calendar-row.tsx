import type { ReactNode } from 'react';

export function ExportCalendarRow(_props: { calendarId: string }): ReactNode {
  return null;
}
