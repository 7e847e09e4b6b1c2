import type { Weekday } from '@/domain/dates/iso-date';
import type { Instant } from '@/domain/dates/time-zone';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Instant;
  getTimeZone(): string;
}

export interface SystemPreferences {
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  fontScale: number;
}

export interface SystemService {
  getPreferences(): SystemPreferences;
  /** Sets the appearance of native controls; null follows the operating system. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Also delivers the link that launched the app. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}
