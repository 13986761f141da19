import { buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { createImportScenario, importFiles } from '@/__tests__/support/importScenario';
import { writeOffInvoice } from '@/domain/payments/writeOffs';

const invoiceId = 'invoice-1';

function buildBalanceReport(balance: string): string {
	return `Client,Number,Due date,Open balance\nAcme Studio,INV-1,2027-03-01,${balance}`;
}

describe('mergeBalance', () => {
	describe('with a payment of 400.00 that was logged by hand', () => {
		async function importAndLogPayment() {
			const scenario = await importFiles([{ Paid: '0' }]);
			scenario.logPayment(40_000);
			return scenario;
		}

		it.each([
			['0', [40_000]],
			['100', [40_000]],
			['400', [40_000]],
			['650', [40_000, 25_000]],
		])('should log only what a paid figure of %s adds', async (paid, expectedAmounts) => {
			const scenario = await importAndLogPayment();

			await scenario.importFile([{ Paid: paid }]);

			expect(scenario.getPaymentAmounts()).toEqual(expectedAmounts);
		});

		it('should keep it when the file stops showing it', async () => {
			const scenario = await importAndLogPayment();
			await scenario.importFile([{ Paid: '650' }]);

			await scenario.importFile([{ Paid: '0' }], { choicesByKind: { changed: true } });

			expect(scenario.getPaymentAmounts()).toEqual([40_000]);
		});

		it('should flag new figures that leave another balance', async () => {
			const scenario = await importAndLogPayment();

			expect((await scenario.planFile([{ Paid: '100' }])).unchangedItems).toMatchObject([
				{ warnings: ['The file shows €900.00 owed. What you entered in Dueward is kept'] },
			]);
		});

		it('should keep naming a balance that still differs in the next file', async () => {
			const scenario = await importAndLogPayment();

			expect((await scenario.planFile([{ Paid: '0' }])).unchangedItems).toMatchObject([
				{ knownDifference: 'The file shows €1,000.00 owed. What you entered in Dueward is kept' },
			]);
		});

		it('should lower the amount no further than to what was received', async () => {
			const scenario = await importAndLogPayment();

			expect((await scenario.planFile([{ Amount: '300', Paid: '300' }])).changeItems).toMatchObject(
				[
					{
						changes: { amountMinor: 40_000 },
						warnings: ["The file's amount, €300.00, is below the €400.00 received"],
					},
				],
			);
		});

		it('should count it for an invoice that no file has supplied', async () => {
			const scenario = createImportScenario({
				invoices: [buildInvoice()],
				payments: [buildPayment()],
			});

			await scenario.importFile([{ Paid: '650' }]);

			expect(scenario.getPaymentAmounts()).toEqual([40_000, 25_000]);
		});
	});

	describe('with an imported payment', () => {
		it('should not log it again after the user deletes it', async () => {
			const scenario = await importFiles([{ Paid: '400' }]);
			scenario.deleteLastPayment();

			await scenario.importFile([{ Paid: '400', Amount: '1100' }]);

			expect(scenario.getPaymentAmounts()).toEqual([]);
		});

		it('should reverse the latest payments first', async () => {
			const scenario = await importFiles([{ Paid: '400' }], [{ Paid: '1000' }]);

			await scenario.importFile([{ Paid: '300' }], { choicesByKind: { changed: true } });

			expect(scenario.getPaymentAmounts()).toEqual([30_000]);
		});

		it('should add a history entry for what it reverses', async () => {
			const scenario = await importFiles([{ Paid: '400' }]);

			await scenario.importFile([{ Paid: '0' }], { choicesByKind: { changed: true } });

			expect(scenario.getEventKinds()).toEqual(['payment_reversed']);
		});

		it('should correct it together with the amount of a paid invoice', async () => {
			const scenario = await importFiles([{ Paid: '1000' }], [{ Amount: '950', Paid: '950' }]);

			expect(scenario.getBalance()).toMatchObject({ amountMinor: 95_000, receivedMinor: 95_000 });
		});
	});

	describe('with a full payment from a format 1 import', () => {
		function createPaidScenario() {
			return createImportScenario({
				invoices: [buildInvoice({ status: 'paid' })],
				payments: [buildPayment({ amountMinor: 100_000, isImported: true })],
			});
		}

		it('should offer to reverse what the file does not show', async () => {
			expect((await createPaidScenario().planFile([{ Paid: '400' }])).changeItems).toMatchObject([
				{ changes: { reversedPaymentMinor: 60_000 }, outstandingMinor: 60_000 },
			]);
		});

		it('should keep it when the file has no column for payments', async () => {
			expect((await createPaidScenario().planFile([{}])).changeItems).toEqual([]);
		});
	});

	describe('with a credit', () => {
		it('should not count it as money', async () => {
			const scenario = await importFiles([{}], [{ Paid: '100', Balance: '600' }]);

			expect(scenario.getBalance()).toMatchObject({
				receivedMinor: 10_000,
				writtenOffMinor: 30_000,
			});
		});

		it('should apply it from a file without a column for payments', async () => {
			const scenario = await importFiles([{ Credited: '' }], [{ Credited: '100' }]);

			expect(scenario.getBalance().outstandingMinor).toBe(90_000);
		});

		it('should not turn it into a payment under a layout without a paid column', async () => {
			const scenario = await importFiles([{ Paid: '100', Balance: '600' }], [{ Balance: '400' }]);

			expect(scenario.getPaymentAmounts()).toEqual([10_000, 20_000]);
		});
	});

	describe('with a discount of 100.00 that was written off by hand', () => {
		it.each<[Record<string, string>, number, number]>([
			[{ Amount: '900', Paid: '0' }, 0, 90_000],
			[{ Balance: '900' }, 0, 90_000],
			[{ Balance: '600' }, 30_000, 60_000],
			[{ Paid: '300', Balance: '600' }, 30_000, 60_000],
			[{ Paid: '900' }, 90_000, 0],
			[{ Paid: '1000' }, 90_000, 0],
		])('should count it once for %j', async (cells, receivedMinor, outstandingMinor) => {
			const scenario = await importFiles([{}]);
			scenario.runCommand(writeOffInvoice, { invoiceId, reason: 'discount', amountMinor: 10_000 });

			await scenario.importFile([cells]);

			expect(scenario.getBalance()).toMatchObject({ receivedMinor, outstandingMinor });
		});
	});

	describe('with a bad debt', () => {
		async function importAndWriteOff() {
			const scenario = await importFiles([{}]);
			scenario.runCommand(writeOffInvoice, { invoiceId, reason: 'bad_debt' });
			return scenario;
		}

		it('should keep it while the file shows the invoice as unpaid', async () => {
			const scenario = await importAndWriteOff();

			expect((await scenario.planFile([{ Paid: '0' }])).changeItems).toEqual([]);
		});

		it('should offer a payment deselected', async () => {
			const scenario = await importAndWriteOff();

			expect((await scenario.planFile([{ Paid: '1000' }])).changeItems).toMatchObject([
				{ isSuggested: false, warnings: ['You wrote this off. Select it if the money did arrive'] },
			]);
		});

		it.each([
			['1000', 'paid', []],
			['400', 'archived', [{ amountMinor: 60_000 }]],
		])('should replace it with a selected payment of %s', async (paid, status, writeOffs) => {
			const scenario = await importAndWriteOff();

			await scenario.importFile([{ Paid: paid }], { choicesByKind: { changed: true } });

			expect(scenario.getInvoiceRecords()).toMatchObject({ invoice: { status }, writeOffs });
		});
	});

	describe('with a file that has only a balance', () => {
		it.each([
			['600.00', 100_000, 60_000],
			['0.00', 100_000, 0],
			['1200.00', 120_000, 120_000],
		])('should take a balance of %s', async (balance, amountMinor, outstandingMinor) => {
			const scenario = await importFiles([{}], buildBalanceReport(balance));

			expect(scenario.getBalance()).toMatchObject({ amountMinor, outstandingMinor });
		});

		it('should count a payment that was logged by hand', async () => {
			const scenario = await importFiles(buildBalanceReport('1000.00'));
			scenario.logPayment(40_000);

			await scenario.importFile(buildBalanceReport('500.00'));

			expect(scenario.getPaymentAmounts()).toEqual([40_000, 10_000]);
		});
	});

	it('should keep payments when the file has no column for them', async () => {
		const scenario = await importFiles([{ Paid: '400' }]);

		expect((await scenario.planFile([{}])).changeItems).toEqual([]);
	});
});
