import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useIncomingLinks } from '@/hooks/use-links';
import { useNotificationResponses } from '@/hooks/use-notification-responses';
import { usePushMessages } from '@/hooks/use-push-messages';

import { CalendarScreen } from './calendar/calendar-screen';
import { PracticesScreen } from './practices/practices-screen';
import { SettingsScreen } from './settings/settings-screen';
import { CalendarListScreen } from './sharing/calendar-list-screen';
import type { TabRoutes } from './stack';
import { FloatingTabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  // The tabs stay mounted under every other screen, so they receive whatever opens the app.
  useIncomingLinks();
  useNotificationResponses();
  usePushMessages();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Month" component={CalendarScreen} />
      <Tab.Screen name="Practices" component={PracticesScreen} />
      <Tab.Screen name="Calendars" component={CalendarListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
