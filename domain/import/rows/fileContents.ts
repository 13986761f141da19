import { partition } from 'es-toolkit/array';
import { asyncNoop } from 'es-toolkit/function';

import type { QueryContext } from '@/domain/context';
import { ValidationError } from '@/domain/errors';
import { getColumnLabel } from '@/domain/import/columns/profiles';
import type { ImportTable } from '@/domain/import/columns/table';
import { detectFileFormat, type FormatQuestions } from '@/domain/import/rows/fileFormat';
import { findFileNotes, type InvoiceEntry } from '@/domain/import/rows/fileNotes';
import { findUnreadColumns } from '@/domain/import/rows/interpretations';
import {
	type FileInvoice,
	readInvoice,
	readValidInvoice,
} from '@/domain/import/rows/invoiceReader';
import { hasZeroAmount } from '@/domain/import/rows/layoutRows';
import { assertNoPostings, assertNoUnappliedPayments } from '@/domain/import/rows/ledger';
import { findMoneyQuestion, type MoneyQuestion } from '@/domain/import/rows/moneyQuestion';
import type { ImportOptions } from '@/domain/import/rows/options';
import { attemptRead, type ReadContext } from '@/domain/import/rows/readContext';
import { getLineNumbers, groupRows, type RowGroup } from '@/domain/import/rows/rowGroups';
import {
	EXCLUDED_STATUS_MESSAGES,
	isExcludedStatus,
	type SkippedReason,
	type SkippedRow,
} from '@/domain/import/rows/skippedRows';
import { checkTotals, type TotalCheck } from '@/domain/import/rows/totalCheck';
import { findWarnings } from '@/domain/import/rows/warnings';
import { findMissingFields } from '@/domain/import/vocabulary/fields';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

export interface ImportQuestions extends FormatQuestions {
	/** Import waits until this is answered. */
	money?: MoneyQuestion;
	hasMissingDueDates?: boolean;
	/** True when rows share an invoice number and no column tells totals from line items. */
	hasRepeatedNumbers?: boolean;
	draftCount: number;
}

export interface ImportWarning {
	invoice: FileInvoice;
	message: string;
}

/** The parsed file, before it is compared with the stored records. */
export interface FileContents {
	/** False while a required column or answer is missing. The lists are then empty. */
	isComplete: boolean;
	questions: ImportQuestions;
	invoices: FileInvoice[];
	skippedRows: SkippedRow[];
	warnings: ImportWarning[];
	/** Sentences about the whole file: rounding, and the dates and years that it does not state. */
	notes: string[];
	/** The names of the columns that have values and are not read. */
	unusedColumnNames: string[];
	/** One per currency that has a total row. */
	totalChecks: TotalCheck[];
}

/** What has been read so far. */
interface ReadResults extends Pick<FileContents, 'skippedRows' | 'warnings'> {
	entriesByKey: Map<string, InvoiceEntry>;
	/** Valid rows that are not money owed, which the file's total can include. */
	excludedGroups: RowGroup[];
}

/** The number of passes over the rows, for the progress bar. */
const PASS_COUNT = 3;

const EMPTY_CONTENTS: FileContents = {
	isComplete: false,
	questions: { currenciesBySymbol: {}, draftCount: 0 },
	invoices: [],
	skippedRows: [],
	warnings: [],
	notes: [],
	unusedColumnNames: [],
	totalChecks: [],
};

function skipGroup(
	results: ReadResults,
	group: RowGroup,
	reason: SkippedReason,
	message: string,
): void {
	const { client: clientName, number } = group.values;
	results.skippedRows.push({
		lineNumbers: getLineNumbers(group),
		clientName,
		number,
		reason,
		message,
	});
	if (reason !== 'invalid' && reason !== 'duplicate') results.excludedGroups.push(group);
}

function hasRepeatedRows({ rows }: RowGroup, { columns }: ImportOptions): boolean {
	return rows.length > 1 && columns.lineAmount === undefined;
}

function isReceivable({ status }: RowGroup, { shouldIncludeDrafts }: ImportOptions): boolean {
	return !isExcludedStatus(status) || (status === 'draft' && shouldIncludeDrafts);
}

