import type { ReactNode } from 'react';

export function CalendarListScreen(): ReactNode {
  return null;
}
