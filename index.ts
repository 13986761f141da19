import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { DeviceDateTimeDialog } from '@/components/ui/DeviceDateTimeDialog';
import { createDeviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/appStore';

const services: Services = { ...createDeviceServices(), DateTimeDialog: DeviceDateTimeDialog };
const store = createAppStore(services);

registerRootComponent(() => createElement(AppRoot, { services, store }));
