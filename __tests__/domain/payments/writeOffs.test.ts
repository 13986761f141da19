import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { ConflictError, FreeLimitError, ValidationError } from '@/domain/errors';
import { createExport } from '@/domain/export/exports';
import { getBalance } from '@/domain/invoices/balance';
import { unarchiveInvoice } from '@/domain/invoices/invoices';
import { findPaidDate } from '@/domain/payments/paymentHistory';
import { deleteWriteOff } from '@/domain/payments/writeOffs';
import { buildReports } from '@/domain/reports/reports';

function deleteFirstWriteOff(scenario: Scenario) {
	const writeOffId = scenario.getRecords().writeOffs[0]?.id ?? '';
	scenario.runCommand(deleteWriteOff, { invoiceId: 'invoice-1', writeOffId });
}

describe('write-offs', () => {
	describe('of the remainder after 985.00 of 1,000.00', () => {
		function createShortPaidScenario() {
			const scenario = createScenario();
			scenario.logPayment(98_500, { shouldWriteOffRemainder: true });
			return scenario;
		}

		it('should split the amount in the balance', () => {
			expect(getBalance(createShortPaidScenario().getInvoiceRecords())).toEqual({
				amountMinor: 100_000,
				receivedMinor: 98_500,
				writtenOffMinor: 1500,
				outstandingMinor: 0,
			});
		});

		it('should be reported apart from the collected amount', () => {
			const [report] = buildReports(createShortPaidScenario().getRecords(), '2027-03-02');
			expect([report?.collectedMonths.at(-1)?.amountMinor, report?.writtenOffMinor]).toEqual([
				98_500, 1500,
			]);
		});

		it.each([
			['all-invoices', 'INV-1,Acme Studio,2027-02-01,2027-03-01,EUR,1000.00,985.00,0.00,paid,0,'],
			['payments', 'INV-1,Acme Studio,2027-03-02,EUR,985.00,'],
		] as const)('should not be money in the %s export', (scope, expectedRow) => {
			const scenario = createShortPaidScenario();
			const { text } = createExport(scenario.getRecords(), scope, scenario.getContext());
			expect(text.trim().split('\r\n').slice(1)).toEqual([expectedRow]);
		});

		it('should be deleted with its payment', () => {
			const scenario = createShortPaidScenario();
			scenario.deleteLastPayment();
			expect(scenario.getInvoiceRecords()).toMatchObject({ writeOffs: [], events: [] });
		});

		it.each([
			[0, 100_000],
			[2000, 98_000],
			[0, 89_500],
		])('should be %i after its payment is edited to %i', (expectedMinor, amountMinor) => {
			const scenario = createShortPaidScenario();
			scenario.editLastPayment({ amountMinor, shouldWriteOffRemainder: true });
			expect(getBalance(scenario.getInvoiceRecords()).writtenOffMinor).toBe(expectedMinor);
		});

		it.each([undefined, 100_000])('should keep a promise for amountMinor %s', (amountMinor) => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10', { amountMinor });
			scenario.logPayment(98_500, { shouldWriteOffRemainder: true });
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});
	});

	it.each([
		['paid', 95_000, true],
		['active', 94_999, true],
		['active', 95_000, false],
	])(
		'should leave the invoice %s after %i with shouldWriteOffRemainder %s',
		(expectedStatus, amountMinor, shouldWriteOffRemainder) => {
			const scenario = createScenario();
			scenario.logPayment(amountMinor, { shouldWriteOffRemainder });
			expect(scenario.getInvoice().status).toBe(expectedStatus);
		},
	);

	describe('of a discount', () => {
		it("should lower the queue's total", () => {
			const scenario = createScenario();
			scenario.writeOff('discount', 20_000);
			expect(scenario.getQueue().totals).toMatchObject([{ outstandingMinor: 80_000 }]);
		});

		it.each([0, 100_001])('should reject %i', (amountMinor) => {
			expect(() => createScenario().writeOff('discount', amountMinor)).toThrow(ValidationError);
		});

		it("should not move the invoice's paid date", () => {
			const scenario = createScenario();
			scenario.logPayment(80_000);
			scenario.setToday('2027-04-20');
			scenario.writeOff('discount');
			expect(findPaidDate(scenario.getInvoiceRecords())).toBe('2027-03-02');
		});

		it.each([
			['kept', 98_500],
			['broken', 40_000],
		])('should leave a past promise %s when %i was paid on time', (expectedState, amountMinor) => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.logPayment(amountMinor);
			scenario.setToday('2027-03-12');
			scenario.writeOff('discount');
			expect(scenario.getPromiseStates()).toEqual([expectedState]);
		});

		it('should keep a promise for a part that arrived less a fee', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10', { amountMinor: 60_000 });
			scenario.logPayment(58_500);
			scenario.writeOff('discount', 1500);
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it('should limit what is left of a broken promise to the balance', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10', { amountMinor: 80_000 });
			scenario.setToday('2027-03-12');
			scenario.writeOff('discount', 50_000);
			expect(scenario.describeLatestPromise()).toBe('€500.00 promised for Mar 10');
		});

		it('should shorten a plan from its end', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-31', { amountMinor: 40_000, interval: 'monthly' });
			scenario.writeOff('discount', 30_000);
			expect(scenario.getInstalments()).toMatchObject([
				{ amountMinor: 40_000 },
				{ amountMinor: 30_000 },
			]);
		});

		it.each([
			[
				{ amountMinor: 19_999 },
				"Amount can't be less than the €200.00 already paid or written off",
			],
			[
				{ currency: 'USD' },
				"Currency can't change after a payment, a write-off or a promised amount",
			],
		])('should block the invoice edit %j', (fields, expectedMessage) => {
			const scenario = createScenario();
			scenario.writeOff('discount', 20_000);
			expect(() => scenario.editInvoice(fields)).toThrow(expectedMessage);
		});
	});

	describe('of a bad debt', () => {
		function createBadDebtScenario() {
			const scenario = createScenario({ invoices: buildInvoices({}, {}, {}, {}) });
			scenario.logPayment(40_000);
			scenario.savePromise('2027-03-10');
			scenario.writeOff('bad_debt');
			return scenario;
		}

		it('should take the whole balance', () => {
			expect(createBadDebtScenario().getRecords().writeOffs).toMatchObject([
				{ amountMinor: 60_000 },
			]);
		});

		it('should archive the invoice', () => {
			expect(createBadDebtScenario().getInvoice().status).toBe('archived');
		});

		it('should clear an open promise instead of keeping it', () => {
			expect(createBadDebtScenario().getPromiseStates()).toEqual(['cleared']);
		});

		it("should not count toward the client's usual delay", () => {
			expect(findPaidDate(createBadDebtScenario().getInvoiceRecords())).toBeUndefined();
		});

		it('should not become paid through Unarchive', () => {
			expect(() => createBadDebtScenario().runCommand(unarchiveInvoice, 'invoice-1')).toThrow(
				ConflictError,
			);
		});

		it('should return the balance to the queue when deleted', () => {
			const scenario = createBadDebtScenario();
			deleteFirstWriteOff(scenario);
			expect(scenario.getQueue().totals).toMatchObject([{ outstandingMinor: 360_000 }]);
		});

		it('should respect the Free limit when deleted', () => {
			const scenario = createBadDebtScenario();
			scenario.setPro(false);
			expect(() => deleteFirstWriteOff(scenario)).toThrow(FreeLimitError);
		});
	});
});
