import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePalette } from '@/context/theme';

import { YearScreen } from './calendar/year-screen';
import { churchScreens } from './church/routes';
import { eventScreens } from './events/routes';
import { practiceScreens } from './practices/routes';
import { WidgetHelpScreen } from './settings/widget-help-screen';
import { sharingScreens } from './sharing/routes';
import { Stack } from './stack';
import { TabNavigator } from './tab-navigator';
import { transferScreens } from './transfer/routes';

export function RootNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const { colorScheme, background, surface, text, border, link } = usePalette();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background, card: surface, text, border, primary: link },
  };
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Year" component={YearScreen} />
        <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
        {eventScreens}
        {churchScreens}
        {practiceScreens}
        {sharingScreens}
        {transferScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
