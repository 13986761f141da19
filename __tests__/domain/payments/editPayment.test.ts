import { buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { FreeLimitError } from '@/domain/errors';
import { isBeforeIssueDate } from '@/domain/payments/payments';

/** `invoice-1` is paid by one payment, and three other invoices are active. */
function createPaidScenario(isPro = true) {
	const scenario = createScenario({ invoices: buildInvoices({}, {}, {}, {}), isPro });
	scenario.logPayment(100_000);
	return scenario;
}

describe('editPayment', () => {
	it('should show the new amount in the history', () => {
		const scenario = createPaidScenario();
		scenario.editLastPayment({ amountMinor: 10_000 });
		expect(scenario.getEventDescriptions()).toEqual(['Payment of €100.00 logged']);
	});

	it('should reopen a paid invoice', () => {
		const scenario = createPaidScenario();
		scenario.editLastPayment({ amountMinor: 10_000 });
		expect(scenario.getInvoice().status).toBe('active');
	});

	it('should reject more than the other payments leave outstanding', () => {
		expect(() => createPaidScenario().editLastPayment({ amountMinor: 100_001 })).toThrow(
			'Amount exceeds the outstanding €1,000.00',
		);
	});

	it('should not reopen an invoice at the Free limit', () => {
		expect(() => createPaidScenario(false).editLastPayment({ amountMinor: 10_000 })).toThrow(
			FreeLimitError,
		);
	});

	it.each([
		['archived', { shouldArchive: true }],
		['paid', { shouldWriteOffRemainder: true }],
	])('should leave the invoice %s at the Free limit with %j', (expectedStatus, fields) => {
		const scenario = createPaidScenario(false);
		scenario.editLastPayment({ amountMinor: 98_500, ...fields });
		expect(scenario.getInvoice().status).toBe(expectedStatus);
	});

	it.each([
		[true, '2027-03-01'],
		[undefined, '2027-02-20'],
	])('should leave isDateEstimated %s with the date %s', (expectedValue, date) => {
		const scenario = createScenario({
			payments: [buildPayment({ date: '2027-03-01', isDateEstimated: true })],
		});
		scenario.editLastPayment({ date });
		expect(scenario.getRecords().payments[0]?.isDateEstimated).toBe(expectedValue);
	});
});

describe('isBeforeIssueDate', () => {
	it.each([
		[true, '2027-01-31'],
		[false, '2027-02-01'],
	])('should be %s for %s', (expected, date) => {
		expect(isBeforeIssueDate(date, buildInvoice({ issueDate: '2027-02-01' }))).toBe(expected);
	});
});
