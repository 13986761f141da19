import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import {
	buildClient,
	buildContext,
	buildInvoice,
	buildRecords,
} from '@/__tests__/support/builders';
import { countExportRows, createExport, type ExportScope } from '@/domain/export/exports';

function exportLines(
	scope: ExportScope,
	records = MIGRATED_RECORDS,
	context = buildContext({ today: '2027-03-12' }),
) {
	return createExport(records, scope, context).text.slice(1).split('\r\n');
}

describe('createExport', () => {
	it('should write one row per invoice', () => {
		expect(exportLines('all-invoices')).toEqual([
			'number,client,issue_date,due_date,currency,amount,paid,outstanding,status,days_overdue,promised_date',
			'A-1,Müller & Söhne 🎉,2027-02-01,2027-03-01,EUR,1000.00,400.00,600.00,active,11,',
			'A-2,Müller & Söhne 🎉,2027-02-01,2027-03-01,JPY,8000,8000,0,paid,0,',
			'B-1,Birch,2027-02-01,2027-03-01,BHD,12.435,0.000,12.435,archived,11,',
			'B-2,Birch,2027-02-01,2027-03-01,USD,50.00,0.00,50.00,active,11,2027-03-20',
		]);
	});

	it('should exclude paid and archived invoices from the active scope', () => {
		expect(exportLines('active-invoices').map((line) => line.split(',')[0])).toEqual([
			'number',
			'A-1',
			'B-2',
		]);
	});

	it('should write one row per payment, without an estimated date', () => {
		expect(exportLines('payments')).toEqual([
			'number,client,date,currency,amount,note',
			'A-2,Müller & Söhne 🎉,,JPY,8000,',
			'A-1,Müller & Söhne 🎉,2027-03-05,EUR,400.00,Transfer',
		]);
	});

	it.each(['active-invoices', 'all-invoices', 'payments'] as const)(
		'should end %s with the watermark on Free',
		(scope) => {
			const lines = exportLines(scope, MIGRATED_RECORDS, buildContext({ isPro: false }));

			expect(lines.at(-1)).toBe('Exported with the free version of the app');
		},
	);

	it('should start with a UTF-8 byte order mark', () => {
		const { text } = createExport(MIGRATED_RECORDS, 'payments', buildContext());

		expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
	});

	it('should name the file by scope and date', () => {
		const { fileName } = createExport(MIGRATED_RECORDS, 'active-invoices', buildContext());

		expect(fileName).toBe('dueward-active-invoices-2027-03-02.csv');
	});

	it('should write a decimal point in a locale with a decimal comma', () => {
		const records = buildRecords({ invoices: [buildInvoice({ amountMinor: 123_456 })] });
		const context = buildContext({
			locale: { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' },
		});

		expect(exportLines('all-invoices', records, context)[1]).toContain(',EUR,1234.56,');
	});

	it.each([
		['=1+1', "'=1+1"],
		['6" Studio', '"6"" Studio"'],
		['Pine, Post', '"Pine, Post"'],
	])('should write the client %s as %s', (name, expectedCell) => {
		const records = buildRecords({ clients: [buildClient({ name })], invoices: [buildInvoice()] });

		expect(exportLines('all-invoices', records)[1]).toContain(`INV-1,${expectedCell},2027`);
	});
});

describe('countExportRows', () => {
	it.each([
		['active-invoices', 2],
		['all-invoices', 4],
		['payments', 2],
	] as const)('should count %s', (scope, expectedCount) => {
		expect(countExportRows(MIGRATED_RECORDS, scope)).toBe(expectedCount);
	});
});
