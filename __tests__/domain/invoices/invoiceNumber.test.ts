import { buildTimestamp } from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import { suggestInvoiceNumber } from '@/domain/invoices/invoiceNumber';

describe('suggestInvoiceNumber', () => {
	it.each([
		['7', '8'],
		['INV-009', 'INV-010'],
		['INV-999', 'INV-1000'],
		['2027-014', '2027-015'],
		['14/2027', '15/2027'],
		['2027-2026', '2027-2027'],
		['INV-2027', 'INV-2028'],
		['A12b', 'A13b'],
		['12345678901234567890', '12345678901234567891'],
		['Retainer', ''],
		[`${'N'.repeat(39)}9`, ''],
	])('should follow %p with %p', (number, expectedNumber) => {
		expect(suggestInvoiceNumber(buildInvoices({ number }))).toBe(expectedNumber);
	});

	it('should suggest nothing before the first invoice', () => {
		expect(suggestInvoiceNumber([])).toBe('');
	});

	it('should follow the invoice that was entered last', () => {
		const invoices = buildInvoices(
			{ number: 'A-1', createdAt: buildTimestamp('2027-02-20') },
			{ number: 'B-5' },
		);
		expect(suggestInvoiceNumber(invoices)).toBe('A-2');
	});

	it('should suggest a number of the maximum length', () => {
		expect(suggestInvoiceNumber(buildInvoices({ number: `${'N'.repeat(39)}1` }))).toHaveLength(40);
	});

	it('should skip numbers in use', () => {
		expect(suggestInvoiceNumber(buildInvoices({ number: 'a-2' }, { number: 'A-1' }))).toBe('A-3');
	});
});
