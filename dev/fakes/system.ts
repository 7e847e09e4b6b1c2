import type { Clock, SystemPreferences, SystemService } from '@/services/system';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  setNow: (isoInstant: string) => void;
  setTimeZone: (timeZone: string) => void;
}

/** A clock that starts at `isoInstant` and runs at the normal rate. */
export function createFakeClock(isoInstant: string, initialTimeZone: string): FakeClock {
  let offset = Date.parse(isoInstant) - Date.now();
  let timeZone = initialTimeZone;
  return {
    getNow: () => Date.now() + offset,
    getTimeZone: () => timeZone,
    setNow(nextInstant) {
      offset = Date.parse(nextInstant) - Date.now();
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}

export interface FakeSystem extends SystemService {
  colorScheme: 'light' | 'dark' | null;
  sharedTexts: string[];
  openSettingsCount: number;
  setForeground: (isForeground: boolean) => void;
  openLink: (url: string) => void;
}

export interface FakeSystemOptions {
  preferences?: Partial<SystemPreferences>;
  /** The link that launches the app. */
  initialLink?: string;
}

export function createFakeSystem({ preferences, initialLink }: FakeSystemOptions = {}): FakeSystem {
  const foregroundChanges = createEmitter<boolean>();
  const links = createEmitter<string>();
  const system: FakeSystem = {
    colorScheme: null,
    sharedTexts: [],
    openSettingsCount: 0,
    setForeground: foregroundChanges.emit,
    openLink: links.emit,
    getPreferences: () => ({
      uses24HourClock: false,
      firstWeekday: 0,
      fontScale: 1,
      ...preferences,
    }),
    setColorScheme(colorScheme) {
      system.colorScheme = colorScheme;
    },
    async shareText(text) {
      system.sharedTexts.push(text);
    },
    async openSettings() {
      system.openSettingsCount += 1;
    },
    subscribeToForeground: foregroundChanges.subscribe,
    subscribeToLinks(listener) {
      if (initialLink) void Promise.resolve(initialLink).then(listener);
      return links.subscribe(listener);
    },
  };
  return system;
}
