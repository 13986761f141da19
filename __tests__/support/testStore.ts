import { buildInvoice, type RecordOverrides } from '@/__tests__/support/builders';
import { seedStorage } from '@/__tests__/support/seedStorage';
import {
	createFakeServices,
	type FakeServices,
	type FakeServicesOptions,
} from '@/dev/services.fake';
import { createAppStore } from '@/store/appStore';

export type TestStore = Awaited<ReturnType<typeof launchStore>>;

/** Starts a new store on the storage and the fakes of `services`. */
export async function launchStore(services: FakeServices) {
	const { state, actions } = createAppStore(services);
	await actions.loadApp();
	return {
		services,
		actions,
		getState: state.getState,
		getRecords: () => state.getState().records,
	};
}

/** By default it holds `buildInvoice()`, with the date and tier of `dev/testDefaults.ts`. */
export async function createTestStore(options: RecordOverrides & FakeServicesOptions = {}) {
	const { now, locale, isPro, ...records } = options;
	const services = createFakeServices({ now, locale, isPro });
	await seedStorage(services, { invoices: [buildInvoice()], ...records });
	return launchStore(services);
}

/** Waits for work that an action starts without awaiting it, such as scheduling notices. */
export function flushPromises(): Promise<void> {
	return new Promise((resolve) => setImmediate(resolve));
}
