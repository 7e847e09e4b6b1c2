import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app/app-root';
import { registerAndroidWidgetTask } from '@/services/device/android-widgets';
import { createDeviceServices } from '@/services/device/services';

const services = createDeviceServices();

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
registerAndroidWidgetTask();
