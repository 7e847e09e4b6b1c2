import { useKeepAwake } from 'expo-keep-awake';

import { TEXT_VARIANTS } from '@/styles/tokens';

import { useSetting } from './use-setting';

const LINE_HEIGHT_RATIO = TEXT_VARIANTS.reading.lineHeight / TEXT_VARIANTS.reading.fontSize;

/** The remembered text size, as a style for the `reading` text variant. */
export function useReaderTextStyle(): { fontSize: number; lineHeight: number } {
  const [fontSize] = useSetting('readerFontSize');
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

/** Keeps the screen on while the component is mounted. */
export function useWakeLock(): void {
  // Releasing the lock rejects when the Android activity is already gone, and the lock with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
