import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import {
  createTestServices,
  pressControl,
  renderApp,
  restartApp,
} from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('a failed launch offers a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  services.storage.shouldFailReads = true;
  await renderApp({ services });
  consoleError.mockRestore();
  services.storage.shouldFailReads = false;
  await pressControl('Try again');
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('an unreadable value is reported while the other events load', async () => {
  const services = createTestServices({ now: '2027-03-01T12:00:00Z' });
  await services.storage.setItem('nofri/events/zz', '{');
  await renderApp({ services, seed: { calendars: [buildCalendar()], events: [buildEvent()] } });
  expect(screen.getByText('Some saved data couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wednesday 3 March 2027.*1 event$/)).toBeOnTheScreen();
});

test('the dismissed hint stays dismissed after a restart', async () => {
  const services = await renderApp();
  await pressControl('Dismiss hint');
  await restartApp(services);
  expect(screen.queryByLabelText('Dismiss hint')).toBeNull();
});

describe('Settings', () => {
  test('the theme follows the system by default', async () => {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
    expect(services.system.colorScheme).toBeNull();
  });

  test.each([
    ['Dark', '2027-01-30', 'dark', '#0E1617'],
    ['Feast', '2027-03-19', 'dark', '#170F26'],
    ['Feast', '2027-05-02', 'light', '#FFFFFF'],
  ])(
    'the %s theme on %s makes native controls %s and the window %s',
    async (theme, date, colorScheme, background) => {
      const services = await renderApp({ now: `${date}T15:00:00Z` });
      await pressControl('Settings', 'tab');
      await pressControl(theme, 'radio');
      expect(services.system.colorScheme).toBe(colorScheme);
      expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(background);
    },
  );

  test('the chosen first weekday replaces that of the device', async () => {
    await renderApp({ preferences: { firstWeekday: 6 } });
    await pressControl('Settings', 'tab');
    await pressControl('Week starts on, Saturday');
    await pressControl('Monday', 'radio');
    await pressControl('Month', 'tab');
    await pressControl('Week', 'radio');
    expect(screen.getByText('25 – 31 January')).toBeOnTheScreen();
  });

  test('a setting that cannot be stored says so', async () => {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    services.storage.remainingWriteCount = 0;
    await pressControl('Dark', 'radio');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('Year', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl(/^January 2027/);
  });

  test('any year is two taps away, and its months open', async () => {
    await pressControl('Go to year');
    await pressControl('1960s', 'radio');
    await pressControl('1968');
    await pressControl('April 1968');
    expect(
      await screen.findByLabelText(/^Tuesday 2 April 1968, 24 Paremhotep 1684/),
    ).toBeOnTheScreen();
  });

  test('a fast is listed with its length and opens its first day', async () => {
    await pressControl('Feasts and fasts', 'radio');
    await pressControl(/^Jonah’s Fast, 22 – 24 February · 3\sdays$/);
    expect(await screen.findByText('Jonah’s Fast, day 1')).toBeOnTheScreen();
  });
});
