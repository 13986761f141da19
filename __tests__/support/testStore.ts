import {
	buildContext,
	buildInvoice,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { createFakeServices, type FakeServices } from '@/dev/services.fake';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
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

/** By default it holds `buildInvoice()`, on Pro, on 2027-03-02 at 08:00. */
export async function createTestStore({
	isPro = true,
	...overrides
}: RecordOverrides & { isPro?: boolean } = {}) {
	const services = createFakeServices({ now: '2027-03-02T08:00', isPro });
	const records = reconcileAllInvoices(
		buildRecords({ invoices: [buildInvoice()], ...overrides }),
		buildContext(),
	);
	if (records.settings.notificationsOn) services.notifier.setPermission('granted');
	await createChunkedRepository(services.storage, services.logger).commitRecords(records);
	return launchStore(services);
}

/** Waits for work that an action starts without awaiting it, such as scheduling notices. */
export function flushPromises(): Promise<void> {
	return new Promise((resolve) => setImmediate(resolve));
}
