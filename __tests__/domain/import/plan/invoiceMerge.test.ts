import { buildInvoice } from '@/__tests__/support/builders';
import { createImportScenario, importFiles } from '@/__tests__/support/importScenario';
import { archiveInvoice, unarchiveInvoice } from '@/domain/invoices/invoices';
import type { InvoiceFields } from '@/domain/invoices/invoiceValidation';

const BASE_CELLS = { 'Issue date': '2027-02-01', Reference: 'PO 7', Status: 'Sent' };

describe('mergeInvoice', () => {
	describe.each<{
		cells: Record<string, string>;
		fields: Partial<InvoiceFields>;
		eventKind: string;
	}>([
		{ cells: { Amount: '950' }, fields: { amountMinor: 95_000 }, eventKind: 'amount_changed' },
		{
			cells: { 'Due date': '2027-03-31' },
			fields: { dueDate: '2027-03-31' },
			eventKind: 'due_date_changed',
		},
		{
			cells: { 'Issue date': '2027-02-03' },
			fields: { issueDate: '2027-02-03' },
			eventKind: 'issue_date_changed',
		},
		{ cells: { Reference: 'PO 8' }, fields: { reference: 'PO 8' }, eventKind: 'reference_changed' },
	])('with $cells', ({ cells, fields, eventKind }) => {
		it("should apply the file's new value", async () => {
			const scenario = await importFiles([BASE_CELLS], [{ ...BASE_CELLS, ...cells }]);

			expect(scenario.getInvoice()).toMatchObject(fields);
		});

		it('should add a history entry', async () => {
			const scenario = await importFiles([BASE_CELLS], [{ ...BASE_CELLS, ...cells }]);

			expect(scenario.getEventKinds()).toEqual([eventKind]);
		});

		it('should keep an edit while the file has the old value', async () => {
			const scenario = await importFiles([BASE_CELLS]);
			scenario.editInvoice(fields);

			await scenario.importFile([{ ...BASE_CELLS, Paid: '100' }]);

			expect(scenario.getInvoice()).toMatchObject(fields);
		});
	});

	it('should flag a value that changed on both sides', async () => {
		const scenario = await importFiles([{}]);
		scenario.editInvoice({ dueDate: '2027-03-15' });

		expect((await scenario.planFile([{ 'Due date': '2027-03-31' }])).changeItems).toMatchObject([
			{ isSuggested: true, warnings: ['This replaces the due date set in Dueward'] },
		]);
	});

	it('should flag a new amount for an invoice that no file has supplied', async () => {
		const scenario = createImportScenario({ invoices: [buildInvoice()] });

		expect((await scenario.planFile([{ Amount: '950' }])).changeItems).toMatchObject([
			{ isSuggested: true, warnings: ['This replaces the amount set in Dueward'] },
		]);
	});

	it('should not replace a due date with an assumed one', async () => {
		const scenario = createImportScenario({ invoices: [buildInvoice()] });

		const { changeItems } = await scenario.planFile([
			{ 'Issue date': '2027-02-01', 'Due date': '' },
		]);

		expect(changeItems).toEqual([]);
	});

	it('should move the issue date back to an earlier due date', async () => {
		const scenario = await importFiles([{}], [{ 'Due date': '2027-01-15' }]);

		expect(scenario.getInvoice().issueDate).toBe('2027-01-15');
	});

	it('should keep an archived invoice archived when it is paid', async () => {
		const scenario = await importFiles([{}]);
		scenario.runCommand(archiveInvoice, 'invoice-1');

		await scenario.importFile([{ Paid: '1000' }]);

		expect(scenario.getInvoice()).toMatchObject({ status: 'archived', archivedFromStatus: 'paid' });
	});

	it('should flag an active invoice that the file lists as archived', async () => {
		const scenario = await importFiles([{}]);

		expect((await scenario.planFile([{ Status: 'Archived' }])).unchangedItems).toMatchObject([
			{ warnings: ['The file lists it as archived, but it stays active here'] },
		]);
	});

	describe('currencies', () => {
		it('should flag a row in another currency', async () => {
			const scenario = createImportScenario({ invoices: [buildInvoice()] });

			const { unchangedItems } = await scenario.planFile([{ Currency: 'USD', Paid: '650' }]);

			expect(unchangedItems).toMatchObject([
				{ warnings: ["Not updated: it's in USD in the file and in EUR here"] },
			]);
		});

		it("should read a row without a currency in the invoice's", async () => {
			const scenario = createImportScenario({
				invoices: [buildInvoice({ currency: 'JPY', amountMinor: 1000 })],
			});

			await scenario.importFile([{ Paid: '400' }]);

			expect(scenario.getBalance()).toMatchObject({ amountMinor: 1000, outstandingMinor: 600 });
		});
	});

	describe('a void', () => {
		it('should add a history entry', async () => {
			const scenario = await importFiles([{}], [{ Status: 'Void', Amount: '0' }]);

			expect(scenario.getEventKinds()).toEqual(['voided']);
		});

		it('should not be repeated after the user unarchives the invoice', async () => {
			const scenario = await importFiles([{}], [{ Status: 'Void' }]);
			scenario.runCommand(unarchiveInvoice, 'invoice-1');

			expect((await scenario.planFile([{ Status: 'Void' }])).changeItems).toEqual([]);
		});

		it('should be reversed when the user selects it', async () => {
			const scenario = await importFiles([{}], [{ Status: 'Void' }]);

			await scenario.importFile([{ Status: 'Sent' }], { choicesByKind: { changed: true } });

			expect(scenario.getInvoice().status).toBe('active');
		});
	});

	describe('a deselected change', () => {
		async function declineAmountChange() {
			const scenario = await importFiles([{}]);
			await scenario.importFile([{ Amount: '950' }], { choicesByKind: { changed: false } });
			return scenario;
		}

		it('should not be applied', async () => {
			expect((await declineAmountChange()).getInvoice().amountMinor).toBe(100_000);
		});

		it.each([
			['950', false],
			['900', true],
		])(
			'should be offered for a later amount of %s with isSuggested %s',
			async (amount, isSuggested) => {
				const scenario = await declineAmountChange();

				expect((await scenario.planFile([{ Amount: amount }])).changeItems).toMatchObject([
					{ isSuggested },
				]);
			},
		);
	});

	it.each<Record<string, string>>([
		{ Amount: '950' },
		{ 'Due date': '2027-03-31' },
		{ Paid: '400' },
		{ Status: 'Void' },
	])('should leave an older file deselected after one with %j', async (cells) => {
		const olderCells = { Paid: '0', Status: 'Sent' };
		const scenario = await importFiles([olderCells], [{ ...olderCells, ...cells }]);

		expect((await scenario.planFile([olderCells])).changeItems).toMatchObject([
			{
				isSuggested: false,
				warnings: [expect.stringContaining('Select it if this file is the newer one')],
			},
		]);
	});
});
