import type { QueryContext } from '@/domain/context';
import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ReadContext } from '@/domain/import/rows/cellReaders';
import { detectFileFormat, type FormatQuestions } from '@/domain/import/rows/fileFormat';
import { type FileInvoice, readInvoice } from '@/domain/import/rows/invoiceReader';
import type { MoneyQuestion } from '@/domain/import/rows/moneyQuestion';
import type { ImportOptions } from '@/domain/import/rows/options';
import { groupRows, type RowGroup } from '@/domain/import/rows/rowGroups';
import {
	EXCLUDED_STATUS_MESSAGES,
	isExcludedStatus,
	type SkippedReason,
	type SkippedRow,
} from '@/domain/import/rows/skippedRows';
import type { TotalCheck } from '@/domain/import/rows/totalCheck';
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

/** The part of the total time that grouping takes, for the progress bar. */
const GROUPING_FRACTION = 0.3;

function buildSkippedRow(
	{ rows, values }: RowGroup,
	reason: SkippedReason,
	message: string,
): SkippedRow {
	const lineNumbers = rows.map((row) => row.lineNumber);
	return { lineNumbers, clientName: values.client, number: values.number, reason, message };
}

function hasRepeatedRows({ rows }: RowGroup, { columns }: ImportOptions): boolean {
	return rows.length > 1 && columns.lineAmount === undefined;
}

function addInvoice(contents: FileContents, group: RowGroup, context: ReadContext): void {
	const invoice = readInvoice(group, context);
	if (!invoice) {
		contents.skippedRows.push(buildSkippedRow(group, 'credit_note', 'Its amount is negative'));
		return;
	}

	contents.invoices.push(invoice);
	for (const message of findWarnings(group, invoice, context)) {
		contents.warnings.push({ invoice, message });
	}
	if (hasRepeatedRows(group, context.options) && !context.options.shouldSumRows) {
		const repeatedRows = { ...group, rows: group.rows.slice(1) };
		const message = `Same invoice as line ${invoice.lineNumbers[0]}, so it counts once`;
		contents.skippedRows.push(buildSkippedRow(repeatedRows, 'duplicate', message));
	}
}

function addGroup(contents: FileContents, group: RowGroup, context: ReadContext): void {
	const { status } = group;
	const isIncludedDraft = status === 'draft' && context.options.shouldIncludeDrafts;
	if (isExcludedStatus(status) && !isIncludedDraft) {
		contents.skippedRows.push(buildSkippedRow(group, status, EXCLUDED_STATUS_MESSAGES[status]));
		return;
	}

	try {
		addInvoice(contents, group, context);
	} catch (error) {
		if (!(error instanceof ValidationError)) throw error;
		contents.skippedRows.push(buildSkippedRow(group, 'invalid', error.userMessage));
	}
}

function createEmptyContents(questions: ImportQuestions): FileContents {
	return {
		isComplete: false,
		questions,
		invoices: [],
		skippedRows: [],
		warnings: [],
		notes: [],
		unusedColumnNames: [],
		totalChecks: [],
	};
}

export const EMPTY_CONTENTS = createEmptyContents({ currenciesBySymbol: {}, draftCount: 0 });

/** Groups the rows, detects the file's format and reads each invoice. Rejects past the size limit. */
export async function readFileContents(
	table: ImportTable,
	options: ImportOptions,
	context: QueryContext,
	onProgress: ProgressHandler = () => Promise.resolve(),
): Promise<FileContents> {
	if (findMissingFields(options.columns).length > 0) return EMPTY_CONTENTS;

	const groups = await groupRows(table, options.columns, (fraction) =>
		onProgress(fraction * GROUPING_FRACTION),
	);
	const { format, questions } = detectFileFormat(groups, table.columnNames, options, context.today);
	const drafts = groups.filter(({ status }) => status === 'draft');
	const contents = createEmptyContents({
		...questions,
		hasMissingDueDates: groups.some(
			({ values, status }) =>
				values.issueDate && !values.dueDate && (status === 'draft' || !isExcludedStatus(status)),
		),
		hasRepeatedNumbers: groups.some((group) => hasRepeatedRows(group, options)),
		draftCount: drafts.length,
	});
	if (!format) return contents;

	const readContext = { ...context, format, options };
	// Drafts come last, so that a sent invoice takes precedence for a number and for the Free limit.
	const orderedGroups = [...groups.filter(({ status }) => status !== 'draft'), ...drafts];
	await processInBatches(
		orderedGroups,
		(group) => addGroup(contents, group, readContext),
		(fraction) => onProgress(GROUPING_FRACTION + fraction * (1 - GROUPING_FRACTION)),
	);
	return { ...contents, isComplete: true };
}
