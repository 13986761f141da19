import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import { ignoreProgress } from '@/dev/recordInput';

describe('a file that iOS fails to read once', () => {
	async function retryFailedLaunch() {
		const { services } = await createTestStore();
		services.storage.failFileRead('dueward:1:invoices:0');
		const store = await launchStore(services);
		await store.actions.loadApp();
		return store;
	}

	it('should not count as corrupt after a retry', async () => {
		expect((await retryFailedLaunch()).getState().loadStatus).toBe('read_failed');
	});

	it("should mark the inspection's problems as possibly transient", async () => {
		const { actions } = await retryFailedLaunch();
		expect(await actions.inspectStorage(ignoreProgress)).toMatchObject({ canBeTransient: true });
	});

	it('should be read at the next launch', async () => {
		const { services } = await retryFailedLaunch();
		services.storage.restartProcess();
		expect((await launchStore(services)).getRecords().invoices).toHaveLength(1);
	});
});

describe('a failed read that does not recur', () => {
	it('should not mark the inspection as possibly transient', async () => {
		const { services } = await createTestStore();
		services.storage.failNextRead();
		const { actions } = await launchStore(services);
		expect(await actions.inspectStorage(ignoreProgress)).toMatchObject({ canBeTransient: false });
	});
});
