import { useAppStore } from '@/context/runtime';
import type { Settings } from '@/domain/settings/settings';

import { useOverlay } from './use-overlay';

/** One stored setting and its setter, which reports a failed write. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useAppStore('settings', (state) => state.settings[key]);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const { showSaveError } = useOverlay();
  return [value, (nextValue) => void updateSettings({ [key]: nextValue }).catch(showSaveError)];
}
