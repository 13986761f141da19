import { buildContext, buildRecords } from '@/__tests__/support/builders';
import { getFormErrors } from '@/__tests__/support/formErrors';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getActiveBalances } from '@/domain/clients/clientSummaries';
import {
	createSplitPaymentFormSchema,
	getFullPaymentValues,
	getAllocationTexts,
	type SplitPaymentValues,
} from '@/domain/forms/splitPaymentForm';

const context = buildContext({ today: '2027-03-02' });
const records = buildRecords({
	invoices: buildInvoices({ amountMinor: 10_000 }, { amountMinor: 20_050 }),
});
const payable = {
	currency: 'EUR',
	balances: getActiveBalances(records, 'client-1', context.today),
};

function parseValues(overrides: Partial<SplitPaymentValues>) {
	const values = {
		amount: '150',
		allocations: ['100', '50'],
		date: '2027-03-02',
		note: '',
		...overrides,
	};
	return createSplitPaymentFormSchema(payable, context).safeParse(values);
}

describe('getAllocationTexts', () => {
	it.each([
		['150', ['100.00', '50.00']],
		['99,5', ['99.50', '']],
		['', ['', '']],
		['abc', ['', '']],
	])('should split %j as %j', (amountText, expectedTexts) => {
		expect(getAllocationTexts(amountText, payable, context)).toEqual(expectedTexts);
	});
});

describe('getFullPaymentValues', () => {
	it("should fill in every balance with the device's decimal separator", () => {
		const locale = { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' } as const;

		const values = getFullPaymentValues(payable, buildContext({ locale }));

		expect(values).toEqual({ amount: '300,50', allocations: ['100,00', '200,50'] });
	});
});

describe('createSplitPaymentFormSchema', () => {
	it('should convert the allocations to minor units', () => {
		expect(
			parseValues({ amount: '150', allocations: ['99.5', '50.50'] }).data?.allocations,
		).toEqual([
			{ invoiceId: 'invoice-1', amountMinor: 9950 },
			{ invoiceId: 'invoice-2', amountMinor: 5050 },
		]);
	});

	it.each(['', ' ', '0'])('should omit an allocation of %j', (allocationText) => {
		const result = parseValues({ amount: '150', allocations: [allocationText, '150'] });

		expect(result.data?.allocations).toEqual([{ invoiceId: 'invoice-2', amountMinor: 15_000 }]);
	});

	it.each<[Partial<SplitPaymentValues>, string, string]>([
		[{ amount: '' }, 'amount', 'Enter an amount'],
		[{ amount: '0', allocations: ['', ''] }, 'amount', 'Amount must be greater than 0'],
		[{ amount: '300.51' }, 'amount', 'Amount exceeds the outstanding €300.50'],
		[
			{ amount: '150', allocations: ['100', '49.99'] },
			'amount',
			'The amounts below add up to €149.99',
		],
		[{ allocations: ['150', ''] }, 'allocations.0', 'Amount exceeds the outstanding €100.00'],
		[{ allocations: ['100', 'abc'] }, 'allocations.1', 'Enter a number, like 1250.50'],
		[{ allocations: ['-50', '200'] }, 'allocations.0', 'Amount must be greater than 0'],
		[{ date: '2027-03-03' }, 'date', "Payment date can't be in the future"],
	])('should reject %j at %s', (values, field, expectedMessage) => {
		expect(getFormErrors(parseValues(values))[field]).toBe(expectedMessage);
	});
});
