import type { IsoDate } from '@/domain/dates/iso-date';

import { FORM_OPTIONS, Stack } from '../stack';
import { CalendarFormScreen } from './calendar-form-screen';
import { CalendarSettingsScreen } from './calendar-settings-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { DisplayNameScreen } from './display-name-screen';
import { EventDetailsScreen } from './event-details-screen';
import { JoinCalendarScreen } from './join-calendar-screen';
import { SignInScreen } from './sign-in-screen';
import { UnsavedChangesScreen } from './unsaved-changes-screen';

export type SharingRoutes = {
  /** Without `calendarId`, the form creates a calendar. */
  CalendarForm: { calendarId?: string };
  /** `shouldShare` is set for a calendar that was just created as a shared one. */
  CalendarSettings: { calendarId: string; shouldShare?: boolean };
  JoinCalendar: { code?: string };
  /** The action that continues afterwards uploads `targetCalendarId`, so Sign-in does not offer it. */
  SignIn: { targetCalendarId?: string } | undefined;
  DisplayName: undefined;
  DeleteAccount: undefined;
  EventDetails: { eventId: string; occurrenceDate: IsoDate };
  UnsavedChanges: undefined;
};

export const sharingScreens = (
  <>
    <Stack.Screen name="CalendarForm" component={CalendarFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
    <Stack.Screen name="JoinCalendar" component={JoinCalendarScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="SignIn" component={SignInScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
    <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />
  </>
);
