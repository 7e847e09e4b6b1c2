import type { IsoDate } from '@/domain/dates/iso-date';
import type { TimeOfDay } from '@/domain/dates/wall-time';

import { FORM_OPTIONS, Stack } from '../stack';
import { EventEditorScreen } from './event-editor-screen';
import { SearchScreen } from './search-screen';

export type EventRoutes = {
  EventEditor: { date: IsoDate; time?: TimeOfDay } | { eventId: string; occurrenceDate: IsoDate };
  Search: undefined;
};

export const eventScreens = (
  <>
    <Stack.Screen name="EventEditor" component={EventEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Search" component={SearchScreen} />
  </>
);
