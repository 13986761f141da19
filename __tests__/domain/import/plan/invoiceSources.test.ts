import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { createImportScenario, importFiles } from '@/__tests__/support/importScenario';
import { buildInvoices } from '@/__tests__/support/scenario';
import type { ImportPlan } from '@/domain/import/plan/plan';

const OTHER_SOURCE_CELLS = { Client: 'Birch', Number: 'B-1' };

function getMissingNumbers({ changeItems }: ImportPlan): string[] {
	return changeItems.flatMap((item) =>
		item.kind === 'missing' ? [item.stored.invoice.number] : [],
	);
}

describe('invoices that are not in the file', () => {
	it('should be offered deselected', async () => {
		const scenario = await importFiles([{}, {}]);

		expect((await scenario.planFile([{ Number: 'INV-2' }])).changeItems).toMatchObject([
			{ kind: 'missing', isSuggested: false, values: { number: 'INV-1' } },
		]);
	});

	it('should be paid when selected', async () => {
		const scenario = await importFiles([{}, {}]);

		await scenario.importFile([{ Number: 'INV-2' }], { choicesByKind: { missing: true } });

		expect(scenario.getInvoice().status).toBe('paid');
	});

	it('should be offered for reopening when a file lists them again', async () => {
		const scenario = await importFiles([{ Balance: '1000' }, { Balance: '1000' }]);
		await scenario.importFile([{ Number: 'INV-2', Balance: '1000' }], {
			choicesByKind: { missing: true },
		});

		const { changeItems } = await scenario.planFile([{ Balance: '1000' }, { Balance: '1000' }]);

		expect(changeItems).toMatchObject([{ isSuggested: false, outstandingMinor: 100_000 }]);
	});

	it('should be offered when the same layout has only new invoices', async () => {
		const scenario = await importFiles([{}]);

		expect(getMissingNumbers(await scenario.planFile([{ Number: 'INV-2' }]))).toEqual(['INV-1']);
	});

	it('should be offered again after a file that had only new invoices of their client', async () => {
		const scenario = await importFiles([{}], [{ Number: 'INV-2' }]);

		expect(getMissingNumbers(await scenario.planFile([{ Number: 'INV-2' }]))).toEqual(['INV-1']);
	});

	it('should be offered again after a report without open invoices', async () => {
		const emptyReport = 'Client,Number,Amount,Due date\nTotal,,0.00,';
		const scenario = await importFiles([{}], emptyReport);

		expect(getMissingNumbers(await scenario.planFile(emptyReport))).toEqual(['INV-1']);
	});

	it('should be offered by another report of the same source', async () => {
		const scenario = await importFiles([{}, {}]);

		expect(getMissingNumbers(await scenario.planFile([{ Balance: '1000' }]))).toEqual(['INV-2']);
	});

	it('should not include those of a source with another layout', async () => {
		const scenario = await importFiles([{}]);

		expect(
			getMissingNumbers(await scenario.planFile([{ ...OTHER_SOURCE_CELLS, Paid: '0' }])),
		).toEqual([]);
	});

	it('should not include those of another source with the same layout', async () => {
		const scenario = await importFiles([{}], [OTHER_SOURCE_CELLS]);

		expect(getMissingNumbers(await scenario.planFile([{}]))).toEqual([]);
	});

	it('should not include those of a source that shares one invoice of several', async () => {
		const scenario = await importFiles([{}, {}, {}]);

		const plan = await scenario.planFile([
			{ Paid: '0' },
			OTHER_SOURCE_CELLS,
			{ Client: 'Birch', Number: 'B-2' },
		]);

		expect(getMissingNumbers(plan)).toEqual([]);
	});

	it('should not include one that was typed by hand', async () => {
		const scenario = createImportScenario({ invoices: [buildInvoice()] });
		await scenario.importFile([{ Number: 'INV-2' }]);

		expect(getMissingNumbers(await scenario.planFile([{ Number: 'INV-2' }]))).toEqual([]);
	});

	it('should include one whose number only a credit note has', async () => {
		const scenario = await importFiles([{ Type: 'Invoice' }, { Type: 'Invoice' }]);

		const plan = await scenario.planFile([
			{ Type: 'Invoice' },
			{ Client: 'Birch', Type: 'Credit note' },
		]);

		expect(getMissingNumbers(plan)).toEqual(['INV-2']);
	});

	it('should not include a paid one', async () => {
		const scenario = await importFiles([{ Paid: '0' }, { Paid: '1000' }]);

		expect(getMissingNumbers(await scenario.planFile([{ Paid: '0' }]))).toEqual([]);
	});

	it('should not include one whose row is invalid', async () => {
		const scenario = await importFiles([{}, {}]);

		expect(getMissingNumbers(await scenario.planFile([{}, { Amount: '' }]))).toEqual([]);
	});

	describe('after a format 1 import of two clients', () => {
		function createLegacyScenario() {
			return createImportScenario({
				clients: [buildClient(), buildClient({ id: 'client-2', name: 'Cedar' })],
				invoices: buildInvoices(
					{ isLegacyImport: true },
					{ isLegacyImport: true, clientId: 'client-2' },
				),
			});
		}

		it('should be offered by a file that lists one of the clients', async () => {
			const plan = await createLegacyScenario().planFile([{ Number: 'INV-3' }]);

			expect(getMissingNumbers(plan)).toEqual(['INV-1', 'INV-2']);
		});

		it('should still be offered by the next file', async () => {
			const scenario = createLegacyScenario();
			await scenario.importFile([{}]);

			expect(getMissingNumbers(await scenario.planFile([{}]))).toEqual(['INV-2']);
		});

		it('should be paid when selected', async () => {
			const scenario = createLegacyScenario();

			await scenario.importFile([{ Number: 'INV-3' }], { choicesByKind: { missing: true } });

			expect(scenario.getInvoice().status).toBe('paid');
		});

		it('should not be offered by a file of other clients', async () => {
			expect(
				getMissingNumbers(await createLegacyScenario().planFile([OTHER_SOURCE_CELLS])),
			).toEqual([]);
		});
	});
});
