import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ChurchRoutes } from './church/routes';
import type { EventRoutes } from './events/routes';
import type { PracticeRoutes } from './practices/routes';
import type { SharingRoutes } from './sharing/routes';
import type { TransferRoutes } from './transfer/routes';

export type TabRoutes = {
  Month: undefined;
  Practices: undefined;
  Calendars: undefined;
  Settings: undefined;
};

type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Year: { year: number };
  WidgetHelp: undefined;
} & ChurchRoutes &
  EventRoutes &
  PracticeRoutes &
  SharingRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootRoutes {}
  }
}

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Forms rise from the bottom but are not native modals, which on iOS would cover dialogs and toasts. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};
