import { buildInvoice } from '@/__tests__/support/builders';
import { createImportScenario, importFiles } from '@/__tests__/support/importScenario';

describe('matchInvoices', () => {
	describe('a client that was renamed in Dueward', () => {
		it('should keep its new name', async () => {
			const scenario = await importFiles([{}]);
			scenario.editClient({ name: 'Zenith' });

			expect((await scenario.planFile([{}])).changeItems).toEqual([]);
		});

		it('should get a new invoice that has its old name', async () => {
			const scenario = await importFiles([{}]);
			scenario.editClient({ name: 'Zenith' });

			await scenario.importFile([{ Number: 'INV-2' }]);

			expect(scenario.getClientNames()).toEqual(['Zenith']);
		});
	});

	describe('a client that was renamed in the file', () => {
		it('should take the new name', async () => {
			const scenario = await importFiles([{}], [{ Client: 'Zenith' }]);

			expect(scenario.getClientNames()).toEqual(['Zenith']);
		});

		it('should keep a name that the user typed', async () => {
			const scenario = createImportScenario({ invoices: [buildInvoice()] });

			await scenario.importFile([{ Client: 'Acme Studio GmbH' }]);

			expect(scenario.getClientNames()).toEqual(['Acme Studio']);
		});

		it('should match an invoice that changed entirely through another that did not', async () => {
			const scenario = await importFiles(
				[{}, {}],
				[{ Client: 'Zenith', Amount: '70', 'Due date': '2027-04-09' }, { Client: 'Zenith' }],
			);

			expect(scenario.getRecords().invoices).toHaveLength(2);
		});

		it('should match a new amount when the names share a prefix', async () => {
			const scenario = await importFiles([{}], [{ Client: 'Acme Ltd', Amount: '900' }]);

			expect(scenario.getRecords().invoices).toMatchObject([{ amountMinor: 90_000 }]);
		});

		it('should match a part-paid invoice by its balance in a report without amounts', async () => {
			const header = 'Client,Number,Due date,Open balance';

			const scenario = await importFiles(
				`${header}\nAcme Studio,INV-1,2027-03-01,500.00`,
				`${header}\nAcme Studio,INV-1,2027-03-01,300.00`,
				`${header}\nZenith,INV-1,2027-03-01,300.00`,
			);

			expect(scenario.getClientNames()).toEqual(['Zenith']);
		});

		it.each([
			['Acme Studio Ltd', []],
			['Zenith', ['Deselect it if these are two different clients']],
		])('should give the name %s the warnings %j', async (name, warnings) => {
			const scenario = await importFiles([{}]);

			expect((await scenario.planFile([{ Client: name }])).changeItems).toMatchObject([
				{ field: 'name', isSuggested: true, warnings },
			]);
		});

		it('should offer an unrelated name as an alias of a typed one', async () => {
			const scenario = createImportScenario({ invoices: [buildInvoice()] });

			expect((await scenario.planFile([{ Client: 'Zenith' }])).changeItems).toMatchObject([
				{ field: 'alias', value: 'Zenith', isIdentityAssumed: true },
			]);
		});

		it('should leave the client as it is for an alias', async () => {
			const scenario = createImportScenario({ invoices: [buildInvoice()] });

			const { before, after } = await scenario.importFile([{ Client: 'Zenith' }]);

			expect(after.clients).toEqual(before.clients);
		});

		it('should flag a possible rename that has too little evidence', async () => {
			const scenario = await importFiles([{}]);

			const { changeItems } = await scenario.planFile([{ Client: 'Zenith', Amount: '900' }]);

			expect(changeItems[0]).toMatchObject({
				kind: 'new',
				warnings: ["Deselect it if it's the same as INV-1 of Acme Studio"],
			});
		});

		it('should give a shared new name to only one of two clients', async () => {
			const scenario = await importFiles(
				[{}, { Client: 'Birch' }],
				[{ Client: 'Zenith' }, { Client: 'Zenith' }],
			);

			expect(scenario.getClientNames()).toEqual(['Zenith', 'Birch']);
		});
	});

	describe('two clients that share a number', () => {
		it('should stay apart while both are in the file', async () => {
			const scenario = await importFiles(
				[{}],
				[{ Client: 'Birch', Number: 'INV-1' }, { Number: 'INV-1' }],
			);

			expect(scenario.getClientNames()).toEqual(['Acme Studio', 'Birch']);
		});

		it('should stay apart when both are stored', async () => {
			const scenario = await importFiles(
				[{}, { Client: 'Birch' }],
				[{ Client: 'Birch', Paid: '1000' }],
			);

			expect(scenario.getInvoice().status).toBe('active');
		});
	});

	describe('numbers', () => {
		it.each([
			['0042', '42'],
			['42', '0042'],
			['inv-7', 'INV-7'],
		])('should treat a stored %s and an equal %s as one invoice', async (storedNumber, number) => {
			const scenario = await importFiles([{ Number: storedNumber }], [{ Number: number }]);

			expect(scenario.getRecords().invoices).toHaveLength(1);
		});

		it('should treat 042 and 42 in one file as two invoices', async () => {
			const scenario = await importFiles(
				[{ Number: '042' }],
				[{ Number: '42' }, { Number: '042' }],
			);

			expect(scenario.getRecords().invoices).toMatchObject([{ number: '042' }, { number: '42' }]);
		});

		it('should match an invoice whose number was edited in Dueward', async () => {
			const scenario = await importFiles([{}]);
			scenario.editInvoice({ number: '2027-1' });

			await scenario.importFile([{ Paid: '1000' }]);

			expect(scenario.getRecords().invoices).toMatchObject([{ number: '2027-1', status: 'paid' }]);
		});

		it("should skip a row that repeats an invoice under the client's other name", async () => {
			const scenario = await importFiles([{}]);
			scenario.editClient({ name: 'Zenith' });

			const { skippedRows } = await scenario.planFile([{}, { Client: 'Zenith', Number: 'INV-1' }]);

			expect(skippedRows).toMatchObject([{ reason: 'duplicate', lineNumbers: [3] }]);
		});
	});

	describe('email addresses', () => {
		it.each([
			['a missing address', ''],
			['the address of an earlier file', 'old@example.com'],
		])('should replace %s', async (_name, previousEmail) => {
			const scenario = await importFiles(
				[{ Email: previousEmail }],
				[{ Email: 'new@example.com' }],
			);

			expect(scenario.getRecords().clients).toMatchObject([{ email: 'new@example.com' }]);
		});

		it.each(['own@example.com', undefined])(
			'should keep an address that was edited to %s',
			async (email) => {
				const scenario = await importFiles([{ Email: 'old@example.com' }]);
				scenario.editClient({ email });

				expect((await scenario.planFile([{ Email: 'old@example.com' }])).changeItems).toEqual([]);
			},
		);
	});
});
