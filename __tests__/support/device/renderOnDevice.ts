import { screen } from '@testing-library/react-native';

import { buildContext, buildRecords, type RecordOverrides } from '@/__tests__/support/builders';
import { createMockDevice, type MockDevice } from '@/__tests__/support/device/mockDevice';
import { renderRoutes } from '@/__tests__/support/renderApp';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';

interface RenderOnDeviceOptions extends RecordOverrides {
	device?: MockDevice;
	route?: string;
}

/** Launches the real routes on the production services. By default the device is new, and on Free. */
export async function renderOnDevice(options: RenderOnDeviceOptions = {}) {
	const { device = createMockDevice(), route, ...overrides } = options;
	const services = device.createServices();
	if (Object.keys(overrides).length > 0) {
		const records = reconcileAllInvoices(buildRecords(overrides), buildContext({ isPro: false }));
		await createChunkedRepository(services.storage, services.logger).commitRecords(records);
	}
	const { getPathname } = await renderRoutes(services, { route });
	return { device, getPathname };
}

/** Unmounts the app. The next `renderOnDevice` on the same device is a cold start. */
export async function terminateApp(): Promise<void> {
	await screen.unmountAsync();
}
