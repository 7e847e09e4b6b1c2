import type { IsoDate } from '@/domain/dates/iso-date';
import type { TimeOfDay } from '@/domain/dates/wall-time';

export type EventRoutes = {
  EventEditor: { date: IsoDate; time?: TimeOfDay } | { eventId: string; occurrenceDate: IsoDate };
  Search: undefined;
};

export const eventScreens = null;
