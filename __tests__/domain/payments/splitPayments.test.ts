import { buildContext, buildPause, buildRecords } from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import { ConflictError, ValidationError } from '@/domain/errors';
import { getPayableInvoices, logSplitPayment } from '@/domain/payments/splitPayments';
import { type Invoice } from '@/types/records';

const TODAY = '2027-03-02';

describe('getPayableInvoices', () => {
	it('should group open invoices by currency, oldest due date first', () => {
		const invoices = buildInvoices({}, { currency: 'USD' }, { dueDate: '2027-02-15' });

		expect(getPayableInvoices(buildRecords({ invoices }), 'client-1', TODAY)).toMatchObject([
			{
				currency: 'EUR',
				balances: [{ invoice: { number: 'INV-3' } }, { invoice: { number: 'INV-1' } }],
			},
			{ currency: 'USD', balances: [{ invoice: { number: 'INV-2' } }] },
		]);
	});

	it('should list a disputed invoice last', () => {
		const pause = buildPause({ reason: 'disputed' });
		const invoices = buildInvoices({ dueDate: '2027-02-15', pause }, {});

		expect(getPayableInvoices(buildRecords({ invoices }), 'client-1', TODAY)).toMatchObject([
			{ balances: [{ invoice: { number: 'INV-2' } }, { invoice: { number: 'INV-1' } }] },
		]);
	});
});

describe('logSplitPayment', () => {
	const fullAllocation = { invoiceId: 'invoice-1', amountMinor: 100_000 };
	const partialAllocation = { invoiceId: 'invoice-2', amountMinor: 20_000 };

	function logAllocations(
		allocations: (typeof fullAllocation)[],
		secondInvoice: Partial<Invoice> = {},
	) {
		const records = buildRecords({ invoices: buildInvoices({}, secondInvoice) });
		return logSplitPayment(
			records,
			{ allocations, date: '2027-03-01', note: 'Transfer' },
			buildContext(),
		);
	}

	it('should log one payment per allocation with the common details', () => {
		expect(logAllocations([fullAllocation, partialAllocation]).payments).toMatchObject([
			{ invoiceId: 'invoice-1', amountMinor: 100_000, date: '2027-03-01', note: 'Transfer' },
			{ invoiceId: 'invoice-2', amountMinor: 20_000, date: '2027-03-01', note: 'Transfer' },
		]);
	});

	it('should mark only the fully covered invoice as paid', () => {
		const { invoices } = logAllocations([fullAllocation, partialAllocation]);

		expect(invoices.map(({ status }) => status)).toEqual(['paid', 'active']);
	});

	it('should add a history event to each invoice', () => {
		expect(logAllocations([fullAllocation, partialAllocation]).events).toMatchObject([
			{ invoiceId: 'invoice-1', kind: 'payment_logged' },
			{ invoiceId: 'invoice-2', kind: 'payment_logged' },
		]);
	});

	it.each([0, 100_001])('should reject an allocation of %i', (amountMinor) => {
		expect(() => logAllocations([fullAllocation, { ...partialAllocation, amountMinor }])).toThrow(
			ValidationError,
		);
	});

	it.each<Partial<Invoice>>([
		{ currency: 'USD' },
		{ clientId: 'client-2' },
		{ status: 'archived' },
	])('should reject a second invoice with %j', (secondInvoice) => {
		expect(() => logAllocations([fullAllocation, partialAllocation], secondInvoice)).toThrow(
			ConflictError,
		);
	});

	it('should reject two allocations for one invoice', () => {
		expect(() => logAllocations([fullAllocation, fullAllocation])).toThrow(ConflictError);
	});

	it('should reject an empty list of allocations', () => {
		expect(() => logAllocations([])).toThrow(ConflictError);
	});
});
