import { buildClient } from '@/__tests__/support/builders';
import { buildInvoiceInput, buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { deleteClient, saveClient } from '@/domain/clients/clients';
import { ConflictError, FreeLimitError } from '@/domain/errors';
import { archiveInvoice, deleteInvoice, saveInvoice } from '@/domain/invoices/invoices';
import { findChangedInvoice, undoChange } from '@/domain/records/undo';
import { updateSettings } from '@/domain/settings/settings';

describe('undoChange', () => {
	describe('right after the change', () => {
		it('should revert every invoice of a combined message', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			const change = scenario.markSent('friendly', { includedInvoiceIds: ['invoice-2'] });
			expect(scenario.runCommand(undoChange, change).after).toEqual(change.before);
		});

		it('should restore the event that a backdated payment removed', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.setToday('2027-03-12');
			const change = scenario.logPayment(100_000, { date: '2027-03-10' });
			expect(scenario.runCommand(undoChange, change).after).toEqual(change.before);
		});

		it('should remove a client that the change added', () => {
			const scenario = createScenario();
			const change = scenario.runCommand(
				saveInvoice,
				buildInvoiceInput({ client: { name: 'Birch' } }),
			);
			expect(scenario.runCommand(undoChange, change).after).toEqual(change.before);
		});

		it('should keep an earlier client without invoices', () => {
			const scenario = createScenario({ clients: [buildClient()], invoices: [] });
			const change = scenario.runCommand(
				saveInvoice,
				buildInvoiceInput({ client: { name: 'Birch' } }),
			);
			expect(scenario.runCommand(undoChange, change).after.clients).toMatchObject([
				{ id: 'client-1' },
			]);
		});

		it('should revert two changes in reverse order', () => {
			const scenario = createScenario();
			const firstChange = scenario.markSent('friendly');
			scenario.runCommand(undoChange, scenario.logPayment(100));
			expect(scenario.runCommand(undoChange, firstChange).after).toEqual(firstChange.before);
		});

		it('should reject a second undo', () => {
			const scenario = createScenario();
			const change = scenario.logPayment(100);
			scenario.runCommand(undoChange, change);
			expect(() => scenario.runCommand(undoChange, change)).toThrow(ConflictError);
		});
	});

	describe('after a later change', () => {
		it('should keep a change to another invoice', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			const change = scenario.logPayment(100);
			scenario.logPayment(200, { invoiceId: 'invoice-2' });
			expect(scenario.runCommand(undoChange, change).after.payments).toMatchObject([
				{ amountMinor: 200 },
			]);
		});

		it('should keep a change to the settings', () => {
			const scenario = createScenario();
			const change = scenario.logPayment(100);
			scenario.runCommand(updateSettings, { reminderTime: '07:30' });
			expect(scenario.runCommand(undoChange, change).after.settings.reminderTime).toBe('07:30');
		});

		it('should keep an added client that has another invoice', () => {
			const scenario = createScenario({ invoices: [] });
			const client = { name: 'Birch' };
			const change = scenario.runCommand(saveInvoice, buildInvoiceInput({ client }));
			scenario.runCommand(
				saveInvoice,
				buildInvoiceInput({ client, id: 'invoice-2', number: 'B-2' }),
			);
			expect(scenario.runCommand(undoChange, change).after.clients).toMatchObject([client]);
		});

		it('should keep an added client that was edited', () => {
			const scenario = createScenario({ invoices: [] });
			const change = scenario.runCommand(
				saveInvoice,
				buildInvoiceInput({ client: { name: 'Birch' } }),
			);
			scenario.runCommand(saveClient, {
				id: scenario.getInvoice('invoice-new').clientId,
				name: 'Birch Co.',
			});
			expect(scenario.runCommand(undoChange, change).after.clients).toMatchObject([
				{ name: 'Birch Co.' },
			]);
		});

		it('should reject when the same invoice changed', () => {
			const scenario = createScenario();
			const change = scenario.markSent('friendly');
			scenario.logPayment(100);
			expect(() => scenario.runCommand(undoChange, change)).toThrow(ConflictError);
		});

		it('should reject when the invoice was deleted', () => {
			const scenario = createScenario();
			const change = scenario.logPayment(100);
			scenario.runCommand(deleteInvoice, 'invoice-1');
			expect(() => scenario.runCommand(undoChange, change)).toThrow(ConflictError);
		});

		it("should reject when the invoice's former client was deleted", () => {
			const scenario = createScenario({
				clients: [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })],
			});
			const change = scenario.editInvoice({ client: { id: 'client-2' } });
			scenario.runCommand(deleteClient, 'client-1');
			expect(() => scenario.runCommand(undoChange, change)).toThrow(ConflictError);
		});

		it('should not exceed the Free limit', () => {
			const scenario = createScenario({ isPro: false, invoices: buildInvoices({}, {}, {}) });
			const change = scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.runCommand(saveInvoice, buildInvoiceInput());
			expect(() => scenario.runCommand(undoChange, change)).toThrow(FreeLimitError);
		});

		it('should break a restored promise whose date has passed since', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-02');
			const change = scenario.logPayment(100_000);
			scenario.setToday('2027-03-03');
			scenario.runCommand(undoChange, change);
			expect(scenario.getPromiseStates()).toEqual(['broken']);
		});
	});
});

describe('findChangedInvoice', () => {
	it.each([
		['INV-1', []],
		[undefined, ['invoice-2']],
	])('should return %s for a message that includes %j', (expectedNumber, includedInvoiceIds) => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });

		const change = scenario.markSent('friendly', { includedInvoiceIds });

		expect(findChangedInvoice(change)?.number).toBe(expectedNumber);
	});
});
