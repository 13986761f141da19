import { buildContext, buildRecords } from '@/__tests__/support/builders';
import { getFormErrors } from '@/__tests__/support/formErrors';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getActiveBalances } from '@/domain/clients/clientSummaries';
import { createSplitPaymentFormSchema, resolveSplit } from '@/domain/forms/splitPaymentForm';

/** Typed allocations by invoice: 1 is `invoice-1`. */
type TypedTexts = Record<number, string>;

const context = buildContext({ today: '2027-03-02' });
const invoices = buildInvoices(
	{ amountMinor: 100_000 },
	{ amountMinor: 60_000 },
	{ amountMinor: 80_000 },
	{ amountMinor: 45_000 },
);
const payable = {
	currency: 'EUR',
	balances: getActiveBalances(buildRecords({ invoices }), 'client-1', context.today),
};

function buildValues(amount: string | null, typedTexts: TypedTexts = {}) {
	const allocations = Object.entries(typedTexts).map(([position, text]) => ({
		invoiceId: `invoice-${position}`,
		text,
	}));
	return { amount, allocations, date: '2027-03-02', note: '' };
}

describe('resolveSplit over 1,000, 600, 800 and 450', () => {
	it.each<[string | null, TypedTexts, string[]]>([
		[null, {}, ['1000.00', '600.00', '800.00', '450.00']],
		['1200', {}, ['1000.00', '200.00', '', '']],
		['99,5', {}, ['99.50', '', '', '']],
		['abc', {}, ['', '', '', '']],
		['1900', { 1: '500', 4: '' }, ['500', '600.00', '800.00', '']],
		['1200', { 3: '700' }, ['500.00', '', '700', '']],
		['100', { 2: '300' }, ['', '300', '', '']],
	])('should spread amount %j around %j as %j', (amount, typedTexts, expectedTexts) => {
		const { allocations } = resolveSplit(buildValues(amount, typedTexts), payable, context);
		expect(allocations.map(({ text }) => text)).toEqual(expectedTexts);
	});

	it('should make an untyped amount the sum of the allocations', () => {
		const { total } = resolveSplit(buildValues(null, { 1: '500', 4: '' }), payable, context);
		expect(total).toEqual({ text: '1900.00', amountMinor: 190_000 });
	});

	it.each<[number, string, TypedTexts]>([
		[0, '1200', {}],
		[10_000, '2000', { 1: '500', 4: '' }],
		[-20_000, '100', { 2: '300' }],
	])('should leave %i of %s unassigned with %j', (expectedMinor, amount, typedTexts) => {
		expect(resolveSplit(buildValues(amount, typedTexts), payable, context).unassignedMinor).toBe(
			expectedMinor,
		);
	});

	it("should use the device's decimal separator", () => {
		const locale = { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' } as const;
		expect(resolveSplit(buildValues(null), payable, buildContext({ locale })).total.text).toBe(
			'2850,00',
		);
	});
});

describe('createSplitPaymentFormSchema', () => {
	const schema = createSplitPaymentFormSchema(payable, context);

	it.each([null, '1900'])('should save the allocations that are shown with amount %j', (amount) => {
		expect(schema.parse(buildValues(amount, { 1: '500', 4: '' })).allocations).toEqual([
			{ invoiceId: 'invoice-1', amountMinor: 50_000 },
			{ invoiceId: 'invoice-2', amountMinor: 60_000 },
			{ invoiceId: 'invoice-3', amountMinor: 80_000 },
		]);
	});

	it.each(['', ' ', '0'])('should omit an allocation of %j', (text) => {
		expect(schema.parse(buildValues('150', { 1: text })).allocations).toEqual([
			{ invoiceId: 'invoice-2', amountMinor: 15_000 },
		]);
	});

	it.each<[string, TypedTexts, string, string]>([
		['', {}, 'amount', 'Enter an amount'],
		['0', {}, 'amount', 'Amount must be greater than 0'],
		['2850.01', {}, 'amount', 'Amount exceeds the outstanding €2,850.00'],
		['2000', { 1: '500', 4: '' }, 'amount', 'The amounts below add up to €1,900.00'],
		['700', { 2: '700' }, 'allocations', 'Amount exceeds the outstanding €600.00'],
		['700', { 2: 'abc' }, 'allocations', 'Enter a number, like 1250.50'],
		['700', { 2: '-50' }, 'allocations', 'Amount must be greater than 0'],
	])('should reject amount %j with %j at %s', (amount, typedTexts, field, expectedMessage) => {
		expect(getFormErrors(schema.safeParse(buildValues(amount, typedTexts)))).toEqual({
			[field]: expectedMessage,
		});
	});

	it('should reject a future date', () => {
		const result = schema.safeParse({ ...buildValues(null), date: '2027-03-03' });
		expect(getFormErrors(result)).toEqual({ date: "Payment date can't be in the future" });
	});
});
