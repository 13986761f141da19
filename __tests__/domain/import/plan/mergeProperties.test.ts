import fc from 'fast-check';

import { importFiles } from '@/__tests__/support/importScenario';
import { getImportTotals } from '@/domain/import/plan/totals';
import { writeOffInvoice } from '@/domain/payments/writeOffs';
import { enforceIntegrity } from '@/domain/records/integrity';
import { recordCollectionsSchema } from '@/types/records';

type ImportScenario = Awaited<ReturnType<typeof importFiles>>;
type Cells = Record<string, string>;

const invoiceId = 'invoice-1';
const SELECT_CHANGES = { choicesByKind: { changed: true } };

const EDITS: ((scenario: ImportScenario) => unknown)[] = [
	() => undefined,
	(scenario) => scenario.logPayment(10_000),
	(scenario) => scenario.editInvoice({ amountMinor: 200_000 }),
	(scenario) => scenario.savePromise('2027-03-10'),
	(scenario) =>
		scenario.runCommand(writeOffInvoice, { invoiceId, reason: 'discount', amountMinor: 10_000 }),
	(scenario) => scenario.runCommand(writeOffInvoice, { invoiceId, reason: 'bad_debt' }),
];

/** Every amount is a multiple of 100.00, so each edit is valid on an active invoice. */
const cellsArbitrary = fc
	.record({
		paid: fc.constantFrom(0, 100, 400, 900),
		credited: fc.constantFrom(0, 0, 100),
		balance: fc.constantFrom(0, 100, 600),
		layoutIndex: fc.nat(4),
	})
	.filter(({ paid, balance }) => paid + balance > 0)
	.map(({ paid, credited, balance, layoutIndex }): Cells => {
		const layouts: Cells[] = [
			{ Paid: `${paid}.00`, Balance: `${balance}.00` },
			{ Paid: `${paid}.00` },
			{ Balance: `${balance}.00` },
			{ Status: 'Void' },
		];
		return { Amount: `${paid + credited + balance}.00`, ...layouts[layoutIndex] };
	});

const stepsArbitrary = fc.array(
	fc.record({
		applyEdit: fc.constantFrom(...EDITS),
		cells: fc.option(cellsArbitrary),
		isSelected: fc.boolean(),
	}),
	{ maxLength: 6 },
);

/** Checks the import of one more file after random edits and imports of one invoice. */
async function checkNextImport(check: (scenario: ImportScenario, cells: Cells) => Promise<void>) {
	const property = fc.asyncProperty(stepsArbitrary, cellsArbitrary, async (steps, nextCells) => {
		const scenario = await importFiles([{}]);
		for (const { applyEdit, cells, isSelected } of steps) {
			if (scenario.getInvoice().status === 'active') applyEdit(scenario);
			if (cells) await scenario.importFile([cells], { choicesByKind: { changed: isSelected } });
		}
		await check(scenario, nextCells);
	});
	await fc.assert(property, { seed: 1, numRuns: 60 });
}

describe('an import after random edits and imports', () => {
	it('should leave the total that its preview shows', () =>
		checkNextImport(async (scenario, cells) => {
			const { records, changeItems } = await scenario.planFile([cells]);

			await scenario.importFile([cells], SELECT_CHANGES);

			expect(getImportTotals(records, changeItems)).toMatchObject([
				{ outstandingMinor: scenario.getQueue().totals[0]?.outstandingMinor ?? 0 },
			]);
		}));

	it('should leave records that a restore accepts', () =>
		checkNextImport(async (scenario, cells) => {
			const { after } = await scenario.importFile([cells], SELECT_CHANGES);
			const onProblem = jest.fn();

			await enforceIntegrity(recordCollectionsSchema.parse(after), onProblem, () =>
				Promise.resolve(),
			);

			expect(onProblem).not.toHaveBeenCalled();
		}));

	it('should keep every payment that was logged by hand', () =>
		checkNextImport(async (scenario, cells) => {
			const { before, after } = await scenario.importFile([cells], SELECT_CHANGES);

			expect(after.payments).toEqual(
				expect.arrayContaining(before.payments.filter(({ isImported }) => !isImported)),
			);
		}));

	it('should change nothing when it is repeated', () =>
		checkNextImport(async (scenario, cells) => {
			await scenario.importFile([cells]);

			const { before, after } = await scenario.importFile([cells]);

			expect(after).toEqual(before);
		}));
});
