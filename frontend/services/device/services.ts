import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createDeviceAccountServices } from './account';
import { DeviceAppleButton } from './apple-button';
import { DeviceDateTimePicker } from './date-time-picker';
import { createDeviceFileServices } from './files';
import { createDeviceNotifications } from './notifications';
import { createDeviceSystem, deviceClock } from './system';
import { createDeviceWidgets } from './widgets';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    system: createDeviceSystem(),
    createId: randomUUID,
    AppleButton: DeviceAppleButton,
    DateTimePicker: DeviceDateTimePicker,
    notifications: createDeviceNotifications(),
    account: createDeviceAccountServices(),
    files: createDeviceFileServices(),
    widgets: createDeviceWidgets(),
  };
}
