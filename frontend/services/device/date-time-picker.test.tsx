import { openNewEditor } from '@nofri/dev/testing/editor';
import { advanceTime, createTestServices, pressControl } from '@nofri/dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from './date-time-picker';

/** The open Android dialog: the options that the native module received, and its promise's resolver. */
let mockDialog;

function mockNativeModule() {
  return {
    open: (options) => new Promise((resolve) => (mockDialog = { options, resolve })),
    dismiss: async () => (mockDialog = undefined),
  };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockNativeModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockNativeModule(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const queryIosPicker = () => screen.root.findAll(({ type }) => type === 'RNDateTimePicker')[0];

/** The native side of the library, with the payloads of its Objective-C++ and Java sources. */
const nativePicker = {
  ios: {
    getOptions() {
      const props = queryIosPicker()?.props;
      return props && { ...props, value: props.date };
    },
    async confirm(timestamp) {
      fireEvent(queryIosPicker(), 'change', { nativeEvent: { timestamp } });
      await pressControl('Done');
    },
    async cancel() {
      fireEvent(queryIosPicker(), 'change', { nativeEvent: { timestamp: 0 } });
      await pressControl('Close');
    },
  },
  android: {
    getOptions: () => mockDialog?.options,
    async confirm(timestamp) {
      const action = 'is24Hour' in mockDialog.options ? 'timeSetAction' : 'dateSetAction';
      mockDialog.resolve({ action, timestamp });
      await advanceTime();
    },
    async cancel() {
      mockDialog.resolve({ action: 'dismissedAction' });
      await advanceTime();
    },
  },
}[Platform.OS];

async function openPicker(label, options = {}) {
  const services = { ...createTestServices(options), DateTimePicker: DeviceDateTimePicker };
  await openNewEditor({ services });
  await pressControl(new RegExp(`^${label},`));
}

test.each([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('a date is shown and picked in the device zone %s', async (timeZone, offset) => {
  await openPicker('Start date', { timeZone, now: `2027-01-30T20:00${offset}` });
  expect(nativePicker.getOptions()).toMatchObject({
    timeZoneName: timeZone,
    value: Date.parse(`2027-01-30T12:00${offset}`),
  });
  await nativePicker.confirm(Date.parse(`2027-03-03T12:00${offset}`));
  expect(screen.getByLabelText('Start date, Wed 3 Mar')).toBeOnTheScreen();
});

test('dates are limited to the years 1900 to 2099', async () => {
  await openPicker('Start date');
  expect(nativePicker.getOptions()).toMatchObject({
    minimumDate: Date.parse('1900-01-01T12:00-05:00'),
    maximumDate: Date.parse('2099-12-31T12:00-05:00'),
  });
});

test('cairo_nonexistent_time: a time that the device zone skips today can be picked', async () => {
  await openPicker('Start time', { timeZone: 'Africa/Cairo', now: '2027-04-30T09:30+03:00' });
  expect(nativePicker.getOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: Date.parse('2027-04-30T10:00Z'),
  });
  await nativePicker.confirm(Date.parse('2027-04-30T00:30Z'));
  expect(screen.getByLabelText('Start time, 12:30 am')).toBeOnTheScreen();
});

test('cancelling closes the picker and keeps the value', async () => {
  await openPicker('End date');
  await nativePicker.cancel();
  expect(nativePicker.getOptions()).toBeUndefined();
  expect(screen.getByLabelText('End date, Sat 30 Jan')).toBeOnTheScreen();
});