function addReceivable(results: ReadResults, group: RowGroup, context: ReadContext): void {
	if (results.entriesByKey.has(group.invoiceKey)) {
		return skipGroup(results, group, 'duplicate', 'The file has another invoice with this number');
	}

	const invoice = attemptRead(() => readInvoice(group, context));
	if (invoice instanceof ValidationError)
		return skipGroup(results, group, 'invalid', invoice.userMessage);
	if (!invoice) return skipGroup(results, group, 'credit_note', 'Its amount is negative');

	results.entriesByKey.set(group.invoiceKey, { invoice, values: group.values });
	for (const message of findWarnings(group, invoice, context))
		results.warnings.push({ invoice, message });
	if (hasRepeatedRows(group, context.options) && !context.options.shouldSumRows) {
		const message = `Same invoice as line ${invoice.lineNumbers[0]}, so it counts once`;
		skipGroup(results, { ...group, rows: group.rows.slice(1) }, 'duplicate', message);
	}
}

/** A void invoice is kept, so that it can close a stored one, unless its number was used again. */
function addGroup(results: ReadResults, group: RowGroup, context: ReadContext): void {
	const { status, invoiceKey, values } = group;
	if (!isExcludedStatus(status) || isReceivable(group, context.options))
		return addReceivable(results, group, context);

	const invoice =
		status === 'void' && !results.entriesByKey.has(invoiceKey)
			? readValidInvoice(group, context)
			: undefined;
	if (!invoice) return skipGroup(results, group, status, EXCLUDED_STATUS_MESSAGES[status]);

	results.entriesByKey.set(invoiceKey, { invoice, values });
	results.excludedGroups.push(group);
}

/** Returns true for a draft, void or zero version, which gives way to another with its number. */
function canBeSuperseded({ status, rows }: RowGroup): boolean {
	return isExcludedStatus(status) || rows.every(hasZeroAmount);
}

/** Groups the rows, settles the file's format and reads each invoice. Rejects a ledger or too many invoices. */
export async function readFileContents(
	table: ImportTable,
	options: ImportOptions,
	queryContext: QueryContext,
	onProgress: ProgressHandler = asyncNoop,
): Promise<FileContents> {
	const getPassHandler =
		(passIndex: number): ProgressHandler =>
		(fraction) =>
			onProgress((passIndex + fraction) / PASS_COUNT);

	assertNoPostings(table, options.columns);
	if (findMissingFields(options.columns).length > 0) return EMPTY_CONTENTS;

	const { groups, layoutRows } = await groupRows(table, options, getPassHandler(0));
	const layoutContext = { ...queryContext, table, options };
	const { format, questions: formatQuestions } = await detectFileFormat(
		{ groups, layoutRows },
		layoutContext,
		getPassHandler(1),
	);
	const questions: ImportQuestions = {
		...formatQuestions,
		hasRepeatedNumbers: groups.some((group) => hasRepeatedRows(group, options)),
		draftCount: groups.filter(({ status }) => status === 'draft').length,
	};
	if (!format) return { ...EMPTY_CONTENTS, questions };

	const context = { ...layoutContext, format };
	const money = findMoneyQuestion(
		groups.filter((group) => isReceivable(group, options)),
		context,
	);
	if (money) return { ...EMPTY_CONTENTS, questions: { ...questions, money } };
	assertNoUnappliedPayments(groups, options.columns);

	const results: ReadResults = {
		entriesByKey: new Map(),
		excludedGroups: [],
		skippedRows: [],
		warnings: [],
	};
	const [lastGroups, firstGroups] = partition(groups, canBeSuperseded);
	await processInBatches(
		[...firstGroups, ...lastGroups],
		(group) => addGroup(results, group, context),
		getPassHandler(2),
	);

	const { entriesByKey, excludedGroups, skippedRows, warnings } = results;
	const entries = [...entriesByKey.values()];
	const invoices = entries.map(({ invoice }) => invoice);
	return {
		isComplete: true,
		questions: {
			...questions,
			hasMissingDueDates: invoices.some(
				({ isDueDateStated, isVoid }) => !isDueDateStated && !isVoid,
			),
		},
		invoices,
		skippedRows,
		warnings,
		notes: findFileNotes(
			entries.filter(({ invoice }) => !invoice.isVoid),
			context,
		),
		unusedColumnNames: findUnreadColumns(context).map(getColumnLabel),
		totalChecks: checkTotals({ layoutRows, excludedGroups, invoices }, context),
	};
}
