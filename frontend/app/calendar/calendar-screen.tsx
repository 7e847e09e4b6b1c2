import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { DayView } from '@/components/day/day-view';
import { MonthView } from '@/components/month/month-view';
import { Screen } from '@/components/ui/screen';
import { WeekView } from '@/components/week/week-view';
import { useAppStore } from '@/context/runtime';

import { ViewHeader } from './view-header';

const VIEWS = { month: MonthView, week: WeekView, day: DayView };

export function CalendarScreen(): ReactNode {
  const mode = useAppStore('view', (state) => state.mode);
  const setMode = useAppStore('view', (state) => state.setMode);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || mode === 'month') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setMode('month');
        return true;
      });
      return () => subscription.remove();
    }, [mode, setMode]),
  );

  const CurrentView = VIEWS[mode];
  return (
    <Screen header={<ViewHeader />} isScrollable={false}>
      <CurrentView />
    </Screen>
  );
}
