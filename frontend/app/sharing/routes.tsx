import { FORM_OPTIONS, Stack } from '../stack';
import { CalendarFormScreen } from './calendar-form-screen';
import { CalendarSettingsScreen } from './calendar-settings-screen';

export type SharingRoutes = {
  /** Without `calendarId`, the form creates a calendar. */
  CalendarForm: { calendarId?: string };
  CalendarSettings: { calendarId: string };
  JoinCalendar: { code?: string };
};

export const sharingScreens = (
  <>
    <Stack.Screen name="CalendarForm" component={CalendarFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
  </>
);
