import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { ConflictError, RecordNotFoundError, ValidationError } from '@/domain/errors';
import { getInvoiceBalance, getOutstandingMinor } from '@/domain/invoices/balance';
import { archiveInvoice } from '@/domain/invoices/invoices';

describe('payments', () => {
	describe('logPayment', () => {
		it('should reduce the outstanding amount', () => {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			expect(getOutstandingMinor(scenario.getInvoiceRecords())).toBe(60_000);
		});

		it.each([
			['active', 59_999],
			['paid', 60_000],
		])(
			'should set the status to %s after payments of 40000 and %i',
			(expectedStatus, amountMinor) => {
				const scenario = createScenario();
				scenario.logPayment(40_000);
				scenario.logPayment(amountMinor);
				expect(scenario.getInvoice().status).toBe(expectedStatus);
			},
		);

		it('should mark an invoice paid after its final reminder', () => {
			const scenario = createScenario();
			scenario.markSent('final');
			scenario.logPayment(100_000);
			expect(scenario.getInvoice().status).toBe('paid');
		});

		it('should remove the follow-up date of a paid invoice', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			expect(scenario.getInvoice().nextFollowUpDate).toBeNull();
		});

		it('should count no days overdue for a paid invoice', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			expect(getInvoiceBalance(scenario.getInvoiceRecords(), '2027-04-01').daysOverdue).toBe(0);
		});

		it('should add a history event', () => {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			expect(scenario.getRecords().events).toMatchObject([
				{ kind: 'payment_logged', paymentId: scenario.getRecords().payments[0]?.id },
			]);
		});

		it.each([0, -1, 0.5, NaN, Infinity, 100_001])('should reject amountMinor %p', (amountMinor) => {
			expect(() => createScenario().logPayment(amountMinor)).toThrow(ValidationError);
		});

		it('should reject an archived invoice', () => {
			const scenario = createScenario({ invoices: buildInvoices({ status: 'archived' }) });
			expect(() => scenario.logPayment(100)).toThrow(ConflictError);
		});

		it('should reject an unknown invoice', () => {
			expect(() => createScenario().logPayment(100, { invoiceId: 'unknown' })).toThrow(
				RecordNotFoundError,
			);
		});

		it('should keep the reference of every other invoice', () => {
			const { before, after } = createScenario({ invoices: buildInvoices({}, {}) }).logPayment(100);
			expect(after.invoices[1]).toBe(before.invoices[1]);
		});
	});

	describe('deletePayment', () => {
		it('should return a paid invoice to the queue', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			scenario.deleteLastPayment();
			expect(scenario.getQueue().totals).toMatchObject([{ outstandingMinor: 100_000 }]);
		});

		it('should remove only that payment from the history', () => {
			const scenario = createScenario();
			scenario.logPayment(10_000);
			scenario.logPayment(20_000);
			scenario.deleteLastPayment();
			expect(scenario.getRecords().payments).toMatchObject([{ amountMinor: 10_000 }]);
			expect(scenario.getEventDescriptions()).toEqual(['Payment of €100.00 logged']);
		});

		it('should leave an archived invoice archived', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.deleteLastPayment();
			expect(scenario.getInvoice()).toMatchObject({
				status: 'archived',
				archivedFromStatus: 'active',
			});
		});

		it('should reject an unknown payment', () => {
			const scenario = createScenario();
			scenario.logPayment(100);
			expect(() => scenario.deleteLastPayment({ paymentId: 'unknown' })).toThrow(
				RecordNotFoundError,
			);
		});
	});
});
