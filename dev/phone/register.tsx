import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/app-root';
import { registerAndroidWidgetTask } from '@/services/device/android-widgets';
import { createDeviceServices } from '@/services/device/services';

import { createPhoneAccountServices } from './account';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, account: createPhoneAccountServices(deviceServices.account) };

registerRootComponent(() => <AppRoot services={services} />);
registerAndroidWidgetTask();
