import { useWindowDimensions } from 'react-native';

import { useAppStore } from '@/context/runtime';
import type { IsoDate, Weekday } from '@/domain/dates/iso-date';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

export function useToday(): IsoDate {
  return useAppStore('device', (state) => state.today);
}

export function useTimeZone(): string {
  return useAppStore('device', (state) => state.timeZone);
}

export function useIs24HourClock(): boolean {
  return useAppStore('device', (state) => state.uses24HourClock);
}

/** True at font scales where side-by-side layouts should stack. */
export function useHasLargeText(): boolean {
  return useAppStore('device', (state) => state.fontScale > COMPACT_FONT_SCALE);
}

export function useFirstWeekday(): Weekday {
  const deviceWeekday = useAppStore('device', (state) => state.firstWeekday);
  return useAppStore('settings', (state) => state.settings.firstWeekday) ?? deviceWeekday;
}

/** The window's width divided by the font scale: the room that text has. */
export function useTextRelativeWidth(): number {
  return useWindowDimensions().width / useAppStore('device', (state) => state.fontScale);
}
