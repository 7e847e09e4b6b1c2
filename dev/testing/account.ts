import { createFakeAccountServices } from '../fakes/account';
import { createTestServices, pressControl, renderApp } from './render-app';

/** Launches the app with the account stub following `script` (see `AccountScript`). */
export function renderAccountApp(seed = {}, script = {}) {
  const services = { ...createTestServices(), account: createFakeAccountServices(script) };
  return renderApp({ seed, services });
}

/** Opens a tab, then presses each named button in order. */
export async function pressControls(tabName, ...controlNames) {
  await pressControl(tabName, 'tab');
  for (const name of controlNames) await pressControl(name);
}

/** The input of each request called `requestName`, oldest first. */
export function listRequestInputs({ account }, requestName) {
  return account.requests.filter(({ name }) => name === requestName).map(({ input }) => input);
}
