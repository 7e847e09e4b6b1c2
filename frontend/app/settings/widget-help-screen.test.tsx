import { FAMILY_SEED } from '@nofri/dev/sample-data/family';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
} from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openHelp(widgetOverrides = {}) {
  const services = createTestServices();
  Object.assign(services.widgets, widgetOverrides);
  await renderApp({ services, seed: FAMILY_SEED });
  await pressControl('Settings', 'tab');
  await pressControl('Widgets');
}

test('previews show the user’s events in the chosen size', async () => {
  await openHelp();
  expect(
    screen.getByRole('img', { name: /^Next events preview: Dentist, 10:00 am/ }),
  ).toBeVisible();
  await pressControl('Medium', 'radio');
  expect(screen.getByRole('img', { name: /^Next events preview: Saturday 30 Jan/ })).toBeVisible();
});

test('iOS has lock screen steps and no Add buttons', async () => {
  await openHelp({ platform: 'ios' });
  expect(screen.getByRole('heading', { name: 'Add to your lock screen' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /to the home screen$/ })).toBeNull();
});

test('Android points to its own steps when the launcher cannot add a widget', async () => {
  const requestPin = jest.fn().mockResolvedValue(false);
  await openHelp({ platform: 'android', requestPin });
  await pressControl('Add Saint of the day to the home screen');
  expect(requestPin).toHaveBeenCalledWith('Saint');
  expect(screen.getByText(/Follow the steps below/)).toBeOnTheScreen();
  expect(screen.getByText(/drag a widget into place/)).toBeVisible();
});

test('a published event link opens that event from a cold start', async () => {
  const { widgets } = await renderApp({ seed: FAMILY_SEED });
  await advanceTime(1000);
  await screen.unmountAsync();
  await renderApp({ seed: FAMILY_SEED, initialLink: widgets.data.events[1].link });
  expect(await screen.findByDisplayValue('Hymns class')).toBeVisible();
});
