import {
	buildClient,
	buildContext,
	buildInvoice,
	buildPayment,
	buildRecords,
} from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import { ignoreProgress } from '@/dev/recordInput';
import { recoverRecords } from '@/domain/recovery/recoverRecords';

async function recoverCollections(overrides: Record<string, unknown>) {
	const records = { ...buildRecords({ invoices: [buildInvoice()] }), ...overrides };
	const source = { records, formatVersion: 2, problems: [] };
	return (await recoverRecords(source, buildContext(), ignoreProgress)).records;
}

describe('recoverRecords', () => {
	it('should remove an invalid optional field', async () => {
		const { invoices } = await recoverCollections({ invoices: [{ ...buildInvoice(), pause: 7 }] });
		expect(invoices).toEqual([buildInvoice()]);
	});

	it('should use the issue date for an unreadable due date', async () => {
		const { invoices } = await recoverCollections({
			invoices: [buildInvoice({ issueDate: '2027-02-01', dueDate: 'x' })],
		});
		expect(invoices).toMatchObject([{ dueDate: '2027-02-01' }]);
	});

	it('should shorten an overlong note', async () => {
		const { invoices } = await recoverCollections({
			invoices: [buildInvoice({ notes: 'a'.repeat(1001) })],
		});
		expect(invoices[0]?.notes).toBe(`${'a'.repeat(999)}…`);
	});

	it('should drop a payment without a readable amount', async () => {
		const { payments } = await recoverCollections({
			payments: [{ ...buildPayment(), amountMinor: '4x' }],
		});
		expect(payments).toEqual([]);
	});

	it('should keep the payments that fit in the amount', async () => {
		const { payments } = await recoverCollections({
			payments: [
				buildPayment({ id: 'a', amountMinor: 900_000 }),
				buildPayment({ id: 'b', amountMinor: 100 }),
			],
		});
		expect(payments).toMatchObject([{ id: 'b' }]);
	});

	it('should not make a client of a value that is no record', async () => {
		const { clients } = await recoverCollections({ clients: [buildClient(), null] });
		expect(clients).toEqual([buildClient()]);
	});

	it('should give the invoices of each lost client one placeholder', async () => {
		const { clients } = await recoverCollections({
			clients: [],
			invoices: buildInvoices({ clientId: 'a' }, { clientId: 'a' }, { clientId: 'b' }),
		});
		expect(clients).toMatchObject([
			{ id: 'a', name: 'Unknown client (INV-1)' },
			{ id: 'b', name: 'Unknown client (INV-3)' },
		]);
	});

	it('should keep two invoices with one number', async () => {
		const { invoices } = await recoverCollections({
			invoices: buildInvoices({}, { number: 'INV-1' }),
		});
		expect(invoices).toMatchObject([{ number: 'INV-1' }, { number: 'INV-1 (2)' }]);
	});

	it('should keep the other settings when a timestamp is overlong', async () => {
		const { settings } = await recoverCollections({
			settings: { ...buildRecords().settings, lastBackupAt: '2027-03-01T00:00:00.000000000Z' },
		});
		expect(settings).toEqual(buildRecords().settings);
	});

	it('should shorten an overlong client name', async () => {
		const { clients } = await recoverCollections({
			clients: [buildClient({ name: 'a'.repeat(81) })],
		});
		expect(clients[0]?.name).toBe(`${'a'.repeat(79)}…`);
	});

	it('should reset only the unreadable setting', async () => {
		const { settings } = await recoverCollections({
			settings: { ...buildRecords().settings, reminderTime: '2x:00', senderName: 'Ada' },
		});
		expect(settings).toMatchObject({ reminderTime: '09:00', senderName: 'Ada' });
	});
});
