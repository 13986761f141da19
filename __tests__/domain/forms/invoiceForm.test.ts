import { buildContext, buildInvoice, buildRecords } from '@/__tests__/support/builders';
import { getFormErrors } from '@/__tests__/support/formErrors';
import {
	createInvoiceFormSchema,
	getInvoiceValues,
	getNewInvoiceValues,
	type InvoiceFormValues,
} from '@/domain/forms/invoiceForm';

const GERMAN_CONTEXT = buildContext({
	locale: { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' },
});

function submitForm(
	values: Partial<InvoiceFormValues>,
	invoice = buildInvoice(),
	context = buildContext(),
) {
	const schema = createInvoiceFormSchema(
		buildRecords({ invoices: [invoice] }),
		invoice.id,
		context,
	);
	return schema.safeParse({ ...getInvoiceValues(invoice, context), ...values });
}

describe('invoice form', () => {
	describe('initial values', () => {
		it('should ask for a new client when there is none', () => {
			expect(getNewInvoiceValues(buildRecords(), undefined, buildContext()).isNewClient).toBe(true);
		});

		it('should continue from the last invoice', () => {
			const records = buildRecords({
				invoices: [
					buildInvoice({ currency: 'GBP', issueDate: '2027-01-01', dueDate: '2027-01-15' }),
				],
			});
			expect(getNewInvoiceValues(records, 'client-1', buildContext())).toMatchObject({
				isNewClient: false,
				clientId: 'client-1',
				number: 'INV-2',
				currency: 'GBP',
				issueDate: '2027-03-02',
				dueDate: '2027-03-16',
			});
		});
	});

	describe('submitting', () => {
		it('should read a decimal comma', () => {
			expect(
				submitForm({ amount: '123,00' }, buildInvoice(), GERMAN_CONTEXT).data?.amountMinor,
			).toBe(12_300);
		});

		it('should leave an unedited amount with three decimals unchanged', () => {
			const invoice = buildInvoice({ currency: 'BHD', amountMinor: 12_435 });
			expect(submitForm({}, invoice, GERMAN_CONTEXT).data?.amountMinor).toBe(12_435);
		});

		it('should keep an unedited reference', () => {
			expect(submitForm({}, buildInvoice({ reference: 'PO 7731' })).data?.reference).toBe(
				'PO 7731',
			);
		});

		it('should keep the major units when the currency changes', () => {
			const invoice = buildInvoice({ currency: 'CZK', amountMinor: 25_000 });
			expect(submitForm({ currency: 'JPY' }, invoice).data?.amountMinor).toBe(250);
		});

		it('should use the typed name for a new client', () => {
			expect(submitForm({ isNewClient: true, clientName: 'Birch' }).data?.client).toEqual({
				name: 'Birch',
			});
		});

		it.each([
			['', 'EUR', 'Enter an amount'],
			['abc', 'EUR', 'Enter a number, like 1250.50'],
			['0', 'EUR', 'Amount must be greater than 0'],
			['-5', 'EUR', 'Amount must be greater than 0'],
			['1.005', 'EUR', 'EUR amounts have at most 2 decimals'],
			['8.5', 'JPY', 'JPY amounts have no decimals'],
			['1000000000', 'EUR', "Amount can't be more than €999,999,999.99"],
		])('should reject %j %s with %p', (amount, currency, expectedError) => {
			expect(getFormErrors(submitForm({ amount, currency }))).toEqual({ amount: expectedError });
		});

		it.each(['', 'ABC'])('should report currency %j at its field', (currency) => {
			expect(getFormErrors(submitForm({ currency }))).toEqual({
				currency: 'Choose a currency from the list',
			});
		});

		it('should report every invalid field at once', () => {
			const errors = getFormErrors(
				submitForm({ clientId: '', number: '', amount: '', dueDate: '2027-01-01' }),
			);
			expect(Object.keys(errors).sort()).toEqual(['amount', 'clientId', 'dueDate', 'number']);
		});
	});
});
