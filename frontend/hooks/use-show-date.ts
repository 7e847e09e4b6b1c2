import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '@/context/runtime';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { ViewMode } from '@/stores/view-store';

/** Returns a function that leaves the current screen for the first tab, on `date`. */
export function useShowDate(): (date: IsoDate, mode: ViewMode) => void {
  const navigation = useNavigation();
  const goToDate = useAppStore('view', (state) => state.goToDate);
  return (date, mode) => {
    goToDate(date, mode);
    navigation.navigate('Tabs', { screen: 'Month' }, { pop: true });
  };
}
