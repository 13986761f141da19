import { buildRecords } from '@/__tests__/support/builders';
import { buildCsv, type ImportSetup, planCsv } from '@/__tests__/support/importCsv';
import { buildInvoices } from '@/__tests__/support/scenario';
import { selectItems } from '@/domain/import/plan/selection';
import { getImportTotals } from '@/domain/import/plan/totals';

/** From the most overdue, these are lines 6, 3, 5, 2 and 4. */
const FIVE_INVOICES = buildCsv(
	{ 'Due date': '2027-02-20' },
	{ 'Due date': '2027-01-10' },
	{ 'Due date': '2027-03-20' },
	{ 'Due date': '2027-02-01' },
	{ 'Due date': '2026-12-24' },
);

async function selectOnFree(
	text: string,
	choices: [string, boolean][] = [],
	setup: ImportSetup = {},
) {
	const { plan, context } = await planCsv(text, { context: { isPro: false }, ...setup });
	return [...selectItems(plan, new Map(choices), context).items].map(({ key }) => key);
}

describe('selectItems on Free', () => {
	it('should fill the limit with the most overdue invoices', async () => {
		expect(await selectOnFree(FIVE_INVOICES)).toEqual(['line 3', 'line 5', 'line 6']);
	});

	it('should replace the least overdue of them with a selected invoice', async () => {
		expect(await selectOnFree(FIVE_INVOICES, [['line 4', true]])).toEqual([
			'line 3',
			'line 4',
			'line 6',
		]);
	});

	it('should select no other invoice for a deselected one', async () => {
		expect(await selectOnFree(FIVE_INVOICES, [['line 6', false]])).toEqual(['line 3', 'line 5']);
	});

	it.each(['Paid', 'Archived'])('should not count an invoice that is %s', async (status) => {
		expect(await selectOnFree(buildCsv({}, {}, {}, { Status: status }))).toHaveLength(4);
	});

	it.each([
		[true, ['invoice-1', 'line 5']],
		[false, []],
	])(
		'should count a stored invoice by whether its full payment is selected: %s',
		async (isSelected, expectedKeys) => {
			const records = buildRecords({ invoices: buildInvoices({}, {}, {}) });
			const text = buildCsv({ Status: 'Paid' }, {}, {}, {});

			expect(await selectOnFree(text, [['invoice-1', isSelected]], { records })).toEqual(
				expectedKeys,
			);
		},
	);

	it('should update stored invoices above the limit', async () => {
		const records = buildRecords({ invoices: buildInvoices({}, {}, {}, {}, {}) });

		expect(await selectOnFree(buildCsv({ Paid: '400' }), [], { records })).toEqual(['invoice-1']);
	});
});

describe('getImportTotals', () => {
	it('should return the outstanding total of each currency before and after the import', async () => {
		const records = buildRecords({ invoices: buildInvoices({}, { number: 'TYPED-1' }) });
		const text = buildCsv({ Currency: 'EUR', Paid: '400' }, { Currency: 'USD', Amount: '70' });
		const { plan } = await planCsv(text, { records });

		expect(getImportTotals(records, plan.changeItems)).toMatchObject([
			{ currency: 'EUR', previousOutstandingMinor: 200_000, outstandingMinor: 160_000 },
			{ currency: 'USD', previousOutstandingMinor: 0, outstandingMinor: 7000 },
		]);
	});
});
