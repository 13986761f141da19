import { importFiles, createImportScenario } from '@/__tests__/support/importScenario';
import { excludeStoredInvoice } from '@/domain/import/plan/importMemory';
import { deleteInvoice } from '@/domain/invoices/invoices';
import { updateSettings } from '@/domain/settings/settings';

describe('import memory', () => {
	it('should apply an answer to the next file with the same layout', async () => {
		const scenario = createImportScenario();
		await scenario.importFile([{ 'Due date': '02/01/2027' }], { dateOrder: 'dayFirst' });

		await scenario.importFile([{ 'Due date': '03/04/2027' }]);

		expect(scenario.getInvoice().dueDate).toBe('2027-04-03');
	});

	it('should keep the currency of a layout after another is used', async () => {
		const scenario = await importFiles([{}]);
		scenario.runCommand(updateSettings, { lastCurrency: 'GBP' });

		await scenario.importFile([{}, {}]);

		expect(scenario.getRecords().invoices).toMatchObject([
			{ currency: 'EUR' },
			{ currency: 'EUR' },
		]);
	});

	it('should count an import without changes as the last import', async () => {
		const scenario = await importFiles([{}]);
		scenario.setToday('2027-03-09');

		await scenario.importFile([{}]);

		expect(scenario.getRecords().settings.importMemory?.layouts).toMatchObject([
			{ importDate: '2027-03-09' },
		]);
	});

	it('should hold at most eight layouts', async () => {
		const files = [...'ABCDEFGHIJ'].map((letter) => [{ [`Extra ${letter}`]: '' }]);

		const scenario = await importFiles(...files);

		expect(scenario.getRecords().settings.importMemory?.layouts).toHaveLength(8);
	});

	it('should not suggest an invoice that was deselected before', async () => {
		const scenario = createImportScenario();
		await scenario.importFile([{}], { choicesByKind: { new: false } });

		expect((await scenario.planFile([{}])).changeItems).toMatchObject([
			{ kind: 'new', isSuggested: false },
		]);
	});

	it.each(['Acme Studio', 'Acme Studio Ltd'])(
		'should offer a deleted invoice deselected under the name %s',
		async (name) => {
			const scenario = await importFiles([{}, {}]);
			scenario.runCommand(excludeStoredInvoice, 'invoice-1');
			scenario.runCommand(deleteInvoice, 'invoice-1');

			const { changeItems } = await scenario.planFile([{ Client: name }, { Client: name }]);

			expect(changeItems[0]).toMatchObject({ kind: 'new', isSuggested: false });
		},
	);
});
