import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/app-root';
import { createDeviceServices } from '@/services/device/services';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
