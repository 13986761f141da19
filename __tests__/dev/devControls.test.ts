import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { createDevControls } from '@/dev/devControls';
import { createFakeServices } from '@/dev/services.fake';
import { addStorageFaults } from '@/dev/storageFaults';
import { createAppStore } from '@/store/appStore';

function createControls(now?: string) {
	const fakes = createFakeServices({ now });
	const services = { ...fakes, storage: addStorageFaults(fakes.storage), setDate: jest.fn() };
	const store = createAppStore(services);
	void store.actions.loadApp();
	return { controls: createDevControls(services, store), getState: store.state.getState };
}

describe('createDevControls', () => {
	describe('loadRecords', () => {
		it('should reconcile records that arrive while the app is loading', async () => {
			const { controls, getState } = createControls('2027-02-10');

			await controls.loadRecords({ clients: [buildClient()], invoices: [buildInvoice()] });

			expect(getState().records.invoices[0]?.nextFollowUpDate).toBe('2027-03-02');
		});

		it('should treat a null optional field as absent', async () => {
			const { controls, getState } = createControls();
			const client = buildClient();
			Object.assign(client, { contactNote: null });

			await controls.loadRecords({ clients: [client] });

			expect(getState().records.clients[0]).not.toHaveProperty('contactNote');
		});

		it('should keep the current settings', async () => {
			const { controls, getState } = createControls();
			await controls.loadRecords({ settings: { reminderTime: '07:30' } });

			await controls.loadRecords({ clients: [buildClient()] });

			expect(getState().records.settings.reminderTime).toBe('07:30');
		});

		it('should name the field of an invalid record', async () => {
			const { controls } = createControls();

			const result = controls.loadRecords({ invoices: [buildInvoice({ amountMinor: 0 })] });

			await expect(result).rejects.toThrow('amountMinor');
		});
	});

	describe('loadSampleData', () => {
		it.each(['2027-01-08', '2028-02-29'])('should load 12 active invoices on %s', async (now) => {
			const { controls, getState } = createControls(now);

			await controls.loadSampleData();

			expect(getState().records.invoices.filter(({ status }) => status === 'active')).toHaveLength(
				12,
			);
		});
	});

	describe('failNextWrite', () => {
		it('should reject the next commit', async () => {
			const { controls } = createControls();

			controls.failNextWrite();

			await expect(controls.loadRecords({ clients: [buildClient()] })).rejects.toThrow(
				'simulated storage write failure',
			);
		});
	});

	describe('simulateReadFailure', () => {
		it('should set loadStatus to read_failed', async () => {
			const { controls, getState } = createControls();

			await controls.simulateReadFailure();

			expect(getState().loadStatus).toBe('read_failed');
		});
	});
});
