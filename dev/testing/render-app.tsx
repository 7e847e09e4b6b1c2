import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app/app-root';
import { buildWallTime, getDatePart, getTimePart } from '@/domain/dates/wall-time';

import { createFakeAccountServices } from '../fakes/account';
import { FakeAppleButton } from '../fakes/apple-button';
import { createFakeFileServices } from '../fakes/files';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeCoreServices } from '../fakes/services';
import { createFakeWidgets } from '../fakes/widgets';
import { seedStorage } from '../sample-data/seed-storage';

beforeEach(() => jest.useFakeTimers());

function FakeDateTimePicker({ mode, value, onConfirm }) {
  const confirmText = (text) =>
    onConfirm(
      mode === 'date'
        ? buildWallTime(text, getTimePart(value))
        : buildWallTime(getDatePart(value), text),
    );
  return <TextInput aria-label="Picker" onChangeText={confirmText} />;
}

/** Options are those of `createFakeCoreServices`: now, timeZone, preferences and initialLink. */
export function createTestServices(options = {}) {
  return {
    ...createFakeCoreServices(options),
    AppleButton: FakeAppleButton,
    DateTimePicker: FakeDateTimePicker,
    notifications: createFakeNotifications(),
    account: createFakeAccountServices(),
    files: createFakeFileServices(),
    widgets: createFakeWidgets(),
  };
}

/** Advances the fake timers, running the promises and renders that follow from them. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the whole app on fakes and returns its services. */
export async function renderApp({ seed = {}, services = undefined, ...options } = {}) {
  const appServices = services ?? createTestServices(options);
  await seedStorage(appServices.storage, seed);
  await renderAsync(<AppRoot services={appServices} />);
  await advanceTime();
  return appServices;
}

export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp({ services });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime();
}

/** Opens the date or time chip whose label starts with `label`, and picks "2027-03-03" or "16:00". */
export async function pickValue(label, text) {
  await pressControl(new RegExp(`^${label},`));
  await typeText('Picker', text);
}

export async function openLink(services, url) {
  await act(async () => services.system.openLink(url));
  await advanceTime();
}

/** Leaves the app, applies `changeDevice`, and returns to it. */
export async function resumeApp(services, changeDevice = () => undefined) {
  await act(async () => services.system.setForeground(false));
  changeDevice();
  await act(async () => services.system.setForeground(true));
  await advanceTime();
}
