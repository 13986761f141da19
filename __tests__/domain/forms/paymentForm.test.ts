import { buildPayment } from '@/__tests__/support/builders';
import { getFormErrors } from '@/__tests__/support/formErrors';
import { createScenario } from '@/__tests__/support/scenario';
import { createPaymentFormSchema } from '@/domain/forms/paymentForm';

/** EUR 600.00 is outstanding on 2027-03-02. */
function submitForm(values: object) {
	const scenario = createScenario({ payments: [buildPayment()] });
	const schema = createPaymentFormSchema(scenario.getInvoiceRecords(), scenario.getContext());
	return schema.safeParse({ amount: '600', date: '2027-03-02', note: '', ...values });
}

describe('payment form', () => {
	it('should accept the outstanding amount today', () => {
		expect(submitForm({ note: 'Transfer' }).data).toEqual({
			invoiceId: 'invoice-1',
			amountMinor: 60_000,
			date: '2027-03-02',
			note: 'Transfer',
		});
	});

	it.each([
		['amount', 'Amount exceeds the outstanding €600.00', '600.01'],
		['amount', 'Amount must be greater than 0', '0'],
		['amount', 'Enter an amount', ''],
		['date', "Payment date can't be in the future", '2027-03-03'],
		['date', 'Choose a date', ''],
		['note', 'Use at most 200 characters', 'N'.repeat(201)],
	])('should report at %s: %s', (field, expectedError, value) => {
		expect(getFormErrors(submitForm({ [field]: value }))).toEqual({ [field]: expectedError });
	});
});
