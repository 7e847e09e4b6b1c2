import { tapControl } from './app';

/** Preview options that replace the emulators with the scripted stub (see `AccountScript`). */
export function createAccountOptions(seed, accountScript = {}) {
  return { seed: { ...seed, accountScript } };
}

/** Opens a tab, then taps each named button in order. */
export async function tapControls(page, tabName, ...controlNames) {
  await tapControl(page, tabName, 'tab');
  for (const name of controlNames) await tapControl(page, name);
}
