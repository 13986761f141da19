import { partition } from 'es-toolkit/array';

import { ValidationError } from '@/domain/errors';
import type { Layout } from '@/domain/import/columns/layout';
import { getColumnLabel, isEmpty } from '@/domain/import/columns/profiles';
import { type FormatQuestions } from '@/domain/import/rows/fileFormat';
import { findFileNotes } from '@/domain/import/rows/fileNotes';
import {
	type FileInvoice,
	type InvoiceEntry,
	readInvoice,
	readValidInvoice,
} from '@/domain/import/rows/invoiceReader';
import { hasZeroAmount } from '@/domain/import/rows/layoutRows';
import { type MoneyQuestion } from '@/domain/import/rows/moneyQuestion';
import { attemptRead, type ReadContext } from '@/domain/import/rows/readContext';
import { getLineNumbers, type GroupedRows, type RowGroup } from '@/domain/import/rows/rowGroups';
import {
	EXCLUDED_STATUS_MESSAGES,
	findExcludedStatus,
	type SkippedReason,
	type SkippedRow,
} from '@/domain/import/rows/skippedRows';
import { checkTotals, type TotalCheck } from '@/domain/import/rows/totalCheck';
import { findWarnings } from '@/domain/import/rows/warnings';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

export interface ImportQuestions extends FormatQuestions {
	/** Import waits until this is answered. */
	money?: MoneyQuestion;
	hasMissingDueDates?: boolean;
	/** True when rows share an invoice number and no column tells totals from line items. */
	hasRepeatedNumbers?: boolean;
	draftCount: number;
}

interface ImportWarning {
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

export const INCOMPLETE_CONTENTS: FileContents = {
	isComplete: false,
	questions: { currenciesBySymbol: {}, draftCount: 0 },
	invoices: [],
	skippedRows: [],
	warnings: [],
	notes: [],
	unusedColumnNames: [],
	totalChecks: [],
};

function hasRepeatedRows({ rows }: RowGroup, { lineAmount }: Layout): boolean {
	return rows.length > 1 && !lineAmount;
}

export function findGroupQuestions(
	groups: readonly RowGroup[],
	layout: Layout,
): Pick<ImportQuestions, 'hasRepeatedNumbers' | 'draftCount'> {
	return {
		hasRepeatedNumbers: groups.some((group) => hasRepeatedRows(group, layout)),
		draftCount: groups.filter(({ status }) => status === 'draft').length,
	};
}

/** Returns true for a draft, void or zero version, which gives way to another with its number. */
function canBeSuperseded({ status, rows }: RowGroup): boolean {
	return findExcludedStatus(status) !== undefined || rows.every(hasZeroAmount);
}

/** Reads each group as an invoice, or lists it as skipped. */
export async function readInvoices(
	{ groups, layoutRows }: GroupedRows,
	questions: ImportQuestions,
	context: ReadContext,
	onProgress: ProgressHandler,
): Promise<FileContents> {
	const { options, layout } = context;
	const entriesByKey = new Map<string, InvoiceEntry>();
	const skippedRows: SkippedRow[] = [];
	const warnings: ImportWarning[] = [];
	// Valid rows that are not money owed, which the file's total can include.
	const excludedGroups: RowGroup[] = [];

	function skipGroup(group: RowGroup, reason: SkippedReason, message: string): void {
		const { client: clientName, number } = group.values;
		skippedRows.push({ lineNumbers: getLineNumbers(group), clientName, number, reason, message });
	}

	function addReceivable(group: RowGroup): void {
		if (entriesByKey.has(group.invoiceKey))
			return skipGroup(group, 'duplicate', 'The file has another invoice with this number');

		const invoice = attemptRead(() => readInvoice(group, context));
		if (invoice instanceof ValidationError) return skipGroup(group, 'invalid', invoice.userMessage);
		if (!invoice) {
			excludedGroups.push(group);
			return skipGroup(group, 'credit_note', 'Its amount is negative');
		}

		entriesByKey.set(group.invoiceKey, { invoice, group });
		for (const message of findWarnings(group, invoice, context))
			warnings.push({ invoice, message });
		if (hasRepeatedRows(group, layout) && !options.shouldSumRows) {
			const message = `Same invoice as line ${invoice.lineNumbers[0]}, so it counts once`;
			skipGroup({ ...group, rows: group.rows.slice(1) }, 'duplicate', message);
		}
	}

	function addGroup(group: RowGroup): void {
		const status = findExcludedStatus(group.status, options.shouldIncludeDrafts);
		if (!status) return addReceivable(group);

		excludedGroups.push(group);
		// A void invoice is kept, so that it can close a stored one, unless its number was used again.
		const isKept = status === 'void' && !entriesByKey.has(group.invoiceKey);
		const invoice = isKept && readValidInvoice(group, context);
		if (invoice) entriesByKey.set(group.invoiceKey, { invoice, group });
		else skipGroup(group, status, EXCLUDED_STATUS_MESSAGES[status]);
	}

	const [lastGroups, firstGroups] = partition(groups, canBeSuperseded);
	await processInBatches([...firstGroups, ...lastGroups], addGroup, onProgress);

	const entries = [...entriesByKey.values()];
	const owedEntries = entries.filter(({ invoice }) => !invoice.isVoid);
	const owedInvoices = owedEntries.map(({ invoice }) => invoice);
	const hasMissingDueDates = owedInvoices.some(({ isDueDateStated }) => !isDueDateStated);
	return {
		isComplete: true,
		questions: { ...questions, hasMissingDueDates },
		invoices: entries.map(({ invoice }) => invoice),
		skippedRows,
		warnings,
		notes: findFileNotes(owedEntries, context),
		unusedColumnNames: layout.unusedColumns
			.filter((column) => !isEmpty(column))
			.map(getColumnLabel),
		totalChecks: checkTotals(owedInvoices, layoutRows, excludedGroups, context),
	};
}
