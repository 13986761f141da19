import { buildPayment } from '@/__tests__/support/builders';
import { getFormErrors } from '@/__tests__/support/formErrors';
import { createScenario } from '@/__tests__/support/scenario';
import { createPromiseFormSchema } from '@/domain/forms/promiseForm';

/** EUR 600.00 is outstanding on 2027-03-02. */
function submitForm(values: object) {
	const scenario = createScenario({ payments: [buildPayment()] });
	const schema = createPromiseFormSchema(scenario.getInvoiceRecords(), scenario.getContext());
	return schema.safeParse({ promisedDate: '2027-03-02', amount: '', note: '', ...values });
}

describe('promise form', () => {
	it.each([
		[' ', undefined],
		['600', 60_000],
	])('should accept amount %j for today', (amount, amountMinor) => {
		expect(submitForm({ amount }).data).toEqual({
			invoiceId: 'invoice-1',
			promisedDate: '2027-03-02',
			amountMinor,
			note: '',
		});
	});

	it.each([
		['amount', 'Amount exceeds the outstanding €600.00', '600.01'],
		['amount', 'Amount must be greater than 0', '0'],
		['amount', 'Enter a number, like 1250.50', 'half'],
		['promisedDate', 'Choose today or a later date', '2027-03-01'],
		['note', 'Use at most 200 characters', 'N'.repeat(201)],
	])('should report at %s: %s', (field, expectedError, value) => {
		expect(getFormErrors(submitForm({ [field]: value }))).toEqual({ [field]: expectedError });
	});
});
