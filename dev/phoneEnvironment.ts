import { DeviceDateTimeDialog } from '@/components/ui/DeviceDateTimeDialog';
import { createFakeBilling } from '@/dev/billing.fake';
import { createDevClock } from '@/dev/devClock';
import { createDevControls } from '@/dev/devControls';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { ExpoMenuItem } from '@/dev/menu/ExpoMenuItem';
import { buildMenuSections } from '@/dev/menu/menuSections';
import { addStorageFaults } from '@/dev/storageFaults';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createAppStore } from '@/store/appStore';

/** Uses the device's services, except billing, which needs a store build. */
export function createPhoneEnvironment(): DevEnvironment {
	const deviceServices = createDeviceServices();
	const clock = createDevClock();
	const services = {
		...deviceServices,
		...clock,
		storage: addStorageFaults(deviceServices.storage),
		billing: createFakeBilling({ getNow: clock.getNow }),
		DateTimeDialog: DeviceDateTimeDialog,
	};
	const store = createAppStore(services);
	const controls = createDevControls(services, store);

	return {
		services,
		store,
		getMenuSections: () => buildMenuSections(controls),
		MenuTrigger: ExpoMenuItem,
	};
}
