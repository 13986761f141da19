import { buildContext, buildRecords } from '@/__tests__/support/builders';
import type { CommandContext } from '@/domain/context';
import { parseImportTable } from '@/domain/import/columns/table';
import { importInvoices } from '@/domain/import/plan/importInvoices';
import { buildImportPreview } from '@/domain/import/plan/preview';
import { readFileContents } from '@/domain/import/rows/fileContents';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';
import type { InvoiceFields } from '@/domain/invoices/invoiceValidation';
import type { RecordCollections } from '@/types/records';

interface ImportSetup extends Partial<ImportOptions> {
	records?: RecordCollections;
	context?: Partial<CommandContext>;
	shouldLogDifferences?: boolean;
}

/** Runs the whole import, by default into empty records with EUR, on Pro, on 2027-03-02. */
export async function importCsv(lines: string | string[], setup: ImportSetup = {}) {
	const {
		records = buildRecords(),
		shouldLogDifferences = true,
		context: overrides,
		...answers
	} = setup;
	const context = buildContext(overrides);
	const table = parseImportTable([lines].flat().join('\n'));
	const options = { ...getDefaultOptions(table, records.settings.lastCurrency), ...answers };
	const contents = await readFileContents(table, options, context);
	const preview = buildImportPreview(records, contents, shouldLogDifferences, context);
	return {
		...preview,
		isComplete: contents.isComplete,
		questions: contents.questions,
		invoices: preview.newInvoices.map(({ clientName, fields, paidMinor, paidDate }) => ({
			clientName,
			...fields,
			paidMinor,
			paidDate,
		})),
		records: importInvoices(
			records,
			{ invoices: contents.invoices, shouldLogDifferences },
			context,
		),
	};
}

/** Returns a file with one valid invoice of 1000.00 per argument, which adds or replaces cells. */
export function buildCsv(...rows: Record<string, string>[]): string {
	const fullRows = rows.map((cells, index): Record<string, string> => ({
		Client: 'Acme Studio',
		Number: `INV-${index + 1}`,
		Amount: '1000',
		'Due date': '2027-03-01',
		...cells,
	}));
	const columnNames = [...new Set(fullRows.flatMap((row) => Object.keys(row)))];
	const lines = fullRows.map((row) => columnNames.map((name) => `"${row[name] ?? ''}"`).join());
	return [columnNames.join(), ...lines].join('\n');
}

/** Returns a file of `invoiceCount` valid, unpaid invoices. */
export function buildLongCsv(invoiceCount: number): string {
	return buildCsv(...Array.from({ length: invoiceCount }, () => ({})));
}

/** A row of the client Birch that states every value. */
export function buildFileInvoice(fields: InvoiceFields, overrides: Partial<FileInvoice> = {}) {
	return {
		lineNumbers: [2],
		clientName: 'Birch',
		fields,
		isAmountStated: true,
		isCurrencyStated: true,
		isIssueDateStated: true,
		isDueDateStated: true,
		isBalanceStated: true,
		isPaidAmountStated: true,
		paidMinor: 0,
		creditedMinor: 0,
		outstandingMinor: fields.amountMinor - (overrides.paidMinor ?? 0),
		hasPaidStatusConflict: false,
		isArchived: false,
		isVoid: false,
		...overrides,
	};
}
