import { buildPayment } from '@/__tests__/support/builders';
import { buildInvoiceInput, buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { FreeLimitError } from '@/domain/errors';
import { archiveInvoice, saveInvoice, unarchiveInvoice } from '@/domain/invoices/invoices';
import { canActivateInvoice, getRemainingActiveCount } from '@/domain/invoices/limits';

/** `invoice-1` is paid, and three others are active. */
function createScenarioAtLimit() {
	return createScenario({
		isPro: false,
		invoices: buildInvoices({}, {}, {}, {}),
		payments: [buildPayment({ amountMinor: 100_000 })],
	});
}

describe('the Free limit', () => {
	describe('below it', () => {
		it('should count active invoices only', () => {
			const invoices = buildInvoices({}, {}, { status: 'paid' }, { status: 'archived' });
			expect(getRemainingActiveCount(invoices, false)).toBe(1);
		});

		it('should accept a third active invoice', () => {
			const scenario = createScenario({ isPro: false, invoices: buildInvoices({}, {}) });
			scenario.runCommand(saveInvoice, buildInvoiceInput());
			expect(scenario.getRecords().invoices).toHaveLength(3);
		});
	});

	describe('at it', () => {
		it.each([true, false])('should allow another invoice exactly on Pro (isPro %s)', (isPro) => {
			expect(canActivateInvoice(buildInvoices({}, {}, {}), isPro)).toBe(isPro);
		});

		it('should reject a new invoice', () => {
			expect(() => createScenarioAtLimit().runCommand(saveInvoice, buildInvoiceInput())).toThrow(
				FreeLimitError,
			);
		});

		it("should reject raising a paid invoice's amount", () => {
			expect(() => createScenarioAtLimit().editInvoice({ amountMinor: 100_001 })).toThrow(
				FreeLimitError,
			);
		});

		it('should reject deleting a payment that reopens its invoice', () => {
			expect(() => createScenarioAtLimit().deleteLastPayment()).toThrow(FreeLimitError);
		});

		it('should accept deleting that payment together with archiving', () => {
			const scenario = createScenarioAtLimit();
			scenario.deleteLastPayment({ shouldArchive: true });
			expect(scenario.getInvoiceRecords()).toMatchObject({
				invoice: { status: 'archived' },
				payments: [],
			});
		});

		it('should reject unarchiving to active', () => {
			const scenario = createScenario({
				isPro: false,
				invoices: buildInvoices({ status: 'archived' }, {}, {}, {}),
			});
			expect(() => scenario.runCommand(unarchiveInvoice, 'invoice-1')).toThrow(FreeLimitError);
		});

		it('should accept unarchiving to paid', () => {
			const scenario = createScenarioAtLimit();
			scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.runCommand(unarchiveInvoice, 'invoice-1');
			expect(scenario.getInvoice().status).toBe('paid');
		});
	});

	describe('above it, after Pro lapses', () => {
		const options = { isPro: false, invoices: buildInvoices({}, {}, {}, {}) };

		it('should keep invoices editable', () => {
			const scenario = createScenario(options);
			scenario.editInvoice({ amountMinor: 200_000 });
			expect(scenario.getInvoice().amountMinor).toBe(200_000);
		});

		it('should keep invoices payable', () => {
			const scenario = createScenario(options);
			scenario.logPayment(100);
			expect(scenario.getRecords().payments).toHaveLength(1);
		});

		it('should reject a new invoice until fewer than three are active', () => {
			const scenario = createScenario(options);
			scenario.logPayment(100_000);
			expect(() => scenario.runCommand(saveInvoice, buildInvoiceInput())).toThrow(FreeLimitError);
		});
	});
});
