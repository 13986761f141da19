import { buildInvoiceInput, buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { ValidationError } from '@/domain/errors';
import {
	archiveInvoice,
	deleteInvoice,
	saveInvoice,
	unarchiveInvoice,
} from '@/domain/invoices/invoices';

describe('invoices', () => {
	describe('adding', () => {
		it('should start active before step 1', () => {
			const scenario = createScenario();
			scenario.runCommand(
				saveInvoice,
				buildInvoiceInput({ number: ' A-1 ', dueDate: '2027-03-31' }),
			);
			expect(scenario.getInvoice('invoice-new')).toMatchObject({
				number: 'A-1',
				status: 'active',
				sequenceStep: 0,
				nextFollowUpDate: '2027-04-01',
			});
		});

		it('should add one invoice when saved twice', () => {
			const scenario = createScenario({ invoices: [] });
			const input = buildInvoiceInput({ client: { name: 'Birch' } });
			scenario.runCommand(saveInvoice, input);
			scenario.runCommand(saveInvoice, input);
			expect(scenario.getRecords()).toMatchObject({
				clients: [{ name: 'Birch' }],
				invoices: [{ id: 'invoice-new' }],
			});
		});

		it('should remember the currency', () => {
			const { after } = createScenario().runCommand(
				saveInvoice,
				buildInvoiceInput({ currency: 'JPY' }),
			);
			expect(after.settings.lastCurrency).toBe('JPY');
		});

		it('should save an inline client with the invoice', () => {
			const scenario = createScenario({ invoices: [] });
			scenario.runCommand(saveInvoice, buildInvoiceInput({ client: { name: ' Birch ' } }));
			expect(scenario.getQueue().upcoming).toMatchObject([{ client: { name: 'Birch' } }]);
		});

		it('should select the existing client whose name differs only in case or outer spaces', () => {
			const scenario = createScenario();
			scenario.runCommand(saveInvoice, buildInvoiceInput({ client: { name: ' ACME studio ' } }));
			expect(scenario.getInvoice('invoice-new').clientId).toBe('client-1');
		});

		it('should reject an inline client with an invalid invoice', () => {
			const input = buildInvoiceInput({ client: { name: 'Birch' }, amountMinor: 0 });
			expect(() => createScenario().runCommand(saveInvoice, input)).toThrow(ValidationError);
		});
	});

	describe('editing', () => {
		it('should mark the invoice paid when the amount equals the paid sum', () => {
			const scenario = createScenario();
			scenario.logPayment(9500);
			scenario.editInvoice({ amountMinor: 9500 });
			expect(scenario.getInvoice().status).toBe('paid');
		});

		it('should reopen a paid invoice whose amount is raised', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			scenario.editInvoice({ amountMinor: 100_001 });
			expect(scenario.getInvoice().status).toBe('active');
		});

		it.each([
			['2027-03-20', 1, '2027-03-28'],
			['2027-03-21', 0, '2027-03-22'],
			['2027-04-10', 0, '2027-04-11'],
		])(
			'should give the due date %s, set on 21 March, step %i with a follow-up on %s',
			(dueDate, sequenceStep, nextFollowUpDate) => {
				const scenario = createScenario({
					today: '2027-03-21',
					invoices: buildInvoices({ sequenceStep: 2 }),
				});
				scenario.editInvoice({ dueDate });
				expect(scenario.getInvoice()).toMatchObject({ sequenceStep, nextFollowUpDate });
			},
		);

		it('should keep the step when a future due date is unchanged', () => {
			const scenario = createScenario({
				today: '2027-02-20',
				invoices: buildInvoices({ sequenceStep: 2 }),
			});
			scenario.editInvoice({ notes: 'PO 12' });
			expect(scenario.getInvoice().sequenceStep).toBe(2);
		});

		it('should not remember an unchanged currency', () => {
			const scenario = createScenario({ settings: { lastCurrency: 'USD' } });
			expect(scenario.editInvoice({ notes: 'PO 12' }).after.settings.lastCurrency).toBe('USD');
		});

		it('should set only the update time', () => {
			const scenario = createScenario();
			scenario.editInvoice({ notes: 'PO 12' });
			expect(scenario.getInvoice()).toMatchObject({
				createdAt: '2027-02-01T12:00:00.000Z',
				updatedAt: '2027-03-02T12:00:01.000Z',
			});
		});

		it('should leave an archived invoice archived', () => {
			const scenario = createScenario({ invoices: buildInvoices({ status: 'archived' }) });
			scenario.editInvoice({ amountMinor: 1 });
			expect(scenario.getInvoice().status).toBe('archived');
		});
	});

	describe('archiving', () => {
		it('should remove the follow-up date', () => {
			const scenario = createScenario();
			scenario.runCommand(archiveInvoice, 'invoice-1');
			expect(scenario.getInvoice()).toMatchObject({ status: 'archived', nextFollowUpDate: null });
		});

		it.each([
			['active', 40_000],
			['paid', 100_000],
		])('should be reversed to %s with %i paid', (status, paidMinor) => {
			const scenario = createScenario();
			scenario.logPayment(paidMinor);
			scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.runCommand(unarchiveInvoice, 'invoice-1');
			expect(scenario.getInvoice()).toMatchObject({ status, archivedFromStatus: undefined });
		});
	});

	describe('deleting', () => {
		it('should remove every record of that invoice only', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			scenario.savePromise('2027-03-10');
			scenario.logPayment(100);
			scenario.logPayment(200, { invoiceId: 'invoice-2' });
			scenario.runCommand(deleteInvoice, 'invoice-1');
			expect(scenario.getRecords()).toMatchObject({
				clients: [{ id: 'client-1' }],
				invoices: [{ id: 'invoice-2' }],
				payments: [{ invoiceId: 'invoice-2' }],
				promises: [],
				events: [{ invoiceId: 'invoice-2' }],
			});
		});

		it('should release the invoice number', () => {
			const scenario = createScenario();
			scenario.runCommand(deleteInvoice, 'invoice-1');
			scenario.runCommand(saveInvoice, buildInvoiceInput({ number: 'INV-1' }));
			expect(scenario.getInvoice('invoice-new').number).toBe('INV-1');
		});
	});
});
