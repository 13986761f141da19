import { asyncNoop } from 'es-toolkit/function';

import type { QueryContext } from '@/domain/context';
import { PAYMENT_EXPORT_COLUMNS } from '@/domain/export/exports';
import { getLayout } from '@/domain/import/columns/layout';
import { isLedger } from '@/domain/import/columns/ledger';
import { buildTable, type ImportTable } from '@/domain/import/columns/table';
import {
	type FileContents,
	findGroupQuestions,
	INCOMPLETE_CONTENTS,
	readInvoices,
} from '@/domain/import/rows/fileContents';
import { detectFileFormat } from '@/domain/import/rows/fileFormat';
import { findMoneyQuestion } from '@/domain/import/rows/moneyQuestion';
import type { ImportOptions } from '@/domain/import/rows/options';
import { groupRows } from '@/domain/import/rows/rowGroups';
import { readDelimitedText } from '@/domain/import/sources/delimitedText';
import { rejectFile } from '@/domain/import/sources/file';
import { readSheets } from '@/domain/import/sources/sheets';
import { findMissingFields } from '@/domain/import/vocabulary/fields';
import { getStepProgress, type ProgressHandler } from '@/utils/batches';

// A file becomes a table once. The table becomes contents again after each answer of the user.
// Each function rejects with a `ValidationError` when the whole file cannot be imported.

const NO_INVOICES_MESSAGE =
	'No invoices found. Each row needs a client, an invoice number, an amount and a date, in separate columns.';
const LEDGER_MESSAGE =
	"This is a ledger of transactions, which doesn't say what each invoice still owes. Export a list of invoices or an open invoices report instead.";

function assertInvoiceTable({ columnNames, rows }: ImportTable): void {
	if (columnNames.join() === PAYMENT_EXPORT_COLUMNS.join()) {
		rejectFile("This is Dueward's export of payments. Choose an export of invoices instead.");
	}
	if (columnNames.length === 0) rejectFile(NO_INVOICES_MESSAGE);
	if (rows.length === 0) rejectFile('No invoices found below the column names.');
}

/** Reads pasted rows. */
export async function readTextTable(
	text: string,
	onProgress: ProgressHandler = asyncNoop,
): Promise<ImportTable> {
	const table = buildTable(await readDelimitedText(text, onProgress));
	assertInvoiceTable(table);
	return table;
}

/** Returns a table for each sheet with the required columns or, if there is none, with rows. */
export async function readFileTables(
	bytes: Uint8Array,
	onProgress: ProgressHandler = asyncNoop,
): Promise<[ImportTable, ...ImportTable[]]> {
	const tables = (await readSheets(bytes, onProgress)).map(buildTable);
	const filledTables = tables.filter(({ sampleRows }) => sampleRows.length > 0);
	const invoiceTables = filledTables.filter(
		({ suggestedColumns }) => findMissingFields(suggestedColumns).length === 0,
	);
	const [firstTable = tables[0], ...otherTables] =
		invoiceTables.length > 0 ? invoiceTables : filledTables;
	if (!firstTable) rejectFile(NO_INVOICES_MESSAGE);
	if (otherTables.length === 0) assertInvoiceTable(firstTable);
	return [firstTable, ...otherTables];
}

/** Reads the invoices of `table`, or stops at the first step that needs an answer in `options`. */
export async function readFileContents(
	table: ImportTable,
	options: ImportOptions,
	queryContext: QueryContext,
	onProgress: ProgressHandler = asyncNoop,
): Promise<FileContents> {
	const layout = getLayout(table.profiles, options);
	if (isLedger(layout)) rejectFile(LEDGER_MESSAGE);
	if (findMissingFields(options.columns).length > 0) return INCOMPLETE_CONTENTS;

	const tableContext = { ...queryContext, table, options, layout };
	const rows = await groupRows(tableContext, getStepProgress(onProgress, 0, 3));

	const detection = await detectFileFormat(rows, tableContext, getStepProgress(onProgress, 1, 3));
	const questions = { ...detection.questions, ...findGroupQuestions(rows.groups, layout) };
	if (!detection.format) return { ...INCOMPLETE_CONTENTS, questions };

	const context = { ...tableContext, format: detection.format };
	const money = findMoneyQuestion(rows.groups, context);
	if (money) return { ...INCOMPLETE_CONTENTS, questions: { ...questions, money } };

	return readInvoices(rows, questions, context, getStepProgress(onProgress, 2, 3));
}
