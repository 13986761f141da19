import {
	buildClient,
	buildContext,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildInvoiceInput } from '@/__tests__/support/scenario';
import { type InvoiceInput, validateInvoice } from '@/domain/invoices/invoiceValidation';

function getInvalidFields(fields: Partial<InvoiceInput>, overrides: RecordOverrides = {}) {
	const records = buildRecords({
		clients: [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })],
		invoices: [buildInvoice({ number: 'INV-7' })],
		...overrides,
	});
	const errors = validateInvoice(records, buildInvoiceInput(fields), buildContext());
	return Object.keys(errors).filter((field) => errors[field]);
}

describe('validateInvoice', () => {
	describe('for a new invoice', () => {
		it.each<[string, Partial<InvoiceInput>]>([
			['a due date on the issue date', { issueDate: '2027-03-01', dueDate: '2027-03-01' }],
			['the widest date range', { issueDate: '1900-01-01', dueDate: '2999-12-31' }],
			['the smallest amount', { amountMinor: 1 }],
			['the largest amount', { amountMinor: 99_999_999_999 }],
			['a number of 40 characters', { number: 'N'.repeat(40) }],
			['a client name of 80 characters', { client: { name: 'N'.repeat(80) } }],
			["another client's number", { number: 'INV-7', client: { id: 'client-2' } }],
		])('should accept %s', (_description, fields) => {
			expect(getInvalidFields(fields)).toEqual([]);
		});

		it.each<[string, Partial<InvoiceInput>, string]>([
			[
				'a due date before the issue date',
				{ issueDate: '2027-03-01', dueDate: '2027-02-28' },
				'dueDate',
			],
			['a date that does not exist', { issueDate: '2027-02-29' }, 'issueDate'],
			['a due date whose steps have a five-digit year', { dueDate: '9999-12-31' }, 'dueDate'],
			['a placeholder issue date', { issueDate: '0001-01-01' }, 'issueDate'],
			['an amount of 0', { amountMinor: 0 }, 'amount'],
			['an amount above 999,999,999.99', { amountMinor: 100_000_000_000 }, 'amount'],
			['a JPY amount above that', { amountMinor: 1_000_000_000, currency: 'JPY' }, 'amount'],
			['a currency outside ISO 4217', { currency: 'ABC' }, 'currency'],
			['a blank number', { number: '  ' }, 'number'],
			['a number of 41 characters', { number: 'N'.repeat(41) }, 'number'],
			['a used number in other case and spacing', { number: ' inv-7 ' }, 'number'],
			[
				'a used number of a client chosen by name',
				{ number: 'INV-7', client: { name: 'acme studio' } },
				'number',
			],
			['an unknown client', { client: { id: '' } }, 'clientId'],
			['a blank client name', { client: { name: ' ' } }, 'clientName'],
			['a client name of 81 characters', { client: { name: 'N'.repeat(81) } }, 'clientName'],
			['notes of 1,001 characters', { notes: 'N'.repeat(1001) }, 'notes'],
		])('should reject %s', (_description, fields, expectedField) => {
			expect(getInvalidFields(fields)).toEqual([expectedField]);
		});
	});

	describe('for an edit', () => {
		it("should accept the invoice's own number", () => {
			expect(getInvalidFields({ id: 'invoice-1', number: 'INV-7' })).toEqual([]);
		});

		it('should reject an amount below the paid sum', () => {
			const payments = [buildPayment({ amountMinor: 9500 })];
			expect(getInvalidFields({ id: 'invoice-1', amountMinor: 9499 }, { payments })).toEqual([
				'amount',
			]);
		});

		it.each([
			['a payment', { payments: [buildPayment()] }],
			['a promised amount', { promises: [buildPromise({ amountMinor: 100 })] }],
		])('should lock the currency after %s', (_description, overrides) => {
			expect(getInvalidFields({ id: 'invoice-1', currency: 'USD' }, overrides)).toEqual([
				'currency',
			]);
		});

		it('should unlock the currency when the promised amount is cleared', () => {
			const promises = [buildPromise({ amountMinor: 100, state: 'cleared' })];
			expect(getInvalidFields({ id: 'invoice-1', currency: 'USD' }, { promises })).toEqual([]);
		});

		it('should not lock the currency after a promise without an amount', () => {
			expect(
				getInvalidFields({ id: 'invoice-1', currency: 'USD' }, { promises: [buildPromise()] }),
			).toEqual([]);
		});
	});
});
