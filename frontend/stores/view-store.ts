import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampToSupportedDate, type IsoDate } from '@/domain/dates/iso-date';

import type { DeviceStore } from './device-store';

export type ViewMode = 'month' | 'week' | 'day';

/** What the first tab shows. Month, Week and Day share the selected date. */
interface ViewState {
  mode: ViewMode;
  selectedDate: IsoDate;
  /** Increases with each `goToDate`, which restarts the pager on the selected date. */
  jumpCount: number;
  goToDate: (date: IsoDate, mode?: ViewMode) => void;
  /** Records the date that the user has swiped to. */
  selectDate: (date: IsoDate) => void;
  setMode: (mode: ViewMode) => void;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(device: DeviceStore): ViewStore {
  const store = createStore<ViewState>((set) => ({
    mode: 'month',
    selectedDate: device.getState().today,
    jumpCount: 0,
    goToDate: (date, mode) =>
      set((state) => ({
        mode: mode ?? state.mode,
        selectedDate: clampToSupportedDate(date),
        jumpCount: state.jumpCount + 1,
      })),
    selectDate: (date) => set({ selectedDate: clampToSupportedDate(date) }),
    setMode: (mode) => set({ mode }),
  }));

  // A view that was on today follows it past midnight.
  device.subscribe(({ today }, previous) => {
    const { selectedDate, goToDate } = store.getState();
    if (today !== previous.today && selectedDate === previous.today) goToDate(today);
  });
  return store;
}
