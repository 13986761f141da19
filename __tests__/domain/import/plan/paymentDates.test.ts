import { importFiles } from '@/__tests__/support/importScenario';

async function importOnMarch20(
	firstRows: Record<string, string>[],
	rows: Record<string, string>[],
) {
	const scenario = await importFiles(firstRows);
	scenario.setToday('2027-03-20');
	await scenario.importFile(rows);
	return scenario.getRecords().payments.at(-1);
}

describe('payment dates', () => {
	it('should leave a payment of a first import undated', async () => {
		const scenario = await importFiles([{ Paid: '400' }]);

		expect(scenario.getRecords().payments).toMatchObject([{ isDateEstimated: true }]);
	});

	it("should take the file's date", async () => {
		const payment = await importOnMarch20([{}], [{ Paid: '400', 'Date paid': '2027-03-11' }]);

		expect(payment).toMatchObject({ date: '2027-03-11', isDateApproximate: undefined });
	});

	it('should date a newly seen payment on the day of the import', async () => {
		const payment = await importOnMarch20([{}], [{ Paid: '400' }]);

		expect(payment).toMatchObject({
			date: '2027-03-20',
			isDateApproximate: true,
			isDateEstimated: undefined,
		});
	});

	it('should not reuse the date of an earlier part payment', async () => {
		const cells = { 'Date paid': '2027-03-01' };

		const payment = await importOnMarch20(
			[{ ...cells, Paid: '400' }],
			[{ ...cells, Paid: '1000' }],
		);

		expect(payment).toMatchObject({ date: '2027-03-20', isDateApproximate: true });
	});

	it.each([
		['2027-03-05', { date: '2027-03-20', isDateApproximate: true }],
		['2026-11-05', { isDateEstimated: true }],
	])(
		'should date the payment of a new invoice that was issued on %s',
		async (issueDate, expectedPayment) => {
			const cells = { 'Issue date': issueDate, 'Due date': '2027-04-05', Paid: '1000' };

			expect(await importOnMarch20([{}], [{}, cells])).toMatchObject(expectedPayment);
		},
	);

	describe('with a promise for 2027-03-10', () => {
		it.each([
			['2027-03-09', '2027-03-10', 'kept'],
			['2027-03-10', '2027-03-10', 'kept'],
			['2027-03-11', '2027-03-20', 'broken'],
		])(
			'should after an import on %s date the payment %s',
			async (previousImportDate, date, state) => {
				const scenario = await importFiles([{ Paid: '0' }]);
				scenario.savePromise('2027-03-10');
				scenario.setToday(previousImportDate);
				await scenario.importFile([{ Paid: '0' }]);
				scenario.setToday('2027-03-20');

				await scenario.importFile([{ Paid: '1000' }]);

				expect(scenario.getInvoiceRecords()).toMatchObject({
					payments: [{ date }],
					promises: [{ state }],
				});
			},
		);
	});
});
